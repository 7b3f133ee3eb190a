import {
  addDays,
  addMonths,
  formatDate,
  formatMonth,
  formatTaxYear,
  getMonth,
  getMonthRange,
  getTaxYear,
  getTaxYearRange,
  isDateInRange,
  type DateRange,
  type IsoDate,
} from '../core/dates';

export type PeriodKind = 'month' | 'taxYear';

/** The month or the tax year that contains `date`. */
export interface Period {
  kind: PeriodKind;
  date: IsoDate;
}

export function getPeriodRange({ kind, date }: Period): DateRange {
  return kind === 'month' ? getMonthRange(getMonth(date)) : getTaxYearRange(getTaxYear(date));
}

export function formatPeriod({ kind, date }: Period): string {
  return kind === 'month' ? formatMonth(getMonth(date)) : `Tax year ${formatTaxYear(getTaxYear(date))}`;
}

/** Returns the adjacent period. It is anchored on `today` where possible, so a change of kind shows the current one. */
export function stepPeriod(period: Period, offset: 1 | -1, today: IsoDate): Period {
  const { start, end } = getPeriodRange(period);
  const adjacentPeriod = { ...period, date: addDays(offset === 1 ? end : start, offset) };
  return isDateInRange(today, getPeriodRange(adjacentPeriod)) ? { ...period, date: today } : adjacentPeriod;
}

/** Returns the range that the chart shows: the whole tax year, or the six months that end with the month. */
export function getChartRange(period: Period): DateRange {
  const range = getPeriodRange(period);
  return period.kind === 'taxYear' ? range : { ...range, start: `${addMonths(getMonth(period.date), -5)}-01` };
}

/** Splits `range` at the start of each month. */
export function listMonthSegments(range: DateRange): DateRange[] {
  const segments: DateRange[] = [];
  for (let start = range.start; start <= range.end;) {
    const monthEnd = getMonthRange(getMonth(start)).end;
    segments.push({ start, end: monthEnd < range.end ? monthEnd : range.end });
    start = addDays(monthEnd, 1);
  }
  return segments;
}

/** Formats a range within one month: `May 2026` when it is whole, otherwise `1–5 April 2027`. */
export function formatMonthSegment({ start, end }: DateRange): string {
  const month = getMonth(start);
  const monthRange = getMonthRange(month);
  const isWholeMonth = start === monthRange.start && end === monthRange.end;
  return isWholeMonth ? formatMonth(month) : `${formatDate(start, 'day')}–${formatDate(end, 'longDayMonthYear')}`;
}
