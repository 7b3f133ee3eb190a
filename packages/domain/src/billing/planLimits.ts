import { uniq } from 'es-toolkit';
import type { ActionError, PlanLimit } from '../actions/action';
import { formatMonth, getMonth, type IsoMonth } from '../core/dates';
import { applyChanges, type AccountData, type ChangeSet } from '../records/accountData';
import type { Shift } from '../records/shift';
import { listShiftsInMonth } from '../shifts/indexes';

export const FREE_SHIFTS_PER_MONTH = 10;
export const FREE_INVOICE_COUNT = 3;

export function hasPro(data: AccountData): boolean {
  return data.profile.entitlement === 'pro';
}

function listCreatedRecords<Item extends { id: string; deleted: boolean }>(
  collection: ReadonlyMap<string, Item>,
  changedRecords: readonly Item[] = [],
): Item[] {
  return changedRecords.filter(record => !record.deleted && !collection.has(record.id));
}

/** Every shift dated in `month` counts, drafts included. */
function isMonthOverLimit(shifts: AccountData['shifts'], month: IsoMonth): boolean {
  return listShiftsInMonth(shifts, month).length > FREE_SHIFTS_PER_MONTH;
}

/**
 * True for a new shift, and for one that moves to another month. A shift that leaves a month already over the limit,
 * as after a downgrade, is exempt: its date must stay editable, and moving it adds nothing beyond the allowance.
 */
function isAddedToMonth(shifts: AccountData['shifts'], shift: Shift): boolean {
  if (shift.deleted) return false;
  const previousShift = shifts.get(shift.id);
  if (!previousShift) return true;
  const previousMonth = getMonth(previousShift.date);
  return previousMonth !== getMonth(shift.date) && !isMonthOverLimit(shifts, previousMonth);
}

function findExceededMonth(data: AccountData, changedShifts: readonly Shift[] = []): IsoMonth | undefined {
  const addedShifts = changedShifts.filter(shift => isAddedToMonth(data.shifts, shift));
  if (addedShifts.length === 0) return undefined;
  const { shifts } = applyChanges(data, { shifts: changedShifts });
  return uniq(addedShifts.map(shift => getMonth(shift.date))).find(month => isMonthOverLimit(shifts, month));
}

function createLimitError(limit: PlanLimit, message: string): ActionError {
  return { kind: 'limitReached', limit, message };
}

/** Returns the free plan's limit that `changes` would exceed. Records already beyond a limit stay editable. */
export function findExceededPlanLimit(data: AccountData, changes: ChangeSet): ActionError | null {
  if (hasPro(data)) return null;

  const exceededMonth = findExceededMonth(data, changes.shifts);
  if (exceededMonth) {
    return createLimitError(
      'shiftsPerMonth',
      `The free plan covers ${FREE_SHIFTS_PER_MONTH} shifts a month, and this would take ${formatMonth(exceededMonth)} over that.`,
    );
  }

  const createdInvoiceCount = listCreatedRecords(data.invoices, changes.invoices).length;
  if (createdInvoiceCount > 0 && data.invoices.size + createdInvoiceCount > FREE_INVOICE_COUNT) {
    return createLimitError(
      'invoices',
      `The free plan covers ${FREE_INVOICE_COUNT} invoices, and this would take you over that.`,
    );
  }

  if (listCreatedRecords(data.expenses, changes.expenses).some(expense => expense.source === 'statement')) {
    return createLimitError('statementImport', 'Importing a bank statement is part of Pro.');
  }
  return null;
}
