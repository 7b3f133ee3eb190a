import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import type { AuthService } from '../types';
import { callFunction, runRequest } from './backendRequests';
import type { FirebaseClients } from './createFirebaseClients';

const SIGN_IN_TIMEOUT_MS = 15_000;
const DELETION_TIMEOUT_MS = 60_000;

export function createAuthService({ auth, functions }: FirebaseClients): AuthService {
  return {
    onSessionChange: listener =>
      onAuthStateChanged(auth, user => listener(user && { userId: user.uid, email: user.email ?? '' })),
    requestSignInCode: email =>
      runRequest(SIGN_IN_TIMEOUT_MS, () => callFunction(functions, 'requestSignInCode', { email })),
    verifySignInCode: (email, code) =>
      runRequest(SIGN_IN_TIMEOUT_MS, async () => {
        const { customToken } = await callFunction(functions, 'verifySignInCode', { email, code });
        await signInWithCustomToken(auth, customToken);
      }),
    signOut: () => signOut(auth),
    deleteAccount: () => runRequest(DELETION_TIMEOUT_MS, () => callFunction(functions, 'deleteAccount', null)),
    isAccountDeleted: userId =>
      runRequest(DELETION_TIMEOUT_MS, async () => {
        const { isDeleted } = await callFunction(functions, 'getDeletionStatus', { userId });
        return isDeleted;
      }),
  };
}
