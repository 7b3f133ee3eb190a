import { chunk, range } from 'es-toolkit';
import { getMonth, getMonthRange, getWeekday, type IsoDate, type IsoMonth } from '../core/dates';
import { memoizeByReference } from '../core/memoizeByReference';
import type { Shift } from '../records/shift';
import { sumEarnedPence } from './amounts';
import { splitByMonth } from './monthLists';

const DAYS_PER_WEEK = 7;
const UPCOMING_SHIFTS_IN_VIEW = 3;

export interface MonthSummary {
  month: IsoMonth;
  /** Leaves out drafts and cancelled shifts, as Home's count does. */
  shiftCount: number;
  draftCount: number;
  earnedPence: number;
}

/** A month's heading, or one of its shifts with its position within that month. */
export type DiaryItem =
  ({ kind: 'month' } & MonthSummary) | { kind: 'shift'; shift: Shift; isFirst: boolean; isLast: boolean };

const NO_ITEMS: readonly DiaryItem[] = [];

export function summarizeMonth(month: IsoMonth, shifts: readonly Shift[]): MonthSummary {
  return {
    month,
    shiftCount: shifts.filter(shift => shift.status !== 'draft' && !shift.cancelled).length,
    draftCount: shifts.filter(shift => shift.status === 'draft').length,
    earnedPence: sumEarnedPence(shifts),
  };
}

/** Cached, so that the rows of a month that an edit or a filter leaves alone keep their identity. */
const listMonthItems = memoizeByReference((shifts: readonly Shift[]): readonly DiaryItem[] => {
  const [firstShift] = shifts;
  if (!firstShift) return NO_ITEMS;
  const heading: DiaryItem = { kind: 'month', ...summarizeMonth(getMonth(firstShift.date), shifts) };
  const rows = [...shifts]
    .reverse()
    .map((shift, index): DiaryItem => ({ kind: 'shift', shift, isFirst: index === 0, isLast: shift === firstShift }));
  return [heading, ...rows];
});

/** Flattens `shifts`, which are earliest first, into month headings and shifts, latest first. */
export function listDiaryItems(shifts: readonly Shift[]): DiaryItem[] {
  return NO_ITEMS.concat(...splitByMonth(shifts).map(listMonthItems).reverse());
}

/** Returns the index at which to open `items` so that the next few shifts and the latest past ones are in view. */
export function findDiaryStartIndex(items: readonly DiaryItem[], today: IsoDate): number {
  const upcomingIndexes: number[] = [];
  for (const [index, item] of items.entries()) {
    if (item.kind !== 'shift') continue;
    if (item.shift.date < today) break;
    upcomingIndexes.push(index);
  }
  return upcomingIndexes.length > UPCOMING_SHIFTS_IN_VIEW ? (upcomingIndexes.at(-UPCOMING_SHIFTS_IN_VIEW) ?? 0) : 0;
}

/** Returns the weeks of `month` from Monday to Sunday, with null for the days of other months. */
export function listCalendarWeeks(month: IsoMonth): (IsoDate | null)[][] {
  const { start, end } = getMonthRange(month);
  const dayCount = Number(end.slice(-2));
  const leadingDayCount = getWeekday(start) - 1;
  const cellCount = Math.ceil((leadingDayCount + dayCount) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const cells = range(cellCount).map(index => {
    const day = index - leadingDayCount + 1;
    return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
  });
  return chunk(cells, DAYS_PER_WEEK);
}
