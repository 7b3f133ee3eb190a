import { createMemoryLocalStore } from '@locumfolio/sync/testing';
import { listEncryptedStoreUserIds, openEncryptedLocalStore } from './openEncryptedLocalStore';
import { openSqliteLocalStore } from './sqliteLocalStore';
import { memoryFileSystem } from './testing/memoryFileSystem';
import { memoryKeychain } from './testing/memoryKeychain';

jest.mock('react-native-keychain', () => require('./testing/memoryKeychain').memoryKeychain);
jest.mock('react-native-fs', () => require('./testing/memoryFileSystem').memoryFileSystem);
jest.mock('./sqliteLocalStore', () => ({ openSqliteLocalStore: jest.fn() }));

const DATABASE_PATH = '/private/accounts/user-1/database/account-user-1.sqlite';

async function openAndGetKey(userId = 'user-1'): Promise<string | undefined> {
  await openEncryptedLocalStore(userId);
  return jest.mocked(openSqliteLocalStore).mock.lastCall?.[1];
}

beforeEach(() => {
  memoryFileSystem.reset();
  memoryKeychain.items.clear();
  jest.mocked(openSqliteLocalStore).mockReset().mockResolvedValue(createMemoryLocalStore());
});

it('creates a 256-bit key', async () => {
  expect(await openAndGetKey()).toMatch(/^[0-9a-f]{64}$/);
});

it('uses the same key after a restart', async () => {
  expect(await openAndGetKey()).toBe(await openAndGetKey());
});

it('gives each account its own key', async () => {
  expect(await openAndGetKey('user-1')).not.toBe(await openAndGetKey('user-2'));
});

it('excludes the database from iCloud backups', async () => {
  const mockMkdir = jest.spyOn(memoryFileSystem, 'mkdir');
  await openEncryptedLocalStore('user-1');

  expect(mockMkdir).toHaveBeenCalledWith('/private/accounts/user-1/database', { NSURLIsExcludedFromBackupKey: true });
});

it('keeps the database when the keychain is temporarily unreadable', async () => {
  memoryFileSystem.files.set(DATABASE_PATH, Buffer.from('unsynced shifts'));
  jest.spyOn(memoryKeychain, 'getGenericPassword').mockRejectedValue(new Error('E_AUTH_INTERACTION_NOT_ALLOWED'));

  await expect(openEncryptedLocalStore('user-1')).rejects.toThrow('E_AUTH_INTERACTION_NOT_ALLOWED');
  expect(memoryFileSystem.files.has(DATABASE_PATH)).toBe(true);
});

it('replaces a database whose key no longer exists', async () => {
  memoryFileSystem.files.set(DATABASE_PATH, Buffer.from('unreadable'));
  await openEncryptedLocalStore('user-1');

  expect(memoryFileSystem.files.has(DATABASE_PATH)).toBe(false);
});

it('opens no database with a key that the keychain did not store', async () => {
  jest.spyOn(memoryKeychain, 'setGenericPassword').mockRejectedValue(new Error('E_STORAGE_ACCESS_ERROR'));

  await expect(openEncryptedLocalStore('user-1')).rejects.toThrow('E_STORAGE_ACCESS_ERROR');
  expect(openSqliteLocalStore).not.toHaveBeenCalled();
});

it.each([
  { erase: false, expectedItemCount: 1 },
  { erase: true, expectedItemCount: 0 },
])('leaves $expectedItemCount keychain items after closing with erase $erase', async ({ erase, expectedItemCount }) => {
  const store = await openEncryptedLocalStore('user-1');
  await store.close({ erase });

  expect(memoryKeychain.items.size).toBe(expectedItemCount);
});

it('lists the accounts whose stores have not been erased', async () => {
  await (await openEncryptedLocalStore('user-1')).close();
  await (await openEncryptedLocalStore('user-2')).close({ erase: true });

  expect(await listEncryptedStoreUserIds()).toEqual(['user-1']);
});
