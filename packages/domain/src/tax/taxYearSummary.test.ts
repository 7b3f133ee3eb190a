import type { AccountData, ChangeSet, Expense } from '../records';
import {
  applyAction,
  createTestAccount,
  createTestExpense,
  createTestInvoice,
  createTestPayment,
  createTestShift,
  TEST_TODAY,
} from '../testing';
import { addPensionedInvoice, createPensionAccount, submitTestFormB } from '../testing/pensionScenarios';
import { listEstimateAssumptions, listEstimateWorking } from './estimateWorking';
import { listMtdPeriods } from './mtdPeriods';
import { saveTaxInputs } from './taxInputs';
import { calculateTaxYearSummary } from './taxYearSummary';

const summarizeData = (data: AccountData, taxYear = 2026) => calculateTaxYearSummary(data, taxYear, TEST_TODAY);
const summarizeRecords = (records: ChangeSet, taxYear = 2026) => summarizeData(createTestAccount(records), taxYear);
const createTravel = (travelType: Expense['travelType'], amountPence: number, date = '2026-06-01') =>
  createTestExpense({ category: 'travel', travelType, amountPence, date });

function createInvoiceWithPayments(...payments: [date: string, amountPence: number][]) {
  return createTestInvoice({
    totalPence: 9_000_000,
    payments: payments.map(([date, amountPence]) => createTestPayment({ date, amountPence })),
  });
}

describe('money received', () => {
  it('splits between 5 and 6 April', () => {
    const invoices = [createInvoiceWithPayments(['2026-04-05', 100], ['2026-04-06', 20])];
    expect([2025, 2026].map(taxYear => summarizeRecords({ invoices }, taxYear).penceByField.turnover)).toEqual([
      100, 20,
    ]);
  });

  it('puts March work paid in May in the later tax year', () => {
    const { data } = addPensionedInvoice(createPensionAccount(), { date: '2026-03-20', paidDate: '2026-05-04' });
    expect([2025, 2026].map(taxYear => summarizeData(data, taxYear).penceByField.turnover)).toEqual([0, 112_942]);
  });

  it('leaves out work that has not been paid for', () => {
    expect(
      summarizeRecords({ shifts: [createTestShift()], invoices: [createTestInvoice()] }).penceByField.turnover,
    ).toBe(0);
  });
});

describe('expenses', () => {
  it.each([
    ['travel', 'carVanTravelExpenses'],
    ['indemnity', 'professionalFees'],
    ['registration', 'otherExpenses'],
    ['training', 'otherExpenses'],
    ['equipment', 'otherExpenses'],
    ['other', 'otherExpenses'],
  ] as const)('puts %s under %s', (category, field) => {
    expect(summarizeRecords({ expenses: [createTestExpense({ category })] }).penceByField[field]).toBe(480);
  });

  it('reports a loss as a negative profit with nothing to set aside', () => {
    expect(summarizeRecords({ expenses: [createTestExpense()] })).toMatchObject({
      profitPence: -480,
      setAsidePence: 0,
    });
  });
});

describe('mileage', () => {
  const expenses = [
    createTravel('parking', 1),
    createTravel('fares', 10),
    createTravel('fuel', 100),
    createTravel('runningCosts', 1_000),
    createTravel(null, 10_000),
  ];
  const claimedShift = createTestShift({ claimTaxMileage: true, claimMileage: false });

  it('counts claimed miles that were not billed', () => {
    expect(summarizeRecords({ shifts: [claimedShift] })).toMatchObject({
      businessMiles: 20,
      mileageAllowancePence: 1_100,
    });
  });

  it.each([
    { claimTaxMileage: false, claimMileage: true },
    { cancelled: true },
    { status: 'draft' as const },
    { date: '2027-01-11' },
  ])('leaves out a shift with %j', overrides => {
    expect(summarizeRecords({ shifts: [{ ...claimedShift, ...overrides }] }).businessMiles).toBe(0);
  });

  it('adds only parking and fares to the allowance', () => {
    expect(summarizeRecords({ shifts: [claimedShift], expenses }).penceByField.carVanTravelExpenses).toBe(1_111);
  });

  it('reports the travel that it left out', () => {
    expect(summarizeRecords({ shifts: [claimedShift], expenses })).toMatchObject({
      excludedCarCostsPence: 1_100,
      excludedUnclassifiedTravelPence: 10_000,
    });
  });

  it('counts all travel when no miles are claimed', () => {
    expect(summarizeRecords({ expenses }).penceByField.carVanTravelExpenses).toBe(11_111);
  });

  it('leaves fuel out of a quarter that ends before the year’s first claimed mile', () => {
    const [firstPeriod] = listMtdPeriods(createTestAccount({ shifts: [claimedShift], expenses }), 2026, TEST_TODAY);
    expect(firstPeriod?.figures.penceByField.carVanTravelExpenses).toBe(11);
  });
});

