import { sumBy } from 'es-toolkit';
import { divideRoundingHalfUp } from '../core/money';
import { getShiftTotalPence, type RateType, type Shift } from '../records/shift';
import { getWorkedMinutes, hasPositiveLength, type WorkedTime } from './duration';

// Miles are scaled to an integer before multiplying, because 8.7 * 45 is 391.49999999999994 in floating point.
export const MILE_SCALE = 1_000_000;

export function scaleMiles(miles: number): number {
  return Math.round(miles * MILE_SCALE);
}

export interface PayTerms extends WorkedTime {
  rateType: RateType;
  ratePence: number;
}

interface MileageTerms {
  roundTripMiles: number;
  mileageRatePence: number;
}

/** @throws RangeError when the shift's length is zero or less, whatever its `rateType`. */
export function calculateShiftPayPence(terms: PayTerms): number {
  if (!hasPositiveLength(terms)) {
    throw new RangeError(
      `Shift length must be positive: start=${terms.start}, end=${terms.end}, breakMinutes=${terms.breakMinutes}`,
    );
  }
  if (terms.rateType === 'session') return terms.ratePence;
  return divideRoundingHalfUp(terms.ratePence * getWorkedMinutes(terms), 60);
}

export function calculateMileagePence({ roundTripMiles, mileageRatePence }: MileageTerms): number {
  return divideRoundingHalfUp(scaleMiles(roundTripMiles) * mileageRatePence, MILE_SCALE);
}

/** Returns the two amounts that a shift stores. */
export function calculateShiftAmounts(
  terms: PayTerms & MileageTerms & { claimMileage: boolean },
): Pick<Shift, 'payPence' | 'mileagePence'> {
  return {
    payPence: calculateShiftPayPence(terms),
    mileagePence: terms.claimMileage ? calculateMileagePence(terms) : 0,
  };
}

/** Returns the specification's "Earned" for `shifts`: the total of all but the drafts. */
export function sumEarnedPence(shifts: readonly Shift[]): number {
  return sumBy(shifts, shift => (shift.status === 'draft' ? 0 : getShiftTotalPence(shift)));
}

/** Includes drafts, unlike `sumEarnedPence`. */
export function sumShiftTotalsPence(shifts: readonly Shift[]): number {
  return sumBy(shifts, getShiftTotalPence);
}
