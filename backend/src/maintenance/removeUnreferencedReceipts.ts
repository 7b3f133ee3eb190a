import { getAccountDocuments } from '../accounts/accountDocuments';
import type { BackendContext } from '../context';
import { getReceiptDirectory } from '../receipts/receiptFiles';

/** Long enough for Undo, or a device that was offline, to refer to the file again. */
const RECEIPT_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Records when each file was first seen without an expense, and deletes it if that lasts for the retention period. */
export async function removeUnreferencedReceipts(context: BackendContext, userId: string): Promise<void> {
  const directory = getReceiptDirectory(userId);
  const fileNames = await context.objectStore.listNames(directory);
  if (fileNames.length === 0) return;

  const { expenses, unreferencedReceipts } = getAccountDocuments(context.firestore, userId);
  const expensesWithReceipts = await expenses.where('receiptPath', '>', '').select('receiptPath', 'deleted').get();
  const referencedNames = new Set(
    expensesWithReceipts.docs
      .filter(expense => !expense.get('deleted'))
      .map(expense => String(expense.get('receiptPath'))),
  );
  const markers = await unreferencedReceipts.get();
  const unreferencedSinceByName = new Map(markers.docs.map(marker => [marker.id, Number(marker.get('since'))]));

  for (const name of fileNames) {
    const marker = unreferencedReceipts.doc(name);
    const unreferencedSince = unreferencedSinceByName.get(name);
    if (referencedNames.has(name)) {
      if (unreferencedSince !== undefined) await marker.delete();
    } else if (unreferencedSince === undefined) {
      await marker.set({ since: context.getNow() });
    } else if (context.getNow() - unreferencedSince >= RECEIPT_RETENTION_MS) {
      await context.objectStore.deleteObject(directory, name);
      await marker.delete();
    }
  }
}
