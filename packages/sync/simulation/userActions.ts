import * as domain from '@locumfolio/domain';
import type { Action, ActionResult } from '@locumfolio/domain';
import { range } from 'es-toolkit';
import { keepImportsAsManual, restoreConflict } from '../src';
import {
  createExpenseFields,
  createPracticeDetails,
  createShiftInput,
  createText,
  listInvoiceRequests,
  pickDate,
  pickInvoice,
  pickInvoiceId,
  pickPracticeId,
  pickShiftId,
  pickUnpaidIds,
  type ActionEnvironment,
} from './randomInputs';

/** Returns undefined when the device has no record to act on. */
type UserAction = (env: ActionEnvironment) => ActionResult<unknown> | undefined;

// Every device draws from the same few statement rows and calendar events, so their imports overlap.
const createTransactions = (description: string, amountPence: number) =>
  domain.addImportHashes(
    range(3).map(index => ({ date: '2027-01-05', amountPence: amountPence * (index + 1), description })),
  );
const DEBITS = createTransactions('Car park', 480);
export const CREDITS = createTransactions('Surgery', 15_000);
const EVENT_DATES = ['2026-11-02', '2026-11-03', '2026-11-04'];

function runWithInput<Input, Value>(env: ActionEnvironment, action: Action<Input, Value>, input: Input | undefined) {
  return input === undefined ? undefined : domain.runAction(action, env.data, input, env.context);
}

function reissueInvoice(env: ActionEnvironment) {
  const invoice = pickInvoice(env, candidate => domain.canReissueInvoice(env.data.shifts, candidate));
  if (!invoice) return undefined;
  const shiftIds = env.random.pickSubset(invoice.shiftIds);
  const corrections = shiftIds
    .filter(() => env.random.nextBoolean(0.3))
    .map(shiftId => ({ ...createShiftInput(env), shiftId, practiceId: invoice.practiceId }));
  return runWithInput(env, domain.reissueInvoice, { invoiceId: invoice.id, shiftIds, corrections });
}

function importCalendar(env: ActionEnvironment) {
  const practice = env.data.practices.get(pickPracticeId(env)) ?? null;
  const rows = env.random.pickSubset(EVENT_DATES).map(date => {
    const times = { startTime: '09:00', endTime: '13:00', isAllDay: false };
    const event = { id: `event/${date}`, title: createText(env), location: '', date, ...times };
    return { event, practice, start: times.startTime, end: times.endTime, needsTimes: false, existingShift: null };
  });
  return runWithInput(env, domain.importCalendarEvents, { rows });
}

function undoDeleteShift(env: ActionEnvironment) {
  const shift = env.deletedRecords.shifts.at(-1);
  return runWithInput(env, domain.undoDeleteShift, shift && { shift });
}

function recordCredit(env: ActionEnvironment) {
  const credit = env.random.pickItem(CREDITS);
  return runWithInput(env, domain.recordCreditPayment, credit && { credit, invoiceIds: pickUnpaidIds(env) });
}

function pickFormBMonth({ data, random }: ActionEnvironment) {
  return { month: random.pickItem(domain.listFormBs(data))?.month ?? '2026-12' };
}

