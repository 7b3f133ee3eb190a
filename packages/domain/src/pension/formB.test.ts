import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { runAction, type Action } from '../actions';
import { convertFromUkTime } from '../core/times';
import { markInvoicePaid, recordPayment, reissueInvoice, removePayments, voidInvoice } from '../invoices';
import { applyChanges, type AccountData, type Invoice } from '../records';
import { applyAction, createTestShift } from '../testing';
import { addPensionedInvoice, createPensionAccount, LATE_CONTEXT, submitTestFormB } from '../testing/pensionScenarios';
import { getFormA } from './formA';
import {
  findFormB,
  getAmountToPayPence,
  hasEarlierYearWork,
  listFormBs,
  listPartPaidPensionInvoices,
  sumFormBs,
} from './formB';
import { reopenFormB, setFormBPaidDate, submitFormB } from './formBActions';
import { savePensionSettings } from './pensionSettings';

function applyEdit<Input, Value>(action: Action<Input, Value>, data: AccountData, input: Input): AccountData {
  return applyAction(action, data, input, LATE_CONTEXT).data;
}

function listRows(data: AccountData): string[] {
  return listFormBs(data).flatMap(({ month, rows }) =>
    rows.map(row => `${month} ${row.invoiceNumber} ${row.pensionablePayPence}${row.isAdjustment ? ' adjustment' : ''}`),
  );
}

function markUnpaid(data: AccountData, invoice: Invoice): AccountData {
  return applyEdit(removePayments, data, {
    paymentIds: data.invoices.get(invoice.id)!.payments.map(payment => payment.id),
  });
}

describe('an open Form B', () => {
  const { data, invoice } = addPensionedInvoice(createPensionAccount(), {
    claimMileage: true,
    mileagePence: 2_000,
    paidDate: '2027-01-08',
  });

  it('follows an invoice of £1,149.42 for a £1,000 fee and £20 of mileage', () => {
    expect(invoice.totalPence).toBe(114_942);
  });

  it('asks for £241.92 on that invoice', () => {
    expect(listFormBs(data).map(getAmountToPayPence)).toEqual([24_192]);
  });

  it('has the payment reference and due date of its month', () => {
    expect(findFormB(data, '2027-01')).toMatchObject({ paymentReference: '12345678LOCJAN27', dueDate: '2027-02-07' });
  });

  it('applies the tier to the total pay, not to each row', () => {
    const first = addPensionedInvoice(createPensionAccount(), { payPence: 10_004, paidDate: '2027-01-08' });
    const second = addPensionedInvoice(first.data, { payPence: 10_004, paidDate: '2027-01-09' });
    expect(findFormB(second.data, '2027-01')?.employeeContributionPence).toBe(2_251);
  });

  it('does not exist in Scotland', () => {
    expect(
      listRows(addPensionedInvoice(createPensionAccount({ nation: 'scotland' }), { paidDate: '2027-01-08' }).data),
    ).toEqual([]);
  });

  it('leaves out an invoice issued while the pension was off', () => {
    expect(
      listRows(addPensionedInvoice(createPensionAccount({ pensionEnabled: false }), { paidDate: '2027-01-08' }).data),
    ).toEqual([]);
  });
});

describe('Form A', () => {
  it('takes a membership number that was added after the invoice', () => {
    const { data, invoice } = addPensionedInvoice(createPensionAccount({ pensionMembershipNumber: '' }), {});
    const updatedData = applyEdit(savePensionSettings, data, { pensionMembershipNumber: '87654321' });
    expect(getFormA(updatedData, invoice)?.membershipNumber).toBe('87654321');
  });

  it('does not exist for a cancellation fee alone', () => {
    const { data, invoice } = addPensionedInvoice(createPensionAccount(), {
      cancelled: true,
      cancellationFeePence: 20_000,
    });
    expect(getFormA(data, invoice)).toBeNull();
  });
});

