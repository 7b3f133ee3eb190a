import { createTestPractice, createTestProfile } from '../testing';
import { calculatePensionContributions, createInvoicePension } from './contributions';
import { getFormBDueDate, getPensionYear, getTenWeekDeadline } from './pensionDates';
import { pensionSettingsSchema } from './pensionSettings';

describe('calculatePensionContributions', () => {
  it('splits a £1,000 fee at the 12.5% tier', () => {
    expect(calculatePensionContributions({ feePence: 100_000, employeeRatePercent: 12.5 })).toEqual({
      pensionablePayPence: 90_000,
      employerContributionPence: 12_942,
      employeeContributionPence: 11_250,
    });
  });

  it('rounds four £425 sessions once, to £220.01', () => {
    expect(
      calculatePensionContributions({ feePence: 4 * 42_500, employeeRatePercent: 12.5 }).employerContributionPence,
    ).toBe(22_001);
  });

  it('rounds an exact half penny up at a tier that floating point cannot represent', () => {
    expect(
      calculatePensionContributions({ feePence: 5_000, employeeRatePercent: 10.7 }).employeeContributionPence,
    ).toBe(482);
  });
});

describe('createInvoicePension', () => {
  it.each([
    ['england', 12_942],
    ['wales', 12_942],
    ['scotland', 0],
    ['northernIreland', 0],
  ] as const)('bills the employer share of a £1,000 fee in %s as %ip', (nation, expectedPence) => {
    const pension = createInvoicePension({
      profile: createTestProfile({ nation }),
      practice: createTestPractice(),
      feePence: 100_000,
    });
    expect(pension.employerContributionPence).toBe(expectedPence);
  });
});

describe('pension dates', () => {
  it('puts 31 March and 1 April in different pension years', () => {
    expect(['2027-03-31', '2027-04-01'].map(getPensionYear)).toEqual([2026, 2027]);
  });

  it('gives work on 2 November 2026 until 11 January 2027', () => {
    expect(getTenWeekDeadline('2026-11-02')).toBe('2027-01-11');
  });

  it('makes December’s Form B due on 7 January', () => {
    expect(getFormBDueDate('2026-12')).toBe('2027-01-07');
  });
});

describe('membership number', () => {
  const { pensionMembershipNumber } = pensionSettingsSchema.shape;

  it('accepts an SD prefix and separators', () => {
    expect(pensionMembershipNumber.parse('SD 12/345678')).toBe('12345678');
  });

  it('rejects seven digits', () => {
    expect(pensionMembershipNumber.safeParse('1234567').success).toBe(false);
  });
});
