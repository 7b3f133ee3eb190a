import { toHex } from '@exodus/bytes/hex.js';
import type { LocalStore } from '@locumfolio/sync';
import { createDirectory, deletePath, getAccountDirectory } from './files';
import { keychain } from './keychain';
import { protectBankDetails } from './protectBankDetails';
import { openSqliteLocalStore } from './sqliteLocalStore';

const ENCRYPTION_KEY_BYTES = 32;
const KEYCHAIN_KEY_PREFIX = 'database-key.';

/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

/** Opens the account's database with a random SQLCipher key that only this device's keychain holds. */
export async function openEncryptedLocalStore(userId: string): Promise<LocalStore> {
  const keychainKey = KEYCHAIN_KEY_PREFIX + userId;
  const directory = getAccountDirectory(userId, 'database');

  let encryptionKey = await keychain.getItem(keychainKey);
  if (encryptionKey === null) {
    // A database whose key is gone can never be opened again. Sync refills the new one.
    await deletePath(directory);
    encryptionKey = toHex(crypto.getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTES)));
    await keychain.setItem(keychainKey, encryptionKey);
  }

  await createDirectory(directory);
  const store = protectBankDetails(await openSqliteLocalStore(userId, encryptionKey, directory), userId);
  return {
    ...store,
    async close(options) {
      await store.close(options);
      if (!options?.erase) return;
      await deletePath(directory);
      await keychain.removeItem(keychainKey);
    },
  };
}

export async function listEncryptedStoreUserIds(): Promise<string[]> {
  const keys = await keychain.listKeys(KEYCHAIN_KEY_PREFIX);
  return keys.map(key => key.slice(KEYCHAIN_KEY_PREFIX.length));
}
