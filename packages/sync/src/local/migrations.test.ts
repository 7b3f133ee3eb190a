import { SCHEMA_VERSION } from '@locumfolio/domain';
import { createTestExpense } from '@locumfolio/domain/testing';
import { openTestDevice, openTwoDevices } from '../testing';
import { MIGRATIONS, readMigratedRows, type Migration } from './migrations';

const appendToDescriptions =
  (text: string): Migration =>
  rows => ({
    ...rows,
    expenses: rows.expenses?.map(expense => ({ ...expense, description: expense.description + text })),
  });

async function createDevice(schemaVersion: number) {
  const { phone } = await openTwoDevices({ expenses: [createTestExpense({ description: 'v1' })] });
  const { metadata = [] } = await phone.localStore.readAll();
  await phone.localStore.writeRows({ put: { metadata: [{ ...metadata[0], schemaVersion }] } });
  return phone;
}

it('has one migration for each version after the first', () => {
  expect(MIGRATIONS).toHaveLength(SCHEMA_VERSION - 1);
});

it.each([
  [1, 'v1 v2 v3'],
  [2, 'v1 v3'],
  [3, 'v1'],
])('applies in order the migrations after version %i', async (schemaVersion, description) => {
  const { localStore } = await createDevice(schemaVersion);
  await readMigratedRows(localStore, [appendToDescriptions(' v2'), appendToDescriptions(' v3')]);
  expect(await localStore.readAll()).toMatchObject({ expenses: [{ description }], metadata: [{ schemaVersion: 3 }] });
});

it('removes the rows that a migration drops', async () => {
  const { localStore } = await createDevice(1);
  await readMigratedRows(localStore, [rows => ({ ...rows, expenses: [] })]);
  expect((await localStore.readAll()).expenses).toEqual([]);
});

it('leaves the store as it was when a migration fails', async () => {
  const { localStore } = await createDevice(1);
  const rows = await localStore.readAll();
  const failMigration = () => {
    throw new Error('The migration failed');
  };
  await expect(readMigratedRows(localStore, [appendToDescriptions(' v2'), failMigration])).rejects.toThrow(
    'The migration failed',
  );
  expect(await localStore.readAll()).toEqual(rows);
});

it('asks for an update, and shows nothing, when a newer version wrote the store', async () => {
  const device = await openTestDevice(await createDevice(SCHEMA_VERSION + 1));
  await device.sync();
  expect(device.engine.getSnapshot()).toMatchObject({ data: null, status: { phase: 'updateRequired' } });
});
