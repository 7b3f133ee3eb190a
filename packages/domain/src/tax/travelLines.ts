import { formatCount, formatNumber } from '../core/text';
import type { AmountLine } from '../pension/amountLines';
import { getMileageTable } from './taxRates';
import type { TaxYearSummary } from './taxYearSummary';

function describeMileage({ taxYear, businessMiles }: TaxYearSummary): string {
  const { thresholdMiles, higherRatePence, lowerRatePence } = getMileageTable(taxYear);
  const milesText = formatCount(businessMiles, 'mile');
  return businessMiles <= thresholdMiles
    ? `${milesText} at ${higherRatePence}p`
    : `${milesText}: ${higherRatePence}p for the first ${formatNumber(thresholdMiles)}, then ${lowerRatePence}p`;
}

/** Returns the two parts of the car and travel box. */
export function listTravelLines(summary: TaxYearSummary): AmountLine[] {
  return [
    { label: 'Mileage allowance', detail: describeMileage(summary), amountPence: summary.mileageAllowancePence },
    {
      label: summary.businessMiles > 0 ? 'Parking and fares' : 'Travel expenses',
      amountPence: summary.penceByField.carVanTravelExpenses - summary.mileageAllowancePence,
    },
  ];
}
