import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { PRESSED_SCALE, type ScalingPressableProps } from './scalingPressableProps';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Shrinks on a spring while it is pressed. */
export function ScalingPressable({ style, ...pressableProps }: ScalingPressableProps) {
  const [scale] = useState(() => new Animated.Value(1));

  function animateScale(toValue: number) {
    Animated.spring(scale, { toValue, speed: 40, bounciness: 4, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={[style, { transform: [{ scale }] }]}
      {...pressableProps}
    />
  );
}
