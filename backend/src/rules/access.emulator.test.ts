import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { COLLECTION_NAMES, type RecordKind } from '@locumfolio/domain';
import { range } from 'es-toolkit';
import { createRulesHarness, HEAD_REVISION, type RulesHarness } from '../testing/createRulesHarness';
import { getRecordPath, HEAD_PATH, PROFILE_PATH } from '../testing/rulesFixtures';

let harness: RulesHarness;
beforeAll(async () => {
  harness = await createRulesHarness();
});
beforeEach(() => harness.reset());
afterAll(() => harness.dispose());

type Client = RulesHarness['clients']['owner'];

const RECORD_KINDS: RecordKind[] = ['profile', 'prefs', ...COLLECTION_NAMES];

/** Returns a client for a caller who must be refused. The deleted user keeps their documents, as in an interrupted deletion. */
async function getRefusedClient(caller: 'otherUser' | 'signedOut' | 'deletedUser'): Promise<Client> {
  if (caller !== 'deletedUser') return harness.clients[caller];
  await harness.server.doc(HEAD_PATH).update({ deletedAt: 1 });
  return harness.clients.owner;
}

const getRecord = (kind: RecordKind, client: Client) => client.doc(getRecordPath(kind)).get();
const listRecords = (kind: RecordKind, client: Client) =>
  client.collection(`${PROFILE_PATH}/${kind}`).where('revision', '>', 0).get();
const deleteRecord = (kind: RecordKind, client: Client) =>
  harness
    .createPush(client)
    .delete(client.doc(getRecordPath(kind)))
    .commit();

async function updateRecord(kind: RecordKind, client: Client) {
  await harness.storeRecord(kind);
  await harness.pushRecord(kind, { updatedAt: 1 }, client);
}

describe('the owner', () => {
  it.each(RECORD_KINDS)('can get %s', kind => assertSucceeds(getRecord(kind, harness.clients.owner)));
  it.each(COLLECTION_NAMES)('can list %s', kind => assertSucceeds(listRecords(kind, harness.clients.owner)));
  it.each(COLLECTION_NAMES)('can create %s', kind => assertSucceeds(harness.pushRecord(kind)));
  it.each(COLLECTION_NAMES)('can create %s as a tombstone', kind =>
    assertSucceeds(harness.pushRecord(kind, { deleted: true })),
  );
  it.each(RECORD_KINDS)('can update %s', kind => assertSucceeds(updateRecord(kind, harness.clients.owner)));
  it.each(RECORD_KINDS)('cannot delete %s', kind => assertFails(deleteRecord(kind, harness.clients.owner)));
  it('cannot list users', () => assertFails(harness.clients.owner.collection('users').get()));

  it.each(['profile', 'prefs'] as const)('cannot create %s', async kind => {
    await harness.server.doc(getRecordPath(kind)).delete();
    await assertFails(harness.pushRecord(kind));
  });

  describe.each([
    'signInCodes/id',
    'rateLimits/id',
    `${PROFILE_PATH}/overdueNotices/id`,
    `${PROFILE_PATH}/unreferencedReceipts/id`,
    `${PROFILE_PATH}/sync/other`,
    `${PROFILE_PATH}/roles/admin`,
  ])('at %s', path => {
    it('cannot read', () => assertFails(harness.clients.owner.doc(path).get()));
    it('cannot write', () => assertFails(harness.clients.owner.doc(path).set({})));
  });
});

describe.each(['otherUser', 'signedOut', 'deletedUser'] as const)('%s', caller => {
  let client: Client;
  beforeEach(async () => {
    client = await getRefusedClient(caller);
  });

  it.each(RECORD_KINDS)('cannot get %s', kind => assertFails(getRecord(kind, client)));
  it.each(COLLECTION_NAMES)('cannot list %s', kind => assertFails(listRecords(kind, client)));
  it.each(COLLECTION_NAMES)('cannot create %s', kind => assertFails(harness.pushRecord(kind, {}, client)));
  it.each(RECORD_KINDS)('cannot update %s', kind => assertFails(updateRecord(kind, client)));
  it.each(RECORD_KINDS)('cannot delete %s', kind => assertFails(deleteRecord(kind, client)));
  it('cannot increment the head', () => assertFails(harness.createPush(client).commit()));
});

describe('the head', () => {
  const updateHead = (fields: object) =>
    harness.clients.owner.doc(HEAD_PATH).update({ revision: HEAD_REVISION + 1, ...fields });

  it('is readable by its owner after deletion', async () => {
    await assertSucceeds((await getRefusedClient('deletedUser')).doc(HEAD_PATH).get());
  });

  it('cannot be restored by its owner after deletion', async () => {
    await getRefusedClient('deletedUser');
    await assertFails(updateHead({ deletedAt: null }));
  });

  it.each(['otherUser', 'signedOut'] as const)('is not readable by %s', caller =>
    assertFails(harness.clients[caller].doc(HEAD_PATH).get()),
  );

  it.each([
    { revision: HEAD_REVISION + 2 },
    { revision: HEAD_REVISION },
    { revision: HEAD_REVISION - 1 },
    { epoch: 'other' },
    { schemaVersion: 2 },
    { deletedAt: 1 },
    { role: 'admin' },
  ])('refuses the update %j', fields => assertFails(updateHead(fields)));

  it('cannot be deleted', () => assertFails(harness.clients.owner.doc(HEAD_PATH).delete()));

  it('cannot be created', async () => {
    await harness.server.doc(HEAD_PATH).delete();
    await assertFails(harness.clients.owner.doc(HEAD_PATH).set({ revision: 1, deletedAt: null }));
  });
});

describe('a push', () => {
  describe.each(RECORD_KINDS)('of %s', kind => {
    it.each([HEAD_REVISION, HEAD_REVISION + 1])('at revision %d fails without the head increment', revision =>
      assertFails(harness.clients.owner.doc(getRecordPath(kind)).set(harness.createRecord(kind, { revision }))),
    );

    it.each([HEAD_REVISION, HEAD_REVISION + 2])('fails when stamped with revision %d', revision =>
      assertFails(harness.pushRecord(kind, { revision })),
    );
  });

  it.each(COLLECTION_NAMES)('can hold the profile, the preferences and 400 %s', async kind => {
    const { owner } = harness.clients;
    await harness.storeRecord('profile', { entitlement: 'pro' });
    const push = harness.createPush();
    push.set(owner.doc(PROFILE_PATH), harness.createRecord('profile', { entitlement: 'pro' }));
    push.set(owner.doc(getRecordPath('prefs')), harness.createRecord('prefs'));
    const source = kind === 'expenses' ? 'statement' : undefined;
    for (const id of range(400).map(String)) {
      push.set(owner.doc(getRecordPath(kind, id)), harness.createRecord(kind, { id, source }));
    }
    await assertSucceeds(push.commit());
  });
});
