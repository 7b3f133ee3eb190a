import {
  calculatePaidTotal,
  canReissueInvoice,
  createInvoice,
  getInvoiceBalancePence,
  getInvoiceOverpaidPence,
  markInvoicePaid,
  recordPayment,
  reissueInvoice,
  voidInvoice,
  type ShiftCorrection,
} from '.';
import { getMonthRange } from '../core';
import { applyChanges, type AccountData } from '../records';
import { convertShiftToFormValues, shiftFormSchema, type ShiftFormValues } from '../shifts';
import { applyAction, createTestAccount, createTestPayment, createTestShift } from '../testing';
import { createSentInvoice, getActionError, getInvoice, listShiftStatuses } from './testing/invoiceFixtures';

const JANUARY = getMonthRange('2027-01');
const date = '2027-01-08';

function createPaidInvoice() {
  const { data, invoiceId, shiftId } = createSentInvoice();
  return { data: applyAction(markInvoicePaid, data, { invoiceId, date }).data, invoiceId, shiftId };
}

function createCorrection(data: AccountData, shiftId: string, values: Partial<ShiftFormValues>): ShiftCorrection {
  return {
    ...shiftFormSchema.parse({ ...convertShiftToFormValues(data, data.shifts.get(shiftId)!), ...values }),
    shiftId,
  };
}

function reissueWithCorrection(account: ReturnType<typeof createSentInvoice>, values: Partial<ShiftFormValues>) {
  const { data, invoiceId, shiftId } = account;
  const corrections = [createCorrection(data, shiftId, values)];
  return applyAction(reissueInvoice, data, { invoiceId, shiftIds: [shiftId], corrections });
}

describe('voidInvoice', () => {
  it('returns the shifts to logged', () => {
    const { data, invoiceId, shiftId } = createPaidInvoice();
    const { shifts } = applyAction(voidInvoice, data, { invoiceId }).data;
    expect(shifts.get(shiftId)).toMatchObject({ status: 'logged', invoiceId: null });
  });

  it('keeps the invoice and its number', () => {
    const { data, invoiceId } = createSentInvoice();
    expect(getInvoice(applyAction(voidInvoice, data, { invoiceId }).data, 'INV-0001').status).toBe('void');
  });

  it('takes the payments out of Paid', () => {
    const { data, invoiceId } = createPaidInvoice();
    expect(calculatePaidTotal(applyAction(voidInvoice, data, { invoiceId }).data.invoices, JANUARY).totalPence).toBe(0);
  });
});

describe('reissueInvoice', () => {
  it('voids the original and links it to the replacement', () => {
    const { data, value } = reissueWithCorrection(createSentInvoice(), {});
    expect(getInvoice(data, 'INV-0001')).toMatchObject({ status: 'void', replacedByInvoiceId: value.id });
  });

  it('corrects the shift and bills its new pay', () => {
    const account = createSentInvoice();
    const { data, value } = reissueWithCorrection(account, { end: '14:00' });
    expect(value).toMatchObject({ number: 'INV-0002', status: 'draft', totalPence: 50_000 });
    expect(data.shifts.get(account.shiftId)).toMatchObject({
      payPence: 50_000,
      status: 'invoiced',
      invoiceId: value.id,
    });
  });

  it('corrects a cancellation fee', () => {
    const shift = createTestShift({ cancelled: true, cancellationFeePence: 10_000 });
    const shiftIds = [shift.id];
    const { data, value } = applyAction(createInvoice, createTestAccount({ shifts: [shift] }), { shiftIds });
    const corrections = [{ shiftId: shift.id, feePence: 5000 }];
    expect(applyAction(reissueInvoice, data, { invoiceId: value.id, shiftIds, corrections }).value.totalPence).toBe(
      5000,
    );
  });

  it('leaves the difference to pay when the total rises', () => {
    expect(getInvoiceBalancePence(reissueWithCorrection(createPaidInvoice(), { end: '14:00' }).value)).toBe(10_000);
  });

  it('is overpaid when the total falls below what was paid', () => {
    const { value } = reissueWithCorrection(createPaidInvoice(), { ratePence: '90' });
    expect(value).toMatchObject({ status: 'paid', paidDate: date });
    expect(getInvoiceOverpaidPence(value)).toBe(4000);
  });

  it.each(['90', '100', '110'])('leaves Paid unchanged at a corrected rate of £%s', ratePence => {
    const { data } = reissueWithCorrection(createPaidInvoice(), { ratePence });
    expect(calculatePaidTotal(data.invoices, JANUARY).totalPence).toBe(40_000);
  });

  it('carries a payment over with its id', () => {
    const account = createSentInvoice();
    const payment = applyAction(recordPayment, account.data, {
      invoiceIds: [account.invoiceId],
      amountPence: 100,
      date,
    });
    const { value } = reissueWithCorrection({ ...account, data: payment.data }, {});
    expect(value.payments.map(({ id }) => id)).toEqual(payment.value);
  });

  it('returns a shift that is left off to logged', () => {
    const shifts = [createTestShift({ id: 'kept' }), createTestShift({ id: 'removed' })];
    const { data, value } = applyAction(createInvoice, createTestAccount({ shifts }), {
      shiftIds: ['kept', 'removed'],
    });
    const reissuedData = applyAction(reissueInvoice, data, { invoiceId: value.id, shiftIds: ['kept'] }).data;
    expect(listShiftStatuses(reissuedData)).toEqual(['invoiced', 'logged']);
  });

  it('rejects a second reissue of one invoice', () => {
    const account = createSentInvoice();
    const { data } = reissueWithCorrection(account, {});
    const error = getActionError(reissueInvoice, data, { invoiceId: account.invoiceId, shiftIds: [account.shiftId] });
    expect(error?.message).toBe('INV-0001 has already been reissued.');
  });

  it('reissues a void invoice with the payment that a merge left on it', () => {
    const { data, invoiceId, shiftId } = createSentInvoice();
    const voidedData = applyAction(voidInvoice, data, { invoiceId }).data;
    const invoices = [{ ...getInvoice(voidedData, 'INV-0001'), payments: [createTestPayment()] }];
    const { value } = applyAction(reissueInvoice, applyChanges(voidedData, { invoices }), {
      invoiceId,
      shiftIds: [shiftId],
    });
    expect(value.status).toBe('paid');
  });
});

describe('canReissueInvoice', () => {
  const { data, invoiceId, shiftId } = createSentInvoice();
  const voidedData = applyAction(voidInvoice, data, { invoiceId }).data;
  const invoice = getInvoice(voidedData, 'INV-0001');

  it('is true for a void invoice with an uninvoiced shift', () => {
    expect(canReissueInvoice(voidedData.shifts, invoice)).toBe(true);
  });

  it('is false once all its shifts are on other invoices', () => {
    const { shifts } = applyAction(createInvoice, voidedData, { shiftIds: [shiftId] }).data;
    expect(canReissueInvoice(shifts, invoice)).toBe(false);
  });
});
