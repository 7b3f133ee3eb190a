import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PausableAccount } from '../store/PausableAccount';
import { useIsWide } from '../ui';
import { ScreenLayer } from './ScreenLayer.web';

/** Keeps a hidden tab from rendering and painting, because `freezeOnBlur` does nothing in browsers. */
export function TabLayer({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const isSelected = useNavigationState(state => state.routes[state.index]?.key === key);
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  // Focus arrives one commit before `isSelected`.
  const isHidden = !isFocused && !isSelected;
  // A stacked screen fills a narrow window, but leaves the tab of a wide one in view.
  const isCovered = !isFocused && !isWide;
  return (
    <ScreenLayer isHidden={isHidden}>
      <PausableAccount isPaused={isHidden || isCovered}>{children}</PausableAccount>
    </ScreenLayer>
  );
}
