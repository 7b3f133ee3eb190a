import { Pressable, StyleSheet, type PressableStateCallbackType, type ViewStyle } from 'react-native';
import { PRESSED_SCALE, type ScalingPressableProps } from './scalingPressableProps';

/** Uses a CSS transition, because in a browser `Animated` renders the component on every frame. */
export function ScalingPressable({ style, ...pressableProps }: ScalingPressableProps) {
  return (
    <Pressable
      style={({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => [
        style,
        styles.transition,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  // React Native's types lack the properties that only react-native-web has.
  transition: { transitionProperty: 'transform', transitionDuration: '120ms' } as ViewStyle,
  hovered: { filter: 'brightness(0.96)' },
  pressed: { transform: `scale(${PRESSED_SCALE})` },
});
