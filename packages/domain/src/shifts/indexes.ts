import { memoize } from 'es-toolkit';
import { addDays, getMonth, type IsoDate, type IsoMonth } from '../core/dates';
import { groupByKey } from '../core/groupByKey';
import { memoizeByReference } from '../core/memoizeByReference';
import { compareStrings } from '../core/text';
import { convertToUkTime } from '../core/times';
import type { AccountData } from '../records/accountData';
import { groupRecordsByMonth } from '../records/monthIndex';
import type { Shift } from '../records/shift';
import { getShiftTimestamps } from './duration';
import { joinMonths, NO_SHIFTS } from './monthLists';

type ShiftCollection = AccountData['shifts'];

/** The order of every list below: by date and start time. The id breaks ties, so every device shows the same order. */
export function compareShifts(left: Shift, right: Shift): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.start, right.start) ||
    compareStrings(left.id, right.id)
  );
}

// Values are cached per month's array, so an edit repeats only the work for the months that it touches.
const sortShifts = memoizeByReference((shifts: readonly Shift[]): readonly Shift[] => [...shifts].sort(compareShifts));

function getUnsortedShifts(shifts: ShiftCollection, month: IsoMonth): readonly Shift[] {
  return groupRecordsByMonth(shifts).get(month) ?? NO_SHIFTS;
}

/** Returns a function that lists the shifts for which `isMatch` is true. After an edit it tests only the changed months. */
export function createShiftSelector(isMatch: (shift: Shift) => boolean): (shifts: ShiftCollection) => readonly Shift[] {
  const selectMatches = memoizeByReference((shifts: readonly Shift[]) => shifts.filter(isMatch).sort(compareShifts));
  return memoizeByReference(shifts => joinMonths(shifts, month => selectMatches(getUnsortedShifts(shifts, month))));
}

export function listShiftsInMonth(shifts: ShiftCollection, month: IsoMonth): readonly Shift[] {
  return sortShifts(getUnsortedShifts(shifts, month));
}

export const listShiftsByDate = memoizeByReference((shifts: ShiftCollection): readonly Shift[] =>
  joinMonths(shifts, month => listShiftsInMonth(shifts, month)),
);

/** Returns the shifts dated `startDate` or later. */
export function listShiftsFromDate(shifts: ShiftCollection, startDate: IsoDate): readonly Shift[] {
  const startMonth = getMonth(startDate);
  return joinMonths(shifts, month => (month < startMonth ? NO_SHIFTS : listShiftsInMonth(shifts, month))).filter(
    shift => shift.date >= startDate,
  );
}

export function listShiftsOnDate(shifts: ShiftCollection, date: IsoDate): readonly Shift[] {
  return listShiftsInMonth(shifts, getMonth(date)).filter(shift => shift.date === date);
}

export const listDraftShifts = createShiftSelector(shift => shift.status === 'draft');

const groupByPractice = memoizeByReference((shifts: readonly Shift[]) => groupByKey(shifts, shift => shift.practiceId));

const getPracticeSelector = memoizeByReference((shifts: ShiftCollection) =>
  memoize((practiceId: string) =>
    joinMonths(shifts, month =>
      sortShifts(groupByPractice(getUnsortedShifts(shifts, month)).get(practiceId) ?? NO_SHIFTS),
    ),
  ),
);

export function listPracticeShifts(shifts: ShiftCollection, practiceId: string): readonly Shift[] {
  return getPracticeSelector(shifts)(practiceId);
}

/** Returns the earliest of `shifts` that `previousShifts` lacks, without visiting the months that the two share. */
export function findAddedShift(previousShifts: ShiftCollection, shifts: ShiftCollection): Shift | undefined {
  const changedMonthShifts = joinMonths(shifts, month =>
    getUnsortedShifts(shifts, month) === getUnsortedShifts(previousShifts, month)
      ? NO_SHIFTS
      : listShiftsInMonth(shifts, month),
  );
  return changedMonthShifts.find(shift => !previousShifts.has(shift.id));
}

/** Returns the earliest uncancelled shift that has not ended by `now`, in epoch milliseconds. */
export function findNextShift(shifts: ShiftCollection, now: number): Shift | undefined {
  const yesterday = addDays(convertToUkTime(now).date, -1);
  return listShiftsFromDate(shifts, yesterday).find(
    shift => !shift.cancelled && getShiftTimestamps(shift).endTimestamp > now,
  );
}
