import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  allocatePayment,
  createInvoice,
  getImpliedShiftFields,
  listInvoiceableShifts,
  listInvoicePayments,
  listReceivedPayments,
  markInvoiceSent,
  matchCredits,
  recordCreditPayment,
  recordPayment,
  reissueInvoice,
  removePayments,
  voidInvoice,
} from '.';
import { runAction, type Action } from '../actions';
import { addImportHashes } from '../expenses';
import { applyChanges, getShiftTotalPence, type AccountData, type Shift } from '../records';
import { applyAction, createTestAccount, createTestContext, createTestShift, TEST_TODAY } from '../testing';
import { createInvoicedAccount } from './testing/invoiceFixtures';

const PARAMETERS = { seed: 20270110, numRuns: 200 };

const amountArbitrary = fc.integer({ min: 1, max: 60_000 });
const shiftArbitrary = fc
  .record({
    payPence: amountArbitrary,
    mileagePence: fc.nat(5000),
    cancelled: fc.boolean(),
    cancellationFeePence: amountArbitrary,
    extras: fc.array(
      fc.record({
        id: fc.constant('extra'),
        description: fc.constant('Extra'),
        kind: fc.constantFrom('fee' as const, 'expense' as const),
        amountPence: amountArbitrary,
      }),
      { maxLength: 3 },
    ),
  })
  .map(createTestShift);
const shiftsArbitrary = fc.array(shiftArbitrary, { minLength: 1, maxLength: 8 });
const stepArbitrary = fc.record({
  kind: fc.constantFrom('create', 'send', 'pay', 'remove', 'void', 'reissue'),
  index: fc.nat(20),
  amountPence: amountArbitrary,
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The records, and a separate count of the money that the accepted steps should have left in them. */
interface Model {
  data: AccountData;
  expectedPaidPence: number;
}

function runStep(model: Model, { kind, index, amountPence }: Step): Model {
  const { data } = model;
  const attemptAction = <Input, Value>(action: Action<Input, Value>, input: Input, paidChangePence = 0): Model => {
    const result = runAction(action, data, input, createTestContext());
    if (!result.ok) return model;
    return { data: applyChanges(data, result.changes), expectedPaidPence: model.expectedPaidPence + paidChangePence };
  };
  const invoice = [...data.invoices.values()][index % data.invoices.size];
  if (kind === 'create' || !invoice) {
    const shifts = listInvoiceableShifts(data.shifts).slice(0, (index % 3) + 1);
    return attemptAction(createInvoice, { shiftIds: shifts.map(shift => shift.id) });
  }
  const invoiceId = invoice.id;
  const payments = listInvoicePayments(data.invoices, invoiceId);
  const removedPence = -sumBy(payments, payment => payment.amountPence);
  switch (kind) {
    case 'send':
      return attemptAction(markInvoiceSent, { invoiceId });
    case 'pay':
      return attemptAction(recordPayment, { invoiceIds: [invoiceId], amountPence, date: TEST_TODAY }, amountPence);
    case 'remove':
      return attemptAction(removePayments, { paymentIds: payments.map(payment => payment.id) }, removedPence);
    case 'void':
      return attemptAction(voidInvoice, { invoiceId }, removedPence);
    case 'reissue':
      return attemptAction(reissueInvoice, { invoiceId, shiftIds: invoice.shiftIds.slice(index % 2) });
  }
}

function assertAfterAnySteps(assertModel: (model: Model) => void): void {
  const runSteps = (shifts: Shift[], steps: Step[]) =>
    assertModel(steps.reduce(runStep, { data: createTestAccount({ shifts }), expectedPaidPence: 0 }));
  fc.assert(
    fc.property(shiftsArbitrary, fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), runSteps),
    PARAMETERS,
  );
}

it('bills exactly what the shifts earn', () => {
  fc.assert(
    fc.property(shiftsArbitrary, shifts => {
      const { value } = applyAction(createInvoice, createTestAccount({ shifts }), {
        shiftIds: shifts.map(({ id }) => id),
      });
      expect(value.totalPence).toBe(sumBy(shifts, getShiftTotalPence));
      expect(value.subtotalPence + value.mileageTotalPence + value.expensesTotalPence).toBe(value.totalPence);
    }),
    PARAMETERS,
  );
});

it('allocates every penny of a payment that is within the balances', () => {
  fc.assert(
    fc.property(fc.array(amountArbitrary, { minLength: 1, maxLength: 5 }), fc.nat(), (totalsPence, seed) => {
      const amountPence = (seed % sumBy(totalsPence, total => total)) + 1;
      const allocations = allocatePayment([...createInvoicedAccount(totalsPence).data.invoices.values()], amountPence);
      expect(sumBy(allocations, allocation => allocation.amountPence)).toBe(amountPence);
    }),
    PARAMETERS,
  );
});

it('suggests only credit matches that can all be recorded', () => {
  const roundAmountArbitrary = fc.constantFrom(10_000, 20_000, 30_000);
  const creditArbitrary = fc.record({
    date: fc.constant(TEST_TODAY),
    description: fc.constantFrom('FERNHOLLOW', 'INV-0001', 'INV-0002', 'INV-0001 INV-0002'),
    amountPence: roundAmountArbitrary,
  });
  fc.assert(
    fc.property(fc.array(roundAmountArbitrary, { maxLength: 4 }), fc.array(creditArbitrary), (totalsPence, credits) => {
      let { data } = createInvoicedAccount(totalsPence);
      const matches = matchCredits(data, addImportHashes(credits), TEST_TODAY);
      for (const match of matches)
        data = applyAction(recordCreditPayment, data, {
          credit: match.credit,
          invoiceIds: match.allocations.map(({ invoice }) => invoice.id),
        }).data;
      expect(sumBy(listReceivedPayments(data.invoices), ({ payment }) => payment.amountPence)).toBe(
        sumBy(matches, ({ credit }) => credit.amountPence),
      );
    }),
    PARAMETERS,
  );
});

describe('after any sequence of actions', () => {
  it('no payment is lost or counted twice', () => {
    assertAfterAnySteps(({ data, expectedPaidPence }) => {
      expect(sumBy(listReceivedPayments(data.invoices), ({ payment }) => payment.amountPence)).toBe(expectedPaidPence);
    });
  });

  it('no two invoices share a number', () => {
    assertAfterAnySteps(({ data: { invoices } }) => {
      expect(new Set([...invoices.values()].map(invoice => invoice.number)).size).toBe(invoices.size);
    });
  });

  it('each shift is on at most one live invoice, and follows its status', () => {
    assertAfterAnySteps(({ data }) => {
      for (const shift of data.shifts.values()) {
        const [invoice, ...otherInvoices] = [...data.invoices.values()].filter(
          ({ status, shiftIds }) => status !== 'void' && shiftIds.includes(shift.id),
        );
        expect(otherInvoices).toEqual([]);
        expect(shift).toMatchObject(invoice ? getImpliedShiftFields(invoice) : { status: 'logged', invoiceId: null });
      }
    });
  });
});
