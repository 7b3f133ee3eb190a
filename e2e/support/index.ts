export { expect } from '@playwright/test';
export * from './accessibility';
export * from './accounts';
export * from './controls';
export * from './downloads';
export * from './test';
export * from './waitForServiceWorker';
