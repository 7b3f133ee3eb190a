export * from './practiceActions';
export * from './practiceBalance';
export * from './practiceForm';
export * from './practiceLists';
export * from './practiceStatistics';
