import * as logger from 'firebase-functions/logger';
import { eraseAccount } from '../accounts/deleteAccount';
import { listAccountPages, type Account } from '../accounts/listAccountPages';
import type { BackendContext } from '../context';
import { RATE_LIMIT_COLLECTION } from '../signIn/rateLimits';
import { SIGN_IN_CODE_COLLECTION } from '../signIn/signInCodes';
import { removeUnreferencedReceipts } from './removeUnreferencedReceipts';
import { sendOverdueNotices } from './sendOverdueNotices';

/** For this long after a deletion it is repeated, in case it was interrupted or an upload raced with it. */
const DELETION_RETRY_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

type AccountTask = (context: BackendContext, userId: string) => Promise<void>;

function selectTasks({ head }: Account, now: number): AccountTask[] {
  if (head.deletedAt === null) return [sendOverdueNotices, removeUnreferencedReceipts];
  return now - head.deletedAt < DELETION_RETRY_PERIOD_MS ? [eraseAccount] : [];
}

/** Never rejects, so that one account's failure does not stop the others. */
async function maintainAccount(context: BackendContext, account: Account): Promise<void> {
  for (const task of selectTasks(account, context.getNow())) {
    try {
      await task(context, account.userId);
    } catch (error) {
      logger.error(`${task.name} failed for user ${account.userId}`, error);
    }
  }
}

async function removeExpiredDocuments({ firestore, getNow }: BackendContext, collectionName: string): Promise<void> {
  const expiredDocuments = await firestore.collection(collectionName).where('expiresAt', '<=', getNow()).select().get();
  const writer = firestore.bulkWriter();
  // The precondition fails, harmlessly, for a code that its user has replaced since the query.
  const deletions = expiredDocuments.docs.map(({ ref, updateTime }) =>
    writer.delete(ref, { lastUpdateTime: updateTime }),
  );
  await Promise.allSettled([...deletions, writer.close()]);
}

export async function runDailyMaintenance(context: BackendContext): Promise<void> {
  for await (const accounts of listAccountPages(context.firestore)) {
    await Promise.all(accounts.map(account => maintainAccount(context, account)));
  }
  await removeExpiredDocuments(context, SIGN_IN_CODE_COLLECTION);
  await removeExpiredDocuments(context, RATE_LIMIT_COLLECTION);
}
