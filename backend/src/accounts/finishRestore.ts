import { randomUUID } from 'node:crypto';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { getAccountDocuments } from './accountDocuments';
import { listAccountPages } from './listAccountPages';

/**
 * Run after a Firestore backup is restored. A new epoch makes each device pull everything and re-queue what the
 * backup lacks. An account without an auth record was deleted after the backup, so it is marked for erasure again.
 */
export async function finishRestore(auth: Auth, firestore: Firestore) {
  const counts = { accountCount: 0, deletedCount: 0 };
  for await (const accounts of listAccountPages(firestore)) {
    const { users } = await auth.getUsers(accounts.map(({ userId }) => ({ uid: userId })));
    const batch = firestore.batch();
    for (const { userId, head } of accounts) {
      if (head.deletedAt !== null) continue;
      const headDocument = getAccountDocuments(firestore, userId).head;
      if (users.some(user => user.uid === userId)) {
        batch.update(headDocument, { epoch: randomUUID() });
        counts.accountCount += 1;
      } else {
        batch.update(headDocument, { deletedAt: Date.now() });
        counts.deletedCount += 1;
      }
    }
    await batch.commit();
  }
  return counts;
}
