import { radii, spacing, type Tone } from '@locumfolio/theme';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from './layout/Stack';
import { Text } from './Text';
import { usePalette } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Partial<Record<Tone, LucideIcon>> = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

interface Props {
  tone?: Tone;
  title?: string;
  message: string;
  /** Buttons that fix the problem. */
  children?: ReactNode;
}

export function Notice({ tone = 'neutral', title, message, children }: Props) {
  const { foreground, container } = usePalette().tones[tone];
  const Glyph = TONE_ICONS[tone] ?? Info;
  useAnnouncement(tone === 'danger' ? (title ?? message) : undefined);
  return (
    <Stack gap="sm" style={[styles.notice, { backgroundColor: container }]}>
      <Row align="flex-start" gap="sm">
        <Glyph color={foreground} size={18} aria-hidden />
        <Stack fill gap="none" accessible role={tone === 'danger' || tone === 'warning' ? 'alert' : undefined}>
          {title ? (
            <Text variant="captionStrong" style={{ color: foreground }}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" style={{ color: foreground }}>
            {message}
          </Text>
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
});
