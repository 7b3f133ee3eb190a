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
        styles.row,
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
  // The card around a row clips its overflow, so the keyboard focus ring is drawn inside.
  row: { outlineOffset: -4 },
  active: { backgroundColor: palette.surfaceMuted },
  disabled: { opacity: 0.5 },
}));
