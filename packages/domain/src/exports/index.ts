export * from './exportRanges';
export * from './exportRecords';
