import { spacing } from '@locumfolio/theme';
import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../theme';

/** The height of the window that the keyboard covers. Neither platform resizes an edge-to-edge window for it. */
export function useKeyboardHeight(): number {
  return useKeyboardState(state => (state.isVisible ? state.height : 0));
}

/** Keeps the focused field visible above the keyboard and a footer of `footerHeight`. */
export function KeyboardScrollView({ footerHeight, ...scrollViewProps }: ScrollViewProps & { footerHeight: number }) {
  return <KeyboardAwareScrollView bottomOffset={footerHeight + spacing.xxl} {...scrollViewProps} />;
}

/** Moves its content up with the keyboard. A wide dialog's footer is not at the window's edge, so it stays. */
export function KeyboardFooter({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView enabled={!useIsWide()} offset={{ opened: bottom }}>
      {children}
    </KeyboardStickyView>
  );
}
