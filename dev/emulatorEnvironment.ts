import { DEV_HOST, DEV_PROJECT_ID, getPorts } from './ports';

export function readPortOffset(defaultOffset = 0): number {
  return Number(process.env.LOCUMFOLIO_PORT_OFFSET ?? defaultOffset);
}

/** Points firebase-admin and the dev tools, in this process and its children, at the backend on `portOffset`. */
export function applyEmulatorEnvironment(portOffset = readPortOffset()): void {
  const ports = getPorts(portOffset);
  Object.assign(process.env, {
    LOCUMFOLIO_PORT_OFFSET: String(portOffset),
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${DEV_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${DEV_HOST}:${ports.firestore}`,
    // Otherwise Google's auth library probes for a Compute Engine metadata server.
    METADATA_SERVER_DETECTION: 'none',
  });
}
