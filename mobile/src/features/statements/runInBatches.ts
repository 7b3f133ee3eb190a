import { delay } from 'es-toolkit';

const MIN_BATCH_SIZE = 1000;
/** Each saved batch copies the whole collection, so an unbounded count would make a large import quadratic. */
const MAX_BATCH_COUNT = 20;

/**
 * Calls `processBatch` on consecutive index ranges, and yields between them so that the screen keeps responding.
 * Stops, and resolves with false, as soon as `processBatch` returns false.
 */
export async function runInBatches(
  itemCount: number,
  processBatch: (startIndex: number, endIndex: number) => boolean | Promise<boolean>,
  onProgress: (fraction: number) => void,
): Promise<boolean> {
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(itemCount / MAX_BATCH_COUNT));
  for (let startIndex = 0; startIndex < itemCount; startIndex += batchSize) {
    if (startIndex > 0) {
      onProgress(startIndex / itemCount);
      await delay(0);
    }
    if (!(await processBatch(startIndex, startIndex + batchSize))) return false;
  }
  return true;
}
