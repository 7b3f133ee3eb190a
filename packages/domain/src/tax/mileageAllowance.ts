import { sumBy } from 'es-toolkit';
import { getTaxYearRange, type IsoDate } from '../core/dates';
import { divideRoundingHalfUp } from '../core/money';
import { listRecordsInRange } from '../finance/recordsInRange';
import type { AccountData } from '../records/accountData';
import type { Shift } from '../records/shift';
import { MILE_SCALE, scaleMiles } from '../shifts/amounts';
import { compareShifts } from '../shifts/indexes';
import { getMileageTable } from './taxRates';

export function calculateMileageAllowancePence(input: { taxYear: number; annualBusinessMiles: number }): number {
  const { thresholdMiles, higherRatePence, lowerRatePence } = getMileageTable(input.taxYear);
  const totalScaledMiles = scaleMiles(input.annualBusinessMiles);
  const higherRateScaledMiles = Math.min(totalScaledMiles, scaleMiles(thresholdMiles));
  const lowerRateScaledMiles = totalScaledMiles - higherRateScaledMiles;
  return divideRoundingHalfUp(
    higherRateScaledMiles * higherRatePence + lowerRateScaledMiles * lowerRatePence,
    MILE_SCALE,
  );
}

/** Returns the shifts worked by `today` whose miles are claimed for tax, billed or not, in date order. */
export function listTaxMileageShifts(data: AccountData, taxYear: number, today: IsoDate): Shift[] {
  return listRecordsInRange(data.shifts, getTaxYearRange(taxYear))
    .filter(shift => shift.claimTaxMileage && shift.roundTripMiles > 0)
    .filter(shift => shift.status !== 'draft' && !shift.cancelled && shift.date <= today)
    .sort(compareShifts);
}

export function sumShiftMiles(shifts: readonly Shift[]): number {
  return sumBy(shifts, shift => scaleMiles(shift.roundTripMiles)) / MILE_SCALE;
}
