import * as z from 'zod';
import { formatPence, MAX_PENCE, parsePence } from './money';
import { formatNumber } from './text';

// Building blocks of form schemas. Each takes the text as typed and reports problems in the user's words.

function createParsedInput(parseText: (text: string) => number | null, message: string) {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** Counts UTF-16 code units, as the Firestore rules do. zod's `max` counts code points, so it admits more emoji. */
export function createTextInput(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(text => text.length <= maxLength, `Use ${maxLength} characters or fewer`);
}

/** Turns blank text into null, and passes any other text to `input`. */
export function createOptionalInput<Value>(input: z.ZodType<Value, string>) {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(input.nullable());
}

export function createWholeNumberInput(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${formatNumber(max)}`;
  return createParsedInput(text => (/^\d+$/.test(text.trim()) ? Number(text) : null), message).pipe(
    z.number().min(min, message).max(max, message),
  );
}

export function createMilesInput(maxMiles: number) {
  return createParsedInput(
    text => (/^(\d+\.?|\d*\.\d{1,2})$/.test(text.trim()) ? Number(text) : null),
    'Enter miles as a number, like 8.5',
  ).pipe(z.number().max(maxMiles, `Enter ${maxMiles} miles or fewer`));
}

export const penceInput = createParsedInput(parsePence, 'Enter an amount, like 85 or 85.50').pipe(
  z.number().max(MAX_PENCE, `Enter ${formatPence(MAX_PENCE)} or less`),
);

export const positivePenceInput = penceInput.pipe(z.number().positive('Enter an amount above £0.00'));

export const emailInput = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address, like name@example.com').max(254, 'This e-mail address is too long'));

export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2099-12-31';

export const dateInput = z.iso
  .date({ error: 'Choose a date', abort: true })
  .refine(date => date >= MIN_DATE && date <= MAX_DATE, 'Choose a date between 2000 and 2099');

export const timeInput = z.iso.time({ precision: -1, error: 'Choose a time' });
