import { randomUUID } from 'node:crypto';
import {
  addDays,
  addMonths,
  applyChanges,
  cancelShift,
  convertFromUkTime,
  createEmptyAccountData,
  createInvoice,
  getMonth,
  getMonthRange,
  getReadyToInvoice,
  getWeekday,
  listFormBs,
  markInvoicePaid,
  markInvoiceSent,
  runAction,
  saveExpense,
  savePractice,
  saveShift,
  setFormBPaidDate,
  submitFormB,
  type AccountData,
  type Action,
  type IsoDate,
  type IsoMonth,
  type NotificationPrefs,
  type Practice,
  type Profile,
} from '@locumfolio/domain';
import { range } from 'es-toolkit';
import { MONTHLY_EXPENSE, OCCASIONAL_EXPENSES, SAMPLE_PRACTICES, SAMPLE_PROFILE, type SamplePractice } from './samples';

interface HistorySize {
  /** The last of these months is next month. */
  monthCount: number;
  practiceCount: number;
  shiftsPerMonth: number;
  expensesPerMonth: number;
}

type Engagement = SamplePractice & { practice: Practice };

/** Applies real domain actions, each on a date of the caller's choosing. */
class HistoryBuilder {
  constructor(public data: AccountData) {}

  applyAction<Input, Value>(date: IsoDate, action: Action<Input, Value>, input: Input): Value {
    const context = { now: convertFromUkTime(date, '00:00'), today: date, createId: randomUUID };
    const result = runAction(action, this.data, input, context);
    if (!result.ok) throw new Error(`Action ${action.name} failed on ${date}: ${result.error.message}`);
    this.data = applyChanges(this.data, result.changes);
    return result.value;
  }
}

function selectItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

function listWorkingDays(month: IsoMonth): IsoDate[] {
  const { start, end } = getMonthRange(month);
  return range(31)
    .map(offset => addDays(start, offset))
    .filter(date => date <= end && getWeekday(date) <= 5);
}

function addShifts(
  builder: HistoryBuilder,
  engagements: Engagement[],
  dates: IsoDate[],
  monthIndex: number,
  today: IsoDate,
) {
  for (const [index, date] of dates.entries()) {
    const { practice, usualShift } = selectItem(engagements, index + monthIndex);
    const sequenceNumber = monthIndex * dates.length + index;
    const hasHomeVisit = date < today && sequenceNumber % 9 === 4;
    const [shift] = builder.applyAction(today, saveShift, {
      ...usualShift,
      practiceId: practice.id,
      date,
      claimMileage: practice.oneWayMiles >= 10,
      claimTaxMileage: true,
      roundTripMiles: practice.oneWayMiles * 2,
      mileageRatePence: builder.data.profile.mileagePence,
      notes: hasHomeVisit ? 'Visit added by the duty doctor.' : '',
      clockChangeBilling: null,
      extras: hasHomeVisit ? [{ description: 'Home visit', kind: 'fee', amountPence: 4500 }] : [],
      repeat: { kind: 'never' },
    });
    if (shift && date < today && sequenceNumber % 61 === 30)
      builder.applyAction(today, cancelShift, { shiftId: shift.id, feePence: 20_000 });
  }
}

function addInvoices(builder: HistoryBuilder, engagements: Engagement[], issueDate: IsoDate, today: IsoDate) {
  for (const { practice, shifts } of getReadyToInvoice(builder.data, issueDate).groups) {
    const invoiceId = builder.applyAction(issueDate, createInvoice, { shiftIds: shifts.map(shift => shift.id) }).id;
    builder.applyAction(issueDate, markInvoiceSent, { invoiceId });
    const paidDate = addDays(
      issueDate,
      engagements.find(engagement => engagement.practice.id === practice.id)?.daysToPay ?? 0,
    );
    if (paidDate <= today) builder.applyAction(paidDate, markInvoicePaid, { invoiceId, date: paidDate });
  }
}

function addExpenses(builder: HistoryBuilder, dates: IsoDate[], monthIndex: number) {
  for (const [index, date] of dates.entries()) {
    const expense = index === 0 ? MONTHLY_EXPENSE : selectItem(OCCASIONAL_EXPENSES, monthIndex * dates.length + index);
    builder.applyAction(date, saveExpense, { ...expense, date, receiptPath: null });
  }
}

function submitPastFormBs(builder: HistoryBuilder, today: IsoDate) {
  for (const { month, paymentReference } of listFormBs(builder.data).toSorted((left, right) =>
    left.month.localeCompare(right.month),
  )) {
    const date = `${addMonths(month, 1)}-01`;
    if (date > today) return;
    builder.applyAction(date, submitFormB, { month, paymentReference, additionalContributionsPence: 0 });
    builder.applyAction(date, setFormBPaidDate, { month, paidDate: date });
  }
}

/** Returns a locum's records around `today`: past months are invoiced and mostly paid, and this month is not. */
export function createWorkHistory(
  initialRecords: { profile: Profile; prefs: NotificationPrefs },
  today: IsoDate,
  size: HistorySize,
): AccountData {
  const history = new HistoryBuilder(
    createEmptyAccountData({ ...initialRecords.profile, ...SAMPLE_PROFILE }, initialRecords.prefs),
  );
  const engagements = range(size.practiceCount).map(index => {
    const sample = selectItem(SAMPLE_PRACTICES, index);
    const name = index < SAMPLE_PRACTICES.length ? sample.details.name : `${sample.details.name} ${index}`;
    return { ...sample, practice: history.applyAction(today, savePractice, { ...sample.details, name }) };
  });

  for (const monthIndex of range(size.monthCount)) {
    const month = addMonths(getMonth(today), monthIndex + 2 - size.monthCount);
    const workingDays = listWorkingDays(month);
    const spreadDates = (count: number) =>
      range(count).map(index => selectItem(workingDays, Math.floor((index * workingDays.length) / count)));
    // Each month is built in an otherwise empty account, which keeps a large history linear to generate.
    const { profile, prefs, practices } = history.data;
    const builder = new HistoryBuilder({ ...createEmptyAccountData(profile, prefs), practices });
    addShifts(builder, engagements, spreadDates(size.shiftsPerMonth + (monthIndex % 5) - 2), monthIndex, today);
    addExpenses(
      builder,
      spreadDates(size.expensesPerMonth).filter(date => date <= today),
      monthIndex,
    );
    if (month < getMonth(today)) addInvoices(builder, engagements, getMonthRange(month).end, today);

    const { shifts, invoices, expenses } = builder.data;
    history.data = applyChanges(history.data, {
      profile: builder.data.profile,
      shifts: [...shifts.values()],
      invoices: [...invoices.values()],
      expenses: [...expenses.values()],
    });
  }

  submitPastFormBs(history, today);
  return history.data;
}
