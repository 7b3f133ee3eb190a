import { convertToUkTime, type AccountData, type ActionResult } from '@locumfolio/domain';
import { TEST_USER_ID } from '@locumfolio/domain/testing';
import { createSyncEngine, type LocalStore, type LocalWrite, type RemoteStore, type SyncEngine } from '../src';
import { createMemoryLocalStore } from '../src/testing';
import { assertImportsKeepServerCopy, assertLatestEditWon } from './historyInvariants';
import type { ActionEnvironment } from './randomInputs';
import { assertServerInvariants } from './serverInvariants';
import { USER_ACTIONS } from './userActions';
import type { World } from './World';

const WEIGHTED_ACTIONS = Object.entries(USER_ACTIONS).flatMap(([name, [weight, action]]) =>
  Array.from({ length: weight }, () => ({ name, action })),
);

/** The real engine, on stores that fail at random. */
export class Device {
  isOnline = true;
  isSyncing = false;
  private readonly disk = createMemoryLocalStore();
  private readonly deletedRecords: ActionEnvironment['deletedRecords'] = { shifts: [], expenses: [] };
  private engine: SyncEngine | null = null;
  /** After a crash, every call to a store fails until the device restarts. */
  private hasCrashed = false;
  private lastWrite: LocalWrite = {};

  constructor(
    private readonly world: World,
    readonly name: string,
    private readonly clockOffsetMs: number,
  ) {}

  getEngine(): SyncEngine {
    if (!this.engine) throw new Error(`Device ${this.name} has not started`);
    return this.engine;
  }

  async restart(): Promise<void> {
    await this.engine?.close();
    this.hasCrashed = false;
    this.engine = await createSyncEngine({
      userId: TEST_USER_ID,
      localStore: this.createLocalStore(),
      remoteStore: this.createRemoteStore(),
      clock: { now: () => this.world.now + this.clockOffsetMs },
    });
  }

  async sync(): Promise<void> {
    this.isSyncing = true;
    await this.getEngine().syncNow();
    this.isSyncing = false;
    this.world.logEvent(`${this.name} synced: ${this.getEngine().getSnapshot().status.phase}`);
    if (this.hasCrashed) await this.restart();
  }

  async performRandomAction(): Promise<void> {
    const { random, history } = this.world;
    const { name, action } = random.pickItem(WEIGHTED_ACTIONS) ?? {};
    const { data, conflicts, flaggedIds } = this.getEngine().getSnapshot();
    if (!name || !action || !data) return;
    const now = this.world.now + this.clockOffsetMs;
    const context = { now, today: convertToUkTime(now).date, createId: () => this.world.createId() };
    const result = action({ data, conflicts, flaggedIds, random, context, deletedRecords: this.deletedRecords });
    if (!result?.ok || !(await this.getEngine().commitAction(() => result)).ok) return;

    this.world.logEvent(`${this.name} ${name}`, this.lastWrite);
    history.recordAction(this.name, name, data, result.changes, this.lastWrite);
    this.recordDeletions(data, result);
  }

  private recordDeletions(data: AccountData, { changes }: Extract<ActionResult<unknown>, { ok: true }>): void {
    const { shifts, expenses } = this.deletedRecords;
    shifts.push(...(changes.shifts ?? []).flatMap(({ id, deleted }) => (deleted && data.shifts.get(id)) || []));
    expenses.push(...(changes.expenses ?? []).flatMap(({ id, deleted }) => (deleted && data.expenses.get(id)) || []));
  }

  /** Crashes only inside a sync, because the history must know whether a user's edit was saved. */
  private injectRandomCrash(isUserEdit = false): void {
    if (!this.hasCrashed && !isUserEdit && this.world.injectFault('crash', 0.015)) this.hasCrashed = true;
    if (this.hasCrashed) throw new Error(`Device ${this.name} has crashed`);
  }

  private createLocalStore(): LocalStore {
    let lastActionId = -1;
    return {
      close: () => this.disk.close(),
      readAll: async () => {
        const rows = await this.disk.readAll();
        lastActionId = rows.metadata?.[0]?.lastActionId ?? 0;
        return rows;
      },
      writeRows: async write => {
        const actionId = write.put?.metadata?.[0]?.lastActionId ?? lastActionId;
        const isUserEdit = actionId !== lastActionId;
        this.injectRandomCrash(isUserEdit);
        if (this.world.injectFault('failed local write', 0.02)) throw new Error('The disk is full');
        await this.disk.writeRows(write);
        lastActionId = actionId;
        this.lastWrite = write;
        if (write.put?.conflicts) this.world.logEvent(`${this.name} merged`, write);
        this.world.history.conflicts.push(...(write.put?.conflicts ?? []));
        this.world.checkInvariant(() => assertLatestEditWon(this.world.history, write));
        if (!isUserEdit) this.injectRandomCrash();
      },
    };
  }

  /** Lets other things happen while a request is in flight, and loses some requests and responses. */
  private async sendRequest<Value>(request: () => Promise<Value>): Promise<Value> {
    this.injectRandomCrash();
    if (!this.isOnline) throw new Error(`Device ${this.name} is offline`);
    await this.world.interleaveEvents(this);
    const response = await request();
    await this.world.interleaveEvents(this);
    if (this.world.injectFault('lost response', 0.06)) throw new Error('The response was lost');
    return response;
  }

  private createRemoteStore(): RemoteStore {
    const { world } = this;
    const store = world.server.createRemoteStore();
    const pushRecords: RemoteStore['pushRecords'] = async (cursor, records) => {
      if (cursor.revision === world.server.head.revision) {
        world.checkInvariant(() => assertImportsKeepServerCopy(world.history, world.server, this.name, records));
      }
      const outcome = await store.pushRecords(cursor, records);
      world.logEvent(`${this.name} pushed at revision ${cursor.revision}: ${outcome}`);
      if (outcome === 'stored') {
        world.history.recordPush(this.name, records, cursor.revision + 1);
        world.checkInvariant(() => assertServerInvariants(world.server));
      }
      return outcome;
    };
    return {
      readHead: () => this.sendRequest(() => store.readHead()),
      // Collections are read in parallel. Disturbing only one tears the pull and keeps the run deterministic.
      readPage: query =>
        query.kind === 'shifts' ? this.sendRequest(() => store.readPage(query)) : store.readPage(query),
      pushRecords: (cursor, records) =>
        this.sendRequest(() => {
          if (!world.injectFault('delayed push', 0.08)) return pushRecords(cursor, records);
          world.delayedPushes.push(() => pushRecords(cursor, records));
          throw new Error('The push timed out while still in flight');
        }),
    };
  }
}
