import { runAction } from '../actions/runAction';
import type { ChangeSet } from '../records/accountData';
import {
  applyAction,
  createTestAccount,
  createTestContext,
  createTestInvoice,
  createTestPayment,
  createTestPractice,
  createTestShift,
  TEST_PRACTICE_ID,
  TEST_TODAY,
} from '../testing';
import { archivePractice, deletePractice, restorePractice, savePractice, undoDeletePractice } from './practiceActions';
import { getPracticeBalance } from './practiceBalance';
import { createPracticeFormValues, practiceFormSchema } from './practiceForm';
import { formatPracticeSummary, listActivePractices } from './practiceLists';
import { calculatePracticeStatistics } from './practiceStatistics';

const practiceId = TEST_PRACTICE_ID;
const namedValues = { ...createPracticeFormValues(), name: 'Ossery Health Centre' };
const details = practiceFormSchema.parse(namedValues);

describe('practiceFormSchema', () => {
  it('needs only a name', () => {
    expect(details).toMatchObject({
      contactEmail: null,
      hourlyRatePence: null,
      oneWayMiles: 0,
      paymentTermsDays: null,
    });
  });

  it.each([
    ['name', '  '],
    ['contactEmail', 'manager@'],
    ['hourlyRatePence', '85.555'],
    ['oneWayMiles', '-3'],
    ['paymentTermsDays', '400'],
  ])('reports %s of "%s" on that field', (field, text) => {
    const { error } = practiceFormSchema.safeParse({ ...namedValues, [field]: text });
    expect(error?.issues.map(issue => issue.path)).toEqual([[field]]);
  });
});

describe('savePractice', () => {
  it('gives a new practice the least used colour', () => {
    expect(applyAction(savePractice, createTestAccount(), details).value.colorIndex).toBe(1);
  });

  it('gives a new practice the id that the caller reserved', () => {
    expect(applyAction(savePractice, createTestAccount(), { ...details, practiceId: 'new' }).value.id).toBe('new');
  });

  it('leaves a practice unchanged when its form is saved unedited', () => {
    const practice = createTestPractice({ colorIndex: 5, archived: true, paymentTermsDays: 0, oneWayMiles: 4.35 });
    const input = { ...practiceFormSchema.parse(createPracticeFormValues(practice)), practiceId };
    expect(applyAction(savePractice, createTestAccount({ practices: [practice] }), input).value).toEqual(practice);
  });
});

describe('archiving', () => {
  const { data } = applyAction(archivePractice, createTestAccount(), { practiceId });

  it('removes a practice from the active list', () => {
    expect(listActivePractices(data.practices)).toEqual([]);
  });

  it('is reversed by restorePractice', () => {
    expect(listActivePractices(applyAction(restorePractice, data, { practiceId }).data.practices)).toHaveLength(1);
  });
});

describe('deletePractice', () => {
  it('removes an unused practice', () => {
    expect(applyAction(deletePractice, createTestAccount(), { practiceId }).data.practices.size).toBe(0);
  });

  it('can be undone', () => {
    const { data, value: practice } = applyAction(deletePractice, createTestAccount(), { practiceId });
    expect(applyAction(undoDeletePractice, data, { practice }).data.practices.get(practiceId)).toEqual(practice);
  });

  it.each<[string, ChangeSet]>([
    ['a draft shift', { shifts: [createTestShift({ status: 'draft' })] }],
    ['a void invoice', { invoices: [createTestInvoice({ status: 'void' })] }],
  ])('refuses a practice with %s', (_title, records) => {
    expect(runAction(deletePractice, createTestAccount(records), { practiceId }, createTestContext()).ok).toBe(false);
  });
});

describe('formatPracticeSummary', () => {
  it.each([
    [{}, '£100.00 an hour · 10 miles'],
    [{ hourlyRatePence: null, oneWayMiles: 1 }, '£425.00 a session · 1 mile'],
    [{ hourlyRatePence: null, sessionRatePence: null, oneWayMiles: 0 }, 'No rate set'],
  ])('formats %j as "%s"', (overrides, expectedSummary) => {
    expect(formatPracticeSummary(createTestPractice(overrides))).toBe(expectedSummary);
  });
});

describe('calculatePracticeStatistics', () => {
  function calculateStatistics(records: ChangeSet) {
    return calculatePracticeStatistics(createTestAccount(records), practiceId, TEST_TODAY);
  }

  it('has no rate or payment time without records', () => {
    expect(calculateStatistics({})).toMatchObject({ effectiveHourlyRatePence: null, usualDaysToPay: null });
  });

  it('starts the tax year on 6 April', () => {
    const shifts = [createTestShift({ date: '2026-04-05' }), createTestShift({ date: '2026-04-06' })];
    expect(calculateStatistics({ shifts })).toMatchObject({ earnedPence: 80_000, taxYearEarnedPence: 40_000 });
  });

  it('counts fees in the hourly rate, but not mileage, expenses or cancellations', () => {
    const extras = [
      { id: 'a', description: 'Report', kind: 'fee' as const, amountPence: 4000 },
      { id: 'b', description: 'Parking', kind: 'expense' as const, amountPence: 500 },
    ];
    const shifts = [
      createTestShift({ extras, claimMileage: true, mileagePence: 900 }),
      createTestShift({ cancelled: true, cancellationFeePence: 10_000 }),
    ];
    expect(calculateStatistics({ shifts }).effectiveHourlyRatePence).toBe(11_000);
  });

  it('takes the median time from sending to payment', () => {
    const invoices = ['2027-01-09', '2027-01-14', '2027-06-01'].map(paidDate =>
      createTestInvoice({ status: 'paid', sentDate: '2027-01-04', paidDate }),
    );
    expect(calculateStatistics({ invoices }).usualDaysToPay).toBe(10);
  });
});

describe('getPracticeBalance', () => {
  it('totals the balances of only the sent invoices of the practice', () => {
    const { invoices } = createTestAccount({
      invoices: [
        createTestInvoice({ payments: [createTestPayment({ amountPence: 15_000 })] }),
        createTestInvoice({ dueDate: '2027-01-09' }),
        createTestInvoice({ status: 'draft', sentDate: null }),
        createTestInvoice({ status: 'void' }),
        createTestInvoice({ practiceId: 'ossery' }),
      ],
    });
    expect(getPracticeBalance(invoices, practiceId, TEST_TODAY)).toEqual({
      owedPence: 65_000,
      invoiceCount: 2,
      overdueCount: 1,
    });
  });
});
