import { addDays, getMonth, type IsoDate, type IsoMonth } from '../core/dates';
import { memoizeByReference } from '../core/memoizeByReference';
import { compareStrings } from '../core/text';
import { convertToUkTime } from '../core/times';
import type { AccountData } from '../records/accountData';
import type { Shift } from '../records/shift';
import { getShiftTimestamps } from './duration';

type ShiftCollection = AccountData['shifts'];

const NO_SHIFTS: readonly Shift[] = [];

/** Orders by date and start time. The id breaks ties, so every device shows the same order. */
export function compareShifts(left: Shift, right: Shift): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.start, right.start) ||
    compareStrings(left.id, right.id)
  );
}

/** Groups `shifts` by `getKey`, keeping their order. */
export function groupShifts(shifts: readonly Shift[], getKey: (shift: Shift) => string): Map<string, Shift[]> {
  const groups = new Map<string, Shift[]>();
  for (const shift of shifts) {
    const key = getKey(shift);
    const group = groups.get(key);
    if (group) group.push(shift);
    else groups.set(key, [shift]);
  }
  return groups;
}

/** Returns every shift, earliest first. The lists below keep this order. */
export const listShiftsByDate = memoizeByReference((shifts: ShiftCollection): readonly Shift[] =>
  [...shifts.values()].sort(compareShifts),
);

function createShiftIndex(getKey: (shift: Shift) => string) {
  return memoizeByReference((shifts: ShiftCollection) => groupShifts(listShiftsByDate(shifts), getKey));
}

const getPracticeIndex = createShiftIndex(shift => shift.practiceId);
const getMonthIndex = createShiftIndex(shift => getMonth(shift.date));

export function listPracticeShifts(shifts: ShiftCollection, practiceId: string): readonly Shift[] {
  return getPracticeIndex(shifts).get(practiceId) ?? NO_SHIFTS;
}

export function listShiftsInMonth(shifts: ShiftCollection, month: IsoMonth): readonly Shift[] {
  return getMonthIndex(shifts).get(month) ?? NO_SHIFTS;
}

export function listShiftsOnDate(shifts: ShiftCollection, date: IsoDate): readonly Shift[] {
  return listShiftsInMonth(shifts, getMonth(date)).filter(shift => shift.date === date);
}

export const listDraftShifts = memoizeByReference((shifts: ShiftCollection): readonly Shift[] =>
  listShiftsByDate(shifts).filter(shift => shift.status === 'draft'),
);

/** Returns the earliest uncancelled shift that has not ended by `now`, in epoch milliseconds. */
export function findNextShift(shifts: ShiftCollection, now: number): Shift | undefined {
  const yesterday = addDays(convertToUkTime(now).date, -1);
  return listShiftsByDate(shifts).find(
    shift => shift.date >= yesterday && !shift.cancelled && getShiftTimestamps(shift).endTimestamp > now,
  );
}
