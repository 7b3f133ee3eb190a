import { addDays, type DateRange, type IsoDate } from '../core/dates';
import { compareStrings } from '../core/text';
import type { WallTime } from '../core/times';

export const CALENDAR_RANGE_DAYS = 60;

/** One occurrence, in UK wall time. `id` is the event's id plus the occurrence's start. */
export interface CalendarEvent {
  id: string;
  title: string;
  location: string;
  date: IsoDate;
  /** Null for an all-day event. */
  startTime: WallTime | null;
  /** Also null for an event that lasts over a day. */
  endTime: WallTime | null;
  isAllDay: boolean;
}

export function getCalendarImportRange(today: IsoDate): DateRange {
  return { start: addDays(today, -CALENDAR_RANGE_DAYS), end: addDays(today, CALENDAR_RANGE_DAYS) };
}

/** Orders by date, start time and title. All-day events come first in their day. */
export function compareCalendarEvents(left: CalendarEvent, right: CalendarEvent): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.startTime ?? '', right.startTime ?? '') ||
    left.title.localeCompare(right.title)
  );
}
