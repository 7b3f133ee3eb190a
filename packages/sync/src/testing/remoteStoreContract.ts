import type { AccountData, Entitlement, RecordKind } from '@locumfolio/domain';
import { createTestAccount, createTestExpense, createTestInvoice, createTestShift } from '@locumfolio/domain/testing';
import { range } from 'es-toolkit';
import { MAX_RECORDS_PER_PUSH, type RemoteStore, type SyncHead } from '../remoteStore';
import { attachKind, type KindedRecord } from '../syncedRecords';

/** A new account at revision 1, and the things that only the server can do to it. */
interface RemoteAccount {
  userId: string;
  store: RemoteStore;
  setEntitlement(entitlement: Entitlement): unknown;
  deleteAccount(): unknown;
  signOut(): unknown;
}

/** The behaviour that the engine needs from every `RemoteStore`, and that the simulation's server must share. */
export function describeRemoteStoreContract(createAccount: (data: AccountData) => Promise<RemoteAccount>): void {
  let account: RemoteAccount;

  const readHead = async () => (await account.store.readHead()) as SyncHead;
  const pushRecords = async (...records: KindedRecord[]) => account.store.pushRecords(await readHead(), records);
  const createExpense = (overrides = {}) =>
    attachKind('expenses', createTestExpense({ userId: account.userId, ...overrides }));

  async function readRecords(kind: RecordKind, afterRevision = 0) {
    const page = await account.store.readPage({ kind, afterRevision, afterDocument: null, pageSize: 1000 });
    return page.map(document => document.fields);
  }

  describe('the remote store contract', () => {
    beforeEach(async () => {
      account = await createAccount(createTestAccount());
    });

    it('starts at revision 1', async () => {
      expect(await readHead()).toEqual({ revision: 1, epoch: expect.any(String), schemaVersion: 1, deletedAt: null });
    });

    it('increments the head and stamps the pushed records', async () => {
      const expense = createExpense();
      expect(await pushRecords(expense)).toBe('stored');
      expect((await readHead()).revision).toBe(2);
      expect(await readRecords('expenses')).toEqual([{ ...expense.record, revision: 2 }]);
    });

    it.each(['profile', 'prefs', 'practices'] as const)('lists %s only after an earlier revision', async kind => {
      expect([(await readRecords(kind, 0)).length, (await readRecords(kind, 1)).length]).toEqual([1, 0]);
    });

    it('pages by revision and then by id', async () => {
      await pushRecords(createExpense({ id: 'd' }), createExpense({ id: 'c' }), createExpense({ id: 'b' }));
      await pushRecords(createExpense({ id: 'a' }));
      const query = { kind: 'expenses', afterRevision: 0, pageSize: 2 } as const;
      const firstPage = await account.store.readPage({ ...query, afterDocument: null });
      const secondPage = await account.store.readPage({ ...query, afterDocument: firstPage.at(-1) ?? null });
      expect([firstPage, secondPage].map(page => page.map(({ id }) => id))).toEqual([
        ['b', 'c'],
        ['d', 'a'],
      ]);
    });

    it.each([{ revision: 0 }, { revision: 2 }, { epoch: 'other' }])(
      'rejects a push from the cursor %j',
      async difference => {
        expect(await account.store.pushRecords({ ...(await readHead()), ...difference }, [createExpense()])).toBe(
          'rejected',
        );
      },
    );

    it('stores exactly one of two simultaneous pushes', async () => {
      const head = await readHead();
      const outcomes = await Promise.all(range(2).map(() => account.store.pushRecords(head, [createExpense()])));
      expect(outcomes.sort()).toEqual(['rejected', 'stored']);
      expect(await readRecords('expenses')).toHaveLength(1);
    });

    it('stores nothing of a push with one invalid record', async () => {
      expect(await pushRecords(createExpense(), createExpense({ amountPence: -1 }))).toBe('rejected');
      expect([(await readHead()).revision, await readRecords('expenses')]).toEqual([1, []]);
    });

    it('accepts the largest push', async () => {
      const shifts = range(MAX_RECORDS_PER_PUSH).map(() =>
        attachKind('shifts', createTestShift({ userId: account.userId })),
      );
      expect(await pushRecords(...shifts)).toBe('stored');
    });

    it('refuses a changed invoice number', async () => {
      const invoice = createTestInvoice({ userId: account.userId });
      expect(await pushRecords(attachKind('invoices', invoice))).toBe('stored');
      expect(await pushRecords(attachKind('invoices', { ...invoice, number: 'INV-9999' }))).toBe('rejected');
    });

    it('refuses a changed entitlement', async () => {
      await account.setEntitlement('free');
      const [profile] = (await readRecords('profile')) as [AccountData['profile']];
      expect(await pushRecords(attachKind('profile', { ...profile, entitlement: 'pro' }))).toBe('rejected');
    });

    it('delivers an entitlement change as a new revision of the profile', async () => {
      await account.setEntitlement('free');
      expect(await readRecords('profile', 1)).toMatchObject([{ entitlement: 'free', revision: 2 }]);
    });

    it.each([
      ['rejected', { source: 'statement' }],
      ['rejected', { source: 'statement', deleted: true }],
      ['stored', { source: 'manual' }],
    ])('answers %s to the new import %j without Pro', async (outcome, fields) => {
      await account.setEntitlement('free');
      expect(await pushRecords(createExpense({ importHash: 'hash', ...fields }))).toBe(outcome);
    });

    it('shows the deletion marker and refuses pushes once the account is deleted', async () => {
      await account.deleteAccount();
      expect((await readHead()).deletedAt).toEqual(expect.any(Number));
      expect(await pushRecords(createExpense())).toBe('rejected');
    });

    it('reports a lost session', async () => {
      await account.signOut();
      expect(await account.store.readHead()).toBe('unauthenticated');
    });
  });
}
