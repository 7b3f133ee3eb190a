import { Mutex } from 'es-toolkit';
import { Linking } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { Services, Session, Unsubscribe } from '../services/types';
import { openAccount, type Account } from './accountStore';
import { eraseDeletedAccounts } from './eraseDeletedAccounts';

export type SessionStage =
  | { name: 'loading' }
  | { name: 'signedOut' }
  | { name: 'signedIn'; account: Account }
  | { name: 'failed'; retry: () => Promise<void> };

export interface SessionState {
  stage: SessionStage;
  /** Follows the auth session. Losing it closes the account but keeps its local database, unless the account was deleted. */
  subscribeToAuth: () => Unsubscribe;
  /** Erases the account from this device, then ends the auth session. */
  signOut: () => Promise<void>;
  /** Resolves with the link that launched the app on the first call only, as the system keeps reporting it. */
  claimLaunchUrl: () => Promise<string | null>;
}

export function createSessionStore(services: Services): StoreApi<SessionState> {
  // Transitions run one at a time, so one account is fully closed before the next opens.
  const mutex = new Mutex();
  const erasureMutex = new Mutex();
  let account: Account | null = null;
  let isLaunchUrlClaimed = false;

  async function claimLaunchUrl() {
    if (isLaunchUrlClaimed) return null;
    isLaunchUrlClaimed = true;
    return Linking.getInitialURL();
  }

  async function checkClosedAccounts() {
    await erasureMutex.acquire();
    try {
      await eraseDeletedAccounts(services, () => account?.session.userId);
    } catch (error) {
      console.error('Erasing deleted accounts failed', error);
    } finally {
      erasureMutex.release();
    }
  }

  return createStore<SessionState>(set => {
    async function runTransition(loadNextStage: () => Promise<SessionStage>): Promise<void> {
      await mutex.acquire();
      try {
        set({ stage: await loadNextStage() });
      } catch (error) {
        console.error('Session transition failed', error);
        set({ stage: { name: 'failed', retry: () => runTransition(loadNextStage) } });
      } finally {
        mutex.release();
      }
    }

    async function closeAccount(options?: { erase: boolean }) {
      set({ stage: { name: 'loading' } });
      await account?.close(options);
      account = null;
    }

    function signOut() {
      return runTransition(async () => {
        await closeAccount({ erase: true });
        await services.auth.signOut();
        return { name: 'signedOut' };
      });
    }

    function switchSession(session: Session | null) {
      return runTransition(async () => {
        if (account && account.session.userId !== session?.userId) await closeAccount();
        if (!session) return { name: 'signedOut' };
        if (!account) {
          account = await openAccount(services, session);
          account.store.subscribe(({ status }, previousState) => {
            if (status.phase === 'accountDeleted' && previousState.status.phase !== 'accountDeleted') void signOut();
          });
        }
        return { name: 'signedIn', account };
      });
    }

    function subscribeToAuth() {
      let isSessionKnown = false;

      async function handleSessionChange(session: Session | null) {
        await switchSession(session);
        isSessionKnown = true;
        await checkClosedAccounts();
      }

      const unsubscribeFromAuth = services.auth.onSessionChange(session => void handleSessionChange(session));
      const unsubscribeFromConnectivity = services.connectivity.onChange(isOnline => {
        if (isOnline && isSessionKnown) void checkClosedAccounts();
      });
      return () => {
        unsubscribeFromAuth();
        unsubscribeFromConnectivity();
        void switchSession(null);
      };
    }

    return { stage: { name: 'loading' }, subscribeToAuth, signOut, claimLaunchUrl };
  });
}
