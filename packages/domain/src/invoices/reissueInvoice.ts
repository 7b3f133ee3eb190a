import { sumBy } from 'es-toolkit';
import { acceptChanges, rejectAction, type Action, type ActionResult } from '../actions/action';
import { applyChanges, type AccountData, type ChangeSet } from '../records/accountData';
import type { Invoice } from '../records/invoice';
import type { Shift } from '../records/shift';
import { saveShift, type ShiftInput } from '../shifts/saveShift';
import { cancelShift } from '../shifts/shiftActions';
import { createInvoice, type InvoiceRequest } from './createInvoices';
import { createInvoiceChanges, rejectUnknownInvoice } from './invoiceChanges';
import { listInvoiceableShifts } from './readyToInvoice';
import { listInvoicePayments } from './receivedPayments';
import { createVoidChanges } from './voidInvoice';

/** New values for a worked shift, or the new fee of a cancelled one. */
export type ShiftCorrection =
  (Omit<ShiftInput, 'repeat'> & { shiftId: string }) | { shiftId: string; feePence: number };

interface ReissueInput extends InvoiceRequest {
  invoiceId: string;
  corrections?: readonly ShiftCorrection[];
}

function listChangedRecords<Item>(before: ReadonlyMap<string, Item>, after: ReadonlyMap<string, Item>): Item[] {
  return [...after].filter(([id, record]) => before.get(id) !== record).map(([, record]) => record);
}

/** True for a live invoice, and for a void one with no replacement while any of its shifts is still uninvoiced. */
export function canReissueInvoice(shifts: AccountData['shifts'], invoice: Invoice): boolean {
  if (invoice.status !== 'void') return true;
  if (invoice.replacedByInvoiceId !== null) return false;
  return listInvoiceableShifts(shifts).some(
    shift => shift.practiceId === invoice.practiceId && invoice.shiftIds.includes(shift.id),
  );
}

/** Returns the money received on the invoice, which a reissue moves to its replacement. */
export function getCarriedPaymentsPence(invoices: AccountData['invoices'], invoiceId: string): number {
  return sumBy(listInvoicePayments(invoices, invoiceId), payment => payment.amountPence);
}

/**
 * Returns, without changing anything, the records as they would be with the invoice void and the corrections made.
 * The reissue form lists and previews the shifts of this state.
 */
export const prepareReissue: Action<Omit<ReissueInput, keyof InvoiceRequest>, AccountData> = (data, input, context) => {
  const invoice = data.invoices.get(input.invoiceId);
  if (!invoice) return rejectUnknownInvoice();
  if (invoice.replacedByInvoiceId !== null) return rejectAction(`${invoice.number} has already been reissued.`);
  let nextData = applyChanges(data, createVoidChanges(data, invoice));
  for (const correction of input.corrections ?? []) {
    const result: ActionResult<Shift[] | void> =
      'feePence' in correction
        ? cancelShift(nextData, correction, context)
        : saveShift(nextData, { ...correction, repeat: { kind: 'never' } }, context);
    if (!result.ok) return result;
    nextData = applyChanges(nextData, result.changes);
  }
  return acceptChanges({}, nextData);
};

/**
 * Voids an invoice, corrects its shifts and creates its replacement, as one edit. Payments move over whole, with
 * their ids and dates, so Paid is unchanged even when the new total is lower; the replacement is then overpaid.
 */
export const reissueInvoice: Action<ReissueInput, Invoice> = (data, input, context) => {
  const preparation = prepareReissue(data, input, context);
  if (!preparation.ok) return preparation;
  const creation = createInvoice(preparation.value, input, context);
  if (!creation.ok) return creation;
  const createdData = applyChanges(preparation.value, creation.changes);
  const original = createdData.invoices.get(input.invoiceId);
  if (original?.practiceId !== creation.value.practiceId) {
    return rejectAction('A reissued invoice must be for the same practice.');
  }

  const replacement = { ...creation.value, payments: listInvoicePayments(data.invoices, original.id) };
  const linkedInvoices = [{ ...original, replacedByInvoiceId: replacement.id }, replacement];
  const finalData = applyChanges(createdData, createInvoiceChanges(createdData, linkedInvoices));
  const changes: ChangeSet = {
    profile: finalData.profile,
    invoices: listChangedRecords(data.invoices, finalData.invoices),
    shifts: listChangedRecords(data.shifts, finalData.shifts),
  };
  return acceptChanges(changes, finalData.invoices.get(replacement.id) ?? replacement);
};
