import * as z from 'zod';
import { createTextInput } from '../core/inputFields';
import { TEXT_LIMITS } from '../records/fields';
import type { Profile } from '../records/profile';

/** Accepts digits with the spaces, dots and dashes that people type or paste between them. */
function createDigitsInput(digitCount: number, message: string) {
  return z
    .string()
    .transform(text => text.replace(/[\s.\u2010-\u2015-]/g, ''))
    .pipe(z.string().regex(new RegExp(`^\\d{${digitCount}}$`), message));
}

export const bankDetailsFormSchema = z.object({
  payee: createTextInput(TEXT_LIMITS.name).min(1, 'Enter the name on the account'),
  sortCode: createDigitsInput(6, 'Enter a 6-digit sort code, like 12-34-56'),
  accountNumber: createDigitsInput(8, 'Enter an 8-digit account number. If yours has 7 digits, start with 0'),
});

type BankDetailsFormValues = z.input<typeof bankDetailsFormSchema>;

/** Formats `123456` as `12-34-56`. */
export function formatSortCode(sortCode: string): string {
  return sortCode.replace(/(\d{2})(?=\d)/g, '$1-');
}

export function createBankDetailsFormValues(profile: Profile): BankDetailsFormValues {
  return { payee: profile.payee, sortCode: formatSortCode(profile.sortCode), accountNumber: profile.accountNumber };
}
