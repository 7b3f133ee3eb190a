import { spacing } from '@locumfolio/theme';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { BrandMark, Row, Stack, Text, useIsCompact, useIsWide, usePalette } from '../../ui';
import { WorkflowIllustration } from './WorkflowIllustration';

/** Below this window height the illustration would push the form off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 780;
const RING_RADII = [28, 48, 68, 88];

function BackgroundRings() {
  const { accent } = usePalette();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMaxYMin slice">
        {RING_RADII.map(radius => (
          <Circle key={radius} cx={100} cy={0} r={radius} fill={accent} fillOpacity={0.045} />
        ))}
      </Svg>
    </View>
  );
}

export function BrandPanel({ hasIntroduction }: { hasIntroduction: boolean }) {
  const isWide = useIsWide();
  const isCompact = useIsCompact();
  const { height } = useWindowDimensions();
  const hasIllustration = isWide || (!isCompact && height >= MIN_ILLUSTRATED_HEIGHT);
  const headlineVariant = isWide ? 'display' : 'title';

  return (
    <Stack gap="lg" style={[styles.panel, hasIntroduction && styles.growingPanel, isWide && styles.widePanel]}>
      <BackgroundRings />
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
              The diary, invoices, pension forms and tax figures for UK locums, even with no signal.
            </Text>
          </Stack>
          {hasIllustration && <WorkflowIllustration />}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.xl },
  growingPanel: { flexGrow: 1 },
  widePanel: { flex: 1, padding: spacing.xxl },
  introduction: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 440 },
});
