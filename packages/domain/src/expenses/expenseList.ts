import { sumBy } from 'es-toolkit';
import type { DateRange } from '../core/dates';
import { formatPenceAsDecimal } from '../core/money';
import { compareStrings, createSearchMatcher } from '../core/text';
import { listRecordsInRange } from '../finance/recordsInRange';
import type { AccountData } from '../records/accountData';
import type { Expense } from '../records/expense';
import { EXPENSE_CATEGORY_LABELS, formatClassification } from './categories';

type SearchableExpense = Pick<Expense, 'description' | 'amountPence' | 'category' | 'travelType'>;

/** Returns the expenses dated in `range`, newest first. */
export function listExpensesInRange(expenses: AccountData['expenses'], range: DateRange): Expense[] {
  return listRecordsInRange(expenses, range).sort(
    (left, right) => compareStrings(right.date, left.date) || compareStrings(left.id, right.id),
  );
}

/** Keeps the items whose description, category or amount contains every word of `query`. */
export function searchExpenses<Item extends SearchableExpense>(items: readonly Item[], query: string): readonly Item[] {
  if (query.trim() === '') return items;
  const matchesQuery = createSearchMatcher(query.replace(/(\d),(?=\d{3})/g, '$1'));
  return items.filter(item =>
    matchesQuery(
      `${item.description} ${EXPENSE_CATEGORY_LABELS[item.category]} ${formatClassification(item)} £${formatPenceAsDecimal(item.amountPence)}`,
    ),
  );
}

/** Also totals statement rows that are not yet expenses. */
export function sumSpentPence(expenses: readonly Pick<Expense, 'amountPence'>[]): number {
  return sumBy(expenses, expense => expense.amountPence);
}
