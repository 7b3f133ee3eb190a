import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { applyEmulatorEnvironment } from '@locumfolio/dev/emulatorEnvironment';
import type { RecordKind } from '@locumfolio/domain';
import { TEST_USER_ID } from '@locumfolio/domain/testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { omitBy } from 'es-toolkit';
import { FULL_RECORDS, getRecordPath, HEAD_PATH } from './rulesFixtures';

export const HEAD_REVISION = 5;
const HEAD = { revision: HEAD_REVISION, epoch: 'epoch', schemaVersion: 1, deletedAt: null };

export type RulesHarness = Awaited<ReturnType<typeof createRulesHarness>>;

/** Loads `firestore.rules` into an empty emulator project, with a client for each kind of caller. */
export async function createRulesHarness() {
  applyEmulatorEnvironment();
  // The SDK logs every denied write.
  setLogLevel('silent');
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const rules = readFileSync(join(__dirname, '../../firestore.rules'), 'utf8');
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  const adminApp = initializeApp({ projectId }, projectId);
  const server = getFirestore(adminApp);
  const clients = {
    owner: environment.authenticatedContext(TEST_USER_ID).firestore(),
    otherUser: environment.authenticatedContext('user-2').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };

  /** Starts a batch that increments the head, as every push does. */
  function createPush(client = clients.owner, headRevision = HEAD_REVISION + 1) {
    return client.batch().update(client.doc(HEAD_PATH), { revision: headRevision });
  }

  /** Returns the full record of `kind`, stamped for the next push. An undefined override removes its field. */
  function createRecord(kind: RecordKind, overrides: object = {}) {
    const record: Record<string, unknown> = { ...FULL_RECORDS[kind], revision: HEAD_REVISION + 1, ...overrides };
    return omitBy(record, value => value === undefined);
  }

  const storeRecord = (kind: RecordKind, overrides: object = {}) =>
    server.doc(getRecordPath(kind)).set({ ...FULL_RECORDS[kind], ...overrides });

  return {
    server,
    clients,
    createPush,
    createRecord,
    storeRecord,
    pushRecord: (kind: RecordKind, overrides: object = {}, client = clients.owner) =>
      createPush(client)
        .set(client.doc(getRecordPath(kind)), createRecord(kind, overrides))
        .commit(),
    /** Leaves two free accounts, of which the owner's has a profile and preferences. */
    async reset() {
      await environment.clearFirestore();
      await Promise.all([
        server.doc(HEAD_PATH).set(HEAD),
        server.doc('users/user-2/sync/head').set(HEAD),
        storeRecord('profile'),
        storeRecord('prefs'),
      ]);
    },
    async dispose() {
      await environment.cleanup();
      await server.terminate();
      await deleteApp(adminApp);
    },
  };
}
