import {
  acceptChanges,
  rejectAction,
  rejectInput,
  type Action,
  type ActionContext,
  type ActionResult,
} from '../actions/action';
import type { IsoDate } from '../core/dates';
import { formatPence } from '../core/money';
import type { AccountData } from '../records/accountData';
import type { Invoice, Payment } from '../records/invoice';
import { createInvoiceChanges, deletePaymentCopies, rejectClosedInvoice, rejectUnknownInvoice } from './invoiceChanges';
import { getInvoiceBalancePence, isInvoiceUnpaid, sumInvoiceBalancesPence } from './invoiceStatus';
import { listPaymentsOnVoidInvoices } from './receivedPayments';

export interface PaymentAllocation {
  invoice: Invoice;
  amountPence: number;
}

interface PaymentInput {
  /** Settled in this order. */
  invoiceIds: readonly string[];
  amountPence: number;
  date: IsoDate;
}

/** Spreads `amountPence` over `invoices`, settling each in turn. Invoices that receive nothing are left out. */
export function allocatePayment(invoices: readonly Invoice[], amountPence: number): PaymentAllocation[] {
  const allocations: PaymentAllocation[] = [];
  let remainingPence = amountPence;
  for (const invoice of invoices) {
    const balancePence = getInvoiceBalancePence(invoice);
    const allocatedPence = Math.min(remainingPence, balancePence);
    if (allocatedPence > 0 || balancePence === 0) allocations.push({ invoice, amountPence: allocatedPence });
    remainingPence -= allocatedPence;
  }
  return allocations;
}

/** Returns what is still owed on the allocation's invoice once the allocation is paid. */
export function getBalanceAfterPaymentPence({ invoice, amountPence }: PaymentAllocation): number {
  return getInvoiceBalancePence(invoice) - amountPence;
}

function addPayment(invoice: Invoice, payment: Payment, today: IsoDate): Invoice {
  // A part-paid draft has evidently reached the practice, and its balance belongs in Outstanding.
  const isPartPayment = payment.amountPence < getInvoiceBalancePence(invoice);
  const sentDate = invoice.sentDate ?? (isPartPayment ? today : null);
  return { ...invoice, sentDate, payments: [...invoice.payments, payment] };
}

/** Stores one payment per invoice that receives money, and returns their ids. `getIdentity` gets each one's index. */
export function storePayment(
  data: AccountData,
  { invoiceIds, amountPence, date }: PaymentInput,
  context: ActionContext,
  getIdentity: (index: number) => Pick<Payment, 'id' | 'importHash'>,
): ActionResult<string[]> {
  const invoices: Invoice[] = [];
  for (const invoiceId of new Set(invoiceIds)) {
    const invoice = data.invoices.get(invoiceId);
    if (!invoice) return rejectUnknownInvoice();
    if (!isInvoiceUnpaid(invoice)) return rejectClosedInvoice(invoice);
    invoices.push(invoice);
  }
  if (invoices.length === 0) return rejectInput('invoiceIds', 'Select at least one invoice');
  if (date > context.today) return rejectInput('date', 'Choose today or an earlier date');
  const balancePence = sumInvoiceBalancesPence(invoices);
  if (amountPence <= 0 && balancePence > 0) return rejectInput('amountPence', 'Enter an amount above £0.00');
  if (amountPence > balancePence) {
    return rejectInput('amountPence', `That’s more than the ${formatPence(balancePence)} still owed`);
  }

  const entries = allocatePayment(invoices, amountPence).map((allocation, index) => ({
    invoice: allocation.invoice,
    payment: { ...getIdentity(index), date, amountPence: allocation.amountPence, deleted: false },
  }));
  const editedInvoices = entries.map(({ invoice, payment }) => addPayment(invoice, payment, context.today));
  return acceptChanges(
    createInvoiceChanges(data, editedInvoices),
    entries.map(({ payment }) => payment.id),
  );
}

/** Records a whole or part payment of one or several invoices. Returns the ids that `removePayments` takes to undo it. */
export const recordPayment: Action<PaymentInput, string[]> = (data, input, context) =>
  storePayment(data, input, context, () => ({ id: context.createId(), importHash: null }));

/** Records a payment of the invoice's balance. */
export const markInvoicePaid: Action<{ invoiceId: string; date: IsoDate }, string[]> = (data, input, context) => {
  const invoice = data.invoices.get(input.invoiceId);
  if (!invoice) return rejectUnknownInvoice();
  const amountPence = getInvoiceBalancePence(invoice);
  return recordPayment(data, { invoiceIds: [invoice.id], amountPence, date: input.date }, context);
};

export const removePayments: Action<{ paymentIds: readonly string[] }> = (data, { paymentIds }) => {
  const editedInvoices = deletePaymentCopies(data, paymentIds);
  if (editedInvoices.length === 0) return rejectAction('This payment has already been removed.');
  return acceptChanges(createInvoiceChanges(data, editedInvoices));
};

/** Moves a payment from a void invoice to an unpaid one, whole, even if that overpays it: the money was received. */
export const movePayment: Action<{ paymentId: string; invoiceId: string }> = (data, input, context) => {
  const source = listPaymentsOnVoidInvoices(data.invoices).find(({ payment }) => payment.id === input.paymentId);
  if (!source) return rejectAction('This payment has already been moved or removed.');
  const target = data.invoices.get(input.invoiceId);
  if (!target) return rejectUnknownInvoice();
  if (!isInvoiceUnpaid(target)) return rejectClosedInvoice(target);

  // Keeping the id makes the same move on two devices count once, but a deleted id cannot be revived.
  const isIdTaken = target.payments.some(payment => payment.id === input.paymentId);
  const payment = { ...source.payment, id: isIdTaken ? context.createId() : input.paymentId };
  const editedInvoices = [...deletePaymentCopies(data, [input.paymentId]), addPayment(target, payment, context.today)];
  return acceptChanges(createInvoiceChanges(data, editedInvoices));
};
