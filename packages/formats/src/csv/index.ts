export * from './createCsv';
