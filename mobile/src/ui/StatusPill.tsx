import { radii, spacing, type Tone } from '@locumfolio/theme';
import { mapValues } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { createStyles } from './theme';

export const StatusPill = memo(function StatusPill({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.pill, usePillStyles()[tone]]}>
      <View style={[styles.dot, useDotStyles()[tone]]} />
      <Text variant="micro" style={[styles.label, useLabelStyles()[tone]]}>
        {label}
      </Text>
    </View>
  );
});

const usePillStyles = createStyles(({ tones }) => mapValues(tones, tone => ({ backgroundColor: tone.container })));
const useDotStyles = createStyles(({ tones }) => mapValues(tones, tone => ({ backgroundColor: tone.foreground })));
const useLabelStyles = createStyles(({ tones }) => mapValues(tones, tone => ({ color: tone.foreground })));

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
