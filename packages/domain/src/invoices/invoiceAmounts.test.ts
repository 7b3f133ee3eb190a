import {
  createInvoiceLines,
  getBalanceAfterPaymentPence,
  groupLinesByShift,
  isInvoicePartPaid,
  sumInvoiceBalancesPence,
} from '.';
import { createTestInvoice, createTestPayment, createTestShift } from '../testing';

const partPaidInvoice = createTestInvoice({
  totalPence: 50_000,
  payments: [createTestPayment({ amountPence: 20_000 })],
});

it('takes earlier payments into account in the balance after a payment', () => {
  expect(getBalanceAfterPaymentPence({ invoice: partPaidInvoice, amountPence: 10_001 })).toBe(19_999);
});

it('leaves void invoices out of a sum of balances', () => {
  expect(sumInvoiceBalancesPence([partPaidInvoice, createTestInvoice({ status: 'void' })])).toBe(30_000);
});

it.each([
  { status: 'sent', expected: true },
  { status: 'void', expected: false },
] as const)('reports a $status invoice with some money in as part-paid: $expected', ({ status, expected }) => {
  expect(isInvoicePartPaid({ ...partPaidInvoice, status })).toBe(expected);
});

it('totals the lines of each shift', () => {
  const extras = [{ id: 'visit', description: 'Home visit', kind: 'fee', amountPence: 5000 } as const];
  const shifts = [createTestShift({ id: 'first', extras }), createTestShift({ id: 'second' })];

  expect(groupLinesByShift(shifts.flatMap(createInvoiceLines))).toMatchObject([
    { shiftId: 'first', totalPence: 45_000 },
    { shiftId: 'second', totalPence: 40_000 },
  ]);
});
