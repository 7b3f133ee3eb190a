import type { LocalStore } from '../local/localStore';
import { createTables, listRows, writeTables } from '../local/tables';

interface MemoryLocalStore extends LocalStore {
  /** While true, every write rejects, as on a full disk. */
  isFailing: boolean;
}

export function cloneJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

/** Keeps its rows after `close`, so opening a second engine on it acts as a restart. */
export function createMemoryLocalStore(): MemoryLocalStore {
  let tables = createTables();
  const store: MemoryLocalStore = {
    isFailing: false,
    readAll: async () => cloneJson(listRows(tables)),
    async writeRows(write) {
      if (store.isFailing) throw new Error('The write failed because isFailing is true');
      if (
        Object.values(write.put ?? {})
          .flat()
          .some(row => typeof row.id !== 'string')
      )
        throw new Error('A row has no id');
      writeTables(tables, cloneJson(write));
    },
    async close(options) {
      if (options?.erase) tables = createTables();
    },
  };
  return store;
}
