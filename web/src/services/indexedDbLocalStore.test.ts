import 'fake-indexeddb/auto';
import { createInvoice } from '@locumfolio/domain';
import { createTestAccount, createTestExpense, createTestShift, TEST_USER_ID } from '@locumfolio/domain/testing';
import { MemoryServer, openTestDevice, type TestDevice } from '@locumfolio/sync/testing';
import { describeLocalStoreContract, expectVersion1Account } from '@locumfolio/sync/testing/localStoreContract';
import { Mutex } from 'es-toolkit';
import { openDB } from 'idb';
import version1 from './fixtures/version1.json';
import { openIndexedDbLocalStore } from './indexedDbLocalStore';

// Node 20 has BroadcastChannel but no Web Locks. e2e/sync.spec.ts uses the browser's.
const mutexesByName: Record<string, Mutex> = {};
async function requestLock(name: string, task: () => Promise<unknown>) {
  const mutex = (mutexesByName[name] ??= new Mutex());
  await mutex.acquire();
  return task().finally(() => mutex.release());
}
Object.defineProperty(globalThis, 'navigator', { value: { locks: { request: requestLock } } });

describeLocalStoreContract(openIndexedDbLocalStore);

it('opens a version 1 database and pushes its outbox', async () => {
  const database = await openDB(version1.name, version1.version, {
    upgrade(newDatabase) {
      for (const { name, keyPath, entries } of version1.objectStores) {
        const store = newDatabase.createObjectStore(name, { keyPath });
        for (const { key, value } of entries) void store.put(value, keyPath ? undefined : key);
      }
    },
  });
  database.close();
  await expectVersion1Account(await openIndexedDbLocalStore(TEST_USER_ID));
});

describe('two tabs', () => {
  const expense = createTestExpense();
  let server: MemoryServer;
  let firstTab: TestDevice;
  let secondTab: TestDevice;

  async function openTab() {
    const localStore = await openIndexedDbLocalStore(TEST_USER_ID);
    return openTestDevice({ localStore, remoteStore: server.createRemoteStore() });
  }

  beforeEach(async () => {
    server = new MemoryServer(createTestAccount({ shifts: ['first', 'second'].map(id => createTestShift({ id })) }));
    firstTab = await openTab();
    await firstTab.sync();
    secondTab = await openTab();
  });

  afterEach(async () => {
    jest.restoreAllMocks();
    await secondTab.engine.close();
    await firstTab.engine.close({ erase: true });
  });

  it('show each other’s edits without reading the database again', async () => {
    const readAll = jest.spyOn(secondTab.localStore, 'readAll');
    const published = new Promise<void>(resolve => secondTab.engine.subscribe(resolve));
    await firstTab.saveChanges({ expenses: [expense] });
    await published;
    expect(secondTab.getData().expenses.has(expense.id)).toBe(true);
    expect(readAll).not.toHaveBeenCalled();
  });

  it('issue different numbers at the same moment, even if no broadcast arrives', async () => {
    jest.spyOn(BroadcastChannel.prototype, 'postMessage').mockImplementation(() => {});
    const invoices = await Promise.all([
      firstTab.performAction(createInvoice, { shiftIds: ['first'] }),
      secondTab.performAction(createInvoice, { shiftIds: ['second'] }),
    ]);
    expect(invoices.map(({ number }) => number).sort()).toEqual(['INV-0001', 'INV-0002']);
  });

  it('push an edit once when both sync', async () => {
    await firstTab.saveChanges({ expenses: [expense] });
    await Promise.all([firstTab.sync(), secondTab.sync()]);
    expect(server.head.revision).toBe(2);
    expect(secondTab.getStatus()).toMatchObject({ phase: 'idle', pendingCount: 0 });
  });

  it('let one erase the database while the other has it open', async () => {
    await firstTab.engine.close({ erase: true });
    firstTab = await openTab();
    expect(firstTab.engine.getSnapshot().data).toBeNull();
  });
});
