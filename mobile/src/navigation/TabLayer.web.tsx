import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { PausableAccount } from '../store/PausableAccount';
import { useIsWide } from '../ui';
import { ScreenLayer } from './ScreenLayer.web';
import { useIsCovered } from './useIsCovered.web';

const PRELOAD_INTERVAL_MS = 200;

/** Becomes true when the tab is first shown, or before that in an interruptible render, one tab after another. */
function useIsLoaded(tabIndex: number, isHidden: boolean): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  const isWide = useIsWide();
  if (!isLoaded && !isHidden) setIsLoaded(true);
  useEffect(() => {
    // A wide tab's detail pane can hold a PDF, whose code must load only on demand.
    if (isWide) return;
    const timer = setTimeout(() => startTransition(() => setIsLoaded(true)), tabIndex * PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isWide, tabIndex]);
  return isLoaded;
}

/** Mounts a tab ahead of its first visit, and keeps it from rendering while hidden, as `freezeOnBlur` does on phones. */
export function TabLayer({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const tabIndex = useNavigationState(state => state.routes.findIndex(route => route.key === key));
  const isSelected = useNavigationState(state => state.index === tabIndex);
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  // Focus arrives one commit before `isSelected`.
  const isHidden = !isFocused && !isSelected;
  const isLoaded = useIsLoaded(tabIndex, isHidden);
  return (
    <ScreenLayer isHidden={isHidden}>
      <PausableAccount isPaused={isHidden || isCovered}>{isLoaded && children}</PausableAccount>
    </ScreenLayer>
  );
}
