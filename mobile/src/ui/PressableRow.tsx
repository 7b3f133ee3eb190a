import { Pressable, type PressableStateCallbackType } from 'react-native';
import { getKeyboardActivationProps } from './keyboardActivation';
import { createStyles } from './theme';
import type { TouchableProps } from './Touchable';

/** A row that tints while pressed or hovered. It holds no state, so long lists can recycle it cheaply. */
export function PressableRow({ onPress, style, role = 'button', disabled, ...pressableProps }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => [
        (pressed || hovered) && styles.active,
        style,
        disabled && styles.disabled,
      ]}
      {...(disabled ? {} : getKeyboardActivationProps(onPress, role))}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(palette => ({
  active: { backgroundColor: palette.surfaceMuted },
  disabled: { opacity: 0.5 },
}));
