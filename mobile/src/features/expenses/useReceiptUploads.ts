import { calculateRetryDelayMs } from '@locumfolio/sync';
import { useEffect } from 'react';
import { BackendError } from '../../services/BackendError';
import { useServices } from '../../services/ServicesContext';
import type { Services, Unsubscribe } from '../../services/types';
import { useAccount } from '../../store';
import type { Account } from '../../store/accountStore';
import { listPendingUploads, setUploadState } from './receiptStore';

function startReceiptUploads({ receiptFiles, receiptApi, connectivity }: Services, account: Account): Unsubscribe {
  let isStopped = false;
  let isUploading = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const listPendingPaths = () => (isStopped ? [] : listPendingUploads(account.engine.getSnapshot()));

  /** Resolves with false when the failure would affect every other receipt too. */
  async function uploadReceipt(receiptPath: string): Promise<boolean> {
    try {
      const jpegBytes = await receiptFiles.readReceipt(account.session.userId, receiptPath);
      // After a sign-out, the upload would go to whichever account signs in next.
      if (isStopped) return false;
      if (jpegBytes) await receiptApi.uploadReceipt(receiptPath, jpegBytes);
      await setUploadState(account, receiptPath, jpegBytes ? 'uploaded' : 'missing');
      return true;
    } catch (error) {
      return !(error instanceof BackendError) || error.failure === 'refused';
    }
  }

  async function uploadPendingReceipts() {
    if (isUploading) return;
    isUploading = true;
    clearTimeout(retryTimer);
    const attemptedPaths = new Set<string>();
    const findNextPath = () => listPendingPaths().find(path => !attemptedPaths.has(path));
    for (let path = findNextPath(); path; path = findNextPath()) {
      attemptedPaths.add(path);
      if (!(await uploadReceipt(path))) break;
    }
    isUploading = false;
    failureCount = listPendingPaths().length === 0 ? 0 : failureCount + 1;
    if (failureCount > 0) retryTimer = setTimeout(requestUploads, calculateRetryDelayMs(failureCount, Math.random()));
  }

  function requestUploads() {
    void uploadPendingReceipts();
  }

  const unsubscribeFromStore = account.store.subscribe((state, previousState) => {
    if (state.data?.expenses !== previousState.data?.expenses) requestUploads();
  });
  const unsubscribeFromConnectivity = connectivity.onChange(isOnline => {
    if (isOnline) requestUploads();
  });

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromStore();
    unsubscribeFromConnectivity();
  };
}

/** Uploads this device's new receipts, one at a time, for as long as the account is open. */
export function useReceiptUploads(): void {
  const services = useServices();
  const account = useAccount();
  useEffect(() => startReceiptUploads(services, account), [services, account]);
}
