import {
  calculateOutstandingTotal,
  calculatePaidTotal,
  createInvoice,
  getInvoiceBalancePence,
  listPaymentsOnVoidInvoices,
  listReceivedPayments,
  markInvoicePaid,
  movePayment,
  recordPayment,
  removePayments,
  voidInvoice,
} from '.';
import { getMonthRange } from '../core';
import {
  applyAction,
  createTestAccount,
  createTestInvoice,
  createTestPayment,
  createTestShift,
  TEST_TODAY,
} from '../testing';
import {
  createInvoicedAccount,
  createSentInvoice,
  getActionError,
  getInvoice,
  listShiftStatuses,
} from './testing/invoiceFixtures';

const JANUARY = getMonthRange('2027-01');
const date = '2027-01-08';

function createDraftInvoice(payPence = 40_000) {
  const shift = createTestShift({ payPence });
  const { data, value } = applyAction(createInvoice, createTestAccount({ shifts: [shift] }), { shiftIds: [shift.id] });
  return { data, invoiceId: value.id };
}

describe('markInvoicePaid', () => {
  it('settles the invoice and its shifts on the given date', () => {
    const { data, invoiceId } = createSentInvoice();
    const paidData = applyAction(markInvoicePaid, data, { invoiceId, date }).data;
    expect(paidData.invoices.get(invoiceId)).toMatchObject({ status: 'paid', paidDate: date });
    expect(listShiftStatuses(paidData)).toEqual(['paid']);
  });

  it('moves the total from Outstanding to Paid', () => {
    const { data, invoiceId } = createSentInvoice();
    const { invoices } = applyAction(markInvoicePaid, data, { invoiceId, date }).data;
    expect(calculateOutstandingTotal(invoices)).toEqual({ totalPence: 0, invoiceCount: 0 });
    expect(calculatePaidTotal(invoices, JANUARY)).toEqual({ totalPence: 40_000, invoiceCount: 1 });
  });

  it('adds only the balance after a part payment', () => {
    const { data, invoiceId } = createSentInvoice();
    const partPaidData = applyAction(recordPayment, data, { invoiceIds: [invoiceId], amountPence: 15_000, date }).data;
    const { invoices } = applyAction(markInvoicePaid, partPaidData, { invoiceId, date }).data;
    expect(listReceivedPayments(invoices).map(({ payment }) => payment.amountPence)).toEqual([15_000, 25_000]);
  });

  it('rejects an invoice that is already paid', () => {
    const { data, invoiceId } = createSentInvoice();
    const paidData = applyAction(markInvoicePaid, data, { invoiceId, date }).data;
    expect(getActionError(markInvoicePaid, paidData, { invoiceId, date })?.message).toBe('INV-0001 is already paid.');
  });

  it('settles an invoice for £0.00', () => {
    const { data, invoiceId } = createDraftInvoice(0);
    expect(applyAction(markInvoicePaid, data, { invoiceId, date }).data.invoices.get(invoiceId)?.status).toBe('paid');
  });
});

