import { sumBy } from 'es-toolkit';
import {
  acceptChanges,
  createRecordFields,
  rejectAction,
  rejectInput,
  type Action,
  type ActionFailure,
} from '../actions/action';
import { formatDate } from '../core/dates';
import { applyChanges, type AccountData } from '../records/accountData';
import { MAX_SHIFTS_PER_INVOICE, type Invoice } from '../records/invoice';
import type { Shift } from '../records/shift';
import { createInvoiceContent, type InvoiceWork } from './invoiceContent';
import { allocateInvoiceNumber } from './invoiceNumbers';
import { calculateDueDate, getImpliedShiftFields } from './invoiceStatus';
import { describeMissingInvoiceDetails, listMissingInvoiceDetails } from './missingDetails';
import { isShiftInvoiceable } from './readyToInvoice';

/** With `MAX_SHIFTS_PER_INVOICE` shifts and the profile, a batch stays within the 400 records of one push. */
const MAX_INVOICES_PER_BATCH = 99;

export interface InvoiceRequest extends Pick<InvoiceWork, 'pensionable'> {
  shiftIds: readonly string[];
}

function resolveRequest(data: AccountData, request: InvoiceRequest): InvoiceWork | ActionFailure {
  const shifts: Shift[] = [];
  for (const shiftId of new Set(request.shiftIds)) {
    const shift = data.shifts.get(shiftId);
    if (!shift) return rejectAction('One of these shifts has been deleted. Check the list and try again.');
    if (!isShiftInvoiceable(shift)) {
      const reason = shift.invoiceId === null ? 'isn’t ready to invoice' : 'is already on an invoice';
      return rejectAction(`The shift on ${formatDate(shift.date)} ${reason}.`);
    }
    shifts.push(shift);
  }

  const [firstShift] = shifts;
  if (!firstShift) return rejectInput('shiftIds', 'Select at least one shift');
  if (shifts.length > MAX_SHIFTS_PER_INVOICE) {
    return rejectInput('shiftIds', `An invoice holds up to ${MAX_SHIFTS_PER_INVOICE} shifts`);
  }
  const practice = data.practices.get(firstShift.practiceId);
  if (!practice || shifts.some(shift => shift.practiceId !== practice.id)) {
    return rejectInput('shiftIds', 'Every shift on an invoice must be at the same practice');
  }
  const missingDetails = listMissingInvoiceDetails(data.profile, [practice]);
  if (missingDetails[0]) return rejectInput(missingDetails[0].field, describeMissingInvoiceDetails(missingDetails));
  return { practice, shifts, pensionable: request.pensionable };
}

/** Creates a draft invoice with the next free number, dated today. */
export const createInvoice: Action<InvoiceRequest, Invoice> = (data, request, context) => {
  const work = resolveRequest(data, request);
  if ('error' in work) return work;
  const { number, nextInvoiceNumber } = allocateInvoiceNumber(data.profile, data.invoices.values());
  const invoice: Invoice = {
    ...createRecordFields(data, context),
    ...createInvoiceContent(data.profile, work),
    number,
    issueDate: context.today,
    dueDate: calculateDueDate(context.today, work.practice),
    status: 'draft',
    payments: [],
    paidDate: null,
    sentDate: null,
    shared: false,
    lastChasedDate: null,
    replacedByInvoiceId: null,
  };
  const shifts = work.shifts.map(shift => ({ ...shift, ...getImpliedShiftFields(invoice) }));
  return acceptChanges({ profile: { ...data.profile, nextInvoiceNumber }, invoices: [invoice], shifts }, invoice);
};

/** Creates one invoice per request, numbered in order. If any request fails, nothing is created. */
export const createInvoices: Action<{ requests: readonly InvoiceRequest[] }, Invoice[]> = (data, input, context) => {
  const { requests } = input;
  if (requests.length === 0) return rejectInput('requests', 'Select at least one practice');
  const shiftCount = sumBy(requests, request => request.shiftIds.length);
  if (shiftCount > MAX_SHIFTS_PER_INVOICE || requests.length > MAX_INVOICES_PER_BATCH) {
    return rejectAction(
      `You can invoice up to ${MAX_SHIFTS_PER_INVOICE} shifts at ${MAX_INVOICES_PER_BATCH} practices in one go. Deselect some practices, or use New invoice.`,
    );
  }

  let nextData = data;
  const invoices: Invoice[] = [];
  const shifts: Shift[] = [];
  for (const request of requests) {
    const result = createInvoice(nextData, request, context);
    if (!result.ok) return result;
    nextData = applyChanges(nextData, result.changes);
    invoices.push(result.value);
    shifts.push(...(result.changes.shifts ?? []));
  }
  return acceptChanges({ profile: nextData.profile, invoices, shifts }, invoices);
};
