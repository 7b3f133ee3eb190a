import ICAL from 'ical.js';
import { CalendarFileError } from './CalendarFileError';
import { getTimestamp, type CalendarEntry, type CalendarTime, type RecurrenceRule } from './readEntries';
import { convertToIcalTime, DAY_MS } from './timeZones';

/** Inclusive bounds on clock readings. */
export interface WallWindow {
  startMs: number;
  endMs: number;
}

/** The recurrence work done for one file. */
export interface StepCounter {
  stepCount: number;
}

/** Enough for a daily series over 50 years. */
const MAX_STEPS_PER_RULE = 20_000;
const MAX_STEPS_PER_FILE = 100_000;
/** ical.js walks through an interval one day at a time. */
const MAX_INTERVAL = 10_000;

const PERIOD_MS: Record<string, number> = {
  SECONDLY: 1000,
  MINUTELY: 60_000,
  HOURLY: 3_600_000,
  DAILY: DAY_MS,
  WEEKLY: 7 * DAY_MS,
};

/**
 * `next` searches without limit for a match, so a rule such as "daily, on 30 February" never returns.
 * It tests each candidate with `check_contracting_rules`, which is therefore where the search can be stopped.
 */
class BoundedIterator extends ICAL.RecurIterator {
  constructor(
    rule: ICAL.Recur,
    dtstart: ICAL.Time,
    private readonly onStep: () => void,
  ) {
    super({ rule, dtstart });
  }

  override check_contracting_rules(): boolean {
    this.onStep();
    const isPastEnd = this.rule.until !== null && this.last.compare(this.rule.until) > 0;
    return isPastEnd || super.check_contracting_rules();
  }
}

/** Moves a series' start forward by whole intervals to just before `window`, so that its age costs nothing. */
function skipEarlierIntervals(rule: ICAL.Recur, startMs: number, window: WallWindow): number {
  if (rule.count) return startMs;
  const periodMs = PERIOD_MS[rule.freq];
  // Monthly and yearly rules move by multiples of four years, which keeps a start on 29 February valid.
  const stepMs = (periodMs ?? 4 * 366 * DAY_MS) * rule.interval;
  const stepCount = Math.max(0, Math.floor((window.startMs - startMs) / stepMs) - 1);
  if (periodMs) return startMs + stepCount * stepMs;
  const start = new Date(startMs);
  return start.setUTCFullYear(start.getUTCFullYear() + stepCount * 4 * rule.interval);
}

function isAfterUntil(start: CalendarTime, until: CalendarTime | null): boolean {
  if (!until) return false;
  return until.isDate ? start.wallMs >= until.wallMs + DAY_MS : getTimestamp(start) > getTimestamp(until);
}

/** Returns the starts that one RRULE of `entry` generates within `window`. */
export function expandRule(
  entry: CalendarEntry,
  { rule, until }: RecurrenceRule,
  window: WallWindow,
  fileCounter: StepCounter,
): CalendarTime[] {
  // The extra day covers any difference between the zones of UNTIL and the start.
  const endMs = Math.min(window.endMs, until ? until.wallMs + DAY_MS : Infinity);
  if (endMs < window.startMs || endMs < entry.start.wallMs) return [];

  const createStepLimitError = () =>
    new CalendarFileError(
      `The event “${entry.title}” repeats too often to import. Remove it and export the calendar again.`,
    );
  if (rule.interval > MAX_INTERVAL) throw createStepLimitError();
  const stepLimit = Math.min(MAX_STEPS_PER_FILE, fileCounter.stepCount + MAX_STEPS_PER_RULE);

  const boundedRule = rule.clone();
  boundedRule.until = convertToIcalTime(endMs);
  const firstStart = convertToIcalTime(skipEarlierIntervals(rule, entry.start.wallMs, window));
  const iterator = new BoundedIterator(boundedRule, firstStart, () => {
    fileCounter.stepCount += 1;
    if (fileCounter.stepCount > stepLimit) throw createStepLimitError();
  });

  const starts: CalendarTime[] = [];
  for (let time = iterator.next(); time; time = iterator.next()) {
    const start = { ...entry.start, wallMs: Date.parse(`${time.toString()}Z`) };
    if (start.wallMs >= window.startMs && !isAfterUntil(start, until)) starts.push(start);
  }
  return starts;
}
