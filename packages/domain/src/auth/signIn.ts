import * as z from 'zod';
import { emailInput } from '../core/inputFields';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_ATTEMPTS = 5;

const signInCodeInput = z
  .string()
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the e-mail`);

export const signInRequestSchema = z.object({ email: emailInput });
export const signInVerificationSchema = z.object({ email: emailInput, code: signInCodeInput });

/** Returns the code's digits from typed or pasted `text`. A whole code wins over any digits that precede it. */
export function extractSignInCode(text: string): string {
  const wholeCode = text.match(/\d+/g)?.find(digits => digits.length === SIGN_IN_CODE_LENGTH);
  return wholeCode ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
