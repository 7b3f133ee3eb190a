import { useState } from 'react';
import { Animated, Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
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

  const enabledOpacity = isHovered ? 0.94 : 1;
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => animateScale(0.97)}
      onPressOut={() => animateScale(1)}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[style, { opacity: disabled ? 0.45 : enabledOpacity, transform: [{ scale }] }]}
      {...(disabled ? {} : getKeyboardActivationProps(handlePress, role))}
      {...pressableProps}
    />
  );
}
