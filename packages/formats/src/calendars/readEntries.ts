import ICAL from 'ical.js';
import { CalendarFileError } from './CalendarFileError';
import {
  decodeValue,
  findProperty,
  listProperties,
  listSubcomponents,
  parseCalendars,
  readText,
  type JcalComponent,
} from './jcal';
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
  end: CalendarTime;
  /** The DURATION property, which takes precedence over `end`. */
  duration: EventDuration | null;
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
  if (!date || Number.isNaN(wallMs) || new Date(date).getUTCDate() !== Number(date.slice(8))) {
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

/** Measured on demand, so that an unknown zone matters only for an event in the range. */
export function getEntryDuration({ start, end, duration }: CalendarEntry): EventDuration {
  return duration ?? measureDuration(start, end);
}

/** One VEVENT, and what is needed to read its times. */
interface EventSource {
  event: JcalComponent;
  title: string;
  resolveZone: (zoneId: string) => TimeZone;
}

function readValues({ event, resolveZone }: EventSource, name: string, defaultZone: TimeZone) {
  const zonedValues: { value: unknown; zone: TimeZone }[] = [];
  for (const property of listProperties(event, name)) {
    const zoneId = property[1].tzid;
    const zone = typeof zoneId === 'string' && zoneId !== '' ? resolveZone(zoneId) : defaultZone;
    for (const value of property.slice(3)) zonedValues.push({ value, zone });
  }
  return zonedValues;
}

function readTimes(source: EventSource, name: string, defaultZone: TimeZone): CalendarTime[] {
  return readValues(source, name, defaultZone).map(({ value, zone }) => parseTime(value, zone, source.title));
}

function readRules({ event, title }: EventSource, startZone: TimeZone): RecurrenceRule[] {
  return listProperties(event, 'rrule').flatMap(property => {
    const rule = decodeValue(property);
    if (!(rule instanceof ICAL.Recur)) return [];
    return { rule, until: rule.until && parseTime(rule.until.toString(), startZone, title) };
  });
}

function readExtraStarts(source: EventSource, startZone: TimeZone): CalendarEntry['extraStarts'] {
  return readValues(source, 'rdate', startZone).map(({ value, zone }) => {
    const [startValue, periodEnd] = [value].flat();
    const start = parseTime(startValue, zone, source.title);
    if (typeof periodEnd !== 'string') return { start, duration: null };
    const duration = ICAL.Duration.isValueString(periodEnd)
      ? convertDuration(ICAL.Duration.fromString(periodEnd))
      : measureDuration(start, parseTime(periodEnd, start.zone, source.title));
    return { start, duration };
  });
}

function readEntry(source: EventSource, isCancellation: boolean): CalendarEntry | null {
  const { event, title } = source;
  // The cancellation of one occurrence may have no DTSTART.
  const start = readTimes(source, 'dtstart', ukZone)[0] ?? readTimes(source, 'recurrence-id', ukZone)[0];
  if (!start) return null;
  const end = readTimes(source, 'dtend', start.zone)[0] ?? start;
  const duration = decodeValue(findProperty(event, 'duration'));
  const location = readText(event, 'location');

  return {
    uid: readText(event, 'uid') || `${title}|${location}`,
    sequence: Number(findProperty(event, 'sequence')?.[3] ?? 0),
    title,
    location,
    isCancelled: isCancellation || readText(event, 'status').toUpperCase() === 'CANCELLED',
    isAllDay: start.isDate || readText(event, 'x-microsoft-cdo-alldayevent') === 'TRUE',
    start,
    end,
    duration: duration instanceof ICAL.Duration ? convertDuration(duration) : null,
    rules: readRules(source, start.zone),
    extraStarts: readExtraStarts(source, start.zone),
    excludedStarts: readTimes(source, 'exdate', start.zone),
    recurrenceId: readTimes(source, 'recurrence-id', start.zone)[0] ?? null,
    overridesLaterOccurrences: findProperty(event, 'recurrence-id')?.[1].range === 'THISANDFUTURE',
  };
}

/** Returns the events of every VCALENDAR in `text`. Throws ical.js's own errors for malformed lines. */
export function readEntries(text: string): CalendarEntry[] {
  return parseCalendars(text).flatMap(calendar => {
    const resolveZone = createZoneResolver(new ICAL.Component(calendar));
    const isCancellation = readText(calendar, 'method').toUpperCase() === 'CANCEL';
    return listSubcomponents(calendar, 'vevent').flatMap(
      event => readEntry({ event, title: readText(event, 'summary'), resolveZone }, isCancellation) ?? [],
    );
  });
}
