import type { Nation } from '../records/profile';

/**
 * NHS Pension Scheme rates for GP locums. Each invoice stores the rates that it used, so replacing these
 * figures changes no existing invoice.
 */
export const PENSION_RATES = {
  /** The starting year of the latest pension year for which the figures were checked. */
  pensionYear: 2026,
  source: 'BMA locum pension contributions guide; PCSE Locum A and B help page; NHSBSA article KA-04334',
  pensionablePercent: 90,
  employerRatePercent: 14.38,
} as const;

/** True where the practice pays the employer contribution to the locum, who passes it on with Form B. */
export function usesLocumForms(nation: Nation): boolean {
  return nation === 'england' || nation === 'wales';
}
