import { MAX_PENCE } from '@locumfolio/domain';
import type { Direction } from './types';

export interface CellAmount {
  /** Negative when the cell has a minus sign or brackets. */
  pence: number;
  /** From a CR or DR marker. */
  direction: Direction | null;
  isForeign: boolean;
}

// A pound sign saved as one Windows-1252 byte decodes to U+FFFD, and one that was decoded twice reads "Â£".
const STERLING_PATTERN = /Â?£|\uFFFD|GBP/gi;
const FOREIGN_CURRENCY_PATTERN = /[€$¥₹]|\b(?:EUR|USD|AUD|NZD|CAD|CHF|JPY|INR|AED|ZAR|SEK|NOK|DKK|PLN)\b/i;
const MARKER_PATTERN = /^(CR|DR)|(CR|DR|DB|C|D)\.?$/i;
const SIGN_PATTERN = /^(?:\((.+)\)|-(.+)|(.+)-|\+?(.+))$/;
const PLAIN_AMOUNT_PATTERN = /^-?\d+(?:\.\d\d?)?$/;
const DECIMAL_POINT_PATTERN = /^(?:\d{1,3}(?:,\d{3})+|\d+|(?=\.))(?:\.\d+)?(?:e[-+]?\d+)?$/i;
const DECIMAL_COMMA_PATTERN = /^(?:\d{1,3}(?:\.\d{3})+|\d*),\d\d?$/;
/** `1.250` is £1.25 in one locale and £1,250 in another. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

export function hasForeignCurrency(text: string): boolean {
  return FOREIGN_CURRENCY_PATTERN.test(text);
}

/** Spreadsheets write 4.5 as 4.4999999999, so an error far below a penny is rounded. A fraction of one is not. */
function convertToPence(pounds: number): number | null {
  const pence = Math.round(pounds * 100);
  return Math.abs(pounds * 100 - pence) < 0.001 && Math.abs(pence) <= MAX_PENCE ? pence : null;
}

function parseUnsignedPence(text: string): number | null {
  if (DECIMAL_COMMA_PATTERN.test(text)) return convertToPence(Number(text.replaceAll('.', '').replace(',', '.')));
  if (!DECIMAL_POINT_PATTERN.test(text) || AMBIGUOUS_NUMBER_PATTERN.test(text)) return null;
  return convertToPence(Number(text.replaceAll(',', '')));
}

/** Returns null unless the whole of `cell` is one amount of money. */
export function parseAmountCell(cell: string): CellAmount | null {
  if (PLAIN_AMOUNT_PATTERN.test(cell)) {
    const pence = convertToPence(Number(cell));
    return pence === null ? null : { pence, direction: null, isForeign: false };
  }
  if (cell === '') return null;

  const text = cell
    .normalize('NFKC')
    .replace(STERLING_PATTERN, '')
    .replace(FOREIGN_CURRENCY_PATTERN, '')
    .replace(/[\u2010-\u2014\u2212]/g, '-')
    .replace(/^'|\s/g, '');
  const marker = MARKER_PATTERN.exec(text)?.[0];
  const [, bracketed, afterMinus, beforeMinus, unsigned] = SIGN_PATTERN.exec(text.replace(MARKER_PATTERN, '')) ?? [];
  const digits = bracketed ?? afterMinus ?? beforeMinus ?? unsigned;
  const pence = digits === undefined ? null : parseUnsignedPence(digits);
  if (pence === null) return null;
  return {
    pence: unsigned === undefined ? -pence : pence,
    direction: marker ? (/^c/i.test(marker) ? 'credit' : 'debit') : null,
    isForeign: hasForeignCurrency(cell),
  };
}

/** True for the ways in which banks leave an amount column empty. */
export function isBlankAmountCell(cell: string): boolean {
  return /^[\s£\uFFFD\u2013\u2014-]*$/.test(cell);
}
