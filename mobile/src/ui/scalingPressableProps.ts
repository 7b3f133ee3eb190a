import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

export const PRESSED_SCALE = 0.97;

export interface ScalingPressableProps extends Omit<PressableProps, 'style'> {
  style: StyleProp<ViewStyle>;
}
