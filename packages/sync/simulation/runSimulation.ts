import assert from 'node:assert/strict';
import { COLLECTION_NAMES, type AccountData } from '@locumfolio/domain';
import { assertInvoicesKept, assertNoEditLost, assertPaymentsCountedOnce } from './historyInvariants';
import { World } from './World';

const STEP_COUNT = 120;

interface RunSummary {
  actionNames: string[];
  faultNames: string[];
  conflictReasons: string[];
}

/** An acknowledged record keeps its old `revision` in the published data, so revisions are left out. */
function indexContent(records: Iterable<{ id: string }>) {
  return Object.fromEntries([...records].map(record => [record.id, { ...record, revision: 0 }]));
}

function assertConverged(world: World): AccountData {
  const allData = world.devices.map(device => {
    const { data, status, flaggedIds } = device.getEngine().getSnapshot();
    assert(data, `Device ${device.name} has no records`);
    assert.equal(status.pendingCount + flaggedIds.size, 0, `Device ${device.name} has unsynced records`);
    for (const kind of ['profile', 'prefs', ...COLLECTION_NAMES] as const) {
      const records: Iterable<{ id: string }> =
        kind === 'profile' || kind === 'prefs' ? [data[kind]] : data[kind].values();
      const serverRecords = world.server.listRecords(kind).filter(record => !record.deleted);
      assert.deepEqual(
        indexContent(records),
        indexContent(serverRecords),
        `The ${kind} of device ${device.name} differ from the server's`,
      );
    }
    return data;
  });
  assert(allData[0]);
  return allData[0];
}

/** Runs one seed, and rejects with the first invariant that it violates. */
export async function runSimulation(seed: number, writeTrace?: (line: string) => void): Promise<RunSummary> {
  const world = new World(seed, writeTrace);
  const { devices, history } = world;
  for (const device of devices) {
    await device.restart();
    await device.sync();
  }

  world.hasFaults = true;
  for (let stepIndex = 0; stepIndex < STEP_COUNT && world.violations.length === 0; stepIndex += 1)
    await world.runStep();
  world.removeFaults();
  // After the first round the server has every edit, and after the second every device has.
  for (const device of [...devices, ...devices]) await device.sync();
  if (world.violations.length > 0) throw world.violations[0];

  const data = assertConverged(world);
  assertNoEditLost(history, world.server);
  assertInvoicesKept(history, data);
  assertPaymentsCountedOnce(history, data);
  for (const device of devices) await device.restart();
  assertConverged(world);

  return {
    actionNames: history.actionNames,
    faultNames: world.faultNames,
    conflictReasons: history.conflicts.map(conflict => conflict.reason),
  };
}
