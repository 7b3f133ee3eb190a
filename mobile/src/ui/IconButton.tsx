import { radii, sizes } from '@locumfolio/theme';
import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import { createStyles } from './theme';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  variant?: 'surface' | 'primary' | 'plain';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'surface', disabled }: Props) {
  const styles = useStyles();
  const [runAction] = usePendingAction(onPress);
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={runAction} style={[styles.button, styles[variant]]}>
      <Icon icon={icon} color={variant === 'primary' ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  primary: { backgroundColor: palette.primary },
  plain: {},
}));
