import { radii, sizes, spacing } from '@locumfolio/theme';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColor, useIsLargeText, usePalette, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

const SPINNER_DELAY_MS = 200;

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
  text: { background: null, foreground: 'primary' },
  dangerText: { background: null, foreground: 'danger' },
  /** The last two are for inverse cards. */
  accent: { background: 'accent', foreground: 'onAccent' },
  overlay: { background: 'overlayInverse', foreground: 'textInverse' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface Props {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** True once `isPending` has lasted so long that a spinner would not merely flash. */
function useIsSlow(isPending: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isPending]);
  return isSlow;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  accessibilityLabel,
  style,
}: Props) {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[variant];
  const foregroundColor = useColor(foreground);
  const [runAction, isPending] = usePendingAction(() => (isLoading ? undefined : onPress()));
  // Large text needs the icon's width.
  const hasIcon = !useIsLargeText();
  const isSlow = useIsSlow(isPending);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading || isPending}
      disabled={disabled}
      onPress={runAction}
      style={[styles.button, styles[size], background && { backgroundColor: palette[background] }, style]}
    >
      {isLoading || isSlow ? (
        <ActivityIndicator color={foregroundColor} aria-hidden />
      ) : (
        hasIcon && icon && <Icon icon={icon} color={foreground} size={18} />
      )}
      <Text
        variant={size === 'small' ? 'captionStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.control },
  small: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
