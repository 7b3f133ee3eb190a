import { radii, shadows, sizes, spacing } from '@locumfolio/theme';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, Icon, Text, Touchable } from '../ui';
import { TAB_BAR_HEIGHT } from '../ui/layout/contentContext';
import { TAB_ITEMS, type TabBarProps } from './tabItems';

export function FloatingTabBar({ selectedName, onSelect }: TabBarProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View role="navigation" style={[styles.container, { paddingBottom }]}>
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.bar}>
        {TAB_ITEMS.map(({ name, icon }) => {
          const color = name === selectedName ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={name === selectedName}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <Icon icon={icon} color={color} size={22} />
              <Text variant="micro" color={color} maxFontSizeMultiplier={1.15}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Rows scroll behind the bar's upper half and do not reappear below it.
  backdrop: {
    position: 'absolute',
    top: TAB_BAR_HEIGHT / 2,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: palette.background,
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card + 4,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, borderRadius: radii.card },
}));
