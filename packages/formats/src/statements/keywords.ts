import type { Direction } from './types';

// The words that UK banks use in type, status and description columns.

const DEBIT_TYPE_PATTERN =
  /^(debit|dr|d|db|dbit|deb|out|outgoing|(money|paid) out|withdrawal|expense|purchase|sale|fee|charge|pos|atm|dd|d\/d|so|s\/o|fpo)\.?$/i;
const CREDIT_TYPE_PATTERN =
  /^(credit|cr|c|crdt|in|incoming|(money|paid) in|deposit|income|refund|repayment|payment received|bgc|bac|fpi|top-?up)\.?$/i;
const DEBIT_PHRASE_PATTERN = /\b(purchase|card[ _]payment|contactless|direct ?debit|standing order|withdrawal)\b/i;
const CREDIT_PHRASE_PATTERN =
  /\b(payment received|thank ?you|refund|salary|(bank|giro|counter) credit|credit in|(standing order|payment|transfer|receipt) from)\b/i;
/** A direct debit that names no payee is the repayment of a credit card, on that card's statement. */
const CARD_REPAYMENT_PATTERN = /^(direct debit payment|payment by direct debit)\W*$/i;

const PENDING_PATTERN = /^(pending|processing|in progress|scheduled|uncleared|on hold|authori[sz]ed)\.?$/i;
const REVERTED_PATTERN =
  /^(reverted|reversed|declined|denied|rejected|failed|cancell?ed|refunded|expired|void(ed)?)\.?$/i;
const BALANCE_PATTERN =
  /^((opening|closing|previous|starting|ending|statement) balance|balance$|balance (as|from|b\/f|c\/f)\b|(balance )?(brought|carried) forward)/i;

const SUMMARY_PATTERN = /^(sub-?)?totals?:?$|\b(balance|overdraft|credit limit)\b/i;

/** Reads a whole cell, such as `DBIT` or `Money in`. */
export function parseDirectionCell(cell: string): Direction | null {
  if (DEBIT_TYPE_PATTERN.test(cell)) return 'debit';
  return CREDIT_TYPE_PATTERN.test(cell) ? 'credit' : null;
}

/** Returns the direction that a row's words suggest. Credit wins, so a "card payment refund" is one. */
export function findDirectionHint(cells: readonly string[]): Direction | null {
  const directions = cells.filter(cell => cell.length > 1).map(parseDirectionCell);
  const text = cells.join(' ');
  const isCardRepayment = cells.some(cell => CARD_REPAYMENT_PATTERN.test(cell));
  if (isCardRepayment || directions.includes('credit') || CREDIT_PHRASE_PATTERN.test(text)) return 'credit';
  return directions.includes('debit') || DEBIT_PHRASE_PATTERN.test(text) ? 'debit' : null;
}

/** Returns null for a transaction that went through. */
export function parseUnsettledStatus(cell: string): 'pending' | 'reverted' | null {
  if (PENDING_PATTERN.test(cell)) return 'pending';
  return REVERTED_PATTERN.test(cell) ? 'reverted' : null;
}

export function isBalanceDescription(description: string): boolean {
  return BALANCE_PATTERN.test(description);
}

/** Only for a row without a date, because shops and fees have these words in their names too. */
export function isSummaryRow(cells: readonly string[]): boolean {
  return SUMMARY_PATTERN.test(cells.find(Boolean) ?? '');
}