/** The real domain actions, each with its relative frequency. */
export const USER_ACTIONS: Record<string, [weight: number, action: UserAction]> = {
  addShift: [3, env => runWithInput(env, domain.saveShift, createShiftInput(env))],
  addRepeatingShift: [
    1,
    env =>
      runWithInput(env, domain.saveShift, {
        ...createShiftInput(env),
        repeat: { kind: 'dates', dates: [pickDate(env), pickDate(env)] },
      }),
  ],
  editShift: [5, env => runWithInput(env, domain.saveShift, { ...createShiftInput(env), shiftId: pickShiftId(env) })],
  deleteShift: [2, env => runWithInput(env, domain.deleteShift, { shiftId: pickShiftId(env) })],
  undoDeleteShift: [1, undoDeleteShift],
  cancelShift: [
    1,
    env =>
      runWithInput(env, domain.cancelShift, { shiftId: pickShiftId(env), feePence: env.random.nextInteger(0, 9000) }),
  ],
  reinstateShift: [1, env => runWithInput(env, domain.reinstateShift, { shiftId: pickShiftId(env) })],
  importCalendar: [2, importCalendar],
  confirmDrafts: [1, env => runWithInput(env, domain.confirmDraftShifts, { shiftIds: [...env.data.shifts.keys()] })],
  addPractice: [1, env => runWithInput(env, domain.savePractice, createPracticeDetails(env))],
  editPractice: [
    1,
    env => runWithInput(env, domain.savePractice, { ...createPracticeDetails(env), practiceId: pickPracticeId(env) }),
  ],
  archivePractice: [
    1,
    env =>
      runWithInput(env, env.random.nextBoolean() ? domain.archivePractice : domain.restorePractice, {
        practiceId: pickPracticeId(env),
      }),
  ],
  deletePractice: [3, env => runWithInput(env, domain.deletePractice, { practiceId: pickPracticeId(env) })],
  createInvoice: [5, env => runWithInput(env, domain.createInvoice, env.random.pickItem(listInvoiceRequests(env)))],
  invoiceAll: [1, env => runWithInput(env, domain.createInvoices, { requests: listInvoiceRequests(env) })],
  markSent: [2, env => runWithInput(env, domain.markInvoiceSent, pickInvoiceId(env))],
  markShared: [1, env => runWithInput(env, domain.markInvoiceShared, pickInvoiceId(env))],
  chaseInvoice: [1, env => runWithInput(env, domain.recordInvoiceChase, pickInvoiceId(env))],
  changeDueDate: [
    1,
    env =>
      runWithInput(env, domain.setInvoiceDueDate, {
        ...pickInvoiceId(env),
        dueDate: domain.addDays('2027-03-01', env.random.nextInteger(0, 999)),
      }),
  ],
  markPaid: [3, env => runWithInput(env, domain.markInvoicePaid, { ...pickInvoiceId(env), date: pickDate(env) })],
  recordPayment: [
    3,
    env =>
      runWithInput(env, domain.recordPayment, {
        invoiceIds: pickUnpaidIds(env),
        amountPence: env.random.nextInteger(1, 40_000),
        date: pickDate(env),
      }),
  ],
  recordCredit: [3, recordCredit],
  removePayment: [
    1,
    env =>
      runWithInput(env, domain.removePayments, {
        paymentIds: [env.random.pickItem(domain.listReceivedPayments(env.data.invoices))?.payment.id ?? ''],
      }),
  ],
  movePayment: [
    3,
    env =>
      runWithInput(env, domain.movePayment, {
        ...pickInvoiceId(env),
        paymentId: env.random.pickItem(domain.listPaymentsOnVoidInvoices(env.data.invoices))?.payment.id ?? '',
      }),
  ],
  voidInvoice: [
    2,
    env =>
      runWithInput(env, domain.voidInvoice, {
        invoiceId: pickInvoice(env, ({ status }) => status !== 'void')?.id ?? '',
      }),
  ],
  reissueInvoice: [3, reissueInvoice],
  addExpense: [1, env => runWithInput(env, domain.saveExpense, createExpenseFields(env))],
  editExpense: [
    3,
    env =>
      runWithInput(env, domain.saveExpense, {
        ...createExpenseFields(env),
        expenseId: env.random.pickItem(env.data.expenses.keys()),
      }),
  ],
  deleteExpenses: [
    1,
    env =>
      runWithInput(env, domain.deleteExpenses, { expenseIds: env.random.pickSubset([...env.data.expenses.keys()]) }),
  ],
  undoDeleteExpense: [1, env => runWithInput(env, domain.restoreExpenses, env.deletedRecords.expenses.slice(-1))],
  importStatement: [
    2,
    env =>
      runWithInput(env, domain.importExpenses, {
        rows: env.random.pickSubset(DEBITS).map(debit => ({ ...debit, category: 'other' as const, travelType: null })),
      }),
  ],
  keepImportsAsManual: [1, env => runWithInput(env, keepImportsAsManual, env)],
  submitFormB: [
    2,
    env =>
      runWithInput(env, domain.submitFormB, {
        ...pickFormBMonth(env),
        additionalContributionsPence: 0,
        paymentReference: createText(env),
      }),
  ],
  reopenFormB: [1, env => runWithInput(env, domain.reopenFormB, pickFormBMonth(env))],
  payFormB: [
    1,
    env => runWithInput(env, domain.setFormBPaidDate, { ...pickFormBMonth(env), paidDate: env.context.today }),
  ],
  editProfile: [
    2,
    env =>
      runWithInput(
        env,
        domain.updateProfile,
        env.random.nextBoolean() ? { payee: createText(env) } : { address: createText(env) },
      ),
  ],
  setInvoiceCounter: [
    1,
    env => runWithInput(env, domain.updateProfile, { nextInvoiceNumber: env.random.nextInteger(1, 5) }),
  ],
  setNotification: [
    1,
    env =>
      runWithInput(env, domain.setNotificationPref, {
        kind: 'shiftReminder',
        isEnabled: !env.data.prefs.shiftReminder,
      }),
  ],
  restoreConflict: [2, env => runWithInput(env, restoreConflict, env.random.pickItem(env.conflicts))],
};
