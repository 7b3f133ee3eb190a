import type { DateRange } from '../core/dates';
import { compareStrings } from '../core/text';
import type { AccountData } from '../records/accountData';
import type { ExpenseCategory } from '../records/expense';
import { getShiftTotalPence } from '../records/shift';
import { listRecordsInRange } from './recordsInRange';
import { listEarningShifts } from './totals';

export interface BreakdownItem<Key extends string = string> {
  key: Key;
  amountPence: number;
  recordCount: number;
}

function summarizeByKey<Item, Key extends string>(
  records: readonly Item[],
  getKey: (record: Item) => Key,
  getAmountPence: (record: Item) => number,
): BreakdownItem<Key>[] {
  const itemsByKey = new Map<Key, BreakdownItem<Key>>();
  for (const record of records) {
    const key = getKey(record);
    const item = itemsByKey.get(key) ?? { key, amountPence: 0, recordCount: 0 };
    item.amountPence += getAmountPence(record);
    item.recordCount += 1;
    itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()].sort(
    (left, right) => right.amountPence - left.amountPence || compareStrings(left.key, right.key),
  );
}

/** Returns Earned per practice id, largest first. */
export function calculateEarnedByPractice(shifts: AccountData['shifts'], range: DateRange): BreakdownItem[] {
  const nonZeroShifts = listEarningShifts(shifts, range).filter(shift => getShiftTotalPence(shift) > 0);
  return summarizeByKey(nonZeroShifts, shift => shift.practiceId, getShiftTotalPence);
}

/** Returns Spent per category, largest first. */
export function calculateSpentByCategory(
  expenses: AccountData['expenses'],
  range: DateRange,
): BreakdownItem<ExpenseCategory>[] {
  return summarizeByKey(
    listRecordsInRange(expenses, range),
    expense => expense.category,
    expense => expense.amountPence,
  );
}
