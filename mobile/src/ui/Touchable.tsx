import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { getKeyboardActivationProps } from './keyboardActivation';
import { ScalingPressable } from './ScalingPressable';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A pressable surface with the app's spring, hover and haptic feedback. List rows use the lighter `PressableRow`. */
export function Touchable({ onPress, style, role = 'button', disabled, ...pressableProps }: TouchableProps) {
  const services = useServices();

  function handlePress() {
    services.playHaptic('selection');
    onPress();
  }

  return (
    <ScalingPressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={[style, disabled && styles.disabled]}
      {...(disabled ? {} : getKeyboardActivationProps(handlePress, role))}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
