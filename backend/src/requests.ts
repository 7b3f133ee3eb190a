import type { Refusal } from '@locumfolio/domain';
import { HttpsError, type CallableRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import * as z from 'zod';

/** Returns an error whose `userMessage` the app shows as it is. */
export function createRefusal(code: FunctionsErrorCode, message: string, userMessage: string): HttpsError {
  return new HttpsError(code, message, { userMessage } satisfies Refusal);
}

export function parseRequest<Output>(schema: z.ZodType<Output>, request: CallableRequest<unknown>): Output {
  const result = schema.safeParse(request.data);
  if (result.success) return result.data;
  throw createRefusal('invalid-argument', z.prettifyError(result.error), 'Locumfolio couldn’t accept those details.');
}

export function requireUserId(request: CallableRequest<unknown>): string {
  if (request.auth) return request.auth.uid;
  throw createRefusal('unauthenticated', 'The request has no ID token', 'Sign in again to continue.');
}

/** Google's front end appends the peer address to `X-Forwarded-For`. Earlier entries are supplied by the caller. */
export function getCallerIp({ rawRequest }: CallableRequest<unknown>): string {
  return rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip ?? 'unknown';
}
