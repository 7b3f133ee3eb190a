import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useFeedback } from '../../ui';

/** Offers a downloaded web update. It also applies by itself once every tab has been closed. */
export function useUpdatePrompt(): void {
  const { appUpdates } = useServices();
  const { showToast } = useFeedback();
  useEffect(
    () =>
      appUpdates?.onUpdateReady(applyUpdate =>
        showToast({
          message: 'A new version is ready.',
          tone: 'neutral',
          action: { label: 'Update', onPress: applyUpdate },
        }),
      ),
    [appUpdates, showToast],
  );
}
