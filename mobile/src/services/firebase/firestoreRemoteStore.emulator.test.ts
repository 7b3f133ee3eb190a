import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getAccountDocuments } from '@locumfolio/backend/src/accounts/accountDocuments';
import { setEntitlement } from '@locumfolio/backend/src/accounts/setEntitlement';
import { connectEmulators, DEV_FIREBASE_OPTIONS } from '@locumfolio/dev/connectEmulators';
import { applyEmulatorEnvironment, readPortOffset } from '@locumfolio/dev/emulatorEnvironment';
import { writeAccount } from '@locumfolio/dev/seed/writeAccount';
import { createInvoice, saveExpense, type AccountData } from '@locumfolio/domain';
import { createTestAccount, createTestShift, TEST_TODAY } from '@locumfolio/domain/testing';
import type { LocalStore } from '@locumfolio/sync';
import { openTestDevice } from '@locumfolio/sync/testing';
import { describeRemoteStoreContract } from '@locumfolio/sync/testing/remoteStoreContract';
import * as adminApp from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { openSqliteLocalStore } from '../../native/sqliteLocalStore';
import { createFirebaseClients } from './createFirebaseClients';
import { createFirestoreRemoteStore } from './firestoreRemoteStore';

const directory = mkdtempSync(join(tmpdir(), 'locumfolio-sync-'));

function createAccount(data: AccountData): Promise<string> {
  applyEmulatorEnvironment();
  return writeAccount(`${randomUUID()}@example.com`, () => data);
}

async function signIn(userId: string) {
  const clients = createFirebaseClients({
    options: DEV_FIREBASE_OPTIONS,
    authPersistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  connectEmulators(clients, { portOffset: readPortOffset() });
  await signInWithCustomToken(clients.auth, await getAuth().createCustomToken(userId));
  return { auth: clients.auth, store: createFirestoreRemoteStore(clients.firestore, userId) };
}

async function openSyncedDevice(userId: string, localStore?: LocalStore) {
  const device = await openTestDevice({ userId, localStore, remoteStore: (await signIn(userId)).store });
  await device.sync();
  return device;
}

afterEach(() => jest.restoreAllMocks());

afterAll(async () => {
  await Promise.all([...getApps().map(deleteApp), ...adminApp.getApps().map(adminApp.deleteApp)]);
  rmSync(directory, { recursive: true });
});

describeRemoteStoreContract(async data => {
  const userId = await createAccount(data);
  const { auth, store } = await signIn(userId);
  return {
    userId,
    store,
    setEntitlement: entitlement => setEntitlement(getFirestore(), userId, entitlement),
    deleteAccount: () => getAccountDocuments(getFirestore(), userId).head.update({ deletedAt: Date.now() }),
    signOut: () => auth.signOut(),
  };
});

it('acceptance 8: an expense added offline on the phone reaches a second client after reconnecting', async () => {
  const userId = await createAccount(createTestAccount());
  const openPhoneStore = () => openSqliteLocalStore(userId, '', directory);
  const browser = await openSyncedDevice(userId);
  const phone = await openSyncedDevice(userId, await openPhoneStore());

  const failingFetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const fields = { date: TEST_TODAY, amountPence: 480, description: 'Parking', receiptPath: null };
  const expense = await phone.performAction(saveExpense, { ...fields, category: 'travel', travelType: 'parking' });
  await phone.sync();
  expect(phone.getStatus()).toMatchObject({ phase: 'offline', pendingCount: 1 });
  await phone.engine.close();

  failingFetch.mockRestore();
  const restartedPhone = await openSyncedDevice(userId, await openPhoneStore());
  await restartedPhone.engine.close();
  await browser.sync();
  expect(browser.getData().expenses.get(expense.id)).toMatchObject(fields);
});

it('gives two numbers to two devices that push the same one simultaneously', async () => {
  const shiftIds = ['first', 'second'];
  const userId = await createAccount(createTestAccount({ shifts: shiftIds.map(id => createTestShift({ id })) }));
  const devices = [await openSyncedDevice(userId), await openSyncedDevice(userId)];
  await Promise.all(
    devices.map((device, index) => device.performAction(createInvoice, { shiftIds: [shiftIds[index]] })),
  );
  await Promise.all(devices.map(device => device.sync()));

  const { invoices } = (await openSyncedDevice(userId)).getData();
  expect([...invoices.values()].map(({ number }) => number).sort()).toEqual(['INV-0001', 'INV-0002']);
});
