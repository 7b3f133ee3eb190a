import { groupDigits } from './text';

/** The largest amount that a record stores: £10,000,000.00. */
export const MAX_PENCE = 1_000_000_000;

const MINUS_SIGN = '\u2212';
const TYPED_AMOUNT_PATTERN = /^£?\s*(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

/** Returns `numerator / denominator` rounded half up. Both are non-negative integers, so no float error arises. */
export function divideRoundingHalfUp(numerator: number, denominator: number): number {
  const remainder = numerator % denominator;
  const quotient = (numerator - remainder) / denominator;
  return remainder * 2 >= denominator ? quotient + 1 : quotient;
}

/** Returns `percent` (at most two decimal places) of non-negative `amountPence`, rounded half up. */
export function calculatePercentagePence(amountPence: number, percent: number): number {
  return divideRoundingHalfUp(amountPence * Math.round(percent * 100), 10_000);
}

/** Parses a typed amount such as `£1,250.5`. Returns null unless `text` is a non-negative amount in whole pence. */
export function parsePence(text: string): number | null {
  const match = TYPED_AMOUNT_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, pounds = '', pence = ''] = match;
  if (pounds === '' && pence === '') return null;
  return Number(pounds.replaceAll(',', '')) * 100 + Number(pence.padEnd(2, '0'));
}

/** Formats an amount for a text field or a CSV cell: `1250.50`, `-200.00`. */
export function formatPenceAsDecimal(amountPence: number): string {
  const digits = String(Math.abs(amountPence)).padStart(3, '0');
  return `${amountPence < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Formats an amount for display: `£1,250.50`, `−£200.00`. */
export function formatPence(amountPence: number): string {
  const groupedAmount = groupDigits(formatPenceAsDecimal(Math.abs(amountPence)));
  return `${amountPence < 0 ? MINUS_SIGN : ''}£${groupedAmount}`;
}
