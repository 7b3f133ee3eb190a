import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { getAccountDocuments } from './accountDocuments';
import { listAccountPages } from './listAccountPages';

/** Makes every device pull everything again and re-queue what a restored backup lacks. Returns the account count. */
export async function renewEpochs(firestore: Firestore): Promise<number> {
  let accountCount = 0;
  for await (const accounts of listAccountPages(firestore)) {
    const batch = firestore.batch();
    for (const { userId } of accounts)
      batch.update(getAccountDocuments(firestore, userId).head, { epoch: randomUUID() });
    await batch.commit();
    accountCount += accounts.length;
  }
  return accountCount;
}
