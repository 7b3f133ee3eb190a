import { radii, shadows, sizes, spacing } from '@locumfolio/theme';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, Icon, Text, Touchable } from '../ui';
import { TAB_BAR_HEIGHT } from '../ui/layout/contentContext';
import { TAB_ITEMS, type TabBarProps } from './tabItems';

type TabButtonProps = (typeof TAB_ITEMS)[number] & Pick<TabBarProps, 'onSelect'> & { isSelected: boolean };

const TabButton = memo(function TabButton({ name, icon, isSelected, onSelect }: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon icon={icon} color={color} size={22} />
      <Text variant="micro" color={color} maxFontSizeMultiplier={1.15}>
        {name}
      </Text>
    </Touchable>
  );
});

export function FloatingTabBar({ selectedName, onSelect }: TabBarProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View role="navigation" style={[styles.container, { paddingBottom }]}>
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.bar}>
        {TAB_ITEMS.map(item => (
          <TabButton key={item.name} {...item} isSelected={item.name === selectedName} onSelect={onSelect} />
        ))}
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
