import { acceptChanges, createRecordFields, type Action } from '../actions/action';
import type { AccountData } from '../records/accountData';
import type { Expense } from '../records/expense';
import type { ExpenseClassification } from './categories';
import {
  createImportedRecordId,
  createImportHasher,
  type HashedTransaction,
  type StatementTransaction,
} from './importHash';
import { findMerchantClassification, getMerchantKey } from './merchants';

export type ImportRow = HashedTransaction & ExpenseClassification;

export interface ImportCandidate extends ImportRow {
  merchantKey: string;
  /** A manual expense with the same date and amount, which is probably the same purchase. */
  matchingExpense: Expense | null;
}

interface ImportOutcome {
  importedIds: string[];
  duplicateCount: number;
}

const DEFAULT_CLASSIFICATION: ExpenseClassification = { category: 'other', travelType: null };

function getDateAmountKey({ date, amountPence }: StatementTransaction): string {
  return `${date}|${amountPence}`;
}

/**
 * Returns a function to call on one file's debits in file order, whole or in consecutive batches.
 * It leaves out the debits that are already imported, and suggests a category for each of the others.
 */
export function createDebitReviewer(
  expenses: AccountData['expenses'],
): (debits: readonly StatementTransaction[]) => ImportCandidate[] {
  const createImportHash = createImportHasher();
  const existingHashes = new Set<string>();
  const manualExpenses = new Map<string, Expense>();
  for (const expense of expenses.values()) {
    if (expense.importHash) existingHashes.add(expense.importHash);
    else manualExpenses.set(getDateAmountKey(expense), expense);
  }

  return debits =>
    debits.flatMap(debit => {
      const importHash = createImportHash(debit);
      if (existingHashes.has(importHash)) return [];
      const { date, amountPence, description } = debit;
      const merchantKey = getMerchantKey(description);
      const { category, travelType } = findMerchantClassification(expenses, merchantKey) ?? DEFAULT_CLASSIFICATION;
      const matchingExpense = manualExpenses.get(getDateAmountKey(debit)) ?? null;
      return { date, amountPence, description, importHash, merchantKey, category, travelType, matchingExpense };
    });
}

/** Creates an expense for each row that has none yet. Passing `importedIds` to `deleteExpenses` undoes it. */
export const importExpenses: Action<{ rows: readonly ImportRow[] }, ImportOutcome> = (data, { rows }, context) => {
  const { userId, updatedAt, revision, deleted } = createRecordFields(data, context);
  const expenses: Expense[] = [];
  for (const { date, amountPence, description, category, travelType, importHash } of rows) {
    const id = createImportedRecordId(importHash);
    if (data.expenses.has(id)) continue;
    // Listing every field gives the records one hidden class; a spread makes them several times slower to read.
    expenses.push({
      id,
      userId,
      updatedAt,
      revision,
      deleted,
      date,
      amountPence,
      description,
      category,
      travelType,
      receiptPath: null,
      source: 'statement',
      importHash,
    });
  }
  const importedIds = expenses.map(expense => expense.id);
  return acceptChanges({ expenses }, { importedIds, duplicateCount: rows.length - expenses.length });
};
