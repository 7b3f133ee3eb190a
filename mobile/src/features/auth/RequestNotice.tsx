import { useEffect, useState } from 'react';
import type { BackendError } from '../../services/BackendError';
import { useServices } from '../../services/ServicesContext';
import { Notice } from '../../ui';

interface Props {
  error: BackendError | null;
  offlineMessage: string;
}

/** Says why a request failed, or that the device is offline. It blocks nothing, since a device can be wrong about that. */
export function RequestNotice({ error, offlineMessage }: Props) {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.onChange(setIsOnline), [connectivity]);

  if (!isOnline && error?.failure !== 'refused')
    return <Notice tone="warning" title="You’re offline" message={offlineMessage} />;
  return error && <Notice tone="danger" message={error.message} />;
}
