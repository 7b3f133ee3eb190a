import { acceptChanges, SCHEMA_VERSION } from '@locumfolio/domain';
import { createTestAccount, createTestExpense, createTestShift, TEST_NOW } from '@locumfolio/domain/testing';
import { range } from 'es-toolkit';
import { PULL_PAGE_SIZE } from './pullChanges';
import { HEAD_TIMEOUT_MS } from './ServerConnection';
import { calculateRetryDelayMs, FIRST_RETRY_DELAY_MS, POLL_INTERVAL_MS } from './SyncScheduler';
import { createMemoryLocalStore, MemoryServer, openTestDevice, openTwoDevices, syncInOrder } from './testing';

const expense = createTestExpense();

describe('commitAction', () => {
  it('keeps an offline edit and its outbox entry across a restart', async () => {
    const { phone } = await openTwoDevices();
    await phone.saveChanges({ expenses: [expense] });
    const restarted = await openTestDevice(phone);
    expect(restarted.getData().expenses.has(expense.id)).toBe(true);
    expect(restarted.getStatus()).toMatchObject({ pendingCount: 1, lastSyncedAt: TEST_NOW });
  });

  it('reports a failed write and publishes nothing', async () => {
    const { phone } = await openTwoDevices();
    jest.spyOn(phone.localStore, 'writeRows').mockRejectedValue(new Error('The disk is full'));
    const result = await phone.engine.commitAction(() => acceptChanges({ expenses: [expense] }));
    expect(result).toMatchObject({ ok: false, error: { kind: 'storageFailed' } });
    expect(phone.getData().expenses.size).toBe(0);
  });

  it('runs simultaneous edits one after the other', async () => {
    const { phone } = await openTwoDevices();
    const incrementCounter = () =>
      phone.engine.commitAction(({ profile }) =>
        acceptChanges({ profile: { ...profile, nextInvoiceNumber: profile.nextInvoiceNumber + 1 } }),
      );
    await Promise.all(range(5).map(incrementCounter));
    expect(phone.getData().profile.nextInvoiceNumber).toBe(6);
  });

  it('writes only the changed record, its outbox entry and the metadata', async () => {
    const { phone } = await openTwoDevices({ expenses: range(50).map(() => createTestExpense()) });
    const write = jest.spyOn(phone.localStore, 'writeRows');
    await phone.saveChanges({ expenses: [expense] });
    expect(Object.values(write.mock.calls[0][0].put!).flat()).toHaveLength(3);
  });

  it('keeps the identity of the data when a push is acknowledged', async () => {
    const { phone } = await openTwoDevices();
    await phone.saveChanges({ expenses: [expense] });
    const data = phone.getData();
    await phone.sync();
    expect(phone.getData()).toBe(data);
  });
});

describe('the local store', () => {
  it('keeps device values across a restart', async () => {
    const { phone } = await openTwoDevices();
    await phone.engine.setDeviceValue('layout', { dateColumn: 1 });
    expect((await openTestDevice(phone)).engine.getSnapshot().deviceValues).toEqual({ layout: { dateColumn: 1 } });
  });

  it('is refused for another user', async () => {
    const { phone } = await openTwoDevices();
    await expect(openTestDevice({ ...phone, userId: 'user-2' })).rejects.toThrow('belongs to user user-1');
  });

  it('stays erased when a pull finishes after sign-out', async () => {
    const localStore = createMemoryLocalStore();
    const device = await openTestDevice({
      localStore,
      remoteStore: new MemoryServer(createTestAccount()).createRemoteStore(),
    });
    const { readPage } = device.remoteStore;
    jest.spyOn(device.remoteStore, 'readPage').mockImplementationOnce(async query => {
      await device.engine.close({ erase: true });
      return readPage(query);
    });
    await device.sync();
    expect(Object.values(await localStore.readAll()).flat()).toEqual([]);
  });
});

