import fc from 'fast-check';
import { convertMinutesToTime, MINUTES_PER_DAY } from '../core/times';
import { calculateMileagePence, calculateShiftPayPence, type PayTerms } from './amounts';
import { detectClockChangeMinutes } from './duration';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 1000 };

function calculatePay(overrides: Partial<PayTerms>): number {
  const terms: PayTerms = { start: '09:00', end: '13:00', breakMinutes: 0, rateType: 'hourly', ratePence: 10_000 };
  return calculateShiftPayPence({ ...terms, ...overrides });
}

describe('calculateShiftPayPence', () => {
  it('pays an hourly shift for its length less the break', () => {
    expect(calculatePay({ end: '13:30', breakMinutes: 30 })).toBe(40_000);
  });

  it('adds 24 hours when the end is before the start', () => {
    expect(calculatePay({ start: '22:00', end: '06:00', ratePence: 8000 })).toBe(64_000);
  });

  it('pays a session its rate, whatever its length', () => {
    expect(calculatePay({ rateType: 'session', ratePence: 42_500, breakMinutes: 45 })).toBe(42_500);
  });

  it('rounds half a penny up', () => {
    expect(calculatePay({ end: '09:30', ratePence: 8501 })).toBe(4251);
  });

  it.each([
    [60, 90_000],
    [-60, 70_000],
  ])('bills a clock change of %i minutes', (clockChangeMinutes, expectedPence) => {
    expect(calculatePay({ start: '22:00', end: '06:00', clockChangeMinutes })).toBe(expectedPence);
  });

  it.each<[string, Partial<PayTerms>]>([
    ['equal start and end times', { end: '09:00' }],
    ['equal times with a clock change', { end: '09:00', clockChangeMinutes: 60 }],
    ['a break as long as the shift', { breakMinutes: 240 }],
    ['a break longer than a session', { rateType: 'session', breakMinutes: 300 }],
  ])('throws a RangeError for %s', (_title, overrides) => {
    expect(() => calculatePay(overrides)).toThrow(RangeError);
  });

  it('equals exact arithmetic rounded half up, for any start, length and rate', () => {
    const minuteOfDay = fc.nat(MINUTES_PER_DAY - 1);
    const length = fc.integer({ min: 1, max: MINUTES_PER_DAY - 1 });
    fc.assert(
      fc.property(minuteOfDay, length, fc.nat(10_000_000), (startMinutes, lengthMinutes, ratePence) => {
        const start = convertMinutesToTime(startMinutes);
        const end = convertMinutesToTime(startMinutes + lengthMinutes);
        const expectedPence = Number((BigInt(ratePence) * BigInt(lengthMinutes) + 30n) / 60n);
        expect(calculatePay({ start, end, ratePence })).toBe(expectedPence);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateMileagePence', () => {
  it('rounds 8.7 miles at 45p up to 392p', () => {
    expect(calculateMileagePence({ roundTripMiles: 8.7, mileageRatePence: 45 })).toBe(392);
  });

  it('equals exact arithmetic rounded half up, for any distance in hundredths of a mile', () => {
    fc.assert(
      fc.property(fc.nat(200_000), fc.nat(1000), (hundredths, mileageRatePence) => {
        const expectedPence = Number((BigInt(hundredths) * BigInt(mileageRatePence) + 50n) / 100n);
        expect(calculateMileagePence({ roundTripMiles: hundredths / 100, mileageRatePence })).toBe(expectedPence);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('detectClockChangeMinutes', () => {
  it.each([
    ['2026-10-24', '22:00', '06:00', 60],
    ['2026-10-25', '00:00', '08:00', 60],
    ['2026-10-24', '18:00', '01:00', 0],
    ['2026-10-25', '22:00', '06:00', 0],
    ['2027-03-27', '22:00', '06:00', -60],
    ['2027-03-27', '18:00', '01:00', 0],
    ['2027-03-28', '02:00', '08:00', 0],
  ])('on %s from %s to %s returns %i', (date, start, end, expectedMinutes) => {
    expect(detectClockChangeMinutes({ date, start, end })).toBe(expectedMinutes);
  });
});
