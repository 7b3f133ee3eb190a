import { SCHEMA_VERSION, type RecordByKind, type RecordKind } from '@locumfolio/domain';
import { getRecordKey, type KindedRecord } from '../syncedRecords';
import {
  METADATA_ID,
  TABLE_NAMES,
  type LocalRows,
  type LocalWrite,
  type OutboxEntry,
  type RowByTable,
  type SyncMetadata,
  type TableName,
} from './localStore';

/** The local store's rows in memory, tombstones included. */
export type Tables = { readonly [Table in TableName]: Map<string, RowByTable[Table]> };

const INITIAL_METADATA: SyncMetadata = {
  id: METADATA_ID,
  schemaVersion: SCHEMA_VERSION,
  cursor: null,
  lastActionId: 0,
  lastSyncedAt: null,
};

function writeTable<Table extends TableName>(tables: Tables, table: Table, { put, remove }: LocalWrite): void {
  const rows: RowByTable[Table][] = put?.[table] ?? [];
  for (const row of rows) tables[table].set(row.id, row);
  for (const id of remove?.[table] ?? []) tables[table].delete(id);
}

export function writeTables(tables: Tables, write: LocalWrite): void {
  for (const table of TABLE_NAMES) writeTable(tables, table, write);
}

export function createTables(rows: LocalRows = {}): Tables {
  const tables: Tables = {
    profile: new Map(),
    prefs: new Map(),
    practices: new Map(),
    shifts: new Map(),
    invoices: new Map(),
    expenses: new Map(),
    pensionSubmissions: new Map(),
    outbox: new Map(),
    conflicts: new Map(),
    deviceValues: new Map(),
    metadata: new Map(),
  };
  writeTables(tables, { put: rows });
  return tables;
}

export function listRows(tables: Tables): LocalRows {
  return Object.fromEntries(TABLE_NAMES.map(table => [table, [...tables[table].values()]]));
}

export function groupRecordsByKind(records: Iterable<KindedRecord>): LocalRows {
  const rows: Partial<Record<RecordKind, unknown[]>> = {};
  for (const { kind, record } of records) (rows[kind] ??= []).push(record);
  return rows as LocalRows;
}

export function getMetadata(tables: Tables): SyncMetadata {
  return tables.metadata.get(METADATA_ID) ?? INITIAL_METADATA;
}

export function findRecord<Kind extends RecordKind>(
  tables: Tables,
  kind: Kind,
  recordId: string,
): RecordByKind[Kind] | undefined {
  const recordTables: { [Name in RecordKind]: Map<string, RecordByKind[Name]> } = tables;
  return recordTables[kind].get(recordId);
}

/** Returns the record that `entry` marks. The two are always written in one transaction. */
export function getPendingRecord<Kind extends RecordKind>(
  tables: Tables,
  entry: OutboxEntry<Kind>,
): KindedRecord<Kind> {
  const record = findRecord(tables, entry.kind, entry.recordId);
  if (!record) throw new Error(`Outbox entry ${entry.id} has no record`);
  return { kind: entry.kind, record };
}

export function findOutboxEntry<Kind extends RecordKind>(
  tables: Tables,
  kind: Kind,
  recordId: string,
): OutboxEntry<Kind> | undefined {
  return tables.outbox.get(getRecordKey(kind, recordId)) as OutboxEntry<Kind> | undefined;
}

export function createOutboxEntry<Kind extends RecordKind>(
  kind: Kind,
  recordId: string,
  base: RecordByKind[Kind] | null,
): OutboxEntry<Kind> {
  return { id: getRecordKey(kind, recordId), kind, recordId, base, sentVersions: [], actionIds: [], isRefused: false };
}
