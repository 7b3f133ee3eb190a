import type { DateRange, IsoDate } from '../core/dates';
import { sumSpentPence } from '../expenses/expenseList';
import type { AccountData } from '../records/accountData';
import type { Shift } from '../records/shift';
import { sumEarnedPence } from '../shifts/amounts';
import { listMonthSegments } from './periods';
import { listRecordsInRange } from './recordsInRange';

type FinanceRecords = Pick<AccountData, 'shifts' | 'expenses'>;

interface Earnings {
  earnedPence: number;
  /** The part of `earnedPence` from shifts dated after today. */
  unworkedPence: number;
  /** Leaves out cancelled shifts, although their fees are part of `earnedPence`. */
  shiftCount: number;
}

export interface FinanceTotals {
  earnedPence: number;
  spentPence: number;
  /** May be negative. */
  keptPence: number;
}

export interface MonthlyTotals extends FinanceTotals {
  range: DateRange;
}

/** Returns the shifts that count towards Earned in `range`: all but drafts. */
export function listEarningShifts(shifts: AccountData['shifts'], range: DateRange): Shift[] {
  return listRecordsInRange(shifts, range).filter(shift => shift.status !== 'draft');
}

/** Earned comes from shifts alone, so it never includes an invoice's pension contribution. */
export function calculateEarnings(shifts: AccountData['shifts'], range: DateRange, today: IsoDate): Earnings {
  const earningShifts = listEarningShifts(shifts, range);
  const activeShifts = earningShifts.filter(shift => !shift.cancelled);
  const futureShifts = activeShifts.filter(shift => shift.date > today);
  return {
    earnedPence: sumEarnedPence(earningShifts),
    unworkedPence: sumEarnedPence(futureShifts),
    shiftCount: activeShifts.length,
  };
}

export function calculateFinanceTotals(records: FinanceRecords, range: DateRange): FinanceTotals {
  const earnedPence = sumEarnedPence(listRecordsInRange(records.shifts, range));
  const spentPence = sumSpentPence(listRecordsInRange(records.expenses, range));
  return { earnedPence, spentPence, keptPence: earnedPence - spentPence };
}

/** Returns totals per calendar month, clipped to `range`. A tax year has 13: the last covers 1 to 5 April. */
export function calculateMonthlyTotals(records: FinanceRecords, range: DateRange): MonthlyTotals[] {
  return listMonthSegments(range).map(segment => ({ range: segment, ...calculateFinanceTotals(records, segment) }));
}
