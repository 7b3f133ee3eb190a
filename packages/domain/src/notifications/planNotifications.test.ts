import { addDays } from '../core/dates';
import type { AccountData } from '../records/accountData';
import {
  applyAction,
  createTestAccount,
  createTestInvoice,
  createTestPayment,
  createTestPractice,
  createTestProfile,
  createTestShift,
  TEST_NOW,
} from '../testing';
import { MAX_PLANNED_NOTIFICATIONS, planNotifications } from './planNotifications';
import { setNotificationPref, type NotificationKind } from './setNotificationPref';

function listPlannedTimes(data: AccountData, now = TEST_NOW): string[] {
  return planNotifications(data, now).map(({ timestamp }) => new Date(timestamp).toISOString().slice(0, 16));
}

function createAccountWithShiftOn(date: string): AccountData {
  return createTestAccount({ shifts: [createTestShift({ id: 'shift-1', date })] });
}

function createPensionAccount(): AccountData {
  return createTestAccount({
    profile: createTestProfile({ pensionEnabled: true }),
    practices: [createTestPractice({ pensionable: true })],
    shifts: [createTestShift({ date: '2027-01-04' })],
  });
}

describe('shift reminders', () => {
  it('names the practice and times, and opens the shift', () => {
    expect(planNotifications(createAccountWithShiftOn('2027-01-11'), TEST_NOW)).toMatchObject([
      {
        title: 'Tomorrow: Fernhollow Surgery',
        body: 'Monday 11 January, 09:00–13:00',
        target: { kind: 'shift', shiftId: 'shift-1' },
      },
    ]);
  });

  it.each([
    ['in winter', '2027-01-11', '2027-01-10T19:00'],
    ['in summer', '2027-07-01', '2027-06-30T18:00'],
    ['on the eve of the spring clock change', '2027-03-28', '2027-03-27T19:00'],
    ['on the day of the spring clock change', '2027-03-29', '2027-03-28T18:00'],
    ['on the day of the autumn clock change', '2027-11-01', '2027-10-31T19:00'],
  ])('reminds at 19:00 UK time the evening before, %s', (_season, shiftDate, expectedUtcTime) => {
    expect(listPlannedTimes(createAccountWithShiftOn(shiftDate))).toEqual([expectedUtcTime]);
  });

  it("keeps tomorrow's reminder until 19:00", () => {
    expect(listPlannedTimes(createAccountWithShiftOn('2027-01-11'), Date.parse('2027-01-10T18:59:59Z'))).toHaveLength(
      1,
    );
  });

  it("drops tomorrow's reminder from 19:00", () => {
    expect(listPlannedTimes(createAccountWithShiftOn('2027-01-11'), Date.parse('2027-01-10T19:00Z'))).toEqual([]);
  });

  it('has no reminder for a cancelled shift', () => {
    const shifts = [createTestShift({ date: '2027-01-12', cancelled: true })];

    expect(listPlannedTimes(createTestAccount({ shifts }))).toEqual([]);
  });

  it('reminds about a draft shift', () => {
    const shifts = [createTestShift({ date: '2027-01-12', status: 'draft' })];

    expect(listPlannedTimes(createTestAccount({ shifts }))).toEqual(['2027-01-11T19:00']);
  });
});

describe('overdue notices', () => {
  it('notifies at 09:00 on the day after the due date', () => {
    const invoices = [createTestInvoice({ dueDate: '2027-02-03' })];

    expect(listPlannedTimes(createTestAccount({ invoices }))).toEqual(['2027-02-04T09:00']);
  });

  it('names the unpaid balance of a part-paid invoice', () => {
    const invoices = [createTestInvoice({ payments: [createTestPayment({ amountPence: 15_000 })] })];

    expect(planNotifications(createTestAccount({ invoices }), TEST_NOW)).toMatchObject([
      { title: 'INV-0001 is overdue', body: '£250.00 from Fernhollow Surgery was due on 3 Feb.' },
    ]);
  });

  it.each(['draft', 'paid', 'void'] as const)('has no notice for a %s invoice', status => {
    expect(listPlannedTimes(createTestAccount({ invoices: [createTestInvoice({ status })] }))).toEqual([]);
  });

  it('does not repeat the notice of an invoice that is already overdue', () => {
    const invoices = [createTestInvoice({ dueDate: '2027-01-08' })];

    expect(listPlannedTimes(createTestAccount({ invoices }))).toEqual([]);
  });
});

describe('pension notices', () => {
  it('notifies four weeks before the 10-week limit and on its last day', () => {
    expect(listPlannedTimes(createPensionAccount())).toEqual(['2027-02-15T09:00', '2027-03-15T09:00']);
  });
});

describe('the schedule', () => {
  it('keeps the earliest notifications of every kind when there are too many', () => {
    const shifts = Array.from({ length: 200 }, (_, index) => createTestShift({ date: addDays('2027-01-11', index) }));
    const invoices = [createTestInvoice({ dueDate: '2027-01-10' })];

    const plannedTimes = listPlannedTimes(createTestAccount({ shifts, invoices }));

    expect(plannedTimes).toHaveLength(MAX_PLANNED_NOTIFICATIONS);
    expect(plannedTimes.slice(0, 3)).toEqual(['2027-01-10T19:00', '2027-01-11T09:00', '2027-01-11T19:00']);
  });

  it.each<[NotificationKind, AccountData]>([
    ['shiftReminder', createAccountWithShiftOn('2027-01-11')],
    ['overdueInvoice', createTestAccount({ invoices: [createTestInvoice()] })],
    ['pensionDeadline', createPensionAccount()],
  ])('omits %s notifications once they are turned off', (kind, account) => {
    const { data } = applyAction(setNotificationPref, account, { kind, isEnabled: false });

    expect(listPlannedTimes(account)).not.toEqual([]);
    expect(listPlannedTimes(data)).toEqual([]);
  });
});
