import {
  acceptChanges,
  rejectAction,
  type ActionFailure,
  type AccountData,
  type ActionResult,
} from '@locumfolio/domain';
import type { Clock, EngineSnapshot, SyncEngine, SyncPhase, SyncStatus } from './engineTypes';
import type { LocalStore, LocalWrite } from './local/localStore';
import { LocalWriteError, Replica } from './local/Replica';
import { stageChanges } from './local/stageChanges';
import { getMetadata, type Tables } from './local/tables';
import type { RemoteStore } from './remoteStore';
import { runSyncAttempt } from './runSyncAttempt';
import { ServerConnection } from './ServerConnection';
import { SyncScheduler } from './SyncScheduler';
import { SyncStop } from './SyncStop';

interface SyncEngineOptions {
  userId: string;
  localStore: LocalStore;
  remoteStore: RemoteStore;
  clock: Clock;
}

const STORAGE_FAILED_MESSAGE = 'This couldn’t be saved on your device. Check that it has free space, then try again.';

function hasSameValues<Value extends object>(left: Value, right: Value): boolean {
  return (Object.keys(left) as (keyof Value)[]).every(key => left[key] === right[key]);
}

/** Opens the account's local records. The engine makes no request until `syncNow` or `setPolling` is called. */
export async function createSyncEngine({
  userId,
  localStore,
  remoteStore,
  clock,
}: SyncEngineOptions): Promise<SyncEngine> {
  const listeners = new Set<() => void>();
  const replica = new Replica(localStore, publishSnapshot);
  const server = new ServerConnection(remoteStore);
  const scheduler = new SyncScheduler(runAttempt);
  let snapshot: EngineSnapshot = {
    ...replica.view,
    status: { phase: 'connecting', lastSyncedAt: null, pendingCount: 0, pulledCount: 0 },
  };
  let isRetryRequested = false;
  let isClosed = false;

  function publishSnapshot(statusChanges: Partial<SyncStatus> = {}): void {
    const status = { ...snapshot.status, ...statusChanges, pendingCount: replica.tables.outbox.size };
    const nextSnapshot = { ...replica.view, status: hasSameValues(status, snapshot.status) ? snapshot.status : status };
    if (isClosed || hasSameValues(nextSnapshot, snapshot)) return;
    snapshot = nextSnapshot;
    for (const listener of listeners) listener();
  }

  async function runAttempt(): Promise<boolean> {
    if (isClosed) return true;
    const retryRefused = isRetryRequested;
    isRetryRequested = false;
    let isRunning = true;
    // Pages that were already requested can still arrive after another request has ended the attempt.
    const onProgress = (pulledCount: number) => isRunning && publishSnapshot({ phase: 'syncing', pulledCount });
    const task = () => runSyncAttempt({ replica, server, clock, retryRefused, onProgress });
    let phase: SyncPhase = 'idle';
    try {
      await (localStore.sharing?.runExclusive('sync', task) ?? task());
    } catch (error) {
      phase = error instanceof SyncStop ? error.phase : 'failed';
      if (!(error instanceof SyncStop || error instanceof LocalWriteError)) console.error('Sync attempt failed', error);
      isRetryRequested ||= retryRefused;
    }
    isRunning = false;
    const lastSyncedAt = phase === 'idle' ? clock.now() : snapshot.status.lastSyncedAt;
    publishSnapshot({ phase, lastSyncedAt, pulledCount: 0 });
    return phase === 'idle';
  }

  async function storeUserWrite(createWrite: (tables: Tables) => LocalWrite | null): Promise<ActionFailure | null> {
    try {
      await replica.runTransaction(createWrite);
      return null;
    } catch (error) {
      if (!(error instanceof LocalWriteError)) throw error;
      return { ok: false, error: { kind: 'storageFailed', message: STORAGE_FAILED_MESSAGE } };
    }
  }

  async function commitEdit<Value>(
    computeChanges: (data: AccountData) => ActionResult<Value>,
  ): Promise<ActionResult<Value>> {
    let result: ActionResult<Value> = rejectAction('Your records are still loading. Try again in a moment.');
    const failure = await storeUserWrite(tables => {
      if (replica.view.data) result = computeChanges(replica.view.data);
      return result.ok ? stageChanges(tables, result, clock.now()) : null;
    });
    if (!failure && result.ok && scheduler.isPolling) void scheduler.requestAttempt();
    return failure ?? result;
  }

  await replica.open();
  const ownerId = replica.view.data?.profile.id ?? userId;
  if (ownerId !== userId) throw new Error(`localStore belongs to user ${ownerId}, not to userId ${userId}`);
  publishSnapshot({ lastSyncedAt: getMetadata(replica.tables).lastSyncedAt });

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    commitAction: commitEdit,
    dismissConflicts: async conflictIds =>
      (await storeUserWrite(() => ({ remove: { conflicts: [...conflictIds] } }))) ?? acceptChanges({}),
    setDeviceValue: (key, value) => replica.runTransaction(() => ({ put: { deviceValues: [{ id: key, value }] } })),
    syncNow() {
      isRetryRequested = true;
      return scheduler.requestAttempt();
    },
    setPolling: isPolling => scheduler.setPolling(isPolling && !isClosed),
    async close(options) {
      isClosed = true;
      scheduler.setPolling(false);
      await replica.close(options);
    },
  };
}
