import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionStatus } from './types';

interface PermissionSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** Follows a system permission, including changes made in the system's settings. It is null until first read. */
export function usePermission(source: PermissionSource) {
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    // When the status cannot be read, the user is offered the request.
    const readPermission = () => void source.getPermission().then(setPermission, () => setPermission('undetermined'));
    readPermission();
    const subscription = AppState.addEventListener('change', state => state === 'active' && readPermission());
    return () => subscription.remove();
  }, [source]);

  async function requestPermission(): Promise<void> {
    setPermission(await source.requestPermission().catch((): PermissionStatus => 'denied'));
  }

  return { permission, requestPermission };
}
