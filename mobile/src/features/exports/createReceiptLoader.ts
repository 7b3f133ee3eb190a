import { BackendError } from '../../services/BackendError';
import type { Services } from '../../services/types';
import { loadReceipt } from '../expenses/receiptStore';

/** After this many failed downloads in a row, only the device is read, so a dead network costs three timeouts at most. */
const MAX_CONSECUTIVE_FAILURES = 3;

/** Returns a function that loads one receipt of an archive, or resolves with null if it cannot be obtained. */
export function createReceiptLoader(
  { receiptFiles, receiptApi }: Pick<Services, 'receiptFiles' | 'receiptApi'>,
  userId: string,
): (receiptPath: string) => Promise<Uint8Array | null> {
  let failureCount = 0;

  async function downloadReceipt(receiptPath: string): Promise<Uint8Array | null> {
    if (failureCount >= MAX_CONSECUTIVE_FAILURES) return null;
    try {
      const jpegBytes = await receiptApi.downloadReceipt(receiptPath);
      failureCount = 0;
      return jpegBytes;
    } catch (error) {
      if (!(error instanceof BackendError)) throw error;
      failureCount += 1;
      return null;
    }
  }

  return receiptPath =>
    loadReceipt({ receiptFiles, receiptApi: { ...receiptApi, downloadReceipt } }, userId, receiptPath);
}
