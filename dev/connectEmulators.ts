import type { FirebaseClients } from '@locumfolio/mobile/src/services/firebase/createFirebaseClients';
import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { DEV_HOST, DEV_PROJECT_ID, getPorts } from './ports';

/** The emulators accept any API key. */
export const DEV_FIREBASE_OPTIONS: FirebaseOptions = { projectId: DEV_PROJECT_ID, apiKey: 'demo-api-key' };

/** Must be called synchronously after `createFirebaseClients`, before Auth makes its first request. */
export function connectEmulators(clients: FirebaseClients, { host = DEV_HOST, portOffset = 0 } = {}): void {
  const ports = getPorts(portOffset);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
}
