import { clamp, sumBy } from 'es-toolkit';
import { calculatePercentagePence } from '../core/money';
import type { Nation } from '../records/profile';
import { getClass4Table, getIncomeTaxTable, getPersonalAllowanceTable, type RateBand } from './taxRates';

export interface BandCharge {
  ratePercent: number;
  /** The part of the income that falls in this band. */
  amountPence: number;
  chargePence: number;
}

export interface BandedCharge {
  /** Only the bands that charge something. */
  bands: BandCharge[];
  totalPence: number;
  ratesTaxYear: number;
}

function applyBands(amountPence: number, table: { bands: RateBand[]; ratesTaxYear: number }): BandedCharge {
  const bands = table.bands
    .map(({ upperLimitPounds, ratePercent }, index) => {
      const lowerLimitPence = (table.bands[index - 1]?.upperLimitPounds ?? 0) * 100;
      const bandAmountPence = clamp(amountPence, lowerLimitPence, upperLimitPounds * 100) - lowerLimitPence;
      return {
        ratePercent,
        amountPence: bandAmountPence,
        chargePence: calculatePercentagePence(bandAmountPence, ratePercent),
      };
    })
    .filter(band => band.chargePence > 0);
  return { bands, totalPence: sumBy(bands, band => band.chargePence), ratesTaxYear: table.ratesTaxYear };
}

/** The allowance falls by £1 for each whole £2 of income over the taper threshold. */
function calculatePersonalAllowancePence(taxYear: number, incomePence: number): number {
  const { allowancePounds, taperThresholdPounds } = getPersonalAllowanceTable(taxYear);
  const reductionPounds = Math.floor((incomePence - taperThresholdPounds * 100) / 200);
  return (allowancePounds - clamp(reductionPounds, 0, allowancePounds)) * 100;
}

interface IncomeTaxInput {
  taxYear: number;
  nation: Nation;
  /** Before the personal allowance. */
  incomePence: number;
}

export interface IncomeTax extends BandedCharge {
  personalAllowancePence: number;
  taxableIncomePence: number;
}

export function calculateIncomeTax({ taxYear, nation, incomePence }: IncomeTaxInput): IncomeTax {
  const personalAllowancePence = calculatePersonalAllowancePence(taxYear, incomePence);
  const taxableIncomePence = Math.max(0, incomePence - personalAllowancePence);
  return {
    ...applyBands(taxableIncomePence, getIncomeTaxTable(taxYear, nation)),
    personalAllowancePence,
    taxableIncomePence,
  };
}

export function calculateIncomeTaxPence(input: IncomeTaxInput): number {
  return calculateIncomeTax(input).totalPence;
}

interface Class4Input {
  taxYear: number;
  profitPence: number;
}

export function calculateClass4NationalInsurance({ taxYear, profitPence }: Class4Input): BandedCharge {
  return applyBands(profitPence, getClass4Table(taxYear));
}

export function calculateClass4NationalInsurancePence(input: Class4Input): number {
  return calculateClass4NationalInsurance(input).totalPence;
}
