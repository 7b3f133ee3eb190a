import fc from 'fast-check';
import { NATIONS } from '../records/profile';
import { calculateClass4NationalInsurancePence, calculateIncomeTax, calculateIncomeTaxPence } from './incomeTax';
import { calculateMileageAllowancePence } from './mileageAllowance';

describe('calculateIncomeTaxPence', () => {
  it.each([
    [2026, 'england', 6_000_000, 1_143_200],
    [2026, 'wales', 6_000_000, 1_143_200],
    [2026, 'northernIreland', 6_000_000, 1_143_200],
    [2026, 'scotland', 6_000_000, 1_318_205],
    [2026, 'england', 15_000_000, 5_370_300],
    [2026, 'scotland', 15_000_000, 5_963_435],
    [2025, 'scotland', 6_000_000, 1_321_380],
    [2024, 'england', 1_257_000, 0],
    [2024, 'england', 1_257_100, 20],
    [2026, 'england', 5_027_000, 754_000],
    [2026, 'england', 5_027_100, 754_040],
    [2026, 'england', -100_000, 0],
  ] as const)('in %i in %s, on an income of %ip, charges %ip', (taxYear, nation, incomePence, expectedPence) => {
    expect(calculateIncomeTaxPence({ taxYear, nation, incomePence })).toBe(expectedPence);
  });

  it.each([
    [10_000_000, 1_257_000],
    [10_000_199, 1_257_000],
    [10_000_200, 1_256_900],
    [12_513_999, 100],
    [12_514_000, 0],
    [20_000_000, 0],
  ])('tapers the allowance at an income of %ip to %ip', (incomePence, expectedPence) => {
    expect(calculateIncomeTax({ taxYear: 2026, nation: 'england', incomePence }).personalAllowancePence).toBe(
      expectedPence,
    );
  });

  it('uses the latest table for a year that has none', () => {
    expect(calculateIncomeTax({ taxYear: 2030, nation: 'scotland', incomePence: 6_000_000 })).toMatchObject({
      totalPence: 1_318_205,
      ratesTaxYear: 2026,
    });
  });

  it('never falls when income rises', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...NATIONS),
        fc.nat(20_000_000),
        fc.nat(100_000),
        (nation, incomePence, risePence) => {
          expect(
            calculateIncomeTaxPence({ taxYear: 2026, nation, incomePence: incomePence + risePence }),
          ).toBeGreaterThanOrEqual(calculateIncomeTaxPence({ taxYear: 2026, nation, incomePence }));
        },
      ),
      { seed: 7 },
    );
  });
});

describe('calculateClass4NationalInsurancePence', () => {
  it.each([
    [6_000_000, 245_660],
    [1_257_000, 0],
    [1_257_100, 6],
    [5_027_000, 226_200],
    [5_027_100, 226_202],
    [-100_000, 0],
  ])('on a profit of %ip charges %ip', (profitPence, expectedPence) => {
    expect(calculateClass4NationalInsurancePence({ taxYear: 2026, profitPence })).toBe(expectedPence);
  });
});

describe('calculateMileageAllowancePence', () => {
  it.each([
    [2025, 10_000, 450_000],
    [2025, 10_001, 450_025],
    [2026, 9_999, 549_945],
    [2026, 10_000, 550_000],
    [2026, 10_001, 550_025],
    [2020, 8.7, 392],
    [2030, 100, 5_500],
    [2026, 10.045, 552],
  ])('in %i values %d miles at %ip', (taxYear, annualBusinessMiles, expectedPence) => {
    expect(calculateMileageAllowancePence({ taxYear, annualBusinessMiles })).toBe(expectedPence);
  });
});
