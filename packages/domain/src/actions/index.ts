export * from './action';
export * from './runAction';
