import type { Entitlement } from '@locumfolio/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { assertAccountActive, getAccountDocuments } from './accountDocuments';

/** Increments the head in the same transaction, so that every device pulls the change. */
export async function setEntitlement(firestore: Firestore, userId: string, entitlement: Entitlement): Promise<void> {
  const documents = getAccountDocuments(firestore, userId);
  await firestore.runTransaction(async transaction => {
    const head = (await transaction.get(documents.head)).data();
    assertAccountActive(head);
    const revision = head.revision + 1;
    transaction.update(documents.head, { revision });
    // `updatedAt` decides conflicts between the user's own edits, and this is not one, so it stays.
    transaction.update(documents.profile, { entitlement, revision });
  });
}
