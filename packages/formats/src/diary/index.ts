export * from './createDiaryIcs';
