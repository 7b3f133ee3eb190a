import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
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

const MONTH_NAMES = 'January February March April May June July August September October November December'.split(' ');
const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

type DateParts = Record<'year' | 'month' | 'longMonth' | 'day' | 'weekday' | 'longWeekday', string>;

// Every list row formats a date, and date-fns's `format` would parse its pattern again for each.
const DATE_TEMPLATES = {
  dayMonth: ({ day, month }) => `${day} ${month}`,
  dayMonthYear: ({ day, month, year }) => `${day} ${month} ${year}`,
  weekdayDayMonth: ({ weekday, day, month }) => `${weekday} ${day} ${month}`,
  weekdayDayMonthYear: ({ weekday, day, month, year }) => `${weekday} ${day} ${month} ${year}`,
  longWeekdayDayMonth: ({ longWeekday, day, longMonth }) => `${longWeekday} ${day} ${longMonth}`,
  longDayMonthYear: ({ day, longMonth, year }) => `${day} ${longMonth} ${year}`,
  numeric: (_, date) => date.split('-').reverse().join('/'),
  weekday: ({ weekday }) => weekday,
  day: ({ day }) => day,
  month: ({ month }) => month,
  longMonth: ({ longMonth }) => longMonth,
  monthYear: ({ longMonth, year }) => `${longMonth} ${year}`,
} satisfies Record<string, (parts: DateParts, date: IsoDate) => string>;

export type DateStyle = keyof typeof DATE_TEMPLATES;

/** Returns midnight on `date` in the device's time zone, as date pickers expect. */
export function convertToLocalDate(date: IsoDate): Date {
  return parseISO(date);
}

export function convertFromLocalDate(localDate: Date): IsoDate {
  return formatISO(localDate, { representation: 'date' });
}

function getDateParts(date: IsoDate): DateParts {
  // A date without a time is parsed as UTC.
  const utcDate = new Date(date);
  const longMonth = MONTH_NAMES[utcDate.getUTCMonth()];
  const longWeekday = WEEKDAY_NAMES[utcDate.getUTCDay()];
  if (!longMonth || !longWeekday) throw new RangeError(`Expected a YYYY-MM-DD date, but received date=${date}`);
  return {
    year: date.slice(0, 4),
    month: longMonth.slice(0, 3),
    longMonth,
    day: String(utcDate.getUTCDate()),
    weekday: longWeekday.slice(0, 3),
    longWeekday,
  };
}

export function formatDate(date: IsoDate, style: DateStyle = 'dayMonthYear'): string {
  return DATE_TEMPLATES[style](getDateParts(date), date);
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
  // Both parse as midnight UTC, where every day has the same length.
  return (Date.parse(end) - Date.parse(start)) / millisecondsInDay;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: IsoDate): number {
  return getISODay(parseISO(date));
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getMonthRange(month: IsoMonth): DateRange {
  // Day 0 of the next month is the last day of this one.
  const dayCount = new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5, 7)), 0)).getUTCDate();
  return { start: `${month}-01`, end: `${month}-${dayCount}` };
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
