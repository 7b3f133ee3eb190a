import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import {
  compareCalendarEvents,
  convertToUkTime,
  isDateInRange,
  type CalendarEvent,
  type IsoDate,
} from '@locumfolio/domain';
import { uniqBy } from 'es-toolkit';
import { CalendarFileError } from './CalendarFileError';
import { getCalendarDate, listOccurrences, type Occurrence } from './listOccurrences';
import { getTimestamp, readEntries } from './readEntries';
import { DAY_MS } from './timeZones';

/** Both bounds are inclusive, and apply to the UK date on which an occurrence starts. */
interface CalendarRange {
  rangeStart: IsoDate;
  rangeEnd: IsoDate;
}

const MAX_CALENDAR_BYTES = 20 * 1024 * 1024;
/** Leaves room for the start within the length limit of a shift's `calendarEventId`. */
const MAX_UID_LENGTH = 500;
const MAX_DETAIL_LENGTH = 100;

/** Throws `CalendarFileError` for an oversized file. Call it with a picked file's size to avoid reading the file. */
export function checkCalendarSize(byteCount: number): void {
  if (byteCount > MAX_CALENDAR_BYTES) {
    throw new CalendarFileError('It is larger than 20 MB. Export only your work calendar, or fewer months of it.');
  }
}

interface FileEvent extends CalendarEvent {
  lastsOverADay: boolean;
}

function convertOccurrence({ entry, start, duration }: Occurrence): FileEvent {
  const { title, location, isAllDay } = entry;
  const uid = entry.uid.slice(-MAX_UID_LENGTH);
  const lastsOverADay = duration.wallMs + duration.elapsedMs > DAY_MS;
  if (isAllDay) {
    const date = getCalendarDate(start);
    return { id: `${uid}@${date}`, title, location, date, startTime: null, endTime: null, isAllDay, lastsOverADay };
  }
  const { date, time: startTime } = convertToUkTime(getTimestamp(start));
  const { time: endTime } = convertToUkTime(start.zone(start.wallMs + duration.wallMs) + duration.elapsedMs);
  return { id: `${uid}@${date}T${startTime}`, title, location, date, startTime, endTime, isAllDay, lastsOverADay };
}

function listEvents(text: string, { rangeStart, rangeEnd }: CalendarRange): FileEvent[] {
  // The window compares clock readings in each event's own zone, which are within a day of UK time.
  const window = { startMs: Date.parse(rangeStart) - DAY_MS, endMs: Date.parse(rangeEnd) + 2 * DAY_MS };
  const events = listOccurrences(readEntries(text), window)
    .map(convertOccurrence)
    .filter(event => isDateInRange(event.date, { start: rangeStart, end: rangeEnd }));
  return uniqBy(events, event => event.id).sort(compareCalendarEvents);
}

function parseFile(bytes: Uint8Array, range: CalendarRange): FileEvent[] {
  checkCalendarSize(bytes.length);
  const text = legacyHookDecode(bytes);
  if (!/^\s*BEGIN:VCALENDAR/i.test(text)) {
    throw new CalendarFileError(
      'It is not a calendar file. Choose a file that ends in .ics, and unzip it first if it came as a ZIP.',
    );
  }
  try {
    return listEvents(text, range);
  } catch (error) {
    if (error instanceof CalendarFileError || !(error instanceof Error)) throw error;
    // ical.js reports malformed content with plain errors that quote the line or the value.
    throw new CalendarFileError(
      `It is incomplete or damaged (${error.message.slice(0, MAX_DETAIL_LENGTH)}). Export the calendar again.`,
      { cause: error },
    );
  }
}

/** Lists an iCalendar file's occurrences in UK wall time, by date, start and title. Throws `CalendarFileError`. */
export function parseCalendar(bytes: Uint8Array, range: CalendarRange): Omit<CalendarEvent, 'location'>[] {
  return parseFile(bytes, range).map(({ location, lastsOverADay, ...event }) => event);
}

/**
 * As `parseCalendar`, with each event's location. An event that lasts over a day has no `endTime`, because a shift
 * with its two times would be days too short.
 */
export function parseCalendarForImport(bytes: Uint8Array, range: CalendarRange): CalendarEvent[] {
  return parseFile(bytes, range).map(({ lastsOverADay, ...event }) =>
    lastsOverADay ? { ...event, endTime: null } : event,
  );
}
