import { runAction, type AccountData, type Action, type ChangeSet } from '@locumfolio/domain';
import { createTestAccount, createTestContext, TEST_NOW, TEST_USER_ID } from '@locumfolio/domain/testing';
import { createSyncEngine } from '../createSyncEngine';
import type { LocalStore } from '../local/localStore';
import type { RemoteStore } from '../remoteStore';
import { createMemoryLocalStore } from './memoryLocalStore';
import { MemoryServer } from './MemoryServer';

interface DeviceOptions {
  remoteStore: RemoteStore;
  localStore?: LocalStore;
  userId?: string;
  now?: number;
}

/** Opens an engine without syncing it. */
export async function openTestDevice({
  remoteStore,
  localStore = createMemoryLocalStore(),
  userId = TEST_USER_ID,
  now = TEST_NOW,
}: DeviceOptions) {
  const engine = await createSyncEngine({ userId, localStore, remoteStore, clock: { now: () => now } });

  function getData(): AccountData {
    const { data } = engine.getSnapshot();
    if (!data) throw new Error('The device has not completed its first pull');
    return data;
  }

  /** Commits an action that must succeed. */
  async function performAction<Input, Value>(action: Action<Input, Value>, input: Input): Promise<Value> {
    const result = await engine.commitAction(data => runAction(action, data, input, createTestContext({ now })));
    if (!result.ok) throw new Error(`Action ${action.name} failed: ${JSON.stringify(result.error)}`);
    return result.value;
  }

  /** Commits `changes` as one action, without validation. */
  async function saveChanges(changes: ChangeSet): Promise<void> {
    await engine.commitAction(() => ({ ok: true, changes, value: undefined }));
  }

  return {
    engine,
    localStore,
    remoteStore,
    getData,
    performAction,
    saveChanges,
    sync: () => engine.syncNow(),
    getStatus: () => engine.getSnapshot().status,
    getConflicts: () => engine.getSnapshot().conflicts,
  };
}

export type TestDevice = Awaited<ReturnType<typeof openTestDevice>>;

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

/** Returns two synced devices. The laptop's clock is a minute ahead, so its edits are the later ones. */
export async function openTwoDevices(records: ChangeSet = {}) {
  const server = new MemoryServer(createTestAccount(records));
  const phone = await openTestDevice({ remoteStore: server.createRemoteStore() });
  const laptop = await openTestDevice({ remoteStore: server.createRemoteStore(), now: TEST_NOW + 60_000 });
  await syncInOrder(phone, laptop);
  return { server, phone, laptop };
}
