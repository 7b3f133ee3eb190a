import { useRef, useState } from 'react';
import { BackendError } from '../../services/BackendError';
import { useServices } from '../../services/ServicesContext';

/** Tracks a screen's calls to the server. Buttons, the return key and autofill share it, so one call runs at a time. */
export function useBackendRequest() {
  const services = useServices();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<BackendError | null>(null);

  /** Resolves with the error, if `request` fails. */
  async function sendRequest(request: () => Promise<void>): Promise<BackendError | undefined> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await request();
    } catch (requestError) {
      if (!(requestError instanceof BackendError)) throw requestError;
      services.playHaptic('error');
      setError(requestError);
      return requestError;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { sendRequest, isPending, error, isRetryable: error !== null && error.failure !== 'refused' };
}
