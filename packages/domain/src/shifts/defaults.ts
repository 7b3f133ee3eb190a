import { createRecordFields, type ActionContext } from '../actions/action';
import type { IsoDate } from '../core/dates';
import { groupByKey } from '../core/groupByKey';
import { memoizeByReference } from '../core/memoizeByReference';
import type { AccountData } from '../records/accountData';
import type { Practice } from '../records/practice';
import type { RateType, Shift } from '../records/shift';
import { calculateShiftAmounts } from './amounts';
import { formatTimeRange, type DatedTimeRange, type TimeRange } from './duration';
import { listPracticeShifts, listShiftsOnDate } from './indexes';

const RECENT_SHIFT_COUNT = 20;

type ShiftPattern = Pick<Shift, 'start' | 'end' | 'breakMinutes' | 'rateType'>;
export type MileageClaims = Pick<Shift, 'claimMileage' | 'claimTaxMileage'>;

const NO_MILEAGE_CLAIMS: MileageClaims = { claimMileage: false, claimTaxMileage: false };

const selectRecentShifts = memoizeByReference((practiceShifts: readonly Shift[]) =>
  practiceShifts
    .filter(shift => shift.status !== 'draft')
    .slice(-RECENT_SHIFT_COUNT)
    .reverse(),
);

/** Returns the practice's last confirmed shifts, latest first. */
function listRecentShifts(data: AccountData, practiceId: string): readonly Shift[] {
  return selectRecentShifts(listPracticeShifts(data.shifts, practiceId));
}

/** Returns the distinct times of the practice's recent shifts, most frequent first and then latest first. */
export function listUsualPatterns(data: AccountData, practiceId: string): ShiftPattern[] {
  return [...groupByKey(listRecentShifts(data, practiceId), formatTimeRange).values()]
    .sort((left, right) => right.length - left.length)
    .flatMap(group => group.slice(0, 1))
    .map(({ start, end, breakMinutes, rateType }) => ({ start, end, breakMinutes, rateType }));
}

/** Returns the practice's rate for `rateType`, or failing that the last such rate charged there. */
export function findDefaultRatePence(data: AccountData, practice: Practice, rateType: RateType): number | null {
  const practiceRatePence = rateType === 'hourly' ? practice.hourlyRatePence : practice.sessionRatePence;
  return (
    practiceRatePence ??
    listRecentShifts(data, practice.id).find(shift => shift.rateType === rateType)?.ratePence ??
    null
  );
}

export function findUsualPattern(
  data: AccountData,
  practiceId: string,
  { start, end }: TimeRange,
): ShiftPattern | undefined {
  return listUsualPatterns(data, practiceId).find(pattern => pattern.start === start && pattern.end === end);
}

function getUsualRateType(data: AccountData, practice: Practice): RateType {
  const hasOnlySessionRate = practice.hourlyRatePence === null && practice.sessionRatePence !== null;
  return listUsualPatterns(data, practice.id)[0]?.rateType ?? (hasOnlySessionRate ? 'session' : 'hourly');
}

/** Returns the break and rate type last used with these times at the practice, or no break and its usual rate type. */
export function getDefaultPattern(data: AccountData, practice: Practice, { start, end }: TimeRange): ShiftPattern {
  const usualPattern = findUsualPattern(data, practice.id, { start, end });
  return usualPattern ?? { start, end, breakMinutes: 0, rateType: getUsualRateType(data, practice) };
}

/** True when another uncancelled shift already takes the user to the practice on `date`. */
export function isSecondShift(data: AccountData, practiceId: string, date: IsoDate, shiftId?: string): boolean {
  return listShiftsOnDate(data.shifts, date).some(
    shift => shift.practiceId === practiceId && shift.id !== shiftId && !shift.cancelled,
  );
}

/**
 * Repeats the claims of the last day with a journey to the practice. Without one, miles are billed but not
 * claimed for tax, because only the user knows whether the practice is a regular workplace.
 */
export function getDefaultMileageClaims(data: AccountData, practice: Practice, isSecond: boolean): MileageClaims {
  if (isSecond || practice.oneWayMiles === 0) return NO_MILEAGE_CLAIMS;
  const journeys = listRecentShifts(data, practice.id).filter(shift => shift.roundTripMiles > 0);
  const lastDayShifts = journeys.filter(shift => shift.date === journeys[0]?.date);
  return {
    claimMileage: lastDayShifts.length === 0 || lastDayShifts.some(shift => shift.claimMileage),
    claimTaxMileage: lastDayShifts.some(shift => shift.claimTaxMileage),
  };
}

export function getDefaultMileageTerms(data: AccountData, practice: Practice) {
  return { roundTripMiles: practice.oneWayMiles * 2, mileageRatePence: data.profile.mileagePence };
}

export interface DraftShiftInput extends DatedTimeRange {
  id: string;
  practice: Practice;
  calendarEventId: string | null;
  notes: string;
}

/**
 * Builds a draft from its practice's defaults for each of `inputs`, in order. Only the first shift at a practice
 * on a day gets mileage. `ratePence` is 0 where no rate is known.
 * @throws RangeError when an input's `start` equals its `end`.
 */
export function createDraftShifts(
  data: AccountData,
  inputs: readonly DraftShiftInput[],
  context: ActionContext,
): Shift[] {
  const journeyKeys = new Set<string>();
  return inputs.map(({ id, practice, date, start, end, calendarEventId, notes }) => {
    const journeyKey = `${practice.id} ${date}`;
    const isSecond = journeyKeys.has(journeyKey) || isSecondShift(data, practice.id, date);
    journeyKeys.add(journeyKey);
    const pattern = getDefaultPattern(data, practice, { start, end });
    const terms = {
      ...pattern,
      ...getDefaultMileageTerms(data, practice),
      ...getDefaultMileageClaims(data, practice, isSecond),
      ratePence: findDefaultRatePence(data, practice, pattern.rateType) ?? 0,
    };
    return {
      ...createRecordFields(data, context, id),
      ...terms,
      ...calculateShiftAmounts(terms),
      practiceId: practice.id,
      date,
      clockChangeMinutes: 0,
      notes,
      extras: [],
      cancelled: false,
      cancellationFeePence: 0,
      status: 'draft',
      invoiceId: null,
      calendarEventId,
    };
  });
}
