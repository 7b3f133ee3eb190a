import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';
import type { IsoDate } from '../core/dates';

/** One debit or credit of a bank statement. `amountPence` is positive. */
export interface StatementTransaction {
  date: IsoDate;
  amountPence: number;
  description: string;
}

export interface HashedTransaction extends StatementTransaction {
  importHash: string;
}

/** Changing this value changes the id of every imported expense. */
const IMPORT_ID_NAMESPACE = parseUuid('7b0c6f0e-5d1a-4c43-9a57-2f6e8b1d94c3');

/**
 * Returns a function to call on a file's debits, or on its credits, in file order. The hash ends with the occurrence
 * index of the date, amount and description, so two identical charges on one day get different hashes.
 */
export function createImportHasher(): (transaction: StatementTransaction) => string {
  const occurrenceCounts = new Map<string, number>();
  return ({ date, amountPence, description }) => {
    // Re-saving a file in a spreadsheet can alter spacing and accented letters, so the hash leaves them out.
    const key = `${date}|${amountPence}|${description.toLowerCase().replace(/[^a-z0-9]+/g, '')}`;
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    return `${key}|${occurrenceIndex}`;
  };
}

export function addImportHashes(transactions: readonly StatementTransaction[]): HashedTransaction[] {
  const createImportHash = createImportHasher();
  return transactions.map(transaction => ({ ...transaction, importHash: createImportHash(transaction) }));
}

/** The id is a function of the hash, so the same import on two devices gives one record. */
export function createImportedRecordId(importHash: string): string {
  return createUuidV5(importHash, IMPORT_ID_NAMESPACE);
}
