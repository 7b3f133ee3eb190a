import { partition } from 'es-toolkit';
import type { OutboxEntry } from '../local/localStore';
import type { Replica } from '../local/Replica';
import { getMetadata, getPendingRecord, type Tables } from '../local/tables';
import { isSameCursor } from '../remoteStore';
import type { ServerConnection } from '../ServerConnection';
import type { KindedRecord } from '../syncedRecords';
import { dependsOnRefusedPractice, groupOutbox, type OutboxGroup } from './groupOutbox';
import { createAcknowledgementWrite, createFlagWrite, createRejectionWrite, createSendWrite } from './pushWrites';
import { packBatches, splitGroup } from './splitGroup';

/** `outdated`: the head moved or the user edited, so the caller must pull and group the outbox again. */
type PushOutcome = 'done' | 'outdated';

interface PushContext {
  replica: Replica;
  server: ServerConnection;
  /** The last action that the groups include. */
  actionId: number;
}

async function pushEntries(
  { replica, server, actionId }: PushContext,
  entries: readonly OutboxEntry[],
): Promise<PushOutcome | 'refused'> {
  let records: KindedRecord[] = [];
  await replica.runTransaction(tables => {
    if (getMetadata(tables).lastActionId !== actionId) return null;
    const currentEntries = entries.flatMap(({ id }) => tables.outbox.get(id) ?? []);
    records = currentEntries.map(entry => getPendingRecord(tables, entry));
    return createSendWrite(tables, currentEntries);
  });
  const { cursor } = getMetadata(replica.tables);
  if (records.length === 0 || !cursor) return 'outdated';

  if ((await server.pushRecords(cursor, records)) === 'stored') {
    const nextCursor = { ...cursor, revision: cursor.revision + 1 };
    await replica.runTransaction(tables => createAcknowledgementWrite(tables, records, nextCursor));
    return 'done';
  }
  // The loser of two simultaneous pushes gets the same error as a refused write. Only the head tells them apart.
  if (!isSameCursor(await server.readCursor(), cursor)) return 'outdated';
  await replica.runTransaction(tables => createRejectionWrite(tables, records));
  return 'refused';
}

async function flagEntries({ replica, actionId }: PushContext, entries: readonly OutboxEntry[]): Promise<PushOutcome> {
  let outcome: PushOutcome = 'outdated';
  await replica.runTransaction(tables => {
    // An edit made meanwhile may have removed the cause of the refusal.
    if (getMetadata(tables).lastActionId !== actionId) return null;
    outcome = 'done';
    return createFlagWrite(tables, entries);
  });
  return outcome;
}

/** True for the deletion of a record of which the server has no live version, and cannot have received one. */
function isRedundantTombstone(tables: Tables, entry: OutboxEntry): boolean {
  const isLiveOnServer = entry.base !== null && !entry.base.deleted;
  return getPendingRecord(tables, entry).record.deleted && !isLiveOnServer && entry.sentVersions.length === 0;
}

/**
 * Without Pro the server refuses even the tombstone of a new import, which the user could neither see nor fix.
 * So a refused group is first pushed again without its redundant tombstones, and flagged only if it has none.
 */
async function handleRefusedGroup(context: PushContext, group: OutboxGroup): Promise<PushOutcome> {
  let tombstones: OutboxEntry[] = [];
  let otherEntries: OutboxEntry[] = [];
  await context.replica.runTransaction(tables => {
    if (getMetadata(tables).lastActionId !== context.actionId) return null;
    const entries = group.flatMap(({ id }) => tables.outbox.get(id) ?? []);
    [tombstones, otherEntries] = partition(entries, entry => isRedundantTombstone(tables, entry));
    return tombstones.length === 0 ? null : { remove: { outbox: tombstones.map(entry => entry.id) } };
  });
  if (tombstones.length === 0) return flagEntries(context, group);
  return otherEntries.length === 0 ? 'done' : pushGroup(context, otherEntries);
}

async function pushGroup(context: PushContext, group: OutboxGroup): Promise<PushOutcome> {
  for (const entries of splitGroup(context.replica.tables, group)) {
    const outcome = await pushEntries(context, entries);
    if (outcome === 'refused') return handleRefusedGroup(context, group);
    if (outcome === 'outdated') return outcome;
  }
  return 'done';
}

/** Pushes `batch` at once. If it is refused, bisects it until the refused groups are isolated. */
async function pushBatch(context: PushContext, batch: readonly OutboxGroup[]): Promise<PushOutcome> {
  const isBlocked = (group: OutboxGroup) => dependsOnRefusedPractice(context.replica.tables, group);
  const [dependants, groups] = partition(batch, isBlocked);
  if (dependants.length > 0) {
    // `groups` may hold the refused practice, and this time the server may accept it.
    if ((await pushBatch(context, groups)) === 'outdated') return 'outdated';
    return dependants.every(isBlocked) ? flagEntries(context, dependants.flat()) : pushBatch(context, dependants);
  }
  if (groups.length <= 1) return groups[0] ? pushGroup(context, groups[0]) : 'done';

  const outcome = await pushEntries(context, groups.flat());
  if (outcome !== 'refused') return outcome;
  const middleIndex = Math.ceil(groups.length / 2);
  if ((await pushBatch(context, groups.slice(0, middleIndex))) === 'outdated') return 'outdated';
  return pushBatch(context, groups.slice(middleIndex));
}

/** Pushes the outbox. A flagged group is skipped unless one of its records has changed or `retryRefused` is set. */
export async function pushOutbox(
  replica: Replica,
  server: ServerConnection,
  retryRefused: boolean,
): Promise<PushOutcome> {
  const context = { replica, server, actionId: getMetadata(replica.tables).lastActionId };
  const groups = groupOutbox(replica.tables).filter(group => retryRefused || group.some(entry => !entry.isRefused));
  for (const batch of packBatches(groups)) {
    if ((await pushBatch(context, batch)) === 'outdated') return 'outdated';
  }
  return getMetadata(replica.tables).lastActionId === context.actionId ? 'done' : 'outdated';
}
