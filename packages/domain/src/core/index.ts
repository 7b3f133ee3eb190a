export * from './dates';
export * from './groupByKey';
export * from './inputFields';
export * from './memoizeByReference';
export * from './money';
export * from './text';
export * from './times';
