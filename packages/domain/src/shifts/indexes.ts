import { addDays, getMonth, type IsoDate, type IsoMonth } from '../core/dates';
import { groupByKey } from '../core/groupByKey';
import { memoizeByReference } from '../core/memoizeByReference';
import { compareStrings } from '../core/text';
import { convertToUkTime } from '../core/times';
import { groupRecordsByMonth } from '../finance/recordsInRange';
import type { AccountData } from '../records/accountData';
import type { Shift } from '../records/shift';
import { getShiftTimestamps } from './duration';

type ShiftCollection = AccountData['shifts'];

const NO_SHIFTS: readonly Shift[] = [];

/** The order of every list below: by date and start time. The id breaks ties, so every device shows the same order. */
export function compareShifts(left: Shift, right: Shift): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.start, right.start) ||
    compareStrings(left.id, right.id)
  );
}

// Every saved shift invalidates these indexes, so a group is sorted only when something reads it.
const sortShifts = memoizeByReference((shifts: readonly Shift[]): readonly Shift[] => [...shifts].sort(compareShifts));

const getPracticeIndex = memoizeByReference((shifts: ShiftCollection) =>
  groupByKey(shifts.values(), shift => shift.practiceId),
);

export function listPracticeShifts(shifts: ShiftCollection, practiceId: string): readonly Shift[] {
  return sortShifts(getPracticeIndex(shifts).get(practiceId) ?? NO_SHIFTS);
}

export function listShiftsInMonth(shifts: ShiftCollection, month: IsoMonth): readonly Shift[] {
  return sortShifts(groupRecordsByMonth(shifts).get(month) ?? NO_SHIFTS);
}

function listShiftsInMonths(shifts: ShiftCollection, months: IsoMonth[]): Shift[] {
  return NO_SHIFTS.concat(...months.sort(compareStrings).map(month => listShiftsInMonth(shifts, month)));
}

export const listShiftsByDate = memoizeByReference((shifts: ShiftCollection): readonly Shift[] =>
  listShiftsInMonths(shifts, [...groupRecordsByMonth(shifts).keys()]),
);

/** Returns the shifts dated `startDate` or later. */
export function listShiftsFromDate(shifts: ShiftCollection, startDate: IsoDate): readonly Shift[] {
  const months = [...groupRecordsByMonth(shifts).keys()].filter(month => month >= getMonth(startDate));
  return listShiftsInMonths(shifts, months).filter(shift => shift.date >= startDate);
}

export function listShiftsOnDate(shifts: ShiftCollection, date: IsoDate): readonly Shift[] {
  return listShiftsInMonth(shifts, getMonth(date)).filter(shift => shift.date === date);
}

export const listDraftShifts = memoizeByReference((shifts: ShiftCollection): readonly Shift[] =>
  [...shifts.values()].filter(shift => shift.status === 'draft').sort(compareShifts),
);

/** Returns the earliest uncancelled shift that has not ended by `now`, in epoch milliseconds. */
export function findNextShift(shifts: ShiftCollection, now: number): Shift | undefined {
  const yesterday = addDays(convertToUkTime(now).date, -1);
  return listShiftsFromDate(shifts, yesterday).find(
    shift => !shift.cancelled && getShiftTimestamps(shift).endTimestamp > now,
  );
}
