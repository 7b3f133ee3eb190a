import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

/** react-native-web activates only buttons with the space bar. Checkboxes, radios, switches and tabs need it too. */
export function getKeyboardActivationProps(onActivate: () => void, role: PressableProps['role']): object {
  if (role === 'button') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      event.preventDefault();
      onActivate();
    },
  };
}
