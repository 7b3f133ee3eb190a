import type { OutboxEntry } from '../local/localStore';
import { createOutboxEntry, findOutboxEntry, type Tables } from '../local/tables';
import { RECORD_KINDS } from '../syncedRecords';

/**
 * After the server is restored from a backup, nothing that the device knew about it holds. Returns an outbox in
 * which every record is unsynced and has no base, so the merge keeps queued whatever the server lacks.
 */
export function requeueRecords(tables: Tables): OutboxEntry[] {
  return RECORD_KINDS.flatMap(kind =>
    [...tables[kind].values()].flatMap(record => {
      const entry = findOutboxEntry(tables, kind, record.id);
      const wasNeverPushed = !entry && record.revision === 0;
      return wasNeverPushed ? [] : { ...createOutboxEntry(kind, record.id, null), actionIds: entry?.actionIds ?? [] };
    }),
  );
}
