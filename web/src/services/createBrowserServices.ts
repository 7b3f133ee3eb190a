import type { Services } from '@locumfolio/mobile/src/services/types';
import { connectivity } from './connectivity';
import { createAppUpdates } from './createAppUpdates';
import { filePicker } from './filePicker';
import { imagePicker } from './imagePicker';
import { listIndexedDbUserIds, openIndexedDbLocalStore } from './indexedDbLocalStore';
import { pdf } from './pdf';
import { receiptFiles } from './receiptFiles';
import { sharing } from './sharing';

/** Returns the services that the browser provides. The entry point adds those that need a backend. */
export function createBrowserServices(): Omit<Services, 'auth' | 'createRemoteStore' | 'receiptApi' | 'billing'> {
  return {
    openLocalStore(userId) {
      // Asks the browser not to evict unsynced records. Firefox prompts the user, so the answer is not awaited.
      void navigator.storage?.persist?.();
      return openIndexedDbLocalStore(userId);
    },
    listLocalUserIds: listIndexedDbUserIds,
    receiptFiles,
    calendar: null,
    notifications: null,
    appUpdates: createAppUpdates(),
    filePicker,
    imagePicker,
    sharing,
    pdf,
    connectivity,
    clock: { now: () => Date.now() },
    // Browsers offer only a coarse vibration, which is too strong for this feedback.
    playHaptic: () => undefined,
    hideSplashScreen: () => document.getElementById('splash')?.remove(),
  };
}
