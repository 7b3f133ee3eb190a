import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useColor, type ColorName } from './theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control or row that holds it carries the label. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = 20 }: Props) {
  return <Glyph color={useColor(color)} size={size} strokeWidth={1.9} aria-hidden style={styles.icon} />;
});

const styles = StyleSheet.create({
  // Unlike a view, an SVG element shrinks by default in browsers.
  icon: { flexShrink: 0 },
});
