import { createInvoice, markInvoiceSent } from '..';
import { runAction, type Action, type ActionError } from '../../actions';
import type { AccountData, Invoice, Shift } from '../../records';
import { applyAction, createTestAccount, createTestContext, createTestShift } from '../../testing';

/** An account with one sent invoice per item of `totalsPence`, numbered from INV-0001 and issued on 4 January. */
export function createInvoicedAccount(totalsPence: readonly number[]): { data: AccountData; invoiceIds: string[] } {
  const context = createTestContext({ today: '2027-01-04' });
  const shifts = totalsPence.map(payPence => createTestShift({ payPence }));
  let data = createTestAccount({ shifts });
  for (const shift of shifts) {
    const creation = applyAction(createInvoice, data, { shiftIds: [shift.id] }, context);
    data = applyAction(markInvoiceSent, creation.data, { invoiceId: creation.value.id }, context).data;
  }
  return { data, invoiceIds: [...data.invoices.keys()] };
}

/** An account with one sent invoice, INV-0001, for one shift of £400.00. */
export function createSentInvoice(): { data: AccountData; invoiceId: string; shiftId: string } {
  const { data } = createInvoicedAccount([40_000]);
  const invoice = getInvoice(data, 'INV-0001');
  return { data, invoiceId: invoice.id, shiftId: invoice.shiftIds[0]! };
}

export function getInvoice(data: AccountData, number: string): Invoice {
  const invoice = [...data.invoices.values()].find(candidate => candidate.number === number);
  if (!invoice) throw new Error(`No invoice has number=${number}`);
  return invoice;
}

export function listShiftStatuses(data: AccountData): Shift['status'][] {
  return [...data.shifts.values()].map(shift => shift.status);
}

export function getActionError<Input, Value>(
  action: Action<Input, Value>,
  data: AccountData,
  input: Input,
): ActionError | null {
  const result = runAction(action, data, input, createTestContext());
  return result.ok ? null : result.error;
}
