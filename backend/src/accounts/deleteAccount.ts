import { idField } from '@locumfolio/domain';
import * as z from 'zod';
import type { BackendContext } from '../context';
import { getReceiptDirectory } from '../receipts/receiptFiles';
import { getAccountDocuments, HEAD_COLLECTION, readHead } from './accountDocuments';

export const deletionStatusRequestSchema = z.object({ userId: idField });

/** Removes the account's documents except its head, then its files, then its auth record. Idempotent. */
export async function eraseAccount({ auth, firestore, objectStore }: BackendContext, userId: string): Promise<void> {
  const { profile } = getAccountDocuments(firestore, userId);
  for (const collection of await profile.listCollections()) {
    if (collection.id !== HEAD_COLLECTION) await firestore.recursiveDelete(collection);
  }
  await profile.delete();
  await objectStore.deleteDirectory(getReceiptDirectory(userId));

  // Last, so that the user can still sign in to finish an interrupted deletion. Unlike deleteUser, this
  // accepts a uid that no longer exists.
  const [failure] = (await auth.deleteUsers([userId])).errors;
  if (failure) throw new Error(`Failed to delete auth record ${userId}`, { cause: failure.error });
}

/** Sets `deletedAt` first: from then on the rules and the other callables refuse the user. Safe to retry. */
export async function deleteAccount(context: BackendContext, userId: string): Promise<void> {
  const head = await readHead(context.firestore, userId);
  if (head?.deletedAt === null) {
    await getAccountDocuments(context.firestore, userId).head.update({ deletedAt: context.getNow() });
  }
  await eraseAccount(context, userId);
}

/** False for an unknown `userId` too: devices erase their copy on true, and a restore removes every head for a time. */
export async function isAccountDeleted({ firestore }: BackendContext, userId: string): Promise<boolean> {
  const head = await readHead(firestore, userId);
  return head !== undefined && head.deletedAt !== null;
}
