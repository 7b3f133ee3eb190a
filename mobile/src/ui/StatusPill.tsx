import { radii, spacing, type Tone } from '@locumfolio/theme';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { usePalette } from './theme';

export function StatusPill({ label, tone }: { label: string; tone: Tone }) {
  const { foreground, container } = usePalette().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: container }]}>
      <View style={[styles.dot, { backgroundColor: foreground }]} />
      <Text variant="micro" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
