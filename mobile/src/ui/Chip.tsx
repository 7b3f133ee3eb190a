import { radii, sizes, spacing } from '@locumfolio/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Makes the chip a button that opens a picker, instead of one choice in a `ChipRow`. */
  opensPicker?: boolean;
}

export function Chip({ label, onPress, isSelected = false, opensPicker }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={opensPicker ? 'button' : 'radio'}
      aria-checked={opensPicker ? undefined : isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {opensPicker && <Icon icon={ChevronDown} color={color} size={14} />}
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls to the page's edges, or with `wrap`, several lines. */
export function ChipRow({ children, wrap }: { children: ReactNode; wrap?: boolean }) {
  const styles = useStyles();
  if (wrap) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(palette => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    minWidth: sizes.touchTarget,
    maxWidth: 240,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
