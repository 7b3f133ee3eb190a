import { receiptPathSchema } from '@locumfolio/domain';
import * as z from 'zod';
import { assertAccountActive, readHead } from '../accounts/accountDocuments';
import type { BackendContext } from '../context';
import { createRefusal } from '../requests';

/** A 1600 px JPEG is normally under 1 MB. */
export const MAX_RECEIPT_BYTES = 5 * 1024 * 1024;

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export const receiptDownloadSchema = z.object({ receiptPath: receiptPathSchema });
export const receiptUploadSchema = receiptDownloadSchema.extend({ jpegBase64: z.string() });

export function getReceiptDirectory(userId: string): string {
  return `users/${userId}/receipts`;
}

export async function uploadReceipt(
  { firestore, objectStore }: BackendContext,
  userId: string,
  { receiptPath, jpegBase64 }: z.infer<typeof receiptUploadSchema>,
): Promise<void> {
  assertAccountActive(await readHead(firestore, userId));
  const bytes = Buffer.from(jpegBase64, 'base64');
  if (bytes.length > MAX_RECEIPT_BYTES) {
    const message = `jpegBase64 holds ${bytes.length} bytes; the maximum is ${MAX_RECEIPT_BYTES}`;
    throw createRefusal('invalid-argument', message, 'This receipt is too large to back up.');
  }
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw createRefusal('invalid-argument', 'jpegBase64 has no JPEG signature', 'This receipt isn’t a photo.');
  }
  await objectStore.writeObject(getReceiptDirectory(userId), receiptPath, bytes);
}

/** Returns the image as base64, or null when the user has no such file. */
export async function downloadReceipt(
  { firestore, objectStore }: BackendContext,
  userId: string,
  receiptPath: string,
): Promise<string | null> {
  assertAccountActive(await readHead(firestore, userId));
  const bytes = await objectStore.readObject(getReceiptDirectory(userId), receiptPath);
  return bytes?.toString('base64') ?? null;
}
