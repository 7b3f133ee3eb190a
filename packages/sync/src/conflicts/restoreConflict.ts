import {
  acceptChanges,
  deletePractice,
  isShiftReadOnly,
  listReceivedPayments,
  recordCreditPayment,
  recordPayment,
  rejectAction,
  reopenFormB,
  setInvoiceDueDate,
  SHIFT_READ_ONLY_MESSAGE,
  type AccountData,
  type Action,
  type ActionContext,
  type ActionResult,
  type IsoDate,
  type Payment,
  type Shift,
} from '@locumfolio/domain';
import { pick } from 'es-toolkit';
import type { KindedRecord } from '../syncedRecords';
import type { Conflict } from './conflict';

function restoreShift(data: AccountData, shift: Shift): ActionResult {
  const currentShift = data.shifts.get(shift.id);
  if (currentShift && isShiftReadOnly(currentShift)) return rejectAction(SHIFT_READ_ONLY_MESSAGE);
  if (!shift.deleted && !data.practices.has(shift.practiceId))
    return rejectAction('This shift’s practice has been deleted.');
  return acceptChanges({
    shifts: [{ ...shift, invoiceId: null, status: shift.status === 'draft' ? 'draft' : 'logged' }],
  });
}

function restoreFields<Item extends object>(current: Item, losing: Item, fields: readonly string[] | null): Item {
  return { ...current, ...pick(losing, (fields ?? []) as (keyof Item)[]) };
}

function restoreEdit(
  data: AccountData,
  { kind, record }: KindedRecord,
  fields: readonly string[] | null,
  context: ActionContext,
): ActionResult<unknown> {
  switch (kind) {
    case 'profile':
      return acceptChanges({ profile: restoreFields(data.profile, record, fields) });
    case 'prefs':
      return acceptChanges({ prefs: restoreFields(data.prefs, record, fields) });
    case 'practices':
      return record.deleted
        ? deletePractice(data, { practiceId: record.id }, context)
        : acceptChanges({ practices: [record] });
    case 'shifts':
      return restoreShift(data, record);
    case 'invoices':
      return setInvoiceDueDate(data, { invoiceId: record.id, dueDate: record.dueDate }, context);
    case 'expenses':
      // The server accepts a change of `source` to `statement` only from a Pro account.
      return acceptChanges({
        expenses: [{ ...record, source: data.expenses.get(record.id)?.source ?? record.source }],
      });
    case 'pensionSubmissions':
      return record.deleted ? reopenFormB(data, record, context) : acceptChanges({ pensionSubmissions: [record] });
  }
}

function restorePayment(
  data: AccountData,
  invoiceId: string,
  lostPayment: Payment,
  context: ActionContext,
): ActionResult<unknown> {
  const { id, date, amountPence, importHash } = lostPayment;
  const isRecorded = listReceivedPayments(data.invoices).some(
    ({ payment }) => payment.id === id || (importHash !== null && payment.importHash === importHash),
  );
  if (isRecorded) return rejectAction('This payment is already recorded.');
  const invoiceIds = [invoiceId];
  return importHash === null
    ? recordPayment(data, { invoiceIds, amountPence, date }, context)
    : recordCreditPayment(data, { invoiceIds, credit: { date, amountPence, importHash, description: '' } }, context);
}

function restoreLosingValues(data: AccountData, conflict: Conflict, context: ActionContext): ActionResult<unknown> {
  if (conflict.reason === 'editOverwritten') return restoreEdit(data, conflict.losing, conflict.fields, context);
  if (conflict.reason === 'paymentDuplicated')
    return restorePayment(data, conflict.invoiceId, conflict.payment, context);
  return rejectAction('This change can’t be undone.');
}

/** Saves a conflict's losing values as a new edit, provided that the current records allow it. */
export const restoreConflict: Action<Conflict> = (data, conflict, context) => {
  const result = restoreLosingValues(data, conflict, context);
  return result.ok ? { ...acceptChanges(result.changes), isRestoration: true } : result;
};

export function canRestoreConflict(data: AccountData, conflict: Conflict, today: IsoDate): boolean {
  // The changes are discarded, so the time and the new ids do not matter.
  return restoreConflict(data, conflict, { today, now: 0, createId: () => conflict.id }).ok;
}
