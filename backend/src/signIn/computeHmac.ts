import { createHmac } from 'node:crypto';
import type { BackendContext } from '../context';

/** Keyed, because addresses and six-digit codes are few enough for a plain hash to be reversed by enumeration. */
export function computeHmac(context: BackendContext, ...parts: (string | number)[]): string {
  return createHmac('sha256', context.getSignInSecret()).update(JSON.stringify(parts)).digest('hex');
}
