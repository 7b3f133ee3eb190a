import { applyChanges, createEmptyAccountData, SCHEMA_VERSION, type AccountData } from '@locumfolio/domain';
import type { EngineSnapshot } from '../engineTypes';
import { isSameVersion, type SyncedRecord } from '../syncedRecords';
import type { LocalRows, LocalWrite, TableName } from './localStore';
import { getMetadata, type Tables } from './tables';

/** The immutable values that screens read, derived from the tables. */
export type LocalView = Omit<EngineSnapshot, 'status'>;

function createAccountData(rows: LocalRows): AccountData | null {
  const [profile] = rows.profile ?? [];
  const [prefs] = rows.prefs ?? [];
  if (!profile || !prefs) return null;
  return applyChanges(createEmptyAccountData(profile, prefs), { ...rows, profile, prefs });
}

/** Leaves out records that only gained a revision, so that an acknowledgement invalidates no derived list. */
function applyRows(data: AccountData, rows: LocalRows): AccountData {
  function listChanged<Item extends SyncedRecord>(records: Item[] = [], findRecord: (id: string) => Item | undefined) {
    return records.filter(record => {
      const previous = findRecord(record.id);
      return previous ? !isSameVersion(previous, record) : !record.deleted;
    });
  }
  const changes = {
    profile: listChanged(rows.profile, () => data.profile)[0],
    prefs: listChanged(rows.prefs, () => data.prefs)[0],
    practices: listChanged(rows.practices, id => data.practices.get(id)),
    shifts: listChanged(rows.shifts, id => data.shifts.get(id)),
    invoices: listChanged(rows.invoices, id => data.invoices.get(id)),
    expenses: listChanged(rows.expenses, id => data.expenses.get(id)),
    pensionSubmissions: listChanged(rows.pensionSubmissions, id => data.pensionSubmissions.get(id)),
  };
  const hasChanges = Object.values(changes).some(change => (Array.isArray(change) ? change.length > 0 : change));
  return hasChanges ? applyChanges(data, changes) : data;
}

function listFlaggedIds(tables: Tables): Set<string> {
  return new Set([...tables.outbox.values()].filter(entry => entry.isRefused).map(entry => entry.recordId));
}

function listConflicts(tables: Tables): LocalView['conflicts'] {
  return [...tables.conflicts.values()].sort((left, right) => right.createdAt - left.createdAt);
}

function listDeviceValues(tables: Tables): LocalView['deviceValues'] {
  return Object.fromEntries([...tables.deviceValues.values()].map(row => [row.id, row.value]));
}

/** False once a newer version of the app, perhaps in another tab, has migrated the store. */
export function isSchemaSupported(tables: Tables): boolean {
  return getMetadata(tables).schemaVersion <= SCHEMA_VERSION;
}

export function createLocalView(tables: Tables, rows: LocalRows): LocalView {
  return {
    data: isSchemaSupported(tables) ? createAccountData(rows) : null,
    flaggedIds: listFlaggedIds(tables),
    conflicts: listConflicts(tables),
    deviceValues: listDeviceValues(tables),
  };
}

/** Returns `view` after `write`, which `tables` already hold. Parts that `write` leaves alone keep their identity. */
export function updateLocalView(view: LocalView, tables: Tables, { put = {}, remove = {} }: LocalWrite): LocalView {
  if (!isSchemaSupported(tables)) return { ...view, data: null };
  const isWritten = (table: TableName) => Boolean(put[table]?.length || remove[table]?.length);
  const hasFlagChange =
    put.outbox?.some(entry => entry.isRefused !== view.flaggedIds.has(entry.recordId)) ||
    (view.flaggedIds.size > 0 && Boolean(remove.outbox?.length));
  return {
    data: view.data ? applyRows(view.data, put) : createAccountData(put),
    flaggedIds: hasFlagChange ? listFlaggedIds(tables) : view.flaggedIds,
    conflicts: isWritten('conflicts') ? listConflicts(tables) : view.conflicts,
    deviceValues: isWritten('deviceValues') ? listDeviceValues(tables) : view.deviceValues,
  };
}
