import type { LucideIcon } from 'lucide-react-native';
import { useColor, type ColorName } from './theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control or row that holds it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: Props) {
  return <Glyph color={useColor(color)} size={size} strokeWidth={1.9} aria-hidden />;
}
