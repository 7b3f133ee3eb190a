import type { RecordByKind, RecordKind } from '@locumfolio/domain';
import { hasSameContent, isSameVersion, type SyncedRecord } from '../syncedRecords';
import type { MergeDraft } from './MergeDraft';

/** A record that both this device and another one have changed. */
export interface ConcurrentEdit<Item extends SyncedRecord> {
  local: Item;
  remote: Item;
  /** The last version known to be common to both, or null when there is none. */
  base: Item | null;
  /** Versions that the other device may have started from instead of `base`, because a response was lost. */
  sentVersions: Item[];
}

/** Returns null unless the record is in the outbox and the pull brought a version that this device did not send. */
export function findConcurrentEdit<Kind extends RecordKind>(
  draft: MergeDraft,
  kind: Kind,
  id: string,
): ConcurrentEdit<RecordByKind[Kind]> | null {
  const entry = draft.getEntry(kind, id);
  const local = draft.getLocal(kind, id);
  const remote = draft.getPulled(kind, id);
  if (!entry || !local || !remote || entry.sentVersions.some(version => isSameVersion(version, remote))) return null;
  return { local, remote, base: entry.base, sentVersions: entry.sentVersions };
}

function normalizeEnteredValues(record: SyncedRecord): SyncedRecord {
  if (!('invoiceId' in record)) return record;
  return { ...record, invoiceId: null, status: record.status === 'draft' ? 'draft' : 'logged' };
}

/** True when the two differ in nothing that the user entered. A shift's invoice and status follow from invoices. */
export function hasSameEnteredValues(left: SyncedRecord, right: SyncedRecord): boolean {
  return (left.deleted && right.deleted) || hasSameContent(normalizeEnteredValues(left), normalizeEnteredValues(right));
}

/** False when `version`, one side of `edit`, is a shift that only followed an invoice since the base. */
export function hasUserChanges<Item extends SyncedRecord>(
  { base, sentVersions }: ConcurrentEdit<Item>,
  version: Item,
): boolean {
  if (!base || !('invoiceId' in version) || version.deleted) return true;
  const ancestors = [base, ...sentVersions];
  const hasFollowedInvoice = ancestors.some(ancestor => !hasSameContent(ancestor, version));
  return !hasFollowedInvoice || ancestors.some(ancestor => !hasSameEnteredValues(ancestor, version));
}
