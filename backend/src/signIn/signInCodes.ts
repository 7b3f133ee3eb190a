import { randomInt, timingSafeEqual } from 'node:crypto';
import {
  formatCount,
  MAX_SIGN_IN_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@locumfolio/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { openAccount } from '../accounts/openAccount';
import type { BackendContext } from '../context';
import { createSignInEmail } from '../emails';
import { createRefusal } from '../requests';
import { computeHmac } from './computeHmac';
import { enforceRateLimit, resetRateLimit } from './rateLimits';

export const SIGN_IN_CODE_COLLECTION = 'signInCodes';

interface StoredCode {
  codeHmac: string;
  expiresAt: number;
  attemptCount: number;
}

function getCodeDocument(context: BackendContext, email: string) {
  const collection = context.firestore.collection(SIGN_IN_CODE_COLLECTION);
  return collection.doc(computeHmac(context, email)) as DocumentReference<StoredCode>;
}

function createLockRefusal(message: string): HttpsError {
  return createRefusal(
    'permission-denied',
    message,
    'Too many wrong tries, so this code is locked. Ask for a new one.',
  );
}

function createMismatchRefusal(remainingAttemptCount: number): HttpsError {
  if (remainingAttemptCount === 0) return createLockRefusal('The code does not match');
  const userMessage = `That code isn’t right. You have ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`;
  return createRefusal('permission-denied', 'The code does not match', userMessage);
}

/** Returns the refusal instead of throwing it, because a throw would roll back the attempt count. */
function consumeCode(context: BackendContext, email: string, code: string): Promise<HttpsError | null> {
  const document = getCodeDocument(context, email);
  return context.firestore.runTransaction(async transaction => {
    const storedCode = (await transaction.get(document)).data();
    if (!storedCode || storedCode.expiresAt <= context.getNow()) {
      const userMessage = 'This code has expired or has been used. Ask for a new one.';
      return createRefusal('permission-denied', 'The address has no unexpired code', userMessage);
    }
    if (storedCode.attemptCount >= MAX_SIGN_IN_ATTEMPTS) return createLockRefusal('The code is locked');

    if (timingSafeEqual(Buffer.from(storedCode.codeHmac), Buffer.from(computeHmac(context, email, code)))) {
      transaction.delete(document);
      return null;
    }
    const attemptCount = storedCode.attemptCount + 1;
    transaction.update(document, { attemptCount });
    return createMismatchRefusal(MAX_SIGN_IN_ATTEMPTS - attemptCount);
  });
}

/** Replaces any earlier code for `email`. Never looks up the account, so the reply cannot reveal whether one exists. */
export async function requestSignInCode(context: BackendContext, email: string, callerIp: string): Promise<void> {
  await enforceRateLimit(context, 'codeRequestsPerIp', callerIp);
  await enforceRateLimit(context, 'codeRequestsPerAddress', email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await getCodeDocument(context, email).set({
    codeHmac: computeHmac(context, email, code),
    expiresAt: context.getNow() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000,
    attemptCount: 0,
  });
  try {
    await context.mailer.sendMessage(createSignInEmail(email, code));
  } catch (error) {
    logger.error('Failed to send a sign-in code', error);
    const userMessage = 'We couldn’t send an e-mail to that address. Check it and try again.';
    throw createRefusal('unavailable', 'The mail server did not accept the message', userMessage);
  }
}

/** Returns a custom token for the account of `email`. */
export async function verifySignInCode(
  context: BackendContext,
  { email, code }: { email: string; code: string },
  callerIp: string,
): Promise<string> {
  await enforceRateLimit(context, 'verificationsPerIp', callerIp);
  const refusal = await consumeCode(context, email, code);
  if (refusal) throw refusal;

  await resetRateLimit(context, 'codeRequestsPerAddress', email);
  return context.auth.createCustomToken(await openAccount(context, email));
}
