import { memoizeByReference } from '../core/memoizeByReference';
import type { AccountData } from '../records/accountData';
import type { Expense } from '../records/expense';
import type { ExpenseClassification } from './categories';

const MERCHANT_WORD_COUNT = 2;

/** Words that banks add around a merchant's name. */
const STOP_WORDS = new Set(
  `card payment purchase contactless visa mastercard pos direct debit dd ddr standing order faster bill transfer via
   to on at the ref reference gbp gb gbr uk ltd cd vis clp bcc www com co
   jan feb mar apr may jun jul aug sep oct nov dec`.split(/\s+/),
);

/** Reduces `CARD PAYMENT TO OSSERY RAIL ON 11-11` to `ossery rail`. Empty when no word names a merchant. */
export function getMerchantKey(description: string): string {
  return description
    .toLowerCase()
    .split(/[\s,.*/:&()-]+/)
    .filter(word => word.length > 1 && !STOP_WORDS.has(word) && !/\d/.test(word))
    .slice(0, MERCHANT_WORD_COUNT)
    .join(' ');
}

function isMoreRecent(expense: Expense, other: Expense): boolean {
  return expense.updatedAt === other.updatedAt ? expense.date > other.date : expense.updatedAt > other.updatedAt;
}

const indexLastExpenseByMerchant = memoizeByReference((expenses: AccountData['expenses']) => {
  const lastExpenses = new Map<string, Expense>();
  for (const expense of expenses.values()) {
    const merchantKey = getMerchantKey(expense.description);
    const lastExpense = lastExpenses.get(merchantKey);
    if (merchantKey && (!lastExpense || isMoreRecent(expense, lastExpense))) lastExpenses.set(merchantKey, expense);
  }
  return lastExpenses;
});

/** Returns the category that the user last saved for the merchant, if any. */
export function findMerchantClassification(
  expenses: AccountData['expenses'],
  merchantKey: string,
): ExpenseClassification | null {
  const expense = indexLastExpenseByMerchant(expenses).get(merchantKey);
  return expense ? { category: expense.category, travelType: expense.travelType } : null;
}
