import { randomUUID } from 'node:crypto';
import { getAccountDocuments } from '@locumfolio/backend/src/accounts/accountDocuments';
import { COLLECTION_NAMES, createInitialRecords, SCHEMA_VERSION, type AccountData } from '@locumfolio/domain';
import { chunk } from 'es-toolkit';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DEV_PROJECT_ID } from '../ports';

const BATCH_SIZE = 500;

function getEmulatorApp() {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('Call applyEmulatorEnvironment before writing an account');
  return getApps()[0] ?? initializeApp({ projectId: DEV_PROJECT_ID });
}

export async function hasAccount(email: string): Promise<boolean> {
  return (await getAuth(getEmulatorApp()).getUsers([{ email }])).users.length > 0;
}

/** Creates an account in the emulators that holds the records from `createData`, and returns its uid. */
export async function writeAccount(
  email: string,
  createData: (initialRecords: ReturnType<typeof createInitialRecords>) => AccountData,
): Promise<string> {
  const app = getEmulatorApp();
  const firestore = getFirestore(app);
  const userId = randomUUID();
  const data = createData(createInitialRecords(userId, email, Date.now()));
  const documents = getAccountDocuments(firestore, userId);
  const revision = 1;

  for (const name of COLLECTION_NAMES) {
    for (const records of chunk([...data[name].values()], BATCH_SIZE)) {
      const batch = firestore.batch();
      for (const record of records)
        batch.set(documents.profile.collection(name).doc(record.id), { ...record, userId, revision });
      await batch.commit();
    }
  }
  await firestore
    .batch()
    .set(documents.profile, { ...data.profile, id: userId, email, revision })
    .set(documents.prefs, { ...data.prefs, userId, revision })
    .set(documents.head, { revision, epoch: randomUUID(), schemaVersion: SCHEMA_VERSION, deletedAt: null })
    .commit();
  // The auth record comes last, so an interrupted run leaves no half-filled account to sign in to.
  await getAuth(app).createUser({ uid: userId, email, emailVerified: true });
  return userId;
}
