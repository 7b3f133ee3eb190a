import { sizes, spacing } from '@locumfolio/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon } from './Icon';
import { PressableRow } from './PressableRow';
import { RowValue } from './RowValue';
import { Text } from './Text';
import { createStyles, useIsLargeText } from './theme';

export interface ListRowProps extends Pick<ViewProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Bold text at the end of the row, usually an amount. */
  value?: string;
  /** Shown below `value`, usually a `StatusPill`. */
  badge?: ReactNode;
  /** Replaces the chevron that a pressable row without a value or badge has. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Marks the row whose detail the wide layout is showing. */
  isSelected?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  value,
  badge,
  trailing,
  onPress,
  isSelected,
  disabled,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const hasValue = value !== undefined || Boolean(badge);
  const isLargeText = useIsLargeText();
  const rowValue = hasValue && (
    <RowValue>
      {value !== undefined && (
        <Text variant="bodyStrong" align="right">
          {value}
        </Text>
      )}
      {badge}
    </RowValue>
  );
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={4}>
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && rowValue}
      </View>
      {!isLargeText && rowValue}
      {trailing === undefined
        ? onPress && !hasValue && <Icon icon={ChevronRight} color="textSecondary" size={18} />
        : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableRow
      onPress={onPress}
      disabled={disabled}
      style={[styles.row, isSelected && styles.selected]}
      {...accessibilityProps}
    >
      {content}
    </PressableRow>
  );
}

const useStyles = createStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: { backgroundColor: palette.primaryContainer },
  text: { flex: 1, minWidth: 0 },
}));
