import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describeLocalStoreContract, expectVersion1Account } from '@locumfolio/sync/testing/localStoreContract';
import { openSqliteLocalStore } from './sqliteLocalStore';

const directory = mkdtempSync(join(tmpdir(), 'locumfolio-sqlite-'));

// op-sqlite's Node build has no encryption, and warns about any key that is not empty.
const openStore = (userId: string) => openSqliteLocalStore(userId, '', directory);

afterAll(() => rmSync(directory, { recursive: true }));

describeLocalStoreContract(openStore);

it('opens a version 1 database and pushes its outbox', async () => {
  copyFileSync(join(__dirname, 'fixtures/version1.sqlite'), join(directory, 'account-user-1.sqlite'));
  await expectVersion1Account(await openStore('user-1'));
});
