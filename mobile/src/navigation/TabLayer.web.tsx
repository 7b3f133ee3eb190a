import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PausableAccount } from '../store/PausableAccount';
import { ScreenLayer } from './ScreenLayer.web';

/** Keeps a hidden tab from rendering and painting, because `freezeOnBlur` does nothing in browsers. */
export function TabLayer({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const isSelected = useNavigationState(state => state.routes[state.index]?.key === key);
  // Focus arrives one commit before `isSelected`. A selected tab without focus is in view beneath a dialog.
  const isHidden = !useIsFocused() && !isSelected;
  return (
    <ScreenLayer isHidden={isHidden}>
      <PausableAccount isPaused={isHidden}>{children}</PausableAccount>
    </ScreenLayer>
  );
}
