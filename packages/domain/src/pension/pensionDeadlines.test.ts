import { applyChanges, type AccountData, type Shift } from '../records';
import { createTestPractice, createTestShift, TEST_PRACTICE_ID, TEST_TODAY } from '../testing';
import { addPensionedInvoice, createPensionAccount, submitTestFormB } from '../testing/pensionScenarios';
import { listPensionDeadlines } from './pensionDeadlines';

const listTitles = (data: AccountData, today = TEST_TODAY) =>
  listPensionDeadlines(data, today).map(deadline => deadline.title);

function addShifts(data: AccountData, ...overrides: Partial<Shift>[]): AccountData {
  return applyChanges(data, { shifts: overrides.map(createTestShift) });
}

describe('work that is not invoiced', () => {
  const data = addShifts(createPensionAccount(), { date: '2026-11-09' }, { date: '2026-11-02' });

  it('has one deadline for each practice, from its first day worked', () => {
    expect(listPensionDeadlines(data, TEST_TODAY)).toMatchObject([
      { date: '2027-01-11', target: { kind: 'newInvoice', practiceId: TEST_PRACTICE_ID } },
    ]);
  });

  it.each([
    ['2026-12-13', false],
    ['2026-12-14', true],
  ])('on %s needs attention: %s', (today, expectedValue) => {
    expect(listPensionDeadlines(data, today)[0]?.needsAttention).toBe(expectedValue);
  });

  it('moves on to the next shift once the first is out of time', () => {
    expect(listTitles(data, '2027-01-12')).toEqual(['10-week pension limit on 18 Jan']);
  });

  it('has no deadline at a practice that is not pensionable', () => {
    expect(listTitles(applyChanges(data, { practices: [createTestPractice()] }))).toEqual([]);
  });

  it('has no deadline when it is a draft or cancelled', () => {
    expect(listTitles(addShifts(createPensionAccount(), { status: 'draft' }, { cancelled: true }))).toEqual([]);
  });

  it.each([{ pensionEnabled: false }, { nation: 'scotland' as const }])(
    'has no deadline with the profile %j',
    profile => {
      expect(listTitles(addShifts(createPensionAccount(profile), {}))).toEqual([]);
    },
  );
});

describe('an unpaid invoice', () => {
  const { data, invoice } = addPensionedInvoice(createPensionAccount(), { date: '2026-11-02' });

  it('has a deadline that opens it', () => {
    expect(listPensionDeadlines(data, '2027-01-11')).toMatchObject([
      { date: '2027-01-11', target: { kind: 'invoice', invoiceId: invoice.id } },
    ]);
  });

  it('has none once all its work is out of time', () => {
    expect(listTitles(data, '2027-01-12')).toEqual([]);
  });
});

describe('a Form B', () => {
  const { data } = addPensionedInvoice(createPensionAccount(), { paidDate: '2027-01-08' });

  it('is due on the 7th, with a reminder on the 1st', () => {
    expect(listPensionDeadlines(data, TEST_TODAY)).toMatchObject([
      {
        title: 'Pension Form B due 7 Feb',
        detail: 'For payments received in January',
        date: '2027-02-07',
        reminderDate: '2027-02-01',
      },
    ]);
  });

  it('still has its payment due once submitted', () => {
    expect(listTitles(submitTestFormB(data, '2027-01'))).toEqual(['Pension payment due 7 Feb']);
  });

  it('has no deadline once paid', () => {
    expect(listTitles(submitTestFormB(data, '2027-01', TEST_TODAY))).toEqual([]);
  });

  it('has an earlier deadline when its work reaches ten weeks first', () => {
    const { data: oldWorkData } = addPensionedInvoice(data, { date: '2026-11-02', paidDate: '2027-01-08' });
    expect(listTitles(oldWorkData)).toEqual(['10-week pension limit on 11 Jan', 'Pension Form B due 7 Feb']);
  });
});
