import { acceptChanges, createRecordFields, rejectAction, rejectInput, type Action } from '../actions/action';
import type { IsoDate } from '../core/dates';
import type { AccountData } from '../records/accountData';
import type { Practice } from '../records/practice';
import type { Shift, ShiftExtra } from '../records/shift';
import { calculateShiftAmounts } from './amounts';
import { getBilledClockChangeMinutes, isAffectedByClockChange, type ClockChangeBilling } from './clockChange';
import { getDefaultMileageClaims, isSecondShift, type MileageClaims } from './defaults';
import { getRotaMinutes, hasPositiveLength } from './duration';
import { findRepeatProblem, listRepeatDates, type ShiftRepeat } from './repeats';
import { isShiftReadOnly, SHIFT_MISSING_MESSAGE, SHIFT_READ_ONLY_MESSAGE } from './shiftActions';

export interface ShiftInput extends Pick<
  Shift,
  | 'practiceId'
  | 'date'
  | 'start'
  | 'end'
  | 'breakMinutes'
  | 'rateType'
  | 'ratePence'
  | 'claimMileage'
  | 'claimTaxMileage'
  | 'roundTripMiles'
  | 'mileageRatePence'
  | 'notes'
> {
  /** Absent for a new shift. */
  shiftId?: string;
  /** Null until the user has answered. Applies to each occurrence that spans a clock change. */
  clockChangeBilling: ClockChangeBilling | null;
  extras: Omit<ShiftExtra, 'id'>[];
  repeat: ShiftRepeat;
}

type ScheduleInput = Pick<
  ShiftInput,
  'date' | 'start' | 'end' | 'breakMinutes' | 'rateType' | 'clockChangeBilling' | 'repeat'
>;

export function listOccurrenceDates({ date, repeat }: Pick<ShiftInput, 'date' | 'repeat'>): IsoDate[] {
  return [date, ...listRepeatDates(date, repeat)];
}

/** Returns the first occurrence date for which the user must choose between rota hours and hours worked. */
export function findClockChangeDate(
  input: Pick<ShiftInput, 'date' | 'start' | 'end' | 'rateType' | 'repeat'>,
): IsoDate | undefined {
  return listOccurrenceDates(input).find(date => isAffectedByClockChange({ ...input, date }));
}

/** Checks the rules that involve several fields. The form and the action share it. */
export function findScheduleProblem(input: ScheduleInput): { field: keyof ScheduleInput; message: string } | null {
  if (getRotaMinutes(input) === 0)
    return { field: 'end', message: 'The end time must be different from the start time' };
  const repeatProblem = findRepeatProblem(input.date, input.repeat);
  if (repeatProblem) return { field: 'repeat', message: repeatProblem };
  if (input.clockChangeBilling === null && findClockChangeDate(input)) {
    return { field: 'clockChangeBilling', message: 'Choose which hours to bill' };
  }
  const hasWorkOnEveryDate = listOccurrenceDates(input).every(date =>
    hasPositiveLength({
      ...input,
      clockChangeMinutes: getBilledClockChangeMinutes({ ...input, date }, input.clockChangeBilling),
    }),
  );
  return hasWorkOnEveryDate ? null : { field: 'breakMinutes', message: 'The break must be shorter than the shift' };
}

/** The user's claims carry over to dates in the same position: first visit of the day, or a later one. */
function getMileageClaims(data: AccountData, practice: Practice, input: ShiftInput, date: IsoDate): MileageClaims {
  const isSecond = isSecondShift(data, practice.id, date, input.shiftId);
  if (isSecond !== isSecondShift(data, practice.id, input.date, input.shiftId)) {
    return getDefaultMileageClaims(data, practice, isSecond);
  }
  return { claimMileage: input.claimMileage, claimTaxMileage: input.claimTaxMileage };
}

/**
 * Creates or edits a shift, and creates its repeats. Amounts follow only from `input`, so a change to the
 * practice's or the profile's rates never reaches a saved shift. The value lists the shift, then its repeats.
 */
export const saveShift: Action<ShiftInput, Shift[]> = (data, input, context) => {
  const { shiftId, clockChangeBilling, extras, repeat, ...fields } = input;
  const existingShift = shiftId === undefined ? undefined : data.shifts.get(shiftId);
  if (shiftId !== undefined && !existingShift) return rejectAction(SHIFT_MISSING_MESSAGE);
  if (existingShift && isShiftReadOnly(existingShift)) return rejectAction(SHIFT_READ_ONLY_MESSAGE);
  const practice = data.practices.get(input.practiceId);
  if (!practice) return rejectInput('practiceId', 'Choose a practice');
  const problem = findScheduleProblem(input);
  if (problem) return rejectInput(problem.field, problem.message);

  const shifts = listOccurrenceDates(input).map((date): Shift => {
    const previousShift = date === input.date ? existingShift : undefined;
    const terms = {
      ...fields,
      ...getMileageClaims(data, practice, input, date),
      date,
      clockChangeMinutes: getBilledClockChangeMinutes({ ...fields, date }, clockChangeBilling),
    };
    return {
      ...(previousShift ?? {
        ...createRecordFields(data, context),
        cancelled: false,
        cancellationFeePence: 0,
        invoiceId: null,
        calendarEventId: null,
      }),
      ...terms,
      ...calculateShiftAmounts(terms),
      extras: extras.map((extra, index) => ({ ...extra, id: previousShift?.extras[index]?.id ?? context.createId() })),
      status: 'logged',
    };
  });
  return acceptChanges({ shifts }, shifts);
};
