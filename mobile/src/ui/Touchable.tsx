import { useState } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../services/ServicesContext';
import { getKeyboardActivationProps } from './keyboardActivation';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A pressable surface with the app's spring, hover and haptic feedback. List rows use the lighter `PressableRow`. */
export function Touchable({ onPress, style, role = 'button', disabled, ...pressableProps }: TouchableProps) {
  const services = useServices();
  const [scale] = useState(() => new Animated.Value(1));
  const [isHovered, setIsHovered] = useState(false);

  function animateScale(toValue: number) {
    Animated.spring(scale, { toValue, speed: 40, bounciness: 4, useNativeDriver: Platform.OS !== 'web' }).start();
  }

  function handlePress() {
    services.playHaptic('selection');
    onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => animateScale(0.97)}
      onPressOut={() => animateScale(1)}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[style, isHovered && styles.hovered, disabled && styles.disabled, { transform: [{ scale }] }]}
      {...(disabled ? {} : getKeyboardActivationProps(handlePress, role))}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.96)' },
  disabled: { opacity: 0.45 },
});
