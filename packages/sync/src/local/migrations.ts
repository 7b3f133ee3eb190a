import { difference } from 'es-toolkit';
import { TABLE_NAMES, type LocalRows, type LocalStore } from './localStore';

/** Converts every row, including the records inside outbox entries and conflicts, to the next schema version. */
export type Migration = (rows: LocalRows) => LocalRows;

/** `MIGRATIONS[index]` upgrades version `index + 1`, so the length is always `SCHEMA_VERSION - 1`. */
export const MIGRATIONS: readonly Migration[] = [];

function listIds(rows: readonly { id: string }[] = []): string[] {
  return rows.map(row => row.id);
}

/** Reads `store`, first upgrading it in one transaction if it is older than `migrations`. A newer store is unchanged. */
export async function readMigratedRows(store: LocalStore, migrations = MIGRATIONS): Promise<LocalRows> {
  const rows = await store.readAll();
  const [metadata] = rows.metadata ?? [];
  const schemaVersion = migrations.length + 1;
  if (!metadata || metadata.schemaVersion >= schemaVersion) return rows;

  const migratedRows = migrations.slice(metadata.schemaVersion - 1).reduce((result, migrate) => migrate(result), rows);
  const put = { ...migratedRows, metadata: [{ ...(migratedRows.metadata?.[0] ?? metadata), schemaVersion }] };
  const remove = Object.fromEntries(
    TABLE_NAMES.map(table => [table, difference(listIds(rows[table]), listIds(put[table]))]),
  );
  await store.writeRows({ put, remove });
  return put;
}
