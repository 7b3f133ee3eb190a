import { randomUUID } from 'node:crypto';
import { createInitialRecords, SCHEMA_VERSION } from '@locumfolio/domain';
import type { BackendContext } from '../context';
import { getAccountDocuments, readHead } from './accountDocuments';
import { eraseAccount } from './deleteAccount';

async function findVerifiedUserId({ auth }: BackendContext, email: string): Promise<string | null> {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user) return null;
  if (user.emailVerified) return user.uid;
  // A client can claim an unverified address through Firebase Auth directly. Its owner must not share that account.
  await auth.deleteUser(user.uid);
  return null;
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

async function createAccount(context: BackendContext, email: string): Promise<string> {
  const { uid } = await context.auth.createUser({ email, emailVerified: true });
  await createInitialDocuments(context, uid, email);
  return uid;
}

/** Returns the uid for an `email` whose owner has just proved it, creating the account if there is none. */
export async function openAccount(context: BackendContext, email: string): Promise<string> {
  const userId = await findVerifiedUserId(context, email);
  if (!userId) return createAccount(context, email);

  const head = await readHead(context.firestore, userId);
  if (!head) {
    // The first sign-in was interrupted, or a restored backup predates it.
    await createInitialDocuments(context, userId, email);
  } else if (head.deletedAt !== null) {
    // The account's deletion was interrupted.
    await eraseAccount(context, userId);
    return createAccount(context, email);
  }
  return userId;
}
