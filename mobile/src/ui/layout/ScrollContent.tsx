import { spacing } from '@locumfolio/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useContentPadding, useRefreshControl } from './contentContext';
import { KeyboardScrollView } from './keyboard';

/** A page's scrolling body, with the page's gutters and a gap between its children. */
export function ScrollContent({ children, footerHeight = 0 }: { children: ReactNode; footerHeight?: number }) {
  return (
    <KeyboardScrollView
      footerHeight={footerHeight}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl()}
      contentContainerStyle={[styles.content, useContentPadding()]}
    >
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
});
