export type * from './engineTypes';
