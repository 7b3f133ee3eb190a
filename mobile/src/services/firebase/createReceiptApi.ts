import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { ReceiptApi } from '../types';
import { callFunction, runRequest } from './backendRequests';
import type { FirebaseClients } from './createFirebaseClients';

const TRANSFER_TIMEOUT_MS = 60_000;

export function createReceiptApi({ functions }: FirebaseClients): ReceiptApi {
  return {
    uploadReceipt: (receiptPath, jpegBytes) =>
      runRequest(TRANSFER_TIMEOUT_MS, () =>
        callFunction(functions, 'uploadReceipt', { receiptPath, jpegBase64: toBase64(jpegBytes) }),
      ),
    downloadReceipt: receiptPath =>
      runRequest(TRANSFER_TIMEOUT_MS, async () => {
        const { jpegBase64 } = await callFunction(functions, 'downloadReceipt', { receiptPath });
        return jpegBase64 === null ? null : fromBase64(jpegBase64);
      }),
  };
}
