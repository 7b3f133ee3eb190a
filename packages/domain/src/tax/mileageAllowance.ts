import { sumBy } from 'es-toolkit';
import { getTaxYearRange, type IsoDate } from '../core/dates';
import { divideRoundingHalfUp } from '../core/money';
import { compareStrings } from '../core/text';
import { listRecordsInRange } from '../finance/recordsInRange';
import type { AccountData } from '../records/accountData';
import type { Shift } from '../records/shift';
import { getMileageTable } from './taxRates';

// Miles have at most two decimal places, so arithmetic on hundredths is exact.
function convertToHundredths(miles: number): number {
  return Math.round(miles * 100);
}

export function calculateMileageAllowancePence(input: { taxYear: number; annualBusinessMiles: number }): number {
  const { thresholdMiles, higherRatePence, lowerRatePence } = getMileageTable(input.taxYear);
  const totalHundredths = convertToHundredths(input.annualBusinessMiles);
  const higherRateHundredths = Math.min(totalHundredths, convertToHundredths(thresholdMiles));
  const lowerRateHundredths = totalHundredths - higherRateHundredths;
  return divideRoundingHalfUp(higherRateHundredths * higherRatePence + lowerRateHundredths * lowerRatePence, 100);
}

/** Returns the shifts worked by `today` whose miles are claimed for tax, billed or not, in date order. */
export function listTaxMileageShifts(data: AccountData, taxYear: number, today: IsoDate): Shift[] {
  return listRecordsInRange(data.shifts, getTaxYearRange(taxYear))
    .filter(shift => shift.claimTaxMileage && shift.roundTripMiles > 0)
    .filter(shift => shift.status !== 'draft' && !shift.cancelled && shift.date <= today)
    .sort((a, b) => compareStrings(a.date, b.date) || compareStrings(a.start, b.start));
}

export function sumShiftMiles(shifts: readonly Shift[]): number {
  return sumBy(shifts, shift => convertToHundredths(shift.roundTripMiles)) / 100;
}
