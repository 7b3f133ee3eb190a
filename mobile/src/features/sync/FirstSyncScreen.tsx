import { formatCount } from '@locumfolio/domain';
import type { SyncPhase } from '@locumfolio/sync';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '../../services/ServicesContext';
import { useAccount, useAccountState } from '../../store';
import { Button, EmptyState, LoadingState } from '../../ui';
import { PHASE_DESCRIPTIONS } from './describeSyncStatus';
import { SignInAgainButton } from './SignInAgainButton';

const PROBLEM_MESSAGES: Partial<Record<SyncPhase, string>> = {
  offline: 'This device needs a connection once, to download your records. After that, Locumfolio works offline.',
  failed: PHASE_DESCRIPTIONS.failed.detail,
  unauthenticated: 'Your session ended before your records arrived.',
  updateRequired: PHASE_DESCRIPTIONS.updateRequired.detail,
};

function FirstSyncState() {
  const { auth } = useServices();
  const { engine } = useAccount();
  const { phase, pulledCount } = useAccountState(state => state.status);
  const problemMessage = PROBLEM_MESSAGES[phase];

  if (!problemMessage) {
    return (
      <EmptyState icon={CloudDownload} title="Getting your records" message="This only happens once on each device.">
        <LoadingState label={pulledCount > 0 ? `${formatCount(pulledCount, 'record')} so far` : 'Connecting…'} />
      </EmptyState>
    );
  }
  const { icon, tone, label } = PHASE_DESCRIPTIONS[phase];
  return (
    <EmptyState icon={icon} tone={tone} title={label} message={problemMessage}>
      {phase === 'unauthenticated' ? (
        <SignInAgainButton />
      ) : (
        <>
          <Button label="Try again" onPress={() => engine.syncNow()} />
          {/* This keeps the local database, which may hold unsynced work that a newer version wrote. */}
          <Button label="Use another account" variant="text" onPress={() => auth.signOut()} />
        </>
      )}
    </EmptyState>
  );
}

/** Shows until the device has records that this version can read. */
export function FirstSyncScreen() {
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <FirstSyncState />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
