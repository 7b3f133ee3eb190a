import type { SyncPhase } from '@locumfolio/sync';
import { spacing } from '@locumfolio/theme';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../store';
import { Row, Text, useAnnouncement, usePalette } from '../../ui';
import { PHASE_DESCRIPTIONS } from './describeSyncStatus';
import { SignInAgainButton } from './SignInAgainButton';

const BANNER_MESSAGES: Partial<Record<SyncPhase, string>> = {
  offline: 'Offline – changes will sync',
  failed: 'Couldn’t sync – check this device’s free space',
  unauthenticated: 'Sync is paused',
  updateRequired: 'Update Locumfolio to keep syncing',
};

/** Shows above every screen while sync cannot proceed. */
export function SyncBanner() {
  const phase = useAccountState(state => state.status.phase);
  const { icon: Glyph, tone } = PHASE_DESCRIPTIONS[phase];
  const { foreground, container } = usePalette().tones[tone];
  const message = BANNER_MESSAGES[phase];
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row
      role="status"
      aria-live="polite"
      gap="sm"
      justify="center"
      style={[styles.banner, { backgroundColor: container }]}
    >
      <Glyph color={foreground} size={16} aria-hidden />
      <Text variant="captionStrong" style={[styles.message, { color: foreground }]}>
        {message}
      </Text>
      {phase === 'unauthenticated' && <SignInAgainButton variant="text" size="small" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
});
