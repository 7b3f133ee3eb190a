import { randomUUID } from 'node:crypto';
import { createInitialRecords, SCHEMA_VERSION } from '@locumfolio/domain';
import type { BackendContext } from '../context';
import { getAccountDocuments, readHead } from './accountDocuments';
import { eraseAccount } from './deleteAccount';

async function findUserId({ auth }: BackendContext, email: string): Promise<string | undefined> {
  const { users } = await auth.getUsers([{ email }]);
  return users[0]?.uid;
}

async function createUser({ auth }: BackendContext, email: string): Promise<string> {
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

async function createInitialDocuments(context: BackendContext, userId: string, email: string): Promise<void> {
  const documents = getAccountDocuments(context.firestore, userId);
  const { profile, prefs } = createInitialRecords(userId, email, context.getNow());
  const head = { revision: profile.revision, epoch: randomUUID(), schemaVersion: SCHEMA_VERSION, deletedAt: null };
  await context.firestore
    .batch()
    .create(documents.head, head)
    .create(documents.profile, profile)
    .create(documents.prefs, prefs)
    .commit();
}

/** Returns the uid for a verified `email`, creating the account if it has none. */
export async function openAccount(context: BackendContext, email: string): Promise<string> {
  const existingUserId = await findUserId(context, email);
  if (existingUserId) {
    const head = await readHead(context.firestore, existingUserId);
    if (head?.deletedAt === null) return existingUserId;
    if (head) {
      // The deletion of this address's previous account was interrupted.
      await eraseAccount(context, existingUserId);
    } else {
      // Anyone can register an unverified address with Firebase Auth directly, so its holder is not trusted.
      await context.auth.deleteUser(existingUserId);
    }
  }
  const userId = await createUser(context, email);
  await createInitialDocuments(context, userId, email);
  return userId;
}
