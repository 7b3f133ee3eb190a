import { COLLECTION_NAMES, type ChangeSet, type RecordByKind, type RecordKind } from '@locumfolio/domain';
import { isEqual } from 'es-toolkit';

export const RECORD_KINDS = ['profile', 'prefs', ...COLLECTION_NAMES] as const;

export type SyncedRecord = RecordByKind[RecordKind];

/** A record with the name of its collection. Checking `kind` narrows `record`. */
export type KindedRecord<Kind extends RecordKind = RecordKind> = {
  [Name in Kind]: { kind: Name; record: RecordByKind[Name] };
}[Kind];

/** Identifies a record across collections. */
export function getRecordKey(kind: RecordKind, recordId: string): string {
  return `${kind}/${recordId}`;
}

export function attachKind<Kind extends RecordKind>(kind: Kind, record: RecordByKind[Kind]): KindedRecord<Kind> {
  return { kind, record };
}

export function listChangedRecords(changes: ChangeSet): KindedRecord[] {
  return RECORD_KINDS.flatMap(kind => [changes[kind] ?? []].flat().map(record => attachKind(kind, record)));
}

/** True when the two are the same edit, whether or not the server has stamped a revision on it. */
export function isSameVersion(left: SyncedRecord, right: SyncedRecord): boolean {
  return left.updatedAt === right.updatedAt && isEqual({ ...left, revision: 0 }, { ...right, revision: 0 });
}

/** True when the two differ at most in `updatedAt` and `revision`. */
export function hasSameContent(left: SyncedRecord, right: SyncedRecord): boolean {
  return isSameVersion(left, { ...right, updatedAt: left.updatedAt });
}

/** Returns the revision of an unsynced record. A new record over a tombstone keeps 0, which marks it as new. */
export function getPendingRevision(record: SyncedRecord, serverVersion: SyncedRecord | undefined): number {
  return !serverVersion || (serverVersion.deleted && record.revision === 0) ? 0 : serverVersion.revision;
}
