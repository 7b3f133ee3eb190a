import { FUNCTIONS_REGION } from '@locumfolio/domain';
import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClients {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

interface FirebaseSettings {
  options: FirebaseOptions;
  authPersistence: Persistence | Persistence[];
  /** Distinguishes several sets of clients in one process. */
  appName?: string;
}

export function createFirebaseClients({ options, authPersistence, appName }: FirebaseSettings): FirebaseClients {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
