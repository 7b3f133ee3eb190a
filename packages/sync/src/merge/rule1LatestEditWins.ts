import type { NotificationPrefs, Profile, RecordByKind, RecordKind } from '@locumfolio/domain';
import { isEqual, omit } from 'es-toolkit';
import { attachKind, type SyncedRecord } from '../syncedRecords';
import { hasUserChanges, type ConcurrentEdit } from './concurrentEdit';
import type { MergeDraft } from './MergeDraft';

/** A tie goes to the server's version, which other devices may already have. */
function getLatestVersion<Item extends SyncedRecord>({ local, remote }: ConcurrentEdit<Item>): Item {
  return local.updatedAt > remote.updatedAt ? local : remote;
}

/** Rule 1 for a whole record: of two edits by the user, the one with the latest `updatedAt` wins. */
export function chooseLatestEdit<Item extends SyncedRecord>(edit: ConcurrentEdit<Item>): Item {
  if (!hasUserChanges(edit, edit.local)) return edit.remote;
  return hasUserChanges(edit, edit.remote) ? getLatestVersion(edit) : edit.local;
}

/** Returns the only side that changed `field`, or null when both changed it to different values. */
function findChangedSide<Item extends SyncedRecord>(edit: ConcurrentEdit<Item>, field: keyof Item): Item | null {
  const { local, remote, base, sentVersions } = edit;
  if (isEqual(local[field], remote[field])) return remote;
  const ancestors = base ? [base, ...sentVersions] : sentVersions;
  if (base && ancestors.every(ancestor => isEqual(ancestor[field], local[field]))) return remote;
  return ancestors.some(ancestor => isEqual(ancestor[field], remote[field])) ? local : null;
}

/** After a lost response, a remote value that looks unchanged may be the user's undoing of the change that was sent. */
function mayRevertSentValue<Item extends SyncedRecord>(
  { remote, sentVersions }: ConcurrentEdit<Item>,
  field: keyof Item,
): boolean {
  return sentVersions.some(sent => sent.updatedAt < remote.updatedAt && !isEqual(sent[field], remote[field]));
}

/** Rule 1 by field: returns the remote version with `fields` merged, and records the values that lose. */
export function mergeFields<Kind extends RecordKind>(
  draft: MergeDraft,
  kind: Kind,
  edit: ConcurrentEdit<RecordByKind[Kind]>,
  fields: readonly (keyof RecordByKind[Kind] & string)[],
): RecordByKind[Kind] {
  const latest = getLatestVersion(edit);
  const merged = { ...edit.remote };
  for (const field of fields) merged[field] = (findChangedSide(edit, field) ?? latest)[field];

  const contestedFields = fields.filter(
    field => findChangedSide(edit, field) === null || mayRevertSentValue(edit, field),
  );
  for (const version of [edit.local, edit.remote]) {
    const lostFields = contestedFields.filter(
      field =>
        !isEqual(version[field], merged[field]) && (version === edit.remote || findChangedSide(edit, field) === null),
    );
    if (lostFields.length === 0) continue;
    draft.conflicts.push({
      reason: 'editOverwritten',
      losing: attachKind<RecordKind>(kind, version),
      fields: lostFields,
    });
  }
  return merged;
}

function listFields<Item extends SyncedRecord>(record: Item, excludedFields: (keyof Item)[]): (keyof Item & string)[] {
  return Object.keys(omit(record, ['updatedAt', 'revision', ...excludedFields])) as (keyof Item & string)[];
}

/** The fields that only the server writes keep the server's values. Two counters merge to the larger. */
export function mergeProfile(draft: MergeDraft, edit: ConcurrentEdit<Profile>): Profile {
  const fields = listFields(edit.local, ['entitlement', 'email', 'createdAt', 'nextInvoiceNumber']);
  const nextInvoiceNumber =
    findChangedSide(edit, 'nextInvoiceNumber')?.nextInvoiceNumber ??
    Math.max(edit.local.nextInvoiceNumber, edit.remote.nextInvoiceNumber);
  return { ...mergeFields(draft, 'profile', edit, fields), nextInvoiceNumber };
}

export function mergePrefs(draft: MergeDraft, edit: ConcurrentEdit<NotificationPrefs>): NotificationPrefs {
  return mergeFields(draft, 'prefs', edit, listFields(edit.local, []));
}
