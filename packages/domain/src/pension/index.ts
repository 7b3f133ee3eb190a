export * from './contributions';
export * from './formA';
export * from './formB';
export * from './formBActions';
export * from './pensionDates';
export * from './pensionDeadlines';
export * from './pensionRates';
export * from './pensionSettings';
