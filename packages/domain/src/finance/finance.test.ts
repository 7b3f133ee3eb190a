import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { addDays, getMonthRange, getTaxYearRange } from '../core/dates';
import { createTestAccount, createTestExpense, createTestInvoice, createTestShift, TEST_TODAY } from '../testing';
import { calculateEarnedByPractice, calculateSpentByCategory } from './breakdowns';
import { formatMonthSegment, getChartRange, getPeriodRange, stepPeriod } from './periods';
import { calculateEarnings, calculateFinanceTotals, calculateMonthlyTotals } from './totals';

const JANUARY = getMonthRange('2027-01');

describe('Earned', () => {
  it('sums pay, mileage and extras', () => {
    const extras = [{ id: 'visit', description: 'Home visit', kind: 'fee' as const, amountPence: 5000 }];
    const { shifts } = createTestAccount({ shifts: [createTestShift({ mileagePence: 900, extras })] });
    expect(calculateEarnings(shifts, JANUARY, TEST_TODAY).earnedPence).toBe(45_900);
  });

  it('leaves out drafts', () => {
    const { shifts } = createTestAccount({ shifts: [createTestShift({ status: 'draft' })] });
    expect(calculateEarnings(shifts, JANUARY, TEST_TODAY).earnedPence).toBe(0);
  });

  it('counts the fee of a cancelled shift, which is not work still to do', () => {
    const shift = createTestShift({ date: '2027-01-20', cancelled: true, cancellationFeePence: 10_000 });
    const { shifts } = createTestAccount({ shifts: [shift] });
    expect(calculateEarnings(shifts, JANUARY, TEST_TODAY)).toEqual({
      earnedPence: 10_000,
      unworkedPence: 0,
      shiftCount: 0,
    });
  });

  it('says how much comes from shifts after today', () => {
    const { shifts } = createTestAccount({
      shifts: [createTestShift({ date: TEST_TODAY }), createTestShift({ date: '2027-01-11', payPence: 30_000 })],
    });
    expect(calculateEarnings(shifts, JANUARY, TEST_TODAY)).toMatchObject({
      earnedPence: 70_000,
      unworkedPence: 30_000,
    });
  });

  it('leaves out the pension contribution in an invoice total', () => {
    const shift = createTestShift({ status: 'invoiced', payPence: 100_000 });
    const invoice = createTestInvoice({ shiftIds: [shift.id], subtotalPence: 100_000, totalPence: 112_942 });
    const data = createTestAccount({ shifts: [shift], invoices: [invoice] });
    expect(calculateFinanceTotals(data, JANUARY).earnedPence).toBe(100_000);
  });
});

it('makes Kept negative when spending exceeds earnings', () => {
  const data = createTestAccount({
    shifts: [createTestShift({ payPence: 100_000 })],
    expenses: [createTestExpense({ amountPence: 120_000 })],
  });
  expect(calculateFinanceTotals(data, JANUARY).keptPence).toBe(-20_000);
});

describe('a tax year', () => {
  it('puts 1 to 5 April in a thirteenth bar and 6 April in the next year', () => {
    const expenses = [
      createTestExpense({ date: '2027-04-05', amountPence: 500 }),
      createTestExpense({ date: '2027-04-06' }),
    ];
    const months = calculateMonthlyTotals(createTestAccount({ expenses }), getTaxYearRange(2026));
    expect(months.slice(12)).toMatchObject([{ range: { start: '2027-04-01', end: '2027-04-05' }, spentPence: 500 }]);
  });

  it('has bars and breakdowns that each sum to its totals', () => {
    const range = getTaxYearRange(2026);
    const entryArbitrary = fc.record({
      date: fc.integer({ min: -20, max: 385 }).map(dayCount => addDays(range.start, dayCount)),
      pence: fc.integer({ min: 1, max: 200_000 }),
      category: fc.constantFrom('training' as const, 'other' as const),
    });
    fc.assert(
      fc.property(fc.array(entryArbitrary, { size: 'medium' }), entries => {
        const data = createTestAccount({
          shifts: entries.map(({ date, pence, category }) =>
            createTestShift({ date, payPence: pence, practiceId: category }),
          ),
          expenses: entries.map(({ date, pence, category }) =>
            createTestExpense({ date, amountPence: pence, category }),
          ),
        });
        const entriesInYear = entries.filter(({ date }) => date >= '2026-04-06' && date < '2027-04-06');
        const months = calculateMonthlyTotals(data, range);
        const sums = [
          calculateFinanceTotals(data, range).earnedPence,
          sumBy(months, month => month.earnedPence),
          sumBy(months, month => month.spentPence),
          sumBy(calculateEarnedByPractice(data.shifts, range), item => item.amountPence),
          sumBy(calculateSpentByCategory(data.expenses, range), item => item.amountPence),
        ];
        expect(new Set(sums)).toEqual(new Set([sumBy(entriesInYear, entry => entry.pence)]));
      }),
      { seed: 4 },
    );
  });
});

it('lists the largest category first', () => {
  const { expenses } = createTestAccount({
    expenses: [createTestExpense(), createTestExpense({ category: 'indemnity', amountPence: 49_520 })],
  });
  expect(calculateSpentByCategory(expenses, JANUARY).map(item => item.key)).toEqual(['indemnity', 'other']);
});

describe('periods', () => {
  it('steps back across the end of a year', () => {
    const period = stepPeriod({ kind: 'month', date: TEST_TODAY }, -1, TEST_TODAY);
    expect(getPeriodRange(period)).toEqual({ start: '2026-12-01', end: '2026-12-31' });
  });

  it('returns to today on stepping into the current tax year', () => {
    expect(stepPeriod({ kind: 'taxYear', date: '2025-06-01' }, 1, TEST_TODAY).date).toBe(TEST_TODAY);
  });

  it('charts a month with the five before it', () => {
    expect(getChartRange({ kind: 'month', date: TEST_TODAY })).toEqual({ start: '2026-08-01', end: '2027-01-31' });
  });

  it('names the days of a partial month', () => {
    expect(formatMonthSegment({ start: '2027-04-01', end: '2027-04-05' })).toBe('1–5 April 2027');
  });
});
