import { range, uniq } from 'es-toolkit';
import { addDays, countDaysBetween, type IsoDate } from '../core/dates';

const MAX_REPEAT_COUNT = 104;

export type ShiftRepeat =
  { kind: 'never' } | { kind: 'weekly' | 'fortnightly'; untilDate: IsoDate } | { kind: 'dates'; dates: IsoDate[] };

const REPEAT_INTERVAL_DAYS = { weekly: 7, fortnightly: 14 } as const;
const DEFAULT_REPEAT_COUNT = 3;

export function createDefaultRepeat(kind: ShiftRepeat['kind'], date: IsoDate): ShiftRepeat {
  if (kind === 'never') return { kind };
  if (kind === 'dates') return { kind, dates: [] };
  return { kind, untilDate: addDays(date, DEFAULT_REPEAT_COUNT * REPEAT_INTERVAL_DAYS[kind]) };
}

/** Returns the dates on which a shift on `date` repeats, in order and without `date` itself. */
export function listRepeatDates(date: IsoDate, repeat: ShiftRepeat): IsoDate[] {
  if (repeat.kind === 'never') return [];
  if (repeat.kind === 'dates')
    return uniq(repeat.dates)
      .filter(repeatDate => repeatDate !== date)
      .sort();
  const intervalDays = REPEAT_INTERVAL_DAYS[repeat.kind];
  const repeatCount = Math.max(0, Math.floor(countDaysBetween(date, repeat.untilDate) / intervalDays));
  return range(repeatCount).map(index => addDays(date, (index + 1) * intervalDays));
}

/** Returns the user-facing reason why `repeat` cannot apply to a shift on `date`, or null. */
export function findRepeatProblem(date: IsoDate, repeat: ShiftRepeat): string | null {
  if (repeat.kind === 'never') return null;
  const repeatCount = listRepeatDates(date, repeat).length;
  if (repeatCount > MAX_REPEAT_COUNT) return `Repeat a shift up to ${MAX_REPEAT_COUNT} times at once`;
  if (repeatCount > 0) return null;
  return repeat.kind === 'dates' ? 'Pick at least one other date' : 'Choose a later date to repeat until';
}
