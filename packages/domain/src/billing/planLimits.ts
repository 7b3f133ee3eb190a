import type { ActionError, PlanLimit } from '../actions/action';
import { formatMonth, getMonth, type IsoMonth } from '../core/dates';
import type { AccountData, ChangeSet } from '../records/accountData';
import type { Shift } from '../records/shift';

export const FREE_SHIFTS_PER_MONTH = 10;
export const FREE_INVOICE_COUNT = 3;

function listCreatedRecords<Item extends { id: string; deleted: boolean }>(
  collection: ReadonlyMap<string, Item>,
  changedRecords: readonly Item[] = [],
): Item[] {
  return changedRecords.filter(record => !record.deleted && !collection.has(record.id));
}

/** Counts every shift dated in `month`, drafts included. */
function countShiftsInMonth(shifts: Iterable<Shift>, month: IsoMonth): number {
  return [...shifts].filter(shift => getMonth(shift.date) === month).length;
}

function createLimitError(limit: PlanLimit, message: string): ActionError {
  return { kind: 'limitReached', limit, message };
}

/** Returns the free plan's limit that `changes` would exceed. Only new records count, so existing ones stay editable. */
export function findExceededPlanLimit(data: AccountData, changes: ChangeSet): ActionError | null {
  if (data.profile.entitlement === 'pro') return null;

  const createdShifts = listCreatedRecords(data.shifts, changes.shifts);
  for (const month of new Set(createdShifts.map(shift => getMonth(shift.date)))) {
    if (countShiftsInMonth([...data.shifts.values(), ...createdShifts], month) > FREE_SHIFTS_PER_MONTH) {
      return createLimitError(
        'shiftsPerMonth',
        `The free plan covers ${FREE_SHIFTS_PER_MONTH} shifts a month, and this would take ${formatMonth(month)} over that.`,
      );
    }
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
