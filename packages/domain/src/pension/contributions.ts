import { calculatePercentagePence } from '../core/money';
import type { InvoicePension } from '../records/invoice';
import type { Practice } from '../records/practice';
import type { Profile } from '../records/profile';
import { PENSION_RATES, usesLocumForms } from './pensionRates';

interface PensionContributions {
  pensionablePayPence: number;
  employerContributionPence: number;
  employeeContributionPence: number;
}

/** `feePence` is the fee of a whole invoice, because rounding each session can change the total. */
export function calculatePensionContributions(input: {
  feePence: number;
  employeeRatePercent: number;
}): PensionContributions {
  const pensionablePayPence = calculatePercentagePence(input.feePence, PENSION_RATES.pensionablePercent);
  return {
    pensionablePayPence,
    employerContributionPence: calculatePercentagePence(pensionablePayPence, PENSION_RATES.employerRatePercent),
    employeeContributionPence: calculatePercentagePence(pensionablePayPence, input.employeeRatePercent),
  };
}

/** Returns the pension part of an invoice's snapshot. `feePence` is the sum of its `work` and `extraFee` lines. */
export function createInvoicePension(input: {
  profile: Profile;
  practice: Practice;
  feePence: number;
}): InvoicePension {
  const { profile, practice, feePence } = input;
  const contributions = calculatePensionContributions({ feePence, employeeRatePercent: profile.pensionTierPercent });
  const isEmployerShareBilled = usesLocumForms(profile.nation);
  return {
    nation: profile.nation,
    membershipNumber: profile.pensionMembershipNumber,
    practiceCode: practice.practiceCode,
    feePence,
    pensionablePercent: PENSION_RATES.pensionablePercent,
    pensionablePayPence: contributions.pensionablePayPence,
    employerRatePercent: isEmployerShareBilled ? PENSION_RATES.employerRatePercent : 0,
    employerContributionPence: isEmployerShareBilled ? contributions.employerContributionPence : 0,
  };
}
