import { BackendError } from '../services/BackendError';
import type { Services } from '../services/types';

async function isDeletionConfirmed(services: Services, userId: string): Promise<boolean> {
  try {
    return await services.auth.isAccountDeleted(userId);
  } catch (error) {
    if (error instanceof BackendError) return false;
    throw error;
  }
}

/**
 * Erases the local copy of each account, other than the open one, that the server confirms is deleted. Sync cannot
 * learn of such a deletion, because it needs the account's session. A failed request erases nothing.
 */
export async function eraseDeletedAccounts(services: Services, getOpenUserId: () => string | undefined): Promise<void> {
  for (const userId of await services.listLocalUserIds()) {
    if (userId === getOpenUserId() || !(await isDeletionConfirmed(services, userId))) continue;
    await services.receiptFiles.deleteReceipts(userId);
    await services.sharing.clearCache();
    // An open account has already replaced the schedule with its own.
    if (getOpenUserId() === undefined) await services.notifications?.replaceSchedule([]);
    // Last, so that an interrupted erasure is listed and repeated.
    const localStore = await services.openLocalStore(userId);
    await localStore.close({ erase: true });
  }
}
