export * from './breakdowns';
export * from './periods';
export * from './recordsInRange';
export * from './totals';
