import { deburr } from 'es-toolkit';
import type { Invoice } from '../records/invoice';

// Reads the description of a bank statement credit. Banks change case, drop punctuation and cut names short.

/** A 12-character prefix and its sequence number never make more tokens than this. */
const MAX_NUMBER_TOKEN_COUNT = 13;
const PAYER_WORD_COUNT = 2;
const MIN_TRUNCATED_WORD_LENGTH = 4;

/** Words that many practices' names share. */
const GENERIC_NAME_WORDS = new Set(
  'the and dr drs gp nhs surgery medical health healthcare centre center practice group partners partnership clinic ltd limited'.split(
    ' ',
  ),
);

/** Splits into runs of letters and runs of digits, so `INV-0004`, `inv 0004` and `INV0004` give the same tokens. */
function splitIntoTokens(text: string): string[] {
  const plainText = deburr(text).replace(/['’]/g, '');
  return plainText.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
}

/** Returns a function that lists the invoices whose whole number appears in a description. */
export function createInvoiceNumberFinder(invoices: Iterable<Invoice>): (description: string) => Invoice[] {
  const invoicesByKey = new Map([...invoices].map(invoice => [splitIntoTokens(invoice.number).join(' '), invoice]));
  return description => {
    const tokens = splitIntoTokens(description);
    return tokens.flatMap((token, endIndex) => {
      if (!/\d/.test(token)) return [];
      for (let startIndex = Math.max(0, endIndex + 1 - MAX_NUMBER_TOKEN_COUNT); startIndex <= endIndex; startIndex++) {
        const invoice = invoicesByKey.get(tokens.slice(startIndex, endIndex + 1).join(' '));
        if (invoice) return invoice;
      }
      return [];
    });
  };
}

/** Returns a predicate that is true for a description containing the first distinctive words of `practiceName`. */
export function createPayerMatcher(practiceName: string): (description: string) => boolean {
  const nameTokens = splitIntoTokens(practiceName);
  const distinctiveWords = nameTokens.filter(token => !GENERIC_NAME_WORDS.has(token)).slice(0, PAYER_WORD_COUNT);
  const payerWords = distinctiveWords.length > 0 ? distinctiveWords : nameTokens;
  return description => {
    const tokens = splitIntoTokens(description);
    const hasWord = (word: string) =>
      tokens.some(token => token === word || (token.length >= MIN_TRUNCATED_WORD_LENGTH && word.startsWith(token)));
    return payerWords.length > 0 && payerWords.every(hasWord);
  };
}
