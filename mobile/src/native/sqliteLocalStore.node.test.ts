import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describeLocalStoreContract, expectVersion1Account } from '@locumfolio/sync/testing/localStoreContract';
import { range } from 'es-toolkit';
import { openSqliteLocalStore, ROW_IDS_PER_PAGE } from './sqliteLocalStore';

const directory = mkdtempSync(join(tmpdir(), 'locumfolio-sqlite-'));

// op-sqlite's Node build has no encryption, and warns about any key that is not empty.
const openStore = (userId: string) => openSqliteLocalStore(userId, '', directory);

afterAll(() => rmSync(directory, { recursive: true }));

describeLocalStoreContract(openStore);

it('reads every row of several pages, past a page whose rows were all removed', async () => {
  const store = await openStore('many-rows');
  const rows = range(3 * ROW_IDS_PER_PAGE + 1).map(index => ({ id: `row-${index}`, value: index }));
  await store.writeRows({ put: { deviceValues: rows } });
  const removedRows = rows.splice(ROW_IDS_PER_PAGE, ROW_IDS_PER_PAGE);
  await store.writeRows({ remove: { deviceValues: removedRows.map(row => row.id) } });
  expect((await store.readAll()).deviceValues).toEqual(rows);
  await store.close();
});

it('opens a version 1 database and pushes its outbox', async () => {
  copyFileSync(join(__dirname, 'fixtures/version1.sqlite'), join(directory, 'account-user-1.sqlite'));
  await expectVersion1Account(await openStore('user-1'));
});