describe('recordPayment', () => {
  it('leaves the balance of a part-paid invoice outstanding', () => {
    const { data, invoiceId } = createSentInvoice();
    const { invoices } = applyAction(recordPayment, data, { invoiceIds: [invoiceId], amountPence: 15_000, date }).data;
    expect(calculateOutstandingTotal(invoices).totalPence).toBe(25_000);
  });

  it('counts each payment in the month it was received', () => {
    const { data, invoiceId } = createSentInvoice();
    const input = { invoiceIds: [invoiceId], amountPence: 15_000, date: '2026-12-31' };
    const { invoices } = applyAction(markInvoicePaid, applyAction(recordPayment, data, input).data, {
      invoiceId,
      date,
    }).data;
    expect(calculatePaidTotal(invoices, JANUARY).totalPence).toBe(25_000);
  });

  it('takes the paid date from the latest payment, whatever the order of entry', () => {
    const { data, invoiceId } = createSentInvoice();
    const partPaidData = applyAction(recordPayment, data, { invoiceIds: [invoiceId], amountPence: 100, date }).data;
    const paidData = applyAction(markInvoicePaid, partPaidData, { invoiceId, date: '2027-01-05' }).data;
    expect(paidData.invoices.get(invoiceId)?.paidDate).toBe(date);
  });

  it('settles several invoices in turn', () => {
    const { data, invoiceIds } = createInvoicedAccount([10_000, 20_000, 30_000]);
    const { invoices } = applyAction(recordPayment, data, { invoiceIds, amountPence: 25_000, date }).data;
    expect([...invoices.values()].map(getInvoiceBalancePence)).toEqual([0, 5000, 30_000]);
  });

  it('treats a part-paid draft as sent', () => {
    const { data, invoiceId } = createDraftInvoice();
    const { invoices } = applyAction(recordPayment, data, { invoiceIds: [invoiceId], amountPence: 100, date }).data;
    expect(invoices.get(invoiceId)?.status).toBe('sent');
  });

  it.each([
    ['more than the balance', { amountPence: 40_001 }, 'amountPence'],
    ['an amount of zero', { amountPence: 0 }, 'amountPence'],
    ['a future date', { date: '2027-01-11' }, 'date'],
    ['no invoice', { invoiceIds: [] }, 'invoiceIds'],
  ])('rejects %s', (_name, overrides, field) => {
    const { data, invoiceId } = createSentInvoice();
    const input = { invoiceIds: [invoiceId], amountPence: 100, date: TEST_TODAY, ...overrides };
    expect(getActionError(recordPayment, data, input)).toMatchObject({ field });
  });
});

describe('removePayments', () => {
  it.each([
    ['sent', createSentInvoice],
    ['draft', createDraftInvoice],
  ])('returns an invoice marked paid to %s', (status, createAccount) => {
    const { data, invoiceId } = createAccount();
    const payment = applyAction(markInvoicePaid, data, { invoiceId, date });
    const undoneData = applyAction(removePayments, payment.data, { paymentIds: payment.value }).data;
    expect(undoneData.invoices.get(invoiceId)).toMatchObject({ status, paidDate: null });
    expect(listShiftStatuses(undoneData)).toEqual(['invoiced']);
  });
});

describe('a payment on a void invoice', () => {
  const payment = createTestPayment();
  const voidedInvoice = createTestInvoice({ number: 'INV-0001', status: 'void', payments: [payment] });

  it('counts as received', () => {
    const { invoices } = createTestAccount({ invoices: [voidedInvoice] });
    expect(calculatePaidTotal(invoices, JANUARY).totalPence).toBe(40_000);
  });

  describe('with a copy on a live invoice', () => {
    const liveInvoice = createTestInvoice({ number: 'INV-0002', status: 'paid', payments: [payment] });
    const data = createTestAccount({ invoices: [voidedInvoice, liveInvoice] });

    it('counts once, on the live invoice', () => {
      expect(listReceivedPayments(data.invoices)).toEqual([{ invoice: liveInvoice, payment }]);
    });

    it('does not reappear when the live invoice is voided', () => {
      const { invoices } = applyAction(voidInvoice, data, { invoiceId: liveInvoice.id }).data;
      expect(listReceivedPayments(invoices)).toEqual([]);
    });
  });

  it('moves to an unpaid invoice with its id and date', () => {
    const target = createTestInvoice({ number: 'INV-0002' });
    const input = { paymentId: payment.id, invoiceId: target.id };
    const { data } = applyAction(movePayment, createTestAccount({ invoices: [voidedInvoice, target] }), input);
    expect(getInvoice(data, 'INV-0002')).toMatchObject({ status: 'paid', payments: [payment] });
    expect(listPaymentsOnVoidInvoices(data.invoices)).toEqual([]);
  });

  it('takes a new id when it moves to an invoice from which it was deleted', () => {
    const target = createTestInvoice({ number: 'INV-0002', payments: [{ ...payment, deleted: true }] });
    const input = { paymentId: payment.id, invoiceId: target.id };
    const { data } = applyAction(movePayment, createTestAccount({ invoices: [voidedInvoice, target] }), input);
    expect(listReceivedPayments(data.invoices).map(received => received.payment.id)).toEqual([
      expect.not.stringMatching(`^${payment.id}$`),
    ]);
  });
});
