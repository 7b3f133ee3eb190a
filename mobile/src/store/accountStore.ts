import { convertToUkTime, type IsoDate, type WallTime } from '@locumfolio/domain';
import { createSyncEngine, type EngineSnapshot, type SyncEngine } from '@locumfolio/sync';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { Services, Session } from '../services/types';

const CLOCK_REFRESH_INTERVAL_MS = 30_000;

export interface AccountState extends EngineSnapshot {
  /** The UK date and time, refreshed while the app stays open. */
  today: IsoDate;
  time: WallTime;
}

/** One signed-in account's sync engine, and the store through which screens read it. */
export interface Account {
  session: Session;
  engine: SyncEngine;
  store: StoreApi<AccountState>;
  /** With `erase`, also deletes everything that this device holds for the account. */
  close(options?: { erase: boolean }): Promise<void>;
}

export async function openAccount(services: Services, session: Session): Promise<Account> {
  const { userId } = session;
  const { clock } = services;
  const localStore = await services.openLocalStore(userId);
  const engine = await createSyncEngine({ userId, localStore, remoteStore: services.createRemoteStore(userId), clock });

  function readClock() {
    const { date, time } = convertToUkTime(clock.now());
    return { today: date, time };
  }

  const store = createStore<AccountState>(() => ({ ...engine.getSnapshot(), ...readClock() }));
  const clockTimer = setInterval(() => store.setState(readClock()), CLOCK_REFRESH_INTERVAL_MS);
  const unsubscribeFromEngine = engine.subscribe(() => store.setState(engine.getSnapshot()));
  // Going offline starts an attempt too: its failure is what shows the offline banner.
  const unsubscribeFromConnectivity = services.connectivity.onChange(() => void engine.syncNow());
  const appStateSubscription = AppState.addEventListener('change', appState => {
    const isActive = appState === 'active';
    engine.setPolling(isActive);
    if (!isActive) return;
    store.setState(readClock());
    void engine.syncNow();
  });
  engine.setPolling(AppState.currentState !== 'background');

  async function close(options?: { erase: boolean }) {
    clearInterval(clockTimer);
    unsubscribeFromEngine();
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
    await engine.close(options);
    if (!options?.erase) return;
    await Promise.all([
      services.receiptFiles.deleteReceipts(userId),
      services.sharing.clearCache(),
      services.notifications?.replaceSchedule([]),
    ]);
  }

  return { session, engine, store, close };
}
