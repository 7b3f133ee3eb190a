export * from './contributions';
export * from './pensionRates';
