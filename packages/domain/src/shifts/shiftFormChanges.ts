// Edits in the shift editor that carry other fields with them. Each returns only the fields that it sets.
import { omit } from 'es-toolkit';
import type { IsoDate } from '../core/dates';
import { formatPenceAsDecimal } from '../core/money';
import type { AccountData } from '../records/accountData';
import type { Practice } from '../records/practice';
import type { RateType, Shift } from '../records/shift';
import { findUsualPattern, getDefaultMileageClaims, isSecondShift } from './defaults';
import type { TimeRange } from './duration';
import type { ShiftFormValues } from './shiftForm';
import { getDefaultRateText, getPracticeFormValues } from './shiftFormValues';

type FormChanges = Partial<ShiftFormValues>;

interface ShiftEditorState {
  data: AccountData;
  values: ShiftFormValues;
  /** Absent for a new shift. */
  shift?: Shift;
}

/** Takes the new practice's rate and mileage, and its usual times unless the user has chosen their own. */
export function getPracticeChanges(
  { data, values, shift }: ShiftEditorState,
  practice: Practice,
  { hasOwnTimes }: { hasOwnTimes: boolean },
): FormChanges {
  const range = hasOwnTimes ? values : undefined;
  const changes = getPracticeFormValues(data, practice, { date: values.date, shiftId: shift?.id, range });
  const ratePence =
    changes.ratePence === '' && changes.rateType === values.rateType ? values.ratePence : changes.ratePence;
  return { ...(hasOwnTimes ? omit(changes, ['breakMinutes']) : changes), ratePence };
}

/** Resets a new shift's mileage when the date makes it, or stops it being, the second at its practice that day. */
export function getDateChanges({ data, values, shift }: ShiftEditorState, date: IsoDate): FormChanges {
  const practice = data.practices.get(values.practiceId);
  if (shift || !practice) return { date };
  const isSecond = isSecondShift(data, practice.id, date);
  if (isSecond === isSecondShift(data, practice.id, values.date)) return { date };
  return { date, ...getDefaultMileageClaims(data, practice, isSecond) };
}

/** Takes the practice's rate for `rateType`. Returning to a saved shift's own rate type restores its own rate. */
export function getRateTypeChanges({ data, values, shift }: ShiftEditorState, rateType: RateType): FormChanges {
  if (rateType === values.rateType) return {};
  if (shift?.rateType === rateType && shift.practiceId === values.practiceId && shift.ratePence > 0) {
    return { rateType, ratePence: formatPenceAsDecimal(shift.ratePence) };
  }
  const practice = data.practices.get(values.practiceId);
  return { rateType, ratePence: practice ? getDefaultRateText(data, practice, rateType) : '' };
}

/** Sets the times, with the break and rate type that the practice's recent shifts had at those times. */
export function getPresetChanges(state: ShiftEditorState, { start, end }: TimeRange): FormChanges {
  const pattern = findUsualPattern(state.data, state.values.practiceId, { start, end });
  return {
    start,
    end,
    breakMinutes: String(pattern?.breakMinutes ?? 0),
    ...(pattern && getRateTypeChanges(state, pattern.rateType)),
  };
}
