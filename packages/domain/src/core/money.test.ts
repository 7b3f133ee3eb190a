import fc from 'fast-check';
import {
  calculatePercentagePence,
  divideRoundingHalfUp,
  formatPence,
  formatPenceAsDecimal,
  MAX_PENCE,
  parsePence,
} from './money';

const PROPERTY_OPTIONS = { seed: 1 };
const penceArbitrary = fc.integer({ min: 0, max: MAX_PENCE });

describe('parsePence', () => {
  it.each([
    ['£1,250.5', 125_050],
    [' 85 ', 8500],
    ['£ 0.07', 7],
    ['.5', 50],
    ['12.', 1200],
    ['1.10', 110],
  ])('reads %j as %i pence', (text, expectedPence) => {
    expect(parsePence(text)).toBe(expectedPence);
  });

  it.each(['', '£', '.', '-5', '1.234', '12,50', '1,25,000', '1e3', 'ten'])('rejects %j', text => {
    expect(parsePence(text)).toBeNull();
  });

  it('reads back every formatted amount', () => {
    fc.assert(
      fc.property(penceArbitrary, amountPence => {
        expect([parsePence(formatPence(amountPence)), parsePence(formatPenceAsDecimal(amountPence))]).toEqual([
          amountPence,
          amountPence,
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatPence', () => {
  it.each([
    [0, '£0.00'],
    [5, '£0.05'],
    [123_456_789, '£1,234,567.89'],
    [-20_000, '−£200.00'],
  ])('formats %i as %s', (amountPence, expectedText) => {
    expect(formatPence(amountPence)).toBe(expectedText);
  });
});

describe('rounding', () => {
  it('agrees with exact integer arithmetic', () => {
    fc.assert(
      fc.property(fc.maxSafeNat(), fc.integer({ min: 1, max: 10_000 }), (numerator, denominator) => {
        const expectedQuotient = (2n * BigInt(numerator) + BigInt(denominator)) / (2n * BigInt(denominator));
        expect(divideRoundingHalfUp(numerator, denominator)).toBe(Number(expectedQuotient));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rounds half a penny of a percentage up', () => {
    expect(calculatePercentagePence(2500, 14.38)).toBe(360);
  });
});
