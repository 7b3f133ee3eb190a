import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';
import { createFirebaseClients, type FirebaseClients } from '../services/firebase/createFirebaseClients';
import { keychain } from './keychain';

// Firebase's React Native build exports this function, but the package's public types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Returns Firebase clients that keep the auth session in the keychain. */
export function createPhoneFirebaseClients(options: FirebaseOptions): FirebaseClients {
  return createFirebaseClients({ options, authPersistence: getReactNativePersistence(keychain) });
}
