import { addDays, countDaysBetween, type IsoDate } from '../core/dates';
import { convertFromUkTime, convertTimeToMinutes, MINUTES_PER_DAY, type WallTime } from '../core/times';
import type { Shift } from '../records/shift';

export interface TimeRange {
  start: WallTime;
  end: WallTime;
}

export interface DatedTimeRange extends TimeRange {
  date: IsoDate;
}

export interface WorkedTime extends TimeRange {
  breakMinutes: number;
  clockChangeMinutes?: number;
}

export function isOvernight({ start, end }: TimeRange): boolean {
  return end < start;
}

/** Returns the wall-clock minutes from `start` to `end`. An `end` before `start` falls on the next day. */
export function getRotaMinutes(range: TimeRange): number {
  const minutes = convertTimeToMinutes(range.end) - convertTimeToMinutes(range.start);
  return isOvernight(range) ? minutes + MINUTES_PER_DAY : minutes;
}

/** Returns the billable minutes: the rota length plus any billed clock change, less the break. */
export function getWorkedMinutes(time: WorkedTime): number {
  return getRotaMinutes(time) + (time.clockChangeMinutes ?? 0) - time.breakMinutes;
}

export function hasPositiveLength(time: WorkedTime): boolean {
  return getRotaMinutes(time) > 0 && getWorkedMinutes(time) > 0;
}

function getEndDate(range: DatedTimeRange): IsoDate {
  return isOvernight(range) ? addDays(range.date, 1) : range.date;
}

/** Returns the bounds of `range` in epoch milliseconds. */
export function getShiftTimestamps(range: DatedTimeRange): { startTimestamp: number; endTimestamp: number } {
  return {
    startTimestamp: convertFromUkTime(range.date, range.start),
    endTimestamp: convertFromUkTime(getEndDate(range), range.end),
  };
}

/** Returns elapsed minutes less rota minutes: 60 across October's clock change, -60 across March's, otherwise 0. */
export function detectClockChangeMinutes(range: DatedTimeRange): Shift['clockChangeMinutes'] {
  const { startTimestamp, endTimestamp } = getShiftTimestamps(range);
  const differenceMinutes = (endTimestamp - startTimestamp) / 60_000 - getRotaMinutes(range);
  if (differenceMinutes === 0) return 0;
  return differenceMinutes > 0 ? 60 : -60;
}

/** Formats as `09:00–13:30`. */
export function formatTimeRange({ start, end }: TimeRange): string {
  return `${start}–${end}`;
}

/** Says how soon a shift that has not ended starts: `Now`, `Today`, `Tomorrow` or `In 3 days`. */
export function formatStartsIn({ date, start }: DatedTimeRange, today: IsoDate, time: WallTime): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0 || (dayCount === 0 && start <= time)) return 'Now';
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}
