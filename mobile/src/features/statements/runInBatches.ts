import { delay } from 'es-toolkit';

const BATCH_SIZE = 2000;

/**
 * Calls `processBatch` on consecutive index ranges, and yields between them so that the screen keeps responding.
 * Stops, and resolves with false, as soon as `processBatch` returns false.
 */
export async function runInBatches(
  itemCount: number,
  processBatch: (startIndex: number, endIndex: number) => boolean | Promise<boolean>,
  onProgress: (fraction: number) => void,
): Promise<boolean> {
  for (let startIndex = 0; startIndex < itemCount; startIndex += BATCH_SIZE) {
    if (startIndex > 0) {
      onProgress(startIndex / itemCount);
      await delay(0);
    }
    if (!(await processBatch(startIndex, startIndex + BATCH_SIZE))) return false;
  }
  return true;
}
