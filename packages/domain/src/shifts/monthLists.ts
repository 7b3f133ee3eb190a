import { getMonth, type IsoMonth } from '../core/dates';
import { groupByKey } from '../core/groupByKey';
import { memoizeByReference } from '../core/memoizeByReference';
import type { AccountData } from '../records/accountData';
import { groupRecordsByMonth } from '../records/monthIndex';
import type { Shift } from '../records/shift';

type ShiftList = readonly Shift[];

export const NO_SHIFTS: ShiftList = [];

const monthListsByJoinedList = new WeakMap<ShiftList, readonly ShiftList[]>();

const listMonths = memoizeByReference((shifts: AccountData['shifts']) =>
  [...groupRecordsByMonth(shifts).keys()].sort(),
);

/** Joins the lists that `listForMonth` returns for each month that has shifts, earliest month first. */
export function joinMonths(shifts: AccountData['shifts'], listForMonth: (month: IsoMonth) => ShiftList): ShiftList {
  const monthLists = listMonths(shifts).map(listForMonth);
  // `concat` copies whole arrays, where `flat` visits every element.
  const joinedList = NO_SHIFTS.concat(...monthLists);
  monthListsByJoinedList.set(joinedList, monthLists);
  return joinedList;
}

/**
 * Splits `shifts`, which are earliest first, into one list per month. A result of `joinMonths` splits into the
 * arrays that were joined, some perhaps empty, so values that are cached per array are found again.
 */
export function splitByMonth(shifts: ShiftList): readonly ShiftList[] {
  return monthListsByJoinedList.get(shifts) ?? [...groupByKey(shifts, shift => getMonth(shift.date)).values()];
}
