import type { ReceiptFiles } from '@locumfolio/mobile/src/services/types';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface ReceiptSchema extends DBSchema {
  receipts: { key: [userId: string, receiptPath: string]; value: Uint8Array };
}

/** Connects for each operation, because Safari closes the idle connections of a page in the background. */
async function runWithDatabase<Result>(
  operation: (database: IDBPDatabase<ReceiptSchema>) => Promise<Result>,
): Promise<Result> {
  const database = await openDB<ReceiptSchema>('locumfolio-receipts', 1, {
    upgrade: newDatabase => newDatabase.createObjectStore('receipts'),
  });
  try {
    return await operation(database);
  } finally {
    database.close();
  }
}

export const receiptFiles: ReceiptFiles = {
  async writeReceipt(userId, receiptPath, jpegBytes) {
    await runWithDatabase(database => database.put('receipts', jpegBytes, [userId, receiptPath]));
  },

  async readReceipt(userId, receiptPath) {
    return (await runWithDatabase(database => database.get('receipts', [userId, receiptPath]))) ?? null;
  },

  deleteReceipts(userId) {
    // IndexedDB sorts an array after every string, so this range holds all of the user's paths.
    return runWithDatabase(database => database.delete('receipts', IDBKeyRange.bound([userId], [userId, []])));
  },
};
