import type { Services } from '../types';
import { createAuthService } from './createAuthService';
import type { FirebaseClients } from './createFirebaseClients';
import { createReceiptApi } from './createReceiptApi';
import { createFirestoreRemoteStore } from './firestoreRemoteStore';

export function createFirebaseServices(
  clients: FirebaseClients,
): Pick<Services, 'auth' | 'receiptApi' | 'createRemoteStore'> {
  return {
    auth: createAuthService(clients),
    receiptApi: createReceiptApi(clients),
    createRemoteStore: userId => createFirestoreRemoteStore(clients.firestore, userId),
  };
}
