import {
  createFirebaseClients,
  type FirebaseClients,
} from '@locumfolio/mobile/src/services/firebase/createFirebaseClients';
import type { FirebaseOptions } from 'firebase/app';
import { indexedDBLocalPersistence } from 'firebase/auth';

export function createBrowserFirebaseClients(options: FirebaseOptions): FirebaseClients {
  return createFirebaseClients({ options, authPersistence: indexedDBLocalPersistence });
}
