// Stands in for react-native-keychain.
const items = new Map<string, string>();

export const memoryKeychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  items,

  async setGenericPassword(username: string, password: string, { service }: { service: string }) {
    if (username === '' || password === '') throw new Error('E_INVALID_PARAMETERS');
    items.set(service, password);
    return { service };
  },
  async getGenericPassword({ service }: { service: string }) {
    return items.has(service) && { password: items.get(service) };
  },
  resetGenericPassword: async ({ service }: { service: string }) => items.delete(service),
  getAllGenericPasswordServices: async () => [...items.keys()],
};
