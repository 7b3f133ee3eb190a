import type { Clock } from './engineTypes';
import { isSchemaSupported } from './local/localView';
import type { Replica } from './local/Replica';
import { getMetadata } from './local/tables';
import { mergeRemoteChanges } from './merge/mergeRemoteChanges';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './push/pushOutbox';
import { isSameCursor } from './remoteStore';
import type { ServerConnection } from './ServerConnection';
import { SyncStop } from './SyncStop';

/** Bounds the wait of a device that keeps losing the race to push. The attempt then fails and is retried. */
const MAX_ROUND_COUNT = 20;
/** An idle poll writes `lastSyncedAt` to the local store at most this often. */
const SYNC_TIME_WRITE_INTERVAL_MS = 60_000;

interface AttemptOptions {
  replica: Replica;
  server: ServerConnection;
  clock: Clock;
  retryRefused: boolean;
  /** Called once the attempt has records to transfer, and again as pages arrive. */
  onProgress: (pulledCount: number) => void;
}

async function pullAndMerge({ replica, server, clock, onProgress }: AttemptOptions): Promise<void> {
  const localCursor = getMetadata(replica.tables).cursor;
  const head = await server.readCursor();
  if (isSameCursor(head, localCursor)) return;
  onProgress(0);
  const remoteChanges = await pullChanges({ server, localCursor, head, onProgress });
  await replica.runTransaction(tables => mergeRemoteChanges(tables, remoteChanges, clock.now()));
}

async function storeSyncTime({ replica, clock }: AttemptOptions): Promise<void> {
  await replica.runTransaction(tables => {
    const metadata = getMetadata(tables);
    const isRecent = Math.abs(clock.now() - (metadata.lastSyncedAt ?? 0)) < SYNC_TIME_WRITE_INTERVAL_MS;
    return isRecent ? null : { put: { metadata: [{ ...metadata, lastSyncedAt: clock.now() }] } };
  });
}

/** Pulls and pushes until the outbox holds only refused records. */
export async function runSyncAttempt(options: AttemptOptions): Promise<void> {
  const { replica, server, onProgress } = options;
  // An empty transaction brings in what other tabs have stored, their cursor included.
  await replica.runTransaction(() => null);
  if (!isSchemaSupported(replica.tables)) throw new SyncStop('updateRequired');
  const entitlement = replica.view.data?.profile.entitlement;

  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex += 1) {
    await pullAndMerge(options);
    if (!replica.view.data) throw new Error('The server has no valid profile and prefs for this account');
    const retryRefused = options.retryRefused || replica.view.data.profile.entitlement !== entitlement;
    const hasWork = [...replica.tables.outbox.values()].some(entry => retryRefused || !entry.isRefused);
    if (hasWork) onProgress(0);
    if (!hasWork || (await pushOutbox(replica, server, retryRefused)) === 'done') return storeSyncTime(options);
  }
  throw new SyncStop('syncing');
}
