import { refusalSchema, type BackendApi } from '@locumfolio/domain';
import { TimeoutError, withTimeout } from 'es-toolkit';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import { BackendError } from '../BackendError';

/** A callable reports a lost connection and a server crash alike, so both count as `unreachable`. */
function convertToBackendError(cause: unknown): BackendError {
  const refusal = refusalSchema.safeParse(cause instanceof FunctionsError ? cause.details : null);
  if (refusal.success) return new BackendError('refused', refusal.data.userMessage, { cause });
  if (cause instanceof TimeoutError) {
    return new BackendError('timeout', 'This is taking too long. Check your connection and try again.', { cause });
  }
  return new BackendError('unreachable', 'We couldn’t reach Locumfolio. Check your connection and try again.', {
    cause,
  });
}

/** Rejects with `BackendError`. A timeout does not abort `request`, which may still complete. */
export async function runRequest<Value>(timeoutMs: number, request: () => Promise<Value>): Promise<Value> {
  try {
    return await withTimeout(request, timeoutMs);
  } catch (error) {
    throw convertToBackendError(error);
  }
}

export async function callFunction<Name extends keyof BackendApi>(
  functions: Functions,
  name: Name,
  request: BackendApi[Name]['request'],
): Promise<BackendApi[Name]['response']> {
  const { data } = await httpsCallable<typeof request, BackendApi[Name]['response']>(functions, name)(request);
  return data;
}
