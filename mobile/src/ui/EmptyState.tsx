import { spacing, type Tone } from '@locumfolio/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Stack } from './layout/Stack';
import { Text } from './Text';
import { usePalette } from './theme';
import { IconTile } from './Tile';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills an empty list, or a screen that cannot show its content. */
export function EmptyState({ icon, tone, title, message, children }: Props) {
  return (
    <Stack align="center" gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Stack gap="xs">
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {children ? (
        <Stack gap="sm" style={styles.actions}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

export function LoadingState({ label }: { label: string }) {
  return (
    <Stack align="center" style={styles.container}>
      <ActivityIndicator color={usePalette().primary} aria-label={label} />
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  actions: { alignSelf: 'stretch' },
});