describe('a pull', () => {
  it('delivers an edit that was made before the last pull and pushed after it', async () => {
    const { phone, laptop } = await openTwoDevices();
    await phone.saveChanges({ expenses: [expense] });
    await syncInOrder(laptop, phone, laptop);
    expect(laptop.getData().expenses.has(expense.id)).toBe(true);
  });

  it('reads every page and reports its progress', async () => {
    const expenses = range(PULL_PAGE_SIZE + 1).map(() => createTestExpense());
    const device = await openTestDevice({
      remoteStore: new MemoryServer(createTestAccount({ expenses })).createRemoteStore(),
    });
    const pulledCounts: number[] = [];
    device.engine.subscribe(() => pulledCounts.push(device.getStatus().pulledCount));
    await device.sync();
    expect(device.getData().expenses.size).toBe(expenses.length);
    expect(Math.max(...pulledCounts)).toBe(expenses.length + 3);
  });

  it('reads again when the head moves meanwhile', async () => {
    const { server, phone } = await openTwoDevices();
    server.setEntitlement('free');
    const { readPage } = phone.remoteStore;
    jest.spyOn(phone.remoteStore, 'readPage').mockImplementationOnce(async query => {
      const page = await readPage(query);
      server.writeAsAdmin([{ kind: 'expenses', record: expense }]);
      return page;
    });
    await phone.sync();
    expect(phone.getData().expenses.has(expense.id)).toBe(true);
  });

  it('reports an invalid document and stores the others', async () => {
    const { server, phone } = await openTwoDevices();
    const shift = createTestShift({ payPence: -1 });
    server.writeAsAdmin([
      { kind: 'shifts', record: shift },
      { kind: 'expenses', record: expense },
    ]);
    await phone.sync();
    expect([phone.getData().shifts.size, phone.getData().expenses.size]).toEqual([0, 1]);
    expect(phone.getConflicts()).toMatchObject([{ reason: 'recordUnreadable', recordId: shift.id }]);
  });
});

describe('the phase', () => {
  it.each<[string, (server: MemoryServer) => unknown]>([
    ['offline', server => (server.isReachable = false)],
    ['unauthenticated', server => (server.isSessionValid = false)],
    ['updateRequired', server => (server.head.schemaVersion = SCHEMA_VERSION + 1)],
    ['accountDeleted', server => server.deleteAccount()],
  ])('becomes %s, with the edit still queued', async (phase, changeServer) => {
    const { server, phone } = await openTwoDevices();
    await phone.saveChanges({ expenses: [expense] });
    changeServer(server);
    await phone.sync();
    expect(phone.getStatus()).toMatchObject({ phase, pendingCount: 1 });
  });

  it('becomes failed when a pull cannot be stored', async () => {
    const { server, phone } = await openTwoDevices();
    server.setEntitlement('free');
    jest.spyOn(phone.localStore, 'writeRows').mockRejectedValue(new Error('The disk is full'));
    await phone.sync();
    expect(phone.getStatus().phase).toBe('failed');
  });
});

describe('polling', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function openPollingDevices() {
    const devices = await openTwoDevices();
    devices.phone.engine.setPolling(true);
    return { ...devices, readHead: jest.spyOn(devices.phone.remoteStore, 'readHead') };
  }

  it('brings an edit to another device within one interval', async () => {
    const { phone, laptop } = await openPollingDevices();
    laptop.engine.setPolling(true);
    await phone.saveChanges({ expenses: [expense] });
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    expect(laptop.getData().expenses.has(expense.id)).toBe(true);
  });

  it('costs one read when idle, even with a refused record', async () => {
    const { server, phone, readHead } = await openPollingDevices();
    server.isRefused = () => true;
    await phone.saveChanges({ expenses: [expense] });
    await phone.sync();
    const calls = [
      readHead.mockClear(),
      jest.spyOn(phone.remoteStore, 'readPage'),
      jest.spyOn(phone.remoteStore, 'pushRecords'),
    ];
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    expect(calls.map(({ mock }) => mock.calls.length)).toEqual([1, 0, 0]);
  });

  it('stops in the background', async () => {
    const { phone, readHead } = await openPollingDevices();
    phone.engine.setPolling(false);
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS * 3);
    expect(readHead).not.toHaveBeenCalled();
  });

  it('treats a network that never answers as offline', async () => {
    const { phone, readHead } = await openPollingDevices();
    readHead.mockReturnValue(new Promise(() => {}));
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS + HEAD_TIMEOUT_MS);
    expect(phone.getStatus().phase).toBe('offline');
  });

  it('retries soon after a failure', async () => {
    const { phone, readHead } = await openPollingDevices();
    readHead.mockRejectedValueOnce(new Error('The network failed'));
    await phone.sync();
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
    expect(phone.getStatus().phase).toBe('idle');
  });
});

describe('calculateRetryDelayMs', () => {
  it('doubles up to a cap', () => {
    expect([1, 2, 3, 4, 5, 5000].map(failureCount => calculateRetryDelayMs(failureCount, 0))).toEqual([
      2000, 4000, 8000, 16_000, 30_000, 30_000,
    ]);
  });

  it('is at most halved by jitter', () => {
    expect(calculateRetryDelayMs(2, 1)).toBe(2000);
  });
});
