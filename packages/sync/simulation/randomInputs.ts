import * as domain from '@locumfolio/domain';
import type { AccountData, ActionContext, Invoice, Shift, ShiftInput } from '@locumfolio/domain';
import { createTestPractice } from '@locumfolio/domain/testing';
import { groupBy, omit } from 'es-toolkit';
import type { EngineSnapshot } from '../src';
import type { Random } from './Random';

export interface ActionEnvironment extends Pick<EngineSnapshot, 'conflicts' | 'flaggedIds'> {
  data: AccountData;
  random: Random;
  context: ActionContext;
  /** The records that this device has deleted, as they were, for Undo. */
  deletedRecords: { shifts: Shift[]; expenses: domain.Expense[] };
}

/** Returns text that no other edit has, which lets the history tell every edit apart. */
export const createText = ({ context }: ActionEnvironment) => context.createId();
export const pickDate = ({ random }: ActionEnvironment) => domain.addDays('2026-12-01', random.nextInteger(0, 30));

export function pickPracticeId({ data, random }: ActionEnvironment) {
  return random.pickItem(data.practices.keys()) ?? '';
}

export function pickShiftId({ data, random }: ActionEnvironment) {
  return random.pickItem([...data.shifts.values()].filter(shift => !domain.isShiftReadOnly(shift)))?.id ?? '';
}

export function pickInvoice(
  { data, random }: ActionEnvironment,
  isEligible: (invoice: Invoice) => boolean = domain.isInvoiceUnpaid,
) {
  return random.pickItem([...data.invoices.values()].filter(isEligible));
}

export const pickInvoiceId = (env: ActionEnvironment) => ({ invoiceId: pickInvoice(env)?.id ?? '' });
export const pickUnpaidIds = ({ data, random }: ActionEnvironment) =>
  random.pickSubset([...data.invoices.values()].filter(domain.isInvoiceUnpaid).map(({ id }) => id));

export function createShiftInput(env: ActionEnvironment): ShiftInput {
  const { random } = env;
  return {
    practiceId: pickPracticeId(env),
    date: pickDate(env),
    start: '09:00',
    end: '13:10',
    breakMinutes: 0,
    rateType: random.nextBoolean() ? 'hourly' : 'session',
    ratePence: random.nextInteger(8000, 12_000),
    claimMileage: random.nextBoolean(),
    claimTaxMileage: false,
    roundTripMiles: 8.7,
    mileageRatePence: 45,
    notes: createText(env),
    clockChangeBilling: null,
    extras: random.nextBoolean(0.3) ? [{ description: 'Home visit', kind: 'fee', amountPence: 2500 }] : [],
    repeat: { kind: 'never' },
  };
}

export function createPracticeDetails(env: ActionEnvironment) {
  const storedFields = ['id', 'userId', 'updatedAt', 'revision', 'deleted', 'archived', 'colorIndex'] as const;
  return omit(createTestPractice({ name: createText(env), pensionable: true }), storedFields);
}

export function createExpenseFields(env: ActionEnvironment) {
  const amountPence = env.random.nextInteger(1, 9999);
  const description = createText(env);
  return {
    date: pickDate(env),
    amountPence,
    category: 'other' as const,
    travelType: null,
    description,
    receiptPath: null,
  };
}

export function listInvoiceRequests({ data, random }: ActionEnvironment) {
  const shiftsByPractice = groupBy([...domain.listInvoiceableShifts(data.shifts)], shift => shift.practiceId);
  return Object.values(shiftsByPractice).map(shifts => ({ shiftIds: random.pickSubset(shifts).map(({ id }) => id) }));
}
