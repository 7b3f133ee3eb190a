import type { RecordByKind, RecordKind } from '@locumfolio/domain';
import type { ConflictDetail } from '../conflicts/conflict';
import type { LocalWrite, OutboxEntry } from '../local/localStore';
import {
  createOutboxEntry,
  createTables,
  findOutboxEntry,
  findRecord,
  groupRecordsByKind,
  listRows,
  type Tables,
} from '../local/tables';
import {
  attachKind,
  getPendingRevision,
  getRecordKey,
  hasSameContent,
  isSameVersion,
  RECORD_KINDS,
  type KindedRecord,
} from '../syncedRecords';

/** The result of a merge while its rules are applied. It never changes the tables that it reads. */
export class MergeDraft {
  readonly conflicts: ConflictDetail[] = [];
  private readonly pulled: Tables;
  private readonly chosen: Tables = createTables();

  constructor(
    private readonly local: Tables,
    pulledRecords: readonly KindedRecord[],
  ) {
    this.pulled = createTables(groupRecordsByKind(pulledRecords));
  }

  getLocal<Kind extends RecordKind>(kind: Kind, id: string): RecordByKind[Kind] | undefined {
    return findRecord(this.local, kind, id);
  }

  getPulled<Kind extends RecordKind>(kind: Kind, id: string): RecordByKind[Kind] | undefined {
    return findRecord(this.pulled, kind, id);
  }

  getEntry<Kind extends RecordKind>(kind: Kind, id: string): OutboxEntry<Kind> | undefined {
    return findOutboxEntry(this.local, kind, id);
  }

  /** Returns the version that the server now has, if it has one. */
  getServerVersion<Kind extends RecordKind>(kind: Kind, id: string): RecordByKind[Kind] | undefined {
    const entry = this.getEntry(kind, id);
    const knownVersion = entry ? entry.base : this.getLocal(kind, id);
    // Revision 0 without an outbox entry is a record that was deleted after the server refused it.
    return this.getPulled(kind, id) ?? (knownVersion?.revision ? knownVersion : undefined);
  }

  /** Returns the merged version so far. */
  get<Kind extends RecordKind>(kind: Kind, id: string): RecordByKind[Kind] | undefined {
    return findRecord(this.chosen, kind, id) ?? this.getPulled(kind, id) ?? this.getLocal(kind, id);
  }

  set<Kind extends RecordKind>(kind: Kind, record: RecordByKind[Kind]): void {
    const recordTables: { [Name in RecordKind]: Map<string, RecordByKind[Name]> } = this.chosen;
    recordTables[kind].set(record.id, record);
  }

  listAll<Kind extends RecordKind>(kind: Kind): RecordByKind[Kind][] {
    return this.listByIds(kind, [...this.local[kind].keys(), ...this.pulled[kind].keys()]);
  }

  listPulled<Kind extends RecordKind>(kind: Kind): RecordByKind[Kind][] {
    return this.listByIds(kind, this.pulled[kind].keys());
  }

  /** Lists the merged versions of the records that were in the outbox or that a rule has changed. */
  listUnsynced<Kind extends RecordKind>(kind: Kind): RecordByKind[Kind][] {
    return this.listByIds(kind, this.chosen[kind].keys());
  }

  /** Returns the write that stores the merged records and queues those that differ from the server's. */
  createWrite(): Required<LocalWrite> {
    const merged = createTables(listRows(this.pulled));
    const clearedEntryIds: string[] = [];
    for (const kind of RECORD_KINDS) {
      for (const record of this.listUnsynced(kind)) {
        if (!this.storeUnsynced(merged, attachKind(kind, record))) clearedEntryIds.push(getRecordKey(kind, record.id));
      }
    }
    return { put: listRows(merged), remove: { outbox: clearedEntryIds } };
  }

  /** Adds to `merged` what changes for one record, and returns whether the record still has to be pushed. */
  private storeUnsynced<Kind extends RecordKind>(merged: Tables, { kind, record }: KindedRecord<Kind>): boolean {
    const recordTables: { [Name in RecordKind]: Map<string, RecordByKind[Name]> } = merged;
    const local = this.getLocal(kind, record.id);
    const entry = this.getEntry(kind, record.id);
    const server = this.getServerVersion(kind, record.id);
    if (server && hasSameContent(record, server)) {
      recordTables[kind].set(record.id, server);
      return false;
    }
    const isUnaffected = entry && record === local && !this.getPulled(kind, record.id);
    if (isUnaffected && entry.sentVersions.length === 0) return true;

    const isLocalVersion = local !== undefined && isSameVersion(record, local);
    const updatedAt = Math.max((local?.updatedAt ?? 0) + (isLocalVersion ? 0 : 1), (server?.updatedAt ?? 0) + 1);
    if (!isUnaffected)
      recordTables[kind].set(record.id, { ...record, updatedAt, revision: getPendingRevision(record, server) });
    // The head has moved, so the server can no longer store a version that was sent before this pull.
    const nextEntry = {
      ...(entry ?? createOutboxEntry(kind, record.id, null)),
      base: server ?? null,
      sentVersions: [],
    };
    merged.outbox.set(nextEntry.id, { ...nextEntry, isRefused: nextEntry.isRefused && isLocalVersion });
    return true;
  }

  private listByIds<Kind extends RecordKind>(kind: Kind, ids: Iterable<string>): RecordByKind[Kind][] {
    return [...new Set(ids)].flatMap(id => this.get(kind, id) ?? []);
  }
}
