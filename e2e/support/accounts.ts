import { randomUUID } from 'node:crypto';
import { getAccountDocuments } from '@locumfolio/backend/src/accounts/accountDocuments';
import { applyEmulatorEnvironment, readPortOffset } from '@locumfolio/dev/emulatorEnvironment';
import { readSignInCode } from '@locumfolio/dev/mail/inboxClient';
import { COLLECTION_NAMES, SCHEMA_VERSION, type ChangeSet } from '@locumfolio/domain';
import { createTestAccount } from '@locumfolio/domain/testing';
import { expect, type Page } from '@playwright/test';
import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const INITIAL_REVISION = 1;

export interface Account {
  userId: string;
  email: string;
}

function getAdminApp(): App {
  applyEmulatorEnvironment();
  return getApps()[0] ?? initializeApp();
}

export function createUniqueEmail(): string {
  return `locum-${randomUUID().slice(0, 8)}@example.com`;
}

/** Stores a new account on the emulators, with the defaults of `createTestAccount`: a Pro profile and one practice. */
export async function createAccount(records: ChangeSet = {}): Promise<Account> {
  const app = getAdminApp();
  const email = createUniqueEmail();
  const { uid: userId } = await getAuth(app).createUser({ email, emailVerified: true });
  const data = createTestAccount(records);
  const revision = INITIAL_REVISION;

  const firestore = getFirestore(app);
  const documents = getAccountDocuments(firestore, userId);
  const batch = firestore
    .batch()
    .create(documents.head, { revision, epoch: randomUUID(), schemaVersion: SCHEMA_VERSION, deletedAt: null })
    .create(documents.profile, { ...data.profile, id: userId, email, revision })
    .create(documents.prefs, { ...data.prefs, userId, revision });
  for (const collectionName of COLLECTION_NAMES) {
    for (const record of data[collectionName].values()) {
      batch.create(documents.profile.collection(collectionName).doc(record.id), { ...record, userId, revision });
    }
  }
  await batch.commit();
  return { userId, email };
}

/** Signs in as a user does, with the e-mailed code, and waits for Home or, for a new address, profile setup. */
export async function signIn(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: /code/i }).click();
  const codeField = page.getByRole('textbox', { name: /code/i });
  await expect(codeField).toBeVisible();
  await codeField.fill(await readSignInCode(email, readPortOffset()));
  await expect(page.getByRole('heading', { name: /^Good (morning|afternoon|evening)|^Welcome/ })).toBeVisible();
}
