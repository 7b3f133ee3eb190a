export * from './accountData';
export * from './expense';
export * from './fields';
export * from './invoice';
export * from './pensionSubmission';
export * from './practice';
export * from './profile';
export * from './shift';
