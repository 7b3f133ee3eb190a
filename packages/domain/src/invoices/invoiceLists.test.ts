import {
  groupDebtsByAge,
  isInvoiceOverdue,
  listInvoices,
  markInvoiceSent,
  markInvoiceShared,
  recordInvoiceChase,
  searchInvoices,
  setInvoiceDueDate,
  type InvoiceFilter,
} from '.';
import { addDays } from '../core';
import type { InvoiceStatus } from '../records';
import { applyAction, createTestAccount, createTestInvoice, createTestPayment, TEST_TODAY } from '../testing';
import { getActionError } from './testing/invoiceFixtures';

describe('isInvoiceOverdue', () => {
  it.each<[InvoiceStatus, string, boolean]>([
    ['sent', '2027-01-09', true],
    ['sent', TEST_TODAY, false],
    ['draft', '2027-01-09', false],
    ['paid', '2027-01-09', false],
    ['void', '2027-01-09', false],
  ])('for a %s invoice due on %s is %s', (status, dueDate, isExpectedOverdue) => {
    expect(isInvoiceOverdue(createTestInvoice({ status, dueDate }), TEST_TODAY)).toBe(isExpectedOverdue);
  });
});

describe('groupDebtsByAge', () => {
  it.each([
    [0, 'notDue'],
    [1, 'upTo30Days'],
    [30, 'upTo30Days'],
    [31, 'upTo60Days'],
    [60, 'upTo60Days'],
    [61, 'over60Days'],
  ])('puts the balance of an invoice %i days overdue in %s', (dayCount, age) => {
    const payments = [createTestPayment({ amountPence: 10_000 })];
    const { invoices } = createTestAccount({
      invoices: [createTestInvoice({ dueDate: addDays(TEST_TODAY, -dayCount), payments })],
    });
    const groups = groupDebtsByAge(invoices, TEST_TODAY).filter(group => group.totalPence > 0);
    expect(groups).toMatchObject([{ age, totalPence: 30_000 }]);
  });
});

it('lists INV-10000 as newer than INV-9999', () => {
  const { invoices } = createTestAccount({
    invoices: ['INV-9999', 'INV-10000'].map(number => createTestInvoice({ number })),
  });
  expect(listInvoices(invoices).map(invoice => invoice.number)).toEqual(['INV-10000', 'INV-9999']);
});

describe('searchInvoices', () => {
  const data = createTestAccount({
    invoices: [
      createTestInvoice({ number: 'INV-0001', dueDate: '2027-01-05' }),
      createTestInvoice({ number: 'INV-0002', totalPence: 122_700 }),
      createTestInvoice({ number: 'INV-0003', status: 'draft' }),
    ],
  });

  it.each<[InvoiceFilter, string, string[]]>([
    ['sent', '', ['INV-0002', 'INV-0001']],
    ['overdue', '', ['INV-0001']],
    ['all', '1227', ['INV-0002']],
    ['all', 'fern 0003', ['INV-0003']],
  ])('with filter %s and query %j finds %j', (filter, query, expectedNumbers) => {
    const invoices = searchInvoices(data, { filter, query, today: TEST_TODAY });
    expect(invoices.map(invoice => invoice.number)).toEqual(expectedNumbers);
  });
});

describe('updating an invoice', () => {
  const invoiceId = 'invoice-1';
  const sentData = createTestAccount({ invoices: [createTestInvoice({ id: invoiceId })] });
  const draftData = createTestAccount({
    invoices: [createTestInvoice({ id: invoiceId, status: 'draft', sentDate: null })],
  });

  it('marks a draft as sent today', () => {
    const { invoices } = applyAction(markInvoiceSent, draftData, { invoiceId }).data;
    expect(invoices.get(invoiceId)).toMatchObject({ status: 'sent', sentDate: TEST_TODAY });
  });

  it('keeps the first sent date', () => {
    expect(applyAction(markInvoiceSent, sentData, { invoiceId }).data.invoices.get(invoiceId)?.sentDate).toBe(
      '2027-01-04',
    );
  });

  it('leaves a shared draft as a draft', () => {
    const { invoices } = applyAction(markInvoiceShared, draftData, { invoiceId }).data;
    expect(invoices.get(invoiceId)).toMatchObject({ status: 'draft', shared: true });
  });

  it('changes the due date', () => {
    const { invoices } = applyAction(setInvoiceDueDate, sentData, { invoiceId, dueDate: '2027-03-01' }).data;
    expect(invoices.get(invoiceId)?.dueDate).toBe('2027-03-01');
  });

  it('rejects a due date before the issue date', () => {
    expect(getActionError(setInvoiceDueDate, sentData, { invoiceId, dueDate: '2027-01-03' })).toMatchObject({
      field: 'dueDate',
    });
  });

  it('records the date of a chase', () => {
    const { invoices } = applyAction(recordInvoiceChase, sentData, { invoiceId }).data;
    expect(invoices.get(invoiceId)?.lastChasedDate).toBe(TEST_TODAY);
  });
});
