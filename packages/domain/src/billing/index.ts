export * from './planLimits';
