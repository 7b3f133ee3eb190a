import type { LocalStore } from '../local/localStore';
import { describeLocalStoreContract } from './localStoreContract';
import { createMemoryLocalStore } from './memoryLocalStore';
import { MemoryServer } from './MemoryServer';
import { describeRemoteStoreContract } from './remoteStoreContract';

const storesByUserId: Record<string, LocalStore> = {};

describeLocalStoreContract(async userId => (storesByUserId[userId] ??= createMemoryLocalStore()));

describeRemoteStoreContract(async data => {
  const server = new MemoryServer(data);
  return {
    userId: data.profile.id,
    store: server.createRemoteStore(),
    setEntitlement: entitlement => server.setEntitlement(entitlement),
    deleteAccount: () => server.deleteAccount(),
    signOut: () => (server.isSessionValid = false),
  };
});
