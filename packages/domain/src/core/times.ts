import { memoize } from 'es-toolkit';
import type { IsoDate } from './dates';

/** `HH:mm`, in UK wall time. */
export type WallTime = string;

export const MINUTES_PER_DAY = 24 * 60;
const HOUR_MS = 3_600_000;

export function convertTimeToMinutes(time: WallTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** `minutes` counts from midnight and wraps at 24 hours. */
export function convertMinutesToTime(minutes: number): WallTime {
  const hours = Math.floor(minutes / 60) % 24;
  return `${String(hours).padStart(2, '0')}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Parses a typed time such as `9`, `930`, `09:30`, `9.30` or `2:30 pm`. Returns null for any other text. */
export function parseTime(text: string): WallTime | null {
  const match = /^(\d{1,2})[:.]?([0-5]\d)?\s*(am|pm)?$/.exec(text.trim().toLowerCase());
  if (!match) return null;
  const [, hourText, minuteText = '0', meridiem] = match;
  const hours = Number(hourText);
  if (hours > (meridiem ? 12 : 24)) return null;
  const hoursOfDay = meridiem ? (hours % 12) + (meridiem === 'pm' ? 12 : 0) : hours;
  return convertMinutesToTime(hoursOfDay * 60 + Number(minuteText));
}

/** Formats 250 as `4 h 10 min`. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function getClockChangeTimestamp(year: number, monthIndex: number): number {
  const lastDayWeekday = new Date(Date.UTC(year, monthIndex, 31)).getUTCDay();
  return Date.UTC(year, monthIndex, 31 - lastDayWeekday, 1);
}

/**
 * Returns the bounds of British Summer Time: 01:00 UTC on the last Sundays of March and October.
 * The rule is applied directly because Hermes's `Intl` time zone support differs between iOS and Android.
 */
const getSummerTimeBounds = memoize((year: number) => ({
  startTimestamp: getClockChangeTimestamp(year, 2),
  endTimestamp: getClockChangeTimestamp(year, 9),
}));

function getUkOffsetMs(timestamp: number): number {
  const { startTimestamp, endTimestamp } = getSummerTimeBounds(new Date(timestamp).getUTCFullYear());
  return timestamp >= startTimestamp && timestamp < endTimestamp ? HOUR_MS : 0;
}

/** Converts epoch milliseconds to UK wall time, whatever the device's time zone. */
export function convertToUkTime(timestamp: number): { date: IsoDate; time: WallTime } {
  const isoText = new Date(timestamp + getUkOffsetMs(timestamp)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** Converts UK wall time to epoch milliseconds. A time in October's repeated hour gives its first occurrence. */
export function convertFromUkTime(date: IsoDate, time: WallTime): number {
  const utcTimestamp = Date.parse(`${date}T${time}:00Z`);
  return utcTimestamp - getUkOffsetMs(utcTimestamp - HOUR_MS);
}
