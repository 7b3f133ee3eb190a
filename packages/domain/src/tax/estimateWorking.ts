import { formatTaxYear } from '../core/dates';
import { formatPence } from '../core/money';
import { listOptionalLine, type AmountLine } from '../pension/amountLines';
import { usesLocumForms } from '../pension/pensionRates';
import { NATION_LABELS } from '../pension/pensionSettings';
import type { Profile } from '../records/profile';
import type { BandedCharge } from './incomeTax';
import type { TaxYearSummary } from './taxYearSummary';

function listBandLines(name: string, charge: BandedCharge): AmountLine[] {
  if (charge.bands.length === 0) return [{ label: name, amountPence: 0 }];
  return charge.bands.map(band => ({
    label: name,
    detail: `${band.ratePercent}% of ${formatPence(band.amountPence)}`,
    amountPence: band.chargePence,
  }));
}

export function listEstimateWorking(summary: TaxYearSummary): AmountLine[] {
  return [
    { label: 'Profit', amountPence: Math.max(0, summary.profitPence) },
    ...listOptionalLine('Other income', summary.otherIncomePence),
    ...listOptionalLine('Pension paid', -summary.pensionPaid.totalPence),
    { label: 'Personal allowance', amountPence: 0 - summary.incomeTax.personalAllowancePence },
    { label: 'Taxable income', amountPence: summary.incomeTax.taxableIncomePence, isTotal: true },
    ...listBandLines('Income tax', summary.incomeTax),
    ...listBandLines('Class 4 National Insurance', summary.class4),
    ...listOptionalLine('Tax already deducted', -summary.taxDeductedPence),
    { label: 'Estimate', amountPence: summary.setAsidePence, isTotal: true },
  ];
}

function describePensionAssumption({ nation }: Profile): string {
  return usesLocumForms(nation)
    ? 'Employer pension contributions count as money received. Both shares reduce your taxable income, but not Class 4, once you mark their Form B as paid. Confirm this with your accountant.'
    : `Pension contributions paid in ${NATION_LABELS[nation]} are not tracked, so their tax relief is left out.`;
}

export function listEstimateAssumptions(summary: TaxYearSummary, profile: Profile): string[] {
  const ratesYearText = formatTaxYear(summary.ratesTaxYear);
  return [
    summary.ratesTaxYear === summary.taxYear
      ? `Uses ${ratesYearText} rates for ${NATION_LABELS[summary.nation]}.`
      : `Some rates for ${formatTaxYear(summary.taxYear)} are not in the app, so this uses ${ratesYearText} rates for ${NATION_LABELS[summary.nation]} in their place.`,
    'Covers what you have recorded so far, with the whole year’s personal allowance. It is not a forecast.',
    ...(profile.pensionEnabled ? [describePensionAssumption(profile)] : []),
    'Treats other income as earnings, and every counted expense as wholly for work.',
    'Leaves out payments on account, student loans, the Child Benefit charge and relief for losses.',
  ];
}
