import { TABLE_NAMES, type LocalRows, type LocalStore, type LocalWrite } from '@locumfolio/sync';
import { deleteDB, openDB, type IDBPDatabase } from 'idb';

const DATABASE_NAME_PREFIX = 'locumfolio-account-';
/** The version of the object stores. Record formats are versioned separately, by `SCHEMA_VERSION`. */
const DATABASE_VERSION = 1;
const COUNTER_STORE = 'counters';
const WRITE_COUNT_KEY = 'writeCount';
const STORE_NAMES = [...TABLE_NAMES, COUNTER_STORE];
const REQUESTS_PER_TASK = 250;

interface WriteMessage {
  /** The database's write count after `write`. */
  writeCount: number;
  write: LocalWrite;
}

async function readWriteCount(database: IDBPDatabase): Promise<number> {
  return Number((await database.get(COUNTER_STORE, WRITE_COUNT_KEY)) ?? 0);
}

async function readRows(database: IDBPDatabase): Promise<LocalRows> {
  const transaction = database.transaction(TABLE_NAMES);
  const tables = TABLE_NAMES.map(async table => [table, await transaction.objectStore(table).getAll()] as const);
  return Object.fromEntries(await Promise.all(tables));
}

async function writeRows(database: IDBPDatabase, { write, writeCount }: WriteMessage): Promise<void> {
  // Strict durability: a save that the user has seen succeed must survive a power cut.
  const transaction = database.transaction(STORE_NAMES, 'readwrite', { durability: 'strict' });
  const requests: Promise<unknown>[] = [transaction.done];
  try {
    for (const table of TABLE_NAMES) {
      const store = transaction.objectStore(table);
      for (const row of write.put?.[table] ?? []) {
        requests.push(store.put(row));
        // Waiting for a request lets the page paint, and keeps the transaction open.
        if (requests.length % REQUESTS_PER_TASK === 0) await requests.at(-1);
      }
      for (const id of write.remove?.[table] ?? []) requests.push(store.delete(id));
    }
    requests.push(transaction.objectStore(COUNTER_STORE).put(writeCount, WRITE_COUNT_KEY));
  } catch (error) {
    // A request that throws does not abort the transaction, which would then commit the earlier requests.
    if (!transaction.error) transaction.abort();
    await Promise.allSettled(requests);
    throw error;
  }
  await Promise.all(requests);
}

/**
 * Opens the account's IndexedDB database. Tabs write under a Web Lock and broadcast each write. A broadcast can
 * arrive after the lock has passed on, so the stored write count is what tells a tab that it is behind.
 */
export async function openIndexedDbLocalStore(userId: string): Promise<LocalStore> {
  const name = DATABASE_NAME_PREFIX + userId;
  const database = await openDB(name, DATABASE_VERSION, {
    upgrade(newDatabase) {
      for (const table of TABLE_NAMES) newDatabase.createObjectStore(table, { keyPath: 'id' });
      newDatabase.createObjectStore(COUNTER_STORE);
    },
    // Another tab is erasing or upgrading the database.
    blocking: () => database.close(),
  });
  const channel = new BroadcastChannel(name);
  let knownWriteCount = 0;
  let messages: WriteMessage[] = [];
  let externalWriteListener: (() => void) | undefined;

  channel.onmessage = (event: MessageEvent<WriteMessage>) => {
    messages.push(event.data);
    externalWriteListener?.();
  };

  return {
    async readAll() {
      const [rows, writeCount] = await Promise.all([readRows(database), readWriteCount(database)]);
      knownWriteCount = writeCount;
      return rows;
    },
    async writeRows(write) {
      const message = { write, writeCount: knownWriteCount + 1 };
      await writeRows(database, message);
      knownWriteCount = message.writeCount;
      channel.postMessage(message);
    },
    async close(options) {
      channel.close();
      database.close();
      if (options?.erase) await deleteDB(name);
    },
    sharing: {
      runExclusive: async (lockName, task) => await navigator.locks.request(`${name}/${lockName}`, task),
      async takeExternalWrites() {
        const writeCount = await readWriteCount(database);
        const missedMessages = messages.filter(message => message.writeCount > knownWriteCount);
        messages = [];
        if (missedMessages.length !== writeCount - knownWriteCount) return null;
        knownWriteCount = writeCount;
        return missedMessages.sort((left, right) => left.writeCount - right.writeCount).map(message => message.write);
      },
      setExternalWriteListener(listener) {
        externalWriteListener = listener;
      },
    },
  };
}

export async function listIndexedDbUserIds(): Promise<string[]> {
  const databases = await indexedDB.databases();
  return databases.flatMap(({ name }) =>
    name?.startsWith(DATABASE_NAME_PREFIX) ? name.slice(DATABASE_NAME_PREFIX.length) : [],
  );
}
