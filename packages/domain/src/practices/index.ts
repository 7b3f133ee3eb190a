export * from './practiceActions';
export * from './practiceForm';
export * from './practiceLists';
export * from './practiceStatistics';
