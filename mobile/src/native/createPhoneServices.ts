import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import type { Services } from '../services/types';
import { calendar } from './calendar';
import { createConnectivity } from './createConnectivity';
import { createNotificationService } from './createNotificationService';
import { filePicker } from './filePicker';
import { imagePicker } from './imagePicker';
import { listEncryptedStoreUserIds, openEncryptedLocalStore } from './openEncryptedLocalStore';
import { pdf } from './pdf';
import { receiptFiles } from './receiptFiles';
import { sharing } from './sharing';

const HAPTIC_TYPES = { selection: 'selection', success: 'notificationSuccess', error: 'notificationError' } as const;

/** Returns the services that the phone provides. The entry point adds those that need a backend. */
export function createPhoneServices(): Omit<Services, 'auth' | 'createRemoteStore' | 'receiptApi' | 'billing'> {
  return {
    openLocalStore: openEncryptedLocalStore,
    listLocalUserIds: listEncryptedStoreUserIds,
    receiptFiles,
    calendar,
    notifications: createNotificationService(),
    appUpdates: null,
    filePicker,
    imagePicker,
    sharing,
    pdf,
    connectivity: createConnectivity(),
    clock: { now: () => Date.now() },
    playHaptic: kind => trigger(HAPTIC_TYPES[kind]),
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
  };
}
