export * from './backendApi';
export * from './signIn';
