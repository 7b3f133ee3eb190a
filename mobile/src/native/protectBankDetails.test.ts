import { createTestProfile } from '@locumfolio/domain/testing';
import type { LocalRows, LocalStore } from '@locumfolio/sync';
import { createMemoryLocalStore } from '@locumfolio/sync/testing';
import { protectBankDetails } from './protectBankDetails';
import { memoryKeychain } from './testing/memoryKeychain';

jest.mock('react-native-keychain', () => require('./testing/memoryKeychain').memoryKeychain);

const OLD_PROFILE = createTestProfile({ payee: 'Old Payee', sortCode: '111111', accountNumber: '11111111' });
const NEW_PROFILE = createTestProfile({ payee: 'New Payee', sortCode: '222222', accountNumber: '22222222' });

const ROWS_WITH_EVERY_PROFILE_COPY: LocalRows = {
  profile: [NEW_PROFILE],
  outbox: [
    {
      id: 'profile/user-1',
      kind: 'profile',
      recordId: 'user-1',
      base: OLD_PROFILE,
      sentVersions: [NEW_PROFILE, NEW_PROFILE],
      actionIds: [1],
      isRefused: false,
    },
  ],
  conflicts: [
    {
      id: 'conflict-1',
      createdAt: 0,
      reason: 'editOverwritten',
      losing: { kind: 'profile', record: OLD_PROFILE },
      fields: ['payee'],
    },
  ],
};

let database: ReturnType<typeof createMemoryLocalStore>;
let store: LocalStore;

function readAfterRestart(): Promise<LocalRows> {
  return protectBankDetails(database, 'user-1').readAll();
}

beforeEach(async () => {
  jest.restoreAllMocks();
  memoryKeychain.items.clear();
  database = createMemoryLocalStore();
  store = protectBankDetails(database, 'user-1');
  await store.writeRows({ put: { profile: [OLD_PROFILE] } });
});

it('writes no bank detail of any profile copy to the database', async () => {
  await store.writeRows({ put: ROWS_WITH_EVERY_PROFILE_COPY });

  expect(JSON.stringify(await database.readAll())).not.toMatch(/Payee|"(1{6,8}|2{6,8})"/);
});

it('reads back every profile copy unchanged', async () => {
  await store.writeRows({ put: ROWS_WITH_EVERY_PROFILE_COPY });

  const { profile, outbox, conflicts } = await readAfterRestart();

  expect({ profile, outbox, conflicts }).toEqual(ROWS_WITH_EVERY_PROFILE_COPY);
});

it('keeps the old details when the app stops between the keychain and database writes', async () => {
  database.isFailing = true;

  await expect(store.writeRows({ put: { profile: [NEW_PROFILE] } })).rejects.toThrow('write failed');
  expect((await readAfterRestart()).profile).toEqual([OLD_PROFILE]);
});

it('leaves the database unchanged when the keychain refuses the write', async () => {
  jest.spyOn(memoryKeychain, 'setGenericPassword').mockRejectedValue(new Error('E_STORAGE_ACCESS_ERROR'));

  await expect(store.writeRows({ put: { profile: [NEW_PROFILE] } })).rejects.toThrow('E_STORAGE_ACCESS_ERROR');
  expect((await readAfterRestart()).profile).toEqual([OLD_PROFILE]);
});

it('adds no keychain item for an edit to another field', async () => {
  await store.writeRows({ put: { profile: [{ ...OLD_PROFILE, nextInvoiceNumber: 43 }] } });

  expect(memoryKeychain.items.size).toBe(1);
});

it('removes replaced details from the keychain at the next start', async () => {
  await store.writeRows({ put: { profile: [NEW_PROFILE] } });
  await readAfterRestart();

  expect([...memoryKeychain.items.values()]).toEqual([expect.stringContaining('New Payee')]);
});

it('rejects the read when the keychain item is missing', async () => {
  memoryKeychain.items.clear();

  await expect(readAfterRestart()).rejects.toThrow('The keychain has no item');
});

it("erases only this account's details", async () => {
  await protectBankDetails(createMemoryLocalStore(), 'user-10').writeRows({ put: { profile: [NEW_PROFILE] } });
  await store.close({ erase: true });

  expect([...memoryKeychain.items.values()]).toEqual([expect.stringContaining('New Payee')]);
});
