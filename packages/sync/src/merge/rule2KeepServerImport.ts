import type { SyncedRecord } from '../syncedRecords';
import type { ConcurrentEdit } from './concurrentEdit';

function isImported(record: SyncedRecord): boolean {
  if ('importHash' in record) return record.importHash !== null;
  return 'calendarEventId' in record && record.calendarEventId !== null;
}

/**
 * Rule 2: an import gives a record the same id on every device, and the server's live copy stands, because it may
 * have been edited since. Against a tombstone, rule 1 decides, so a later import revives the record.
 */
export function isRepeatedImport({ local, remote }: ConcurrentEdit<SyncedRecord>): boolean {
  return isImported(local) && local.revision === 0 && !remote.deleted;
}
