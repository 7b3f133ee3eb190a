import { spacing } from '@locumfolio/theme';
import { createContext, use, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsWide, usePalette } from '../theme';

export const TAB_BAR_HEIGHT = 64;

/** The height that a page must keep clear for the status bar. It is 0 where a view above the stack does so. */
export const TopInsetContext = createContext(0);

/** The height that scrolling content must keep clear at its end, for the tab bar or the home indicator. */
export const BottomInsetContext = createContext(0);

/** What pull to refresh does. Null on screens without it. */
export const RefreshContext = createContext<(() => Promise<void>) | null>(null);

export function usePageGutter(): number {
  return useIsWide() ? spacing.xl : spacing.lg;
}

export function useContentPadding() {
  return { paddingHorizontal: usePageGutter(), paddingBottom: use(BottomInsetContext) + spacing.xl };
}

export function useRefreshControl() {
  const refresh = use(RefreshContext);
  const { primary } = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;
  const handleRefresh = () => {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  };
  return <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} tintColor={primary} colors={[primary]} />;
}
