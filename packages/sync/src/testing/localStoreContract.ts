import { createTestAccount, createTestExpense, createTestShift } from '@locumfolio/domain/testing';
import { range } from 'es-toolkit';
import type { LocalStore } from '../local/localStore';
import { MemoryServer } from './MemoryServer';
import { openTestDevice } from './testDevices';

type OpenStore = (userId: string) => Promise<LocalStore>;

/** The behaviour that the engine needs from every `LocalStore`. */
export function describeLocalStoreContract(openStore: OpenStore): void {
  const expense = createTestExpense({ description: 'Café "Bleu", 50% \\ off 🩺\n' });
  let userId: string;
  let store: LocalStore;
  let testIndex = 0;

  async function reopenStore(options?: { erase: boolean }) {
    await store.close(options);
    store = await openStore(userId);
    return store.readAll();
  }

  describe('the local store contract', () => {
    beforeEach(async () => {
      testIndex += 1;
      userId = `contract-${testIndex}`;
      store = await openStore(userId);
    });
    afterEach(() => store.close({ erase: true }));

    it('starts empty', async () => {
      expect(Object.values(await store.readAll()).flat()).toEqual([]);
    });

    it('returns a row exactly after reopening', async () => {
      await store.writeRows({ put: { expenses: [expense] } });
      expect((await reopenStore()).expenses).toEqual([expense]);
    });

    it('replaces the row with the same id', async () => {
      await store.writeRows({ put: { expenses: [expense] } });
      await store.writeRows({ put: { expenses: [{ ...expense, amountPence: 1 }] } });
      expect((await store.readAll()).expenses).toMatchObject([{ amountPence: 1 }]);
    });

    it('removes a row from its own table only', async () => {
      await store.writeRows({ put: { expenses: [expense], shifts: [createTestShift({ id: expense.id })] } });
      await store.writeRows({ remove: { expenses: [expense.id, 'unknown'] } });
      expect(await store.readAll()).toMatchObject({ expenses: [], shifts: [{ id: expense.id }] });
    });

    it('accepts an empty write', async () => {
      await expect(store.writeRows({ put: { outbox: [] }, remove: {} })).resolves.toBeUndefined();
    });

    it('stores nothing of a write that fails', async () => {
      const rowWithoutId = JSON.parse('{ "id": null }');
      await expect(
        store.writeRows({ put: { expenses: [expense], deviceValues: [rowWithoutId] } }),
      ).rejects.toBeDefined();
      expect((await reopenStore()).expenses).toEqual([]);
    });

    it('stores a large write', async () => {
      await store.writeRows({ put: { expenses: range(2000).map(() => createTestExpense()) } });
      expect((await reopenStore()).expenses).toHaveLength(2000);
    });

    it('stores nothing of a large write that fails at its end', async () => {
      const expenses = range(2000).map(() => createTestExpense());
      const rowWithoutId = JSON.parse('{ "id": null }');
      await expect(store.writeRows({ put: { expenses, deviceValues: [rowWithoutId] } })).rejects.toBeDefined();
      expect((await reopenStore()).expenses).toEqual([]);
    });

    it('keeps accounts apart', async () => {
      await store.writeRows({ put: { expenses: [expense] } });
      const otherStore = await openStore(`${userId}-other`);
      const { expenses } = await otherStore.readAll();
      await otherStore.close({ erase: true });
      expect(expenses).toEqual([]);
    });

    it('is empty after being erased', async () => {
      await store.writeRows({ put: { expenses: [expense] } });
      expect((await reopenStore({ erase: true })).expenses).toEqual([]);
    });
  });
}

/**
 * Checks a store that holds the version 1 fixture: an account at revision 1 with an unsynced invoice for its one
 * shift, a device value and a conflict. The fixtures never change; every later version must still open them.
 */
export async function expectVersion1Account(localStore: LocalStore): Promise<void> {
  const server = new MemoryServer(createTestAccount());
  const device = await openTestDevice({ localStore, remoteStore: server.createRemoteStore() });
  expect(device.engine.getSnapshot()).toMatchObject({
    data: { profile: { name: 'Dr Amara Okafor', nextInvoiceNumber: 2 } },
    conflicts: [{ reason: 'practiceRevived' }],
    deviceValues: { lastPracticeId: 'practice-1' },
    status: { pendingCount: 3 },
  });
  await device.sync();
  await device.engine.close({ erase: true });
  expect(server.listRecords('invoices')).toMatchObject([{ number: 'INV-0001', totalPence: 40_000 }]);
}