describe('the month of a row', () => {
  const marchWorkPaidInMay = addPensionedInvoice(createPensionAccount(), {
    date: '2027-03-29',
    paidDate: '2027-05-04',
  }).data;

  it('is May for March work paid in May', () => {
    expect(listRows(marchWorkPaidInMay)).toEqual(['2027-05 INV-0001 90000']);
  });

  it('flags work from the previous pension year', () => {
    expect(listFormBs(marchWorkPaidInMay).map(hasEarlierYearWork)).toEqual([true]);
  });

  it('restarts cumulative pay between 31 March and 1 April', () => {
    const data = ['2027-02-10', '2027-03-31', '2027-04-01'].reduce(
      (account, paidDate) => addPensionedInvoice(account, { paidDate }).data,
      createPensionAccount(),
    );
    expect(listFormBs(data).map(formB => formB.cumulativePensionablePayPence)).toEqual([90_000, 180_000, 90_000]);
  });

  describe('for a part-paid invoice', () => {
    const { data: unpaidData, invoice } = addPensionedInvoice(createPensionAccount(), {});
    const data = applyEdit(recordPayment, unpaidData, {
      invoiceIds: [invoice.id],
      amountPence: 50_000,
      date: '2027-01-08',
    });

    it('is undecided while money is owed', () => {
      expect([listRows(data), listPartPaidPensionInvoices(data).length]).toEqual([[], 1]);
    });

    it('is the month in which it is settled', () => {
      expect(listRows(applyEdit(markInvoicePaid, data, { invoiceId: invoice.id, date: '2027-02-03' }))).toEqual([
        '2027-02 INV-0001 90000',
      ]);
    });
  });
});

describe('a submitted Form B', () => {
  const { data: openData, invoice } = addPensionedInvoice(createPensionAccount(), { paidDate: '2027-01-08' });
  const data = submitTestFormB(openData, '2027-01');
  const invoiceId = invoice.id;
  const SUBMITTED_ROW = '2027-01 INV-0001 90000';

  it('keeps its tier when the setting changes', () => {
    const changedData = applyEdit(savePensionSettings, data, { pensionTierPercent: 8.3 });
    expect(findFormB(changedData, '2027-01')?.employeeContributionPence).toBe(11_250);
  });

  it('includes additional contributions in the amount to pay', () => {
    const input = { month: '2027-01', additionalContributionsPence: 5_000, paymentReference: 'REF' };
    expect(listFormBs(applyEdit(submitFormB, openData, input)).map(getAmountToPayPence)).toEqual([29_192]);
  });

  it('cannot be submitted twice', () => {
    expect(() => submitTestFormB(data, '2027-01')).toThrow('already marked as submitted');
  });

  it('cannot be paid on a future date', () => {
    expect(() => applyAction(setFormBPaidDate, data, { month: '2027-01', paidDate: '2027-01-11' })).toThrow('paidDate');
  });

  it('is open again after an undo', () => {
    expect(listFormBs(applyEdit(reopenFormB, data, { month: '2027-01' }))).toEqual(listFormBs(openData));
  });

  it('is reversed on the next form when its invoice is voided', () => {
    expect(listRows(applyEdit(voidInvoice, data, { invoiceId }))).toEqual([
      SUBMITTED_ROW,
      '2027-02 INV-0001 -90000 adjustment',
    ]);
  });

  it('is refunded to the penny by that reversal', () => {
    expect(listFormBs(applyEdit(voidInvoice, data, { invoiceId })).map(getAmountToPayPence)).toEqual([24_192, -24_192]);
  });

  it('is reversed in the month of the change when that is later', () => {
    const voidedData = applyEdit(voidInvoice, data, { invoiceId });
    const editedInvoice = {
      ...voidedData.invoices.get(invoiceId)!,
      updatedAt: convertFromUkTime('2027-06-15', '12:00'),
    };
    expect(listRows(applyChanges(voidedData, { invoices: [editedInvoice] }))[1]).toBe(
      '2027-06 INV-0001 -90000 adjustment',
    );
  });

  it('is reversed only once', () => {
    expect(listRows(submitTestFormB(applyEdit(voidInvoice, data, { invoiceId }), '2027-02'))).toHaveLength(2);
  });

  it('is reversed when its invoice becomes unpaid again', () => {
    expect(listRows(markUnpaid(data, invoice))).toEqual([SUBMITTED_ROW, '2027-02 INV-0001 -90000 adjustment']);
  });

  it('keeps its row, unrepeated, when the payment is re-dated to another month', () => {
    expect(listRows(applyEdit(markInvoicePaid, markUnpaid(data, invoice), { invoiceId, date: '2027-02-03' }))).toEqual([
      SUBMITTED_ROW,
    ]);
  });

  it('needs no adjustment when its invoice is reissued for the same fee', () => {
    expect(listRows(applyEdit(reissueInvoice, data, { invoiceId, shiftIds: invoice.shiftIds }))).toEqual([
      SUBMITTED_ROW,
    ]);
  });

  it('takes a payment recorded late as an adjustment on the next form', () => {
    expect(listRows(addPensionedInvoice(data, { paidDate: '2027-01-20' }).data)).toEqual([
      SUBMITTED_ROW,
      '2027-02 INV-0002 90000 adjustment',
    ]);
  });

  it('cannot be reopened while a later submitted form adjusts it', () => {
    const adjustedData = submitTestFormB(applyEdit(voidInvoice, data, { invoiceId }), '2027-02');
    expect(() => applyEdit(reopenFormB, adjustedData, { month: '2027-01' })).toThrow(
      'February 2027 form adjusts this one',
    );
  });

  describe('whose invoice is reissued for £400 more', () => {
    const extraShift = createTestShift({ date: '2027-01-05' });
    const input = { invoiceId, shiftIds: [...invoice.shiftIds, extraShift.id] };
    const reissuedData = applyEdit(reissueInvoice, applyChanges(data, { shifts: [extraShift] }), input);

    it('is not adjusted until the balance arrives', () => {
      expect(listRows(reissuedData)).toEqual([SUBMITTED_ROW]);
    });

    it('is then adjusted by the difference only', () => {
      const replacementId = reissuedData.invoices.get(invoiceId)!.replacedByInvoiceId!;
      const settledData = applyEdit(markInvoicePaid, reissuedData, { invoiceId: replacementId, date: '2027-02-03' });
      expect(listRows(settledData)).toEqual([SUBMITTED_ROW, '2027-02 INV-0002 36000 adjustment']);
    });
  });
});

