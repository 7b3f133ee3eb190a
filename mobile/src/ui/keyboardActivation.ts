import type { PressableProps } from 'react-native';

/** Phones activate a focused control through their own accessibility services, so it needs no extra props. */
export const getKeyboardActivationProps: (onActivate: () => void, role: PressableProps['role']) => object = () => ({});
