export * from './dates';
export * from './inputFields';
export * from './memoizeByReference';
export * from './money';
export * from './text';
export * from './times';
