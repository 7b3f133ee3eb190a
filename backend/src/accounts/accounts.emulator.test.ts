import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createTestExpense, createTestInvoice } from '@locumfolio/domain/testing';
import { getReceiptDirectory } from '../receipts/receiptFiles';
import { createTestBackend, EMAIL, type TestBackend } from '../testing/createTestBackend';
import { readHead } from './accountDocuments';
import { setEntitlement } from './setEntitlement';

let backend: TestBackend;
let userId: string;

async function createAccountWithData(email: string): Promise<string> {
  const newUserId = await backend.signIn(email);
  await backend.getDocuments(newUserId).invoices.add(createTestInvoice());
  await backend.getDocuments(newUserId).expenses.add(createTestExpense());
  await backend.uploadReceipt(newUserId);
  return newUserId;
}

async function readStoredData(ownerId: string) {
  const { profile } = backend.getDocuments(ownerId);
  return {
    hasProfile: (await profile.get()).exists,
    collectionNames: (await profile.listCollections()).map(collection => collection.id),
    fileNames: await backend.objectStore.listNames(getReceiptDirectory(ownerId)),
    hasAuthRecord: (await backend.auth.getUsers([{ uid: ownerId }])).users.length > 0,
  };
}

const ERASED_DATA = { hasProfile: false, collectionNames: ['sync'], fileNames: [], hasAuthRecord: false };
const deleteAccount = () => backend.callFunction('deleteAccount', null, { userId });

beforeEach(async () => {
  backend = createTestBackend();
  userId = await createAccountWithData(EMAIL);
});
afterEach(() => backend.dispose());

describe('getDeletionStatus', () => {
  const getDeletionStatus = (id: string) => backend.callFunction('getDeletionStatus', { userId: id });

  it('reports a deleted account to a caller who is not signed in', async () => {
    await deleteAccount();
    expect(await getDeletionStatus(userId)).toEqual({ isDeleted: true });
  });

  it('does not report an active account', async () => {
    expect(await getDeletionStatus(userId)).toEqual({ isDeleted: false });
  });

  it('does not report an account whose head is missing, as during a restore', async () => {
    await backend.getDocuments(userId).head.delete();
    expect(await getDeletionStatus(userId)).toEqual({ isDeleted: false });
  });

  it('refuses a userId that is a path', async () => {
    await expect(getDeletionStatus(`${userId}/sync/head`)).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('deleteAccount', () => {
  it('removes the documents, the files and the auth record', async () => {
    await deleteAccount();
    expect(await readStoredData(userId)).toEqual(ERASED_DATA);
  });

  it('leaves a head with the time of deletion and no personal data', async () => {
    const head = await readHead(backend.firestore, userId);
    await deleteAccount();
    expect(await readHead(backend.firestore, userId)).toEqual({ ...head, deletedAt: backend.clock.now });
  });

  it('leaves other accounts unchanged', async () => {
    const otherUserId = await createAccountWithData('ben@example.com');
    const otherData = await readStoredData(otherUserId);
    await deleteAccount();
    expect(await readStoredData(otherUserId)).toEqual(otherData);
  });

  it('succeeds when repeated', async () => {
    await deleteAccount();
    await expect(deleteAccount()).resolves.toBeUndefined();
  });

  it('refuses a signed-out caller', async () => {
    await expect(backend.callFunction('deleteAccount', null)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  describe('after a failure halfway', () => {
    beforeEach(async () => {
      jest.spyOn(backend.objectStore, 'deleteDirectory').mockRejectedValueOnce(new Error('Storage is unavailable'));
      await deleteAccount().catch(() => null);
    });

    it('already refuses the user', async () => {
      await expect(backend.uploadReceipt(userId)).rejects.toMatchObject({ code: 'permission-denied' });
    });

    it('keeps the auth record, so that the user can retry', async () => {
      expect(await readStoredData(userId)).toMatchObject({ fileNames: ['receipt.jpg'], hasAuthRecord: true });
    });

    it('finishes on a retry', async () => {
      await deleteAccount();
      expect(await readStoredData(userId)).toEqual(ERASED_DATA);
    });

    it('finishes at the next sign-in', async () => {
      await backend.signIn();
      expect(await readStoredData(userId)).toEqual(ERASED_DATA);
    });

    it('finishes in the daily maintenance', async () => {
      await backend.runDailyMaintenance();
      expect(await readStoredData(userId)).toEqual(ERASED_DATA);
    });

    it('gives the address an empty account at the next sign-in', async () => {
      expect(await readStoredData(await backend.signIn())).toEqual({
        hasProfile: true,
        collectionNames: ['prefs', 'sync'],
        fileNames: [],
        hasAuthRecord: true,
      });
    });
  });
});

describe('setEntitlement', () => {
  it('stamps the profile with the incremented head revision', async () => {
    await setEntitlement(backend.firestore, userId, 'pro');
    expect((await backend.getDocuments(userId).profile.get()).data()).toMatchObject({
      entitlement: 'pro',
      revision: 2,
    });
    expect(await readHead(backend.firestore, userId)).toMatchObject({ revision: 2 });
  });

  it('refuses a deleted account', async () => {
    await deleteAccount();
    await expect(setEntitlement(backend.firestore, userId, 'pro')).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('the admin script', () => {
  const runAdminScript = (...args: string[]) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', join(__dirname, '../../scripts/admin.ts'), ...args], {
      env: { ...process.env, GCLOUD_PROJECT: backend.projectId },
    });

  it('grants Pro by e-mail address', async () => {
    await runAdminScript('set-entitlement', EMAIL, 'pro');
    expect((await backend.getDocuments(userId).profile.get()).get('entitlement')).toBe('pro');
  });

  it('renews each head’s epoch after a restore', async () => {
    const head = await readHead(backend.firestore, userId);
    await runAdminScript('finish-restore');
    expect(await readHead(backend.firestore, userId)).toEqual({
      ...head,
      epoch: expect.not.stringContaining(head!.epoch),
    });
  });

  it('marks a restored account without an auth record for erasure', async () => {
    await backend.auth.deleteUser(userId);
    await runAdminScript('finish-restore');
    backend.clock.now = Date.now();
    await backend.runDailyMaintenance();
    expect(await readStoredData(userId)).toEqual(ERASED_DATA);
  });

  it('prints its usage for an unknown entitlement', async () => {
    await expect(runAdminScript('set-entitlement', EMAIL, 'gold')).rejects.toThrow('Usage:');
  });
});
