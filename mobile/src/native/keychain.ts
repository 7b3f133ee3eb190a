import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

/** Android rejects an empty user name. */
const USER_NAME = 'locumfolio';

/**
 * Secrets that stay on this device, in the shape that Firebase's `getReactNativePersistence` takes.
 * On iOS `setItem` deletes the old item before it adds the new one, so replacing a value is not atomic.
 */
export const keychain = {
  /** Resolves with null only when there is no such item. An unreadable item rejects. */
  async getItem(key: string): Promise<string | null> {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key: string, value: string): Promise<void> {
    const result = await setGenericPassword(USER_NAME, value, {
      service: key,
      // iOS can start the app while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store key ${key}`);
  },

  async removeItem(key: string): Promise<void> {
    await resetGenericPassword({ service: key });
  },

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await getAllGenericPasswordServices();
    return keys.filter(key => key.startsWith(prefix));
  },
};
