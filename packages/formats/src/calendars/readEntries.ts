import ICAL from 'ical.js';
import { CalendarFileError } from './CalendarFileError';
import { createZoneResolver, DAY_MS, ukZone, utcZone, type TimeZone } from './timeZones';

/** A DATE or DATE-TIME value. `wallMs` is its clock reading, as the epoch milliseconds of that reading in UTC. */
export interface CalendarTime {
  wallMs: number;
  zone: TimeZone;
  isDate: boolean;
}

/** Calendar time added to the clock reading, then elapsed time added to the instant. */
export interface EventDuration {
  wallMs: number;
  elapsedMs: number;
}

export interface RecurrenceRule {
  /** Its UNTIL is read into `until`, because ical.js cannot compare it with a time in a zone that it does not know. */
  rule: ICAL.Recur;
  until: CalendarTime | null;
}

/** One VEVENT: a single event, a series, or with `recurrenceId` the override of one occurrence. */
export interface CalendarEntry {
  uid: string;
  sequence: number;
  title: string;
  location: string;
  isCancelled: boolean;
  isAllDay: boolean;
  start: CalendarTime;
  /** A function, so that an unknown zone matters only for an event in the range. */
  getDuration(): EventDuration;
  rules: RecurrenceRule[];
  extraStarts: { start: CalendarTime; duration: EventDuration | null }[];
  excludedStarts: CalendarTime[];
  recurrenceId: CalendarTime | null;
  /** True for RANGE=THISANDFUTURE. */
  overridesLaterOccurrences: boolean;
}

/** ical.js inserts the separators even where a file omits the seconds, or the time without saying VALUE=DATE. */
const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d):(\d\d)?(Z)?)?$/;

export function getTimestamp(time: CalendarTime): number {
  return time.zone(time.wallMs);
}

function parseTime(value: unknown, zone: TimeZone, title: string): CalendarTime {
  const [, date, time, seconds = '00', utcMarker] = TIME_PATTERN.exec(String(value).trim()) ?? [];
  const wallMs = Date.parse(`${date}T${time ?? '00:00'}:${seconds}Z`);
  // Date.parse rolls 30 February over to March.
  if (Number.isNaN(wallMs) || new Date(`${date}T00:00:00Z`).toISOString().slice(0, 10) !== date) {
    throw new CalendarFileError(`The event “${title}” has a date or time that is not valid.`);
  }
  return { wallMs, zone: utcMarker ? utcZone : zone, isDate: time === undefined };
}

function convertDuration({ weeks, days, hours, minutes, seconds }: ICAL.Duration): EventDuration {
  return { wallMs: (weeks * 7 + days) * DAY_MS, elapsedMs: ((hours * 60 + minutes) * 60 + seconds) * 1000 };
}

/** Within one zone the duration is in clock time, so a repeating night still ends at 06:00 when the clocks change. */
function measureDuration(start: CalendarTime, end: CalendarTime): EventDuration {
  return start.zone === end.zone
    ? { wallMs: end.wallMs - start.wallMs, elapsedMs: 0 }
    : { wallMs: 0, elapsedMs: getTimestamp(end) - getTimestamp(start) };
}

function readText(component: ICAL.Component, name: string): string {
  const value = component.getFirstPropertyValue(name);
  return typeof value === 'string' ? value.replace(/\s+/g, ' ').trim() : '';
}

function readEntry(event: ICAL.Component, resolveZone: (zoneId: string) => TimeZone): CalendarEntry | null {
  const title = readText(event, 'summary');
  const location = readText(event, 'location');

  /** Returns the jCal values, which keep the text that ical.js would decode in the wrong zone or reject. */
  const readValues = (name: string, defaultZone: TimeZone) =>
    event.getAllProperties(name).flatMap(property => {
      const zoneId = property.getFirstParameter('tzid');
      const zone = zoneId ? resolveZone(zoneId) : defaultZone;
      return property.jCal.slice(3).map((value: unknown) => ({ value, zone }));
    });
  const readTimes = (name: string, defaultZone: TimeZone) =>
    readValues(name, defaultZone).map(({ value, zone }) => parseTime(value, zone, title));

  // The cancellation of one occurrence may have no DTSTART.
  const start = readTimes('dtstart', ukZone)[0] ?? readTimes('recurrence-id', ukZone)[0];
  if (!start) return null;
  const [end] = readTimes('dtend', start.zone);
  const duration = event.getFirstPropertyValue('duration');

  const parsePeriodDuration = (periodStart: CalendarTime, text: string) =>
    ICAL.Duration.isValueString(text)
      ? convertDuration(ICAL.Duration.fromString(text))
      : measureDuration(periodStart, parseTime(text, periodStart.zone, title));

  return {
    uid: readText(event, 'uid') || `${title}|${location}`,
    sequence: Number(event.getFirstPropertyValue('sequence')),
    title,
    location,
    isCancelled: readText(event, 'status').toUpperCase() === 'CANCELLED',
    isAllDay: start.isDate || readText(event, 'x-microsoft-cdo-alldayevent') === 'TRUE',
    start,
    getDuration: () =>
      duration instanceof ICAL.Duration ? convertDuration(duration) : measureDuration(start, end ?? start),
    rules: event.getAllProperties('rrule').flatMap(property => {
      const rule = property.getFirstValue();
      if (!(rule instanceof ICAL.Recur)) return [];
      return { rule, until: rule.until && parseTime(rule.until.toString(), start.zone, title) };
    }),
    extraStarts: readValues('rdate', start.zone).map(({ value, zone }) => {
      const [startValue, periodEnd] = [value].flat();
      const extraStart = parseTime(startValue, zone, title);
      return {
        start: extraStart,
        duration: typeof periodEnd === 'string' ? parsePeriodDuration(extraStart, periodEnd) : null,
      };
    }),
    excludedStarts: readTimes('exdate', start.zone),
    recurrenceId: readTimes('recurrence-id', start.zone)[0] ?? null,
    overridesLaterOccurrences: event.getFirstProperty('recurrence-id')?.getFirstParameter('range') === 'THISANDFUTURE',
  };
}

/** Drops the trailing spaces that ical.js would read as part of a value. A space before a fold is content. */
function normalizeLines(text: string): string {
  const unfoldedText = text.replace(/(\r\n?|\n)[ \t]/g, '');
  return unfoldedText
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .join('\r\n');
}

/** Returns the events of every VCALENDAR in `text`. Throws ical.js's own errors for malformed lines. */
export function readEntries(text: string): CalendarEntry[] {
  // ICAL.parse returns one component or a list of them, depending on the count. A wrapper makes it always one.
  const file = ICAL.Component.fromString(`BEGIN:VCALENDAR\r\n${normalizeLines(text)}\r\nEND:VCALENDAR`);
  return file.getAllSubcomponents('vcalendar').flatMap(calendar => {
    const resolveZone = createZoneResolver(calendar);
    const isCancellation = readText(calendar, 'method').toUpperCase() === 'CANCEL';
    return calendar.getAllSubcomponents('vevent').flatMap(event => {
      const entry = readEntry(event, resolveZone);
      return entry ? { ...entry, isCancelled: entry.isCancelled || isCancellation } : [];
    });
  });
}
