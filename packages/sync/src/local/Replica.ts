import { Mutex } from 'es-toolkit';
import type { LocalStore, LocalWrite } from './localStore';
import { createLocalView, updateLocalView, type LocalView } from './localView';
import { readMigratedRows } from './migrations';
import { createTables, writeTables, type Tables } from './tables';

export class LocalWriteError extends Error {
  override name = 'LocalWriteError';
}

/** The local store and its copy in memory. Memory changes only after the store has accepted a write. */
export class Replica {
  tables: Tables = createTables();
  view: LocalView = createLocalView(this.tables, {});
  private readonly mutex = new Mutex();
  private isClosed = false;

  constructor(
    private readonly store: LocalStore,
    private readonly onChange: () => void,
  ) {}

  async open(): Promise<void> {
    // A failed catch-up is repeated by the next transaction.
    this.store.sharing?.setExternalWriteListener(() => void this.runTransaction(() => null).catch(() => undefined));
    await this.runExclusive(() => this.load());
  }

  /** Stores the write that `createWrite` derives from the latest tables, with no other write in between. */
  runTransaction(createWrite: (tables: Tables) => LocalWrite | null): Promise<void> {
    return this.runExclusive(async () => {
      await this.runStoreCall(() => this.readExternalWrites());
      const write = createWrite(this.tables);
      if (!write) return;
      await this.runStoreCall(() => this.store.writeRows(write));
      this.applyWrite(write);
    });
  }

  async close(options?: { erase: boolean }): Promise<void> {
    this.isClosed = true;
    await this.runExclusive(() => this.store.close(options));
  }

  private async runStoreCall(callStore: () => Promise<void>): Promise<void> {
    if (this.isClosed) throw new LocalWriteError('The local store is closed');
    try {
      await callStore();
    } catch (cause) {
      throw new LocalWriteError('The local store rejected a call', { cause });
    }
  }

  private async runExclusive(task: () => Promise<void>): Promise<void> {
    await this.mutex.acquire();
    try {
      await (this.store.sharing?.runExclusive('write', task) ?? task());
    } finally {
      this.mutex.release();
    }
  }

  private async load(): Promise<void> {
    const rows = await readMigratedRows(this.store);
    this.tables = createTables(rows);
    this.view = createLocalView(this.tables, rows);
    this.onChange();
  }

  private async readExternalWrites(): Promise<void> {
    if (!this.store.sharing) return;
    const writes = await this.store.sharing.takeExternalWrites();
    if (writes === null) return this.load();
    for (const write of writes) this.applyWrite(write);
  }

  private applyWrite(write: LocalWrite): void {
    writeTables(this.tables, write);
    this.view = updateLocalView(this.view, this.tables, write);
    this.onChange();
  }
}
