import { radii, shadows, sizes, spacing } from '@locumfolio/theme';
import { View } from 'react-native';
import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="captionStrong" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  track: { flexDirection: 'row', borderRadius: radii.control - 2, backgroundColor: palette.surfaceMuted },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3, borderRadius: radii.control - 2 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.tile - 1 },
  selected: { backgroundColor: palette.surfaceRaised, boxShadow: shadows.raised },
}));
