import { convertToUkTime, groupByKey, type IsoDate } from '@locumfolio/domain';
import { groupBy, partition } from 'es-toolkit';
import { expandRule, type StepCounter, type WallWindow } from './expandRule';
import {
  getEntryDuration,
  getTimestamp,
  type CalendarEntry,
  type CalendarTime,
  type EventDuration,
} from './readEntries';
import { DAY_MS, utcZone } from './timeZones';

export interface Occurrence {
  /** Supplies the title, the location and the status. */
  entry: CalendarEntry;
  start: CalendarTime;
  duration: EventDuration;
}

/** Returns the date on which `time` falls for its author. A UTC time stands for a UK one. */
export function getCalendarDate(time: CalendarTime): IsoDate {
  return time.zone === utcZone && !time.isDate
    ? convertToUkTime(time.wallMs).date
    : new Date(time.wallMs).toISOString().slice(0, 10);
}

function isInWindow({ wallMs }: CalendarTime, window: WallWindow): boolean {
  return wallMs >= window.startMs && wallMs <= window.endMs;
}

/** Outlook refers to the occurrences of an all-day series by time, and some feeds refer to timed ones by date. */
function createStartMatcher(series: CalendarEntry, references: CalendarTime[]): (start: CalendarTime) => boolean {
  const [dateReferences, timeReferences] = partition(references, time => series.isAllDay || time.isDate);
  const dates = new Set(dateReferences.map(getCalendarDate));
  const timestamps = new Set(timeReferences.map(getTimestamp));
  return start => dates.has(getCalendarDate(start)) || timestamps.has(getTimestamp(start));
}

/** Returns the RANGE=THISANDFUTURE overrides, oldest first, with the distance that each moves its occurrences. */
function listSeriesChanges(overrides: CalendarEntry[]) {
  return overrides
    .flatMap(entry => {
      if (!entry.overridesLaterOccurrences || !entry.recurrenceId) return [];
      const fromTimestamp = getTimestamp(entry.recurrenceId);
      return { entry, fromTimestamp, offsetMs: getTimestamp(entry.start) - fromTimestamp };
    })
    .sort((left, right) => left.fromTimestamp - right.fromTimestamp);
}

function expandSeries(
  series: CalendarEntry,
  overrides: CalendarEntry[],
  window: WallWindow,
  counter: StepCounter,
): Occurrence[] {
  const changes = listSeriesChanges(overrides);
  const marginMs = Math.max(0, ...changes.map(change => Math.abs(change.offsetMs)));
  const searchWindow = { startMs: window.startMs - marginMs, endMs: window.endMs + marginMs };

  const regularStarts = [
    series.start,
    ...series.rules.flatMap(rule => expandRule(series, rule, searchWindow, counter)),
  ];
  const extraStarts = series.extraStarts.map(({ start, duration }) => ({
    // An RDATE without a time takes the series' time of day.
    start: start.isDate ? { ...series.start, wallMs: start.wallMs + (series.start.wallMs % DAY_MS) } : start,
    duration,
  }));
  const candidates = [...regularStarts.map(start => ({ start, duration: null })), ...extraStarts].filter(({ start }) =>
    isInWindow(start, searchWindow),
  );
  if (candidates.length === 0) return [];

  const isReplaced = createStartMatcher(series, [
    ...series.excludedStarts,
    ...overrides.flatMap(entry => entry.recurrenceId ?? []),
  ]);
  return candidates
    .filter(({ start }) => !isReplaced(start))
    .map(({ start, duration }) => {
      const change = changes.filter(({ fromTimestamp }) => fromTimestamp <= getTimestamp(start)).at(-1);
      const entry = change?.entry ?? series;
      return {
        entry,
        start: { ...start, wallMs: start.wallMs + (change?.offsetMs ?? 0) },
        duration: duration ?? getEntryDuration(entry),
      };
    });
}

/** Drops the versions of an event that a higher SEQUENCE supersedes. */
function keepLatestVersions(entries: CalendarEntry[]): CalendarEntry[] {
  return Object.values(groupBy(entries, entry => entry.recurrenceId?.wallMs ?? 'series')).flatMap(versions => {
    const latestSequence = versions.reduce((latest, entry) => Math.max(latest, entry.sequence), 0);
    return versions.filter(entry => entry.sequence >= latestSequence);
  });
}

/** Lists the events that are not series: each occurs once, at its own start. */
function listSingleOccurrences(entries: CalendarEntry[], window: WallWindow): Occurrence[] {
  return entries
    .filter(entry => isInWindow(entry.start, window))
    .map(entry => ({ entry, start: entry.start, duration: getEntryDuration(entry) }));
}

function isOneOff({ isCancelled, rules, extraStarts, excludedStarts }: CalendarEntry): boolean {
  return !isCancelled && rules.length + extraStarts.length + excludedStarts.length === 0;
}

/** Expands the entries that share one UID. */
function expandEvent(entries: CalendarEntry[], window: WallWindow, counter: StepCounter): Occurrence[] {
  // Most events of a large file have one version and no recurrence.
  if (entries.length === 1 && entries.every(isOneOff)) return listSingleOccurrences(entries, window);

  const [overrides, seriesEntries] = partition(keepLatestVersions(entries), entry => entry.recurrenceId !== null);
  const liveSeries = seriesEntries.filter(series => !series.isCancelled);
  if (seriesEntries.length > 0 && liveSeries.length === 0) return [];
  return [
    ...liveSeries.flatMap(series => expandSeries(series, overrides, window, counter)),
    ...listSingleOccurrences(overrides, window),
  ];
}

/** Returns the occurrences that start within `window` and are not cancelled, and possibly a few outside it. */
export function listOccurrences(entries: CalendarEntry[], window: WallWindow): Occurrence[] {
  const counter: StepCounter = { stepCount: 0 };
  return [...groupByKey(entries, entry => entry.uid).values()]
    .flatMap(uidEntries => expandEvent(uidEntries, window, counter))
    .filter(({ entry }) => !entry.isCancelled);
}
