import { darkPalette } from '@locumfolio/theme';
import { useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RecoveryScreen } from './features/recovery/RecoveryScreen';
import { useUpdatePrompt } from './features/updates/useUpdatePrompt';
import { SessionRouter } from './navigation/SessionRouter';
import { ServicesContext, useServices } from './services/ServicesContext';
import type { Services } from './services/types';
import { SessionContext } from './store/hooks';
import { createSessionStore } from './store/sessionStore';
import { Stack, usePalette } from './ui';
import { createFeedbackStore, FeedbackContext } from './ui/overlays/feedbackStore';
import { ThemeProvider } from './ui/theme';

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <RecoveryScreen message="Everything you’ve saved is safe on this device." onRetry={() => resetErrorBoundary()} />
  );
}

/** The session lives above the error boundary, so syncing continues while the recovery screen shows. */
function AppShell() {
  const services = useServices();
  const palette = usePalette();
  const [sessionStore] = useState(() => createSessionStore(services));
  useEffect(() => sessionStore.getState().subscribeToAuth(), [sessionStore]);
  useUpdatePrompt();
  return (
    <Stack fill gap="none" style={{ backgroundColor: palette.background }}>
      <StatusBar barStyle={palette === darkPalette ? 'light-content' : 'dark-content'} />
      <SessionContext value={sessionStore}>
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <SessionRouter sessionStore={sessionStore} />
        </ErrorBoundary>
      </SessionContext>
    </Stack>
  );
}

export function App({ services }: { services: Services }) {
  const [feedbackStore] = useState(createFeedbackStore);
  return (
    <ServicesContext value={services}>
      <FeedbackContext value={feedbackStore}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <AppShell />
          </ThemeProvider>
        </SafeAreaProvider>
      </FeedbackContext>
    </ServicesContext>
  );
}
