import { median, sumBy } from 'es-toolkit';
import { countDaysBetween, getTaxYear, getTaxYearRange, isDateInRange, type IsoDate } from '../core/dates';
import { divideRoundingHalfUp } from '../core/money';
import type { AccountData } from '../records/accountData';
import type { Shift } from '../records/shift';
import { sumEarnedPence } from '../shifts/amounts';
import { getWorkedMinutes } from '../shifts/duration';
import { listPracticeShifts } from '../shifts/indexes';

interface PracticeStatistics {
  earnedPence: number;
  /** For the tax year that contains today. */
  taxYearEarnedPence: number;
  /** Pay and extra fees per hour worked, without mileage or expenses. Null without a confirmed shift. */
  effectiveHourlyRatePence: number | null;
  /** The median number of days from sending an invoice to its settlement. Null without a paid invoice. */
  usualDaysToPay: number | null;
}

function calculateEffectiveHourlyRatePence(shifts: readonly Shift[]): number | null {
  const workedShifts = shifts.filter(shift => shift.status !== 'draft' && !shift.cancelled);
  const workedMinutes = sumBy(workedShifts, getWorkedMinutes);
  if (workedMinutes <= 0) return null;
  const feePence = sumBy(
    workedShifts,
    shift => shift.payPence + sumBy(shift.extras, extra => (extra.kind === 'fee' ? extra.amountPence : 0)),
  );
  return divideRoundingHalfUp(feePence * 60, workedMinutes);
}

function calculateUsualDaysToPay(invoices: AccountData['invoices'], practiceId: string): number | null {
  const dayCounts = [...invoices.values()].flatMap(invoice =>
    invoice.practiceId === practiceId && invoice.status === 'paid' && invoice.paidDate
      ? Math.max(0, countDaysBetween(invoice.sentDate ?? invoice.issueDate, invoice.paidDate))
      : [],
  );
  return dayCounts.length === 0 ? null : Math.round(median(dayCounts));
}

export function calculatePracticeStatistics(
  data: Pick<AccountData, 'shifts' | 'invoices'>,
  practiceId: string,
  today: IsoDate,
): PracticeStatistics {
  const shifts = listPracticeShifts(data.shifts, practiceId);
  const taxYearRange = getTaxYearRange(getTaxYear(today));
  return {
    earnedPence: sumEarnedPence(shifts),
    taxYearEarnedPence: sumEarnedPence(shifts.filter(shift => isDateInRange(shift.date, taxYearRange))),
    effectiveHourlyRatePence: calculateEffectiveHourlyRatePence(shifts),
    usualDaysToPay: calculateUsualDaysToPay(data.invoices, practiceId),
  };
}
