import { groupBy, sumBy } from 'es-toolkit';
import type { IsoDate } from '../core/dates';
import type { AccountData } from '../records/accountData';
import type { Practice } from '../records/practice';
import { getShiftTotalPence, type Shift } from '../records/shift';
import { sumShiftTotalsPence } from '../shifts/amounts';
import { createShiftSelector } from '../shifts/indexes';

export interface PracticeWork {
  practice: Practice;
  shifts: Shift[];
  /** Excludes any employer pension contribution. */
  totalPence: number;
}

interface ReadyToInvoice {
  /** In order of practice name. */
  groups: PracticeWork[];
  shiftCount: number;
  totalPence: number;
}

export function isShiftInvoiceable(shift: Shift): boolean {
  return shift.status === 'logged' && (!shift.cancelled || shift.cancellationFeePence > 0);
}

/** True for an invoiceable shift with something to bill that is not in the future. A cancellation fee is due at once. */
export function isShiftReadyToInvoice(shift: Shift, today: IsoDate): boolean {
  return isShiftInvoiceable(shift) && getShiftTotalPence(shift) > 0 && (shift.cancelled || shift.date <= today);
}

/** Lists the shifts that can go on an invoice, future ones included, oldest first. */
export const listInvoiceableShifts = createShiftSelector(isShiftInvoiceable);

/** Groups `shifts` by practice, in order of practice name. */
export function groupWorkByPractice(practices: AccountData['practices'], shifts: readonly Shift[]): PracticeWork[] {
  return Object.entries(groupBy(shifts, shift => shift.practiceId))
    .flatMap(([practiceId, practiceShifts]) => {
      const practice = practices.get(practiceId);
      return practice ? { practice, shifts: practiceShifts, totalPence: sumShiftTotalsPence(practiceShifts) } : [];
    })
    .sort((left, right) => left.practice.name.localeCompare(right.practice.name));
}

export function getReadyToInvoice(data: Pick<AccountData, 'practices' | 'shifts'>, today: IsoDate): ReadyToInvoice {
  const readyShifts = listInvoiceableShifts(data.shifts).filter(shift => isShiftReadyToInvoice(shift, today));
  const groups = groupWorkByPractice(data.practices, readyShifts);
  return {
    groups,
    shiftCount: sumBy(groups, group => group.shifts.length),
    totalPence: sumBy(groups, group => group.totalPence),
  };
}
