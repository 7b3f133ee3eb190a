import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { Button, EmptyState, Stack } from '../../ui';

export function RecoveryScreen({ message, onRetry }: { message: string; onRetry: () => unknown }) {
  const services = useServices();
  useEffect(() => services.hideSplashScreen(), [services]);
  return (
    <Stack fill justify="center" role="main">
      <EmptyState icon={LifeBuoy} tone="warning" title="Something went wrong" message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Stack>
  );
}
