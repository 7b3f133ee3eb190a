import { toBase64 } from '@exodus/bytes/base64.js';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAccount } from '../../store';
import { loadReceipt } from './receiptStore';

export interface LoadedReceipt {
  jpegBytes: Uint8Array;
  uri: string;
}

type LoadResult = Uint8Array | 'loading' | 'notUploaded' | 'unreachable';

/** Gives `unsavedBytes` if there are any, and otherwise loads `receiptPath`. Key the caller by `receiptPath`. */
export function useReceiptImage(receiptPath: string, unsavedBytes: Uint8Array | null) {
  const services = useServices();
  const { userId } = useAccount().session;
  const [result, setResult] = useState<LoadResult>(unsavedBytes ?? 'loading');

  useEffect(() => {
    if (result !== 'loading') return;
    loadReceipt(services, userId, receiptPath).then(
      jpegBytes => setResult(jpegBytes ?? 'notUploaded'),
      () => setResult('unreachable'),
    );
  }, [result, services, userId, receiptPath]);

  const image = useMemo(
    () =>
      typeof result === 'string' ? result : { jpegBytes: result, uri: `data:image/jpeg;base64,${toBase64(result)}` },
    [result],
  );
  return { image, retry: () => setResult('loading') };
}
