import { sumBy } from 'es-toolkit';
import * as z from 'zod';
import type { IsoDate } from '../core/dates';
import {
  createMilesInput,
  createOptionalInput,
  createTextInput,
  createWholeNumberInput,
  dateInput,
  penceInput,
  positivePenceInput,
  timeInput,
} from '../core/inputFields';
import { MINUTES_PER_DAY } from '../core/times';
import { TEXT_LIMITS } from '../records/fields';
import { MAX_ONE_WAY_MILES } from '../records/practice';
import { MAX_MILEAGE_RATE_PENCE } from '../records/profile';
import { MAX_EXTRAS_PER_SHIFT } from '../records/shift';
import { calculateShiftAmounts } from './amounts';
import { CLOCK_CHANGE_BILLINGS, getBilledClockChangeMinutes } from './clockChange';
import { detectClockChangeMinutes, getRotaMinutes, getWorkedMinutes, hasPositiveLength } from './duration';
import { findClockChangeDate, findScheduleProblem } from './saveShift';

function defaultToZero(input: z.ZodType<number, string>) {
  return createOptionalInput(input).transform(value => value ?? 0);
}

export const shiftExtraFormSchema = z.object({
  description: createTextInput(TEXT_LIMITS.description).min(1, 'Say what this extra is for'),
  kind: z.enum(['fee', 'expense']),
  amountPence: positivePenceInput,
});

export const cancellationFormSchema = z.object({ feePence: defaultToZero(penceInput) });

const pricingSchema = z.object({
  date: dateInput,
  start: timeInput,
  end: timeInput,
  breakMinutes: defaultToZero(createWholeNumberInput(0, MINUTES_PER_DAY)),
  clockChangeBilling: z.enum(CLOCK_CHANGE_BILLINGS).nullable(),
  rateType: z.enum(['hourly', 'session']),
  ratePence: penceInput,
  claimMileage: z.boolean(),
  roundTripMiles: defaultToZero(createMilesInput(MAX_ONE_WAY_MILES * 2)),
  mileageRatePence: createWholeNumberInput(0, MAX_MILEAGE_RATE_PENCE),
  extras: z.array(shiftExtraFormSchema).max(MAX_EXTRAS_PER_SHIFT),
});

export const shiftFormSchema = pricingSchema
  .extend({
    practiceId: z.string().min(1, 'Choose a practice'),
    claimTaxMileage: z.boolean(),
    notes: createTextInput(TEXT_LIMITS.notes),
    repeat: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('never') }),
      z.object({ kind: z.enum(['weekly', 'fortnightly']), untilDate: dateInput }),
      z.object({ kind: z.literal('dates'), dates: z.array(dateInput) }),
    ]),
  })
  .transform((input, context) => {
    const problem = findScheduleProblem(input);
    if (problem) context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
    return input;
  });

export type ShiftFormValues = z.input<typeof shiftFormSchema>;
export type ShiftExtraFormValues = z.input<typeof shiftExtraFormSchema>;

export interface ShiftPreview {
  workedMinutes: number;
  payPence: number;
  mileagePence: number;
  extrasPence: number;
  totalPence: number;
}

/** Returns what saving `values` would store for its own date, or null while they do not determine an amount. */
export function previewShift(values: ShiftFormValues): ShiftPreview | null {
  const input = pricingSchema.safeParse(values).data;
  if (!input) return null;
  const terms = { ...input, clockChangeMinutes: getBilledClockChangeMinutes(input, input.clockChangeBilling) };
  if (!hasPositiveLength(terms)) return null;
  const { payPence, mileagePence } = calculateShiftAmounts(terms);
  const extrasPence = sumBy(input.extras, extra => extra.amountPence);
  const totalPence = payPence + mileagePence + extrasPence;
  return { workedMinutes: getWorkedMinutes(terms), payPence, mileagePence, extrasPence, totalPence };
}

const timesSchema = pricingSchema.pick({ date: true, start: true, end: true });

/** Returns the first occurrence that needs the clock-change question, with its two lengths before any break. */
export function describeClockChange(
  values: ShiftFormValues,
): { date: IsoDate; rotaMinutes: number; workedMinutes: number } | null {
  const date = timesSchema.safeParse(values).success ? findClockChangeDate(values) : undefined;
  if (!date) return null;
  const rotaMinutes = getRotaMinutes(values);
  return { date, rotaMinutes, workedMinutes: rotaMinutes + detectClockChangeMinutes({ ...values, date }) };
}
