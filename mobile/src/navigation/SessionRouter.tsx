import { useEffect } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { RecoveryScreen } from '../features/recovery/RecoveryScreen';
import { FirstSyncScreen } from '../features/sync/FirstSyncScreen';
import { useServices } from '../services/ServicesContext';
import { AccountContext, useAccountState } from '../store/hooks';
import type { SessionState } from '../store/sessionStore';
import { LoadingState, Stack } from '../ui';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function AccountRouter() {
  const services = useServices();
  const hasRecords = useAccountState(state => state.data !== null);
  useEffect(() => {
    if (!hasRecords) services.hideSplashScreen();
  }, [hasRecords, services]);
  return hasRecords ? <SignedInNavigator /> : <FirstSyncScreen />;
}

/** Shows the screens for the session's current stage. */
export function SessionRouter({ sessionStore }: { sessionStore: StoreApi<SessionState> }) {
  const stage = useStore(sessionStore, state => state.stage);
  switch (stage.name) {
    case 'loading':
      return (
        <Stack fill justify="center">
          <LoadingState label="One moment…" />
        </Stack>
      );
    case 'failed':
      return (
        <RecoveryScreen
          message="Locumfolio couldn’t use this device’s storage. Check that there is free space, then try again."
          onRetry={stage.retry}
        />
      );
    case 'signedOut':
      return <SignedOutNavigator />;
    case 'signedIn':
      return (
        <AccountContext key={stage.account.session.userId} value={stage.account}>
          <AccountRouter />
        </AccountContext>
      );
  }
}