it('declares each paid invoice exactly once after any sequence of edits', () => {
  const stepArbitrary = fc.record({
    kind: fc.constantFrom('create', 'pay', 'unpay', 'void', 'reissue', 'submit', 'reopen'),
    index: fc.nat(20),
    month: fc.constantFrom('2027-01', '2027-02', '2027-03', '2027-04'),
  });

  function tryEdit<Input, Value>(action: Action<Input, Value>, data: AccountData, input: Input): AccountData {
    const result = runAction(action, data, input, LATE_CONTEXT);
    return result.ok ? applyChanges(data, result.changes) : data;
  }

  function applyStep(data: AccountData, { kind, index, month }: { kind: string; index: number; month: string }) {
    const invoice = [...data.invoices.values()][index % data.invoices.size];
    if (kind === 'create' || !invoice)
      return addPensionedInvoice(data, { payPence: 10_001 + index, paidDate: `${month}-15` }).data;
    const invoiceId = invoice.id;
    if (kind === 'pay') return tryEdit(markInvoicePaid, data, { invoiceId, date: `${month}-15` });
    if (kind === 'unpay')
      return tryEdit(removePayments, data, { paymentIds: invoice.payments.map(payment => payment.id) });
    if (kind === 'void') return tryEdit(voidInvoice, data, { invoiceId });
    if (kind === 'reissue') return tryEdit(reissueInvoice, data, { invoiceId, shiftIds: invoice.shiftIds });
    if (kind === 'reopen') return tryEdit(reopenFormB, data, { month });
    return tryEdit(submitFormB, data, { month, additionalContributionsPence: 0, paymentReference: 'REF' });
  }

  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), steps => {
      const data = steps.reduce(applyStep, createPensionAccount());
      const paidInvoices = [...data.invoices.values()].filter(invoice => invoice.status === 'paid');
      const expectedPence = sumBy(paidInvoices, invoice => invoice.snapshot.pension!.pensionablePayPence);
      expect(sumFormBs(listFormBs(data)).pensionablePayPence).toBe(expectedPence);
    }),
    { seed: 7, numRuns: 200 },
  );
});
