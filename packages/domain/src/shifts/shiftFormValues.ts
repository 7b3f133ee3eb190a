import type { IsoDate } from '../core/dates';
import { formatPenceAsDecimal } from '../core/money';
import { convertTimeToMinutes } from '../core/times';
import type { AccountData } from '../records/accountData';
import type { Practice } from '../records/practice';
import type { RateType, Shift } from '../records/shift';
import { getClockChangeBilling } from './clockChange';
import {
  findDefaultRatePence,
  getDefaultMileageClaims,
  getDefaultMileageTerms,
  getDefaultPattern,
  isSecondShift,
  listUsualPatterns,
} from './defaults';
import { formatTimeRange, type TimeRange } from './duration';
import type { ShiftFormValues } from './shiftForm';

const USUAL_PRESET_COUNT = 2;
const SIMILAR_TIME_MINUTES = 60;

interface TimePreset extends TimeRange {
  label: string;
}

const MORNING: TimePreset = { label: 'Morning', start: '09:00', end: '13:00' };
const STANDARD_PRESETS: TimePreset[] = [
  MORNING,
  { label: 'Afternoon', start: '14:00', end: '18:00' },
  { label: 'All day', start: '09:00', end: '18:00' },
];

function areSimilar(left: TimeRange, right: TimeRange): boolean {
  return (['start', 'end'] as const).every(
    bound => Math.abs(convertTimeToMinutes(left[bound]) - convertTimeToMinutes(right[bound])) <= SIMILAR_TIME_MINUTES,
  );
}

/** Returns the practice's usual times, then the standard ones that none of those resembles. */
export function listTimePresets(data: AccountData, practiceId: string): TimePreset[] {
  const usualPresets = listUsualPatterns(data, practiceId)
    .slice(0, USUAL_PRESET_COUNT)
    .map(({ start, end }, index) => ({
      label: `${index === 0 ? 'Usual ' : ''}${formatTimeRange({ start, end })}`,
      start,
      end,
    }));
  const standardPresets = STANDARD_PRESETS.filter(preset => !usualPresets.some(usual => areSimilar(usual, preset)));
  return [...usualPresets, ...standardPresets];
}

export function getDefaultRateText(data: AccountData, practice: Practice, rateType: RateType): string {
  const ratePence = findDefaultRatePence(data, practice, rateType);
  return ratePence === null ? '' : formatPenceAsDecimal(ratePence);
}

/** Returns the form values that follow from a practice and a date, at `range` or else the practice's usual times. */
export function getPracticeFormValues(
  data: AccountData,
  practice: Practice,
  { date, shiftId, range }: { date: IsoDate; shiftId?: string; range?: TimeRange },
) {
  const pattern = getDefaultPattern(data, practice, range ?? listUsualPatterns(data, practice.id)[0] ?? MORNING);
  return {
    ...pattern,
    ...getDefaultMileageClaims(data, practice, isSecondShift(data, practice.id, date, shiftId)),
    practiceId: practice.id,
    breakMinutes: String(pattern.breakMinutes),
    ratePence: getDefaultRateText(data, practice, pattern.rateType),
    roundTripMiles: String(getDefaultMileageTerms(data, practice).roundTripMiles),
  } satisfies Partial<ShiftFormValues>;
}

export function createShiftFormValues(data: AccountData, date: IsoDate, practice?: Practice): ShiftFormValues {
  return {
    practiceId: '',
    date,
    start: MORNING.start,
    end: MORNING.end,
    breakMinutes: '0',
    clockChangeBilling: null,
    rateType: 'hourly',
    ratePence: '',
    claimMileage: false,
    claimTaxMileage: false,
    roundTripMiles: '0',
    mileageRatePence: String(data.profile.mileagePence),
    extras: [],
    notes: '',
    repeat: { kind: 'never' },
    ...(practice && getPracticeFormValues(data, practice, { date })),
  };
}

/** Takes every rate from `shift`, except that a draft without one takes its practice's current rate. */
export function convertShiftToFormValues(data: AccountData, shift: Shift): ShiftFormValues {
  const { practiceId, date, start, end, rateType, claimMileage, claimTaxMileage, notes } = shift;
  const practice = data.practices.get(practiceId);
  const isRateMissing = shift.status === 'draft' && shift.ratePence === 0;
  return {
    practiceId,
    date,
    start,
    end,
    breakMinutes: String(shift.breakMinutes),
    clockChangeBilling: getClockChangeBilling(shift),
    rateType,
    ratePence:
      isRateMissing && practice ? getDefaultRateText(data, practice, rateType) : formatPenceAsDecimal(shift.ratePence),
    claimMileage,
    claimTaxMileage,
    roundTripMiles: String(shift.roundTripMiles),
    mileageRatePence: String(shift.mileageRatePence),
    extras: shift.extras.map(({ description, kind, amountPence }) => ({
      description,
      kind,
      amountPence: formatPenceAsDecimal(amountPence),
    })),
    notes,
    repeat: { kind: 'never' },
  };
}

/** Copies `shift` to `date`, where the clock-change question and the second-shift rule apply afresh. */
export function duplicateShiftFormValues(data: AccountData, shift: Shift, date: IsoDate): ShiftFormValues {
  const practice = data.practices.get(shift.practiceId);
  return {
    ...convertShiftToFormValues(data, shift),
    ...(practice && getDefaultMileageClaims(data, practice, isSecondShift(data, practice.id, date))),
    date,
    clockChangeBilling: null,
  };
}
