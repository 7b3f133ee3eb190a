// Stand-ins for tests, imported as `@locumfolio/sync/testing`.
export { createMemoryLocalStore } from './memoryLocalStore';
export { MemoryServer } from './MemoryServer';
export * from './testDevices';
