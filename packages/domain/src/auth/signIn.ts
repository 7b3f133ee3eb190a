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

/** Returns the code's digits from typed or pasted `text`, such as `Your code is 123 456`. */
export function extractSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
