import {
  addMonths,
  formatDate,
  getMonth,
  getMonthRange,
  getTaxYear,
  getTaxYearRange,
  type DateRange,
  type IsoDate,
} from '../core/dates';
import { listReceivedPayments } from '../invoices/receivedPayments';
import type { AccountData } from '../records/accountData';

export type ExportPreset = 'thisMonth' | 'lastMonth' | 'thisTaxYear' | 'lastTaxYear' | 'allTime';

/** Returns the smallest range that holds `today` and every dated record, future shifts included. */
function getAllTimeRange(data: AccountData, today: IsoDate): DateRange {
  const dates = [
    ...[...data.shifts.values(), ...data.expenses.values()].map(record => record.date),
    ...[...data.invoices.values()].map(invoice => invoice.issueDate),
    ...listReceivedPayments(data.invoices).map(({ payment }) => payment.date),
  ];
  return {
    start: dates.reduce((earliest, date) => (date < earliest ? date : earliest), today),
    end: dates.reduce((latest, date) => (date > latest ? date : latest), today),
  };
}

export function getExportPresetRange(preset: ExportPreset, data: AccountData, today: IsoDate): DateRange {
  switch (preset) {
    case 'thisMonth':
      return getMonthRange(getMonth(today));
    case 'lastMonth':
      return getMonthRange(addMonths(getMonth(today), -1));
    case 'thisTaxYear':
      return getTaxYearRange(getTaxYear(today));
    case 'lastTaxYear':
      return getTaxYearRange(getTaxYear(today) - 1);
    case 'allTime':
      return getAllTimeRange(data, today);
  }
}

/** Moves one bound of `range` to `date`. The other bound follows if the range would otherwise be reversed. */
export function moveRangeBound(range: DateRange, bound: keyof DateRange, date: IsoDate): DateRange {
  const movedRange = { ...range, [bound]: date };
  return movedRange.start <= movedRange.end ? movedRange : { start: date, end: date };
}

export function formatDateRange({ start, end }: DateRange): string {
  return `${formatDate(start)} to ${formatDate(end)}`;
}

/** Lists the starting year of each tax year that `range` overlaps. */
export function listTaxYearsInRange({ start, end }: DateRange): number[] {
  const firstTaxYear = getTaxYear(start);
  return Array.from({ length: getTaxYear(end) - firstTaxYear + 1 }, (_, index) => firstTaxYear + index);
}
