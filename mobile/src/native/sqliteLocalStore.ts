import { TABLE_NAMES, type LocalRows, type LocalStore, type LocalWrite } from '@locumfolio/sync';
import { open, type DB, type SQLBatchTuple } from '@op-engineering/op-sqlite';

const CREATE_TABLE = `CREATE TABLE IF NOT EXISTS json_rows (
  table_name TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (table_name, id))`;
/** Bounds the JSON text that is in memory at once. */
export const ROW_IDS_PER_PAGE = 1000;
const SELECT_LAST_ROW_ID = 'SELECT max(rowid) AS lastRowId FROM json_rows';
// One JSON array per table costs one JSON.parse, where a result row per record would also cost a native object each.
const PAGE_COLUMNS = TABLE_NAMES.map(
  table => `'[' || group_concat(json) FILTER (WHERE table_name = '${table}') || ']' AS ${table}`,
);
// Reading in rowid order loads and decrypts each database page once. The primary key's order is random.
const SELECT_PAGE = `SELECT ${PAGE_COLUMNS.join(', ')} FROM json_rows WHERE rowid > ? AND rowid <= ?`;
const PUT_ROW = `INSERT INTO json_rows (table_name, id, json) VALUES (?, ?, ?)
  ON CONFLICT (table_name, id) DO UPDATE SET json = excluded.json`;
const REMOVE_ROW = 'DELETE FROM json_rows WHERE table_name = ? AND id = ?';

/** One `£` would make the engine decode a whole page to UTF-16, where ASCII text is only copied. */
function stringifyAsAscii(row: object): string {
  return JSON.stringify(row).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

async function readAll(database: DB): Promise<LocalRows> {
  const lastRowId = Number((await database.execute(SELECT_LAST_ROW_ID)).rows[0]?.lastRowId ?? 0);
  const rows = Object.fromEntries(TABLE_NAMES.map((table): [string, unknown[]] => [table, []]));
  for (let rowId = 0; rowId < lastRowId; rowId += ROW_IDS_PER_PAGE) {
    const [page] = (await database.execute(SELECT_PAGE, [rowId, rowId + ROW_IDS_PER_PAGE])).rows;
    for (const table of TABLE_NAMES) {
      const json = page?.[table];
      if (typeof json === 'string') rows[table]?.push(...(JSON.parse(json) as unknown[]));
    }
  }
  return rows;
}

async function writeRows(database: DB, { put = {}, remove = {} }: LocalWrite): Promise<void> {
  const putParameters = TABLE_NAMES.flatMap(
    table => put[table]?.map(row => [table, row.id, stringifyAsAscii(row)]) ?? [],
  );
  const removeParameters = TABLE_NAMES.flatMap(table => remove[table]?.map(id => [table, id]) ?? []);
  const commands: SQLBatchTuple[] = [];
  if (putParameters.length > 0) commands.push([PUT_ROW, putParameters]);
  if (removeParameters.length > 0) commands.push([REMOVE_ROW, removeParameters]);
  // A batch is one transaction.
  if (commands.length > 0) await database.executeBatch(commands);
}

/** Opens the account's SQLCipher database, in `directory` or else in the platform's default location. */
export async function openSqliteLocalStore(
  userId: string,
  encryptionKey: string,
  directory?: string,
): Promise<LocalStore> {
  const database = open({ name: `account-${userId}.sqlite`, encryptionKey, ...(directory && { location: directory }) });
  try {
    await database.execute(CREATE_TABLE);
  } catch (error) {
    database.close();
    throw error;
  }
  return {
    readAll: () => readAll(database),
    writeRows: write => writeRows(database, write),
    close(options) {
      if (options?.erase) database.delete();
      else database.close();
      return Promise.resolve();
    },
  };
}
