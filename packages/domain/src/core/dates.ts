import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`, in UK wall time. Strings of this form sort chronologically. */
export type IsoDate = string;
/** `YYYY-MM`. */
export type IsoMonth = string;

/** Both bounds are inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

const DATE_PATTERNS = {
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  weekdayDayMonth: 'EEE d MMM',
  weekdayDayMonthYear: 'EEE d MMM yyyy',
  longWeekdayDayMonth: 'EEEE d MMMM',
  longDayMonthYear: 'd MMMM yyyy',
  numeric: 'dd/MM/yyyy',
  weekday: 'EEE',
  day: 'd',
  month: 'MMM',
  longMonth: 'MMMM',
  monthYear: 'MMMM yyyy',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Returns midnight on `date` in the device's time zone, as date pickers expect. */
export function convertToLocalDate(date: IsoDate): Date {
  return parseISO(date);
}

export function convertFromLocalDate(localDate: Date): IsoDate {
  return formatISO(localDate, { representation: 'date' });
}

export function formatDate(date: IsoDate, style: DateStyle = 'dayMonthYear'): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** Formats as `4 Jan`, with the year added when it differs from that of `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
}

export function formatMonth(month: IsoMonth, style: 'month' | 'longMonth' | 'monthYear' = 'monthYear'): string {
  return formatDate(`${month}-01`, style);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return convertFromLocalDate(addDaysToDate(parseISO(date), dayCount));
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  return getMonth(convertFromLocalDate(addMonthsToDate(parseISO(month), monthCount)));
}

/** Negative when `end` precedes `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: IsoDate): number {
  return getISODay(parseISO(date));
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getMonthRange(month: IsoMonth): DateRange {
  return { start: `${month}-01`, end: convertFromLocalDate(lastDayOfMonth(parseISO(month))) };
}

export function isDateInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}

/** Returns the starting year of the tax year that contains `date`: 2026 for 6 April 2026 to 5 April 2027. */
export function getTaxYear(date: IsoDate): number {
  const year = Number(date.slice(0, 4));
  return date.slice(5) >= '04-06' ? year : year - 1;
}

export function getTaxYearRange(taxYear: number): DateRange {
  return { start: `${taxYear}-04-06`, end: `${taxYear + 1}-04-05` };
}

/** Formats 2026 as `2026/27`. */
export function formatTaxYear(taxYear: number): string {
  return `${taxYear}/${String(taxYear + 1).slice(2)}`;
}
