import { radii, type Tone } from '@locumfolio/theme';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { getPracticeColors, usePalette } from './theme';

const DEFAULT_SIZE = 40;

function getTileStyle(size: number, backgroundColor: string) {
  return [
    styles.tile,
    { width: size, height: size, borderRadius: size > DEFAULT_SIZE ? radii.card : radii.tile, backgroundColor },
  ];
}

export const IconTile = memo(function IconTile({
  icon: Glyph,
  tone = 'primary',
  size = DEFAULT_SIZE,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}) {
  const { foreground, container } = usePalette().tones[tone];
  return (
    <View aria-hidden style={getTileStyle(size, container)}>
      <Glyph color={foreground} size={size / 2} strokeWidth={1.9} />
    </View>
  );
});

function getInitials(name: string): string {
  const words = name
    .replace(/^the\s+/i, '')
    .split(/\s+/)
    .filter(word => word !== '&');
  return words
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export const PracticeAvatar = memo(function PracticeAvatar({
  name,
  colorIndex,
  size = DEFAULT_SIZE,
}: {
  name: string;
  colorIndex: number;
  size?: number;
}) {
  const { foreground, container } = getPracticeColors(usePalette(), colorIndex);
  return (
    <View aria-hidden style={getTileStyle(size, container)}>
      <Text
        variant={size > DEFAULT_SIZE ? 'heading' : 'captionStrong'}
        allowFontScaling={false}
        style={{ color: foreground }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