describe('the estimate', () => {
  const data = createTestAccount({ invoices: [createInvoiceWithPayments(['2026-06-01', 6_000_000])] });
  const saveInputs = (otherIncomePence: number, taxDeductedPence: number) =>
    applyAction(saveTaxInputs, data, { taxYear: 2026, nation: 'england', otherIncomePence, taxDeductedPence }).data;

  it('shows each step from £60,000 of profit to £13,888.60', () => {
    expect(listEstimateWorking(summarizeData(data)).map(line => [line.detail ?? line.label, line.amountPence])).toEqual(
      [
        ['Profit', 6_000_000],
        ['Personal allowance', -1_257_000],
        ['Taxable income', 4_743_000],
        ['20% of £37,700.00', 754_000],
        ['40% of £9,730.00', 389_200],
        ['6% of £37,700.00', 226_200],
        ['2% of £9,730.00', 19_460],
        ['Estimate', 1_388_860],
      ],
    );
  });

  it('charges income tax but no Class 4 on other income', () => {
    expect(summarizeData(saveInputs(1_000_000, 0)).setAsidePence).toBe(1_388_860 + 400_000);
  });

  it('subtracts tax already deducted', () => {
    expect(summarizeData(saveInputs(0, 100_000)).setAsidePence).toBe(1_288_860);
  });

  it('keeps inputs to their own tax year', () => {
    expect(summarizeData(saveInputs(1_000_000, 0), 2025).otherIncomePence).toBe(0);
  });

  it('names the year of the rates when the tax year has no table', () => {
    expect(listEstimateAssumptions(summarizeData(data, 2027), data.profile)[0]).toContain('uses 2026/27 rates');
  });
});

describe('pension paid', () => {
  const { data } = addPensionedInvoice(createPensionAccount(), { payPence: 6_000_000, paidDate: '2027-03-10' });
  const unpaidSummary = summarizeData(data);
  const paidSummary = summarizeData(submitTestFormB(data, '2027-03', '2027-04-05'));

  it('reduces taxable income by both shares', () => {
    expect(unpaidSummary.incomeTax.taxableIncomePence - paidSummary.incomeTax.taxableIncomePence).toBe(
      675_000 + 776_520,
    );
  });

  it('is reported apart from the employer contributions received', () => {
    expect(unpaidSummary).toMatchObject({
      employerContributionsReceivedPence: 776_520,
      pensionPaid: { totalPence: 0 },
    });
  });

  it('does not reduce Class 4', () => {
    expect(paidSummary.class4).toEqual(unpaidSummary.class4);
  });

  it('belongs to the next tax year when paid on 6 April', () => {
    const latePaidData = submitTestFormB(data, '2027-03', '2027-04-06');
    expect([2026, 2027].map(taxYear => summarizeData(latePaidData, taxYear).pensionPaid.totalPence)).toEqual([
      0, 1_451_520,
    ]);
  });
});

describe('Making Tax Digital', () => {
  const data = createTestAccount({
    invoices: [
      createInvoiceWithPayments(['2026-07-05', 1], ['2026-07-06', 10], ['2027-01-05', 100], ['2027-04-05', 1_000]),
    ],
  });

  it('has four cumulative periods with their deadlines', () => {
    expect(
      listMtdPeriods(data, 2026, TEST_TODAY).map(({ range, dueDate, figures }) => [
        range.start,
        range.end,
        dueDate,
        figures.penceByField.turnover,
      ]),
    ).toEqual([
      ['2026-04-06', '2026-07-05', '2026-08-07', 1],
      ['2026-04-06', '2026-10-05', '2026-11-07', 11],
      ['2026-04-06', '2027-01-05', '2027-02-07', 111],
      ['2026-04-06', '2027-04-05', '2027-05-07', 1_111],
    ]);
  });

  it('has no periods before 2026/27', () => {
    expect(listMtdPeriods(data, 2025, TEST_TODAY)).toEqual([]);
  });
});
