import * as z from 'zod';
import { MINUTES_PER_DAY } from '../core/times';
import {
  dateField,
  descriptionField,
  externalIdField,
  idField,
  ownedFields,
  penceField,
  TEXT_LIMITS,
  timeField,
} from './fields';
import { MAX_ONE_WAY_MILES } from './practice';
import { MAX_MILEAGE_RATE_PENCE } from './profile';

export const SHIFT_STATUSES = ['draft', 'logged', 'invoiced', 'paid'] as const;
export const MAX_EXTRAS_PER_SHIFT = 20;

export const shiftExtraSchema = z.strictObject({
  id: idField,
  description: descriptionField.min(1),
  /** A fee is pay for work and is pensionable; an expense is a reimbursed cost and is not. */
  kind: z.enum(['fee', 'expense']),
  amountPence: penceField,
});

export const shiftSchema = z.strictObject({
  ...ownedFields,
  practiceId: idField,
  date: dateField,
  start: timeField,
  end: timeField,
  breakMinutes: z.int().min(0).max(MINUTES_PER_DAY),
  /** Added to the rota length when the user bills hours worked across a UK clock change. */
  clockChangeMinutes: z.literal([0, 60, -60]),
  rateType: z.enum(['hourly', 'session']),
  ratePence: penceField,
  /** Whether the practice is billed for `roundTripMiles`. */
  claimMileage: z.boolean(),
  /** Whether `roundTripMiles` counts towards the HMRC mileage allowance. */
  claimTaxMileage: z.boolean(),
  roundTripMiles: z
    .number()
    .min(0)
    .max(MAX_ONE_WAY_MILES * 2),
  mileageRatePence: z.int().min(0).max(MAX_MILEAGE_RATE_PENCE),
  notes: z.string().max(TEXT_LIMITS.notes),
  payPence: penceField,
  mileagePence: penceField,
  extras: z.array(shiftExtraSchema).max(MAX_EXTRAS_PER_SHIFT),
  /** A cancelled shift keeps its other amounts, for reinstatement, but earns only `cancellationFeePence`. */
  cancelled: z.boolean(),
  cancellationFeePence: penceField,
  status: z.enum(SHIFT_STATUSES),
  invoiceId: idField.nullable(),
  calendarEventId: externalIdField.nullable(),
});

export type Shift = z.infer<typeof shiftSchema>;
export type ShiftExtra = z.infer<typeof shiftExtraSchema>;
export type ShiftStatus = Shift['status'];
export type RateType = Shift['rateType'];

/** Returns what `shift` bills: pay, mileage and extras, or only the fee if it was cancelled. */
export function getShiftTotalPence(shift: Shift): number {
  if (shift.cancelled) return shift.cancellationFeePence;
  return shift.extras.reduce((total, extra) => total + extra.amountPence, shift.payPence + shift.mileagePence);
}
