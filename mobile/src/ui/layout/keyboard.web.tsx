import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

// Browsers resize the viewport for the keyboard and scroll to the focused field themselves.

export function useKeyboardHeight(): number {
  return 0;
}

/** Focusable, so that a page without controls can be scrolled with the arrow keys. */
export function KeyboardScrollView({ footerHeight, ...scrollViewProps }: ScrollViewProps & { footerHeight: number }) {
  return <ScrollView tabIndex={0} {...scrollViewProps} />;
}

export function KeyboardFooter({ children }: { children: ReactNode }) {
  return children;
}
