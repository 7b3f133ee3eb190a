import { spacing } from '@locumfolio/theme';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark, Row, Stack, Text, useIsCompact, useIsWide } from '../../ui';
import { WorkflowIllustration } from './WorkflowIllustration';

/** Below this safe-area height the illustration would push the form off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 750;

export function BrandPanel({ hasIntroduction }: { hasIntroduction: boolean }) {
  const isWide = useIsWide();
  const isCompact = useIsCompact();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasIllustration = isWide || (!isCompact && height - insets.top - insets.bottom >= MIN_ILLUSTRATED_HEIGHT);
  const headlineVariant = isWide ? 'display' : 'title';

  return (
    <Stack
      gap="lg"
      style={[
        styles.panel,
        hasIntroduction && styles.growingPanel,
        isWide && [styles.widePanel, { marginTop: insets.top }],
      ]}
    >
      <Row>
        <BrandMark />
        <Text variant="heading" color="textInverse">
          Locumfolio
        </Text>
      </Row>
      {hasIntroduction && (
        <Stack gap={isWide ? 'xxl' : 'xl'} justify="center" style={styles.introduction}>
          <Stack gap="sm">
            <Text variant={headlineVariant} color="textInverse">
              Every shift logged.{'\n'}
              <Text variant={headlineVariant} color="accent">
                Every penny paid.
              </Text>
            </Text>
            <Text color="textInverseSecondary">
              Diary, invoices, pension and tax for UK locums.{'\n'}Works with no signal.
            </Text>
          </Stack>
          {hasIllustration && <WorkflowIllustration />}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  growingPanel: { flexGrow: 1 },
  widePanel: { flexGrow: 0, width: '50%', paddingHorizontal: spacing.xxl, paddingVertical: spacing.xxl },
  introduction: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 440 },
});
