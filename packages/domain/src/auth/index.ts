export * from './accountDeletion';
export * from './backendApi';
export * from './signIn';
