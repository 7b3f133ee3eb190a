import { formatCount } from '@locumfolio/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { BackendContext, RateLimits } from '../context';
import { createRefusal } from '../requests';
import { computeHmac } from './computeHmac';

export const RATE_LIMIT_COLLECTION = 'rateLimits';

/** A hospital or a mobile network puts many users behind one IP address, so those limits are higher. */
export const DEFAULT_RATE_LIMITS: RateLimits = {
  codeRequestsPerAddress: 5,
  codeRequestsPerIp: 30,
  verificationsPerIp: 100,
};

const MINUTE_MS = 60_000;
const WINDOW_MS = 60 * MINUTE_MS;

function getCurrentWindow(context: BackendContext, limitName: keyof RateLimits, subject: string) {
  const expiresAt = (Math.floor(context.getNow() / WINDOW_MS) + 1) * WINDOW_MS;
  const counterId = computeHmac(context, limitName, subject, expiresAt);
  return { expiresAt, counter: context.firestore.collection(RATE_LIMIT_COLLECTION).doc(counterId) };
}

/** Counts one call by `subject` in the current clock hour, and refuses it if it exceeds the limit. */
export async function enforceRateLimit(
  context: BackendContext,
  limitName: keyof RateLimits,
  subject: string,
): Promise<void> {
  const { counter, expiresAt } = getCurrentWindow(context, limitName, subject);
  // Incrementing before reading needs no lock: a parallel call can only raise the count that this one sees.
  await counter.set({ callCount: FieldValue.increment(1), expiresAt }, { merge: true });
  const callCount = Number((await counter.get()).get('callCount') ?? 0);
  if (callCount <= context.rateLimits[limitName]) return;

  const minuteCount = Math.max(1, Math.ceil((expiresAt - context.getNow()) / MINUTE_MS));
  throw createRefusal(
    'resource-exhausted',
    `Rate limit ${limitName} exceeded`,
    `Too many sign-in attempts. Try again in ${formatCount(minuteCount, 'minute')}.`,
  );
}

export async function resetRateLimit(
  context: BackendContext,
  limitName: keyof RateLimits,
  subject: string,
): Promise<void> {
  await getCurrentWindow(context, limitName, subject).counter.delete();
}
