import { convertToUkTime, MAX_DATE, MIN_DATE, type IsoDate } from '@locumfolio/domain';
import type { DateOrder } from './types';

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const DAY_MS = 86_400_000;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

const WEEKDAY_PREFIX_PATTERN = /^'?(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? +)?/i;
const TIME_SUFFIX_PATTERN =
  /(?:T|,? +(?:at +|- +)?)\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m|Z|UTC|GMT|BST|[+-]\d\d:?\d\d)?$/i;
const INSTANT_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)[\d:.]* ?(?:Z|UTC|([+-]\d\d):?(\d\d))$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/. ](\d\d?|[a-z]{3,9})[-/. ](\d\d?)$/i;
const NUMERIC_PATTERN = /^(\d\d?)[-/. ](\d\d?)[-/. ](\d{4}|\d\d)$/;
const DAY_MONTH_NAME_PATTERN = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/., ]*(\d{4}|\d\d)$/i;
const MONTH_NAME_DAY_PATTERN = /^([a-z]{3,9})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/i;
const COMPACT_PATTERN = /^(20\d\d)(\d\d)(\d\d)$/;
const SERIAL_NUMBER_PATTERN = /^\d{5}(?:[.,]\d+)?$/;

function parseMonthNumber(month: string): number {
  return Number(month) || MONTH_NAMES.findIndex(name => name.startsWith(month.toLowerCase())) + 1;
}

function createIsoDate(year = '', month = '', day = ''): IsoDate | null {
  const yearNumber = year.length <= 2 ? 2000 + Number(year) : Number(year);
  const monthNumber = parseMonthNumber(month);
  const lastDay = new Date(Date.UTC(yearNumber, monthNumber, 0)).getUTCDate();
  if (monthNumber < 1 || monthNumber > 12 || Number(day) < 1 || Number(day) > lastDay) return null;
  const date = `${yearNumber}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return date >= MIN_DATE && date <= MAX_DATE ? date : null;
}

function parseInstant([, date, time, offsetHours = '+00', offsetMinutes = '00']: RegExpExecArray): IsoDate | null {
  const timestamp = Date.parse(`${date}T${time}:00${offsetHours}:${offsetMinutes}`);
  return Number.isNaN(timestamp) ? null : createIsoDate(...convertToUkTime(timestamp).date.split('-'));
}

function parseSerialNumber(text: string): IsoDate | null {
  const date = new Date(SPREADSHEET_EPOCH + Number(text.slice(0, 5)) * DAY_MS);
  return createIsoDate(...date.toISOString().slice(0, 10).split('-'));
}

function removeWeekdayAndTime(cell: string): string {
  return cell.replace(/\s/g, ' ').replace(WEEKDAY_PREFIX_PATTERN, '').replace(TIME_SUFFIX_PATTERN, '');
}

/** Returns the three numbers of a date such as `01/02/26`, whose meaning depends on the date order. */
export function splitNumericDate(cell: string): string[] | null {
  return NUMERIC_PATTERN.exec(removeWeekdayAndTime(cell))?.slice(1) ?? null;
}

/** Returns null unless `cell` is a date with a year. A time with a UTC offset gives its date in the UK. */
export function parseDateCell(cell: string, dateOrder: DateOrder): IsoDate | null {
  const instant = INSTANT_PATTERN.exec(cell);
  if (instant) return parseInstant(instant);

  const [first, second, third] = splitNumericDate(cell) ?? [];
  if (third) {
    if (dateOrder === 'yearFirst') return createIsoDate(first, second, third);
    return dateOrder === 'dayFirst' ? createIsoDate(third, second, first) : createIsoDate(third, first, second);
  }

  const text = removeWeekdayAndTime(cell);
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) return createIsoDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  const dayFirst = DAY_MONTH_NAME_PATTERN.exec(text);
  if (dayFirst) return createIsoDate(dayFirst[3], dayFirst[2], dayFirst[1]);
  const monthFirst = MONTH_NAME_DAY_PATTERN.exec(text);
  if (monthFirst) return createIsoDate(monthFirst[3], monthFirst[1], monthFirst[2]);
  return SERIAL_NUMBER_PATTERN.test(text) ? parseSerialNumber(text) : null;
}

export function isDateInAnyOrder(cell: string): boolean {
  return (parseDateCell(cell, 'dayFirst') ?? parseDateCell(cell, 'monthFirst')) !== null;
}

/** Leaves out `46338` and `20261112`, which are dates only under a header that says so. */
export function isEvidentDate(cell: string): boolean {
  return !SERIAL_NUMBER_PATTERN.test(cell) && !COMPACT_PATTERN.test(cell) && isDateInAnyOrder(cell);
}
