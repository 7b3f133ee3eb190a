import { spacing } from '@locumfolio/theme';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useContentPadding, useRefreshControl } from './contentContext';
import { useKeyboardHeight } from './keyboard';
import { Stack } from './Stack';

interface Props<Item> extends Omit<FlashListProps<Item>, 'ListHeaderComponent'> {
  /** Scrolls with the rows. */
  header?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

// Without this, a row added at the top would be scrolled out of view and a new filter would keep the old offset.
const NO_SCROLL_ANCHORING = { disabled: true };

/** The virtualised body of a `Page` or `TabPage` that has `scroll={false}`. */
export function List<Item>({ header, ...listProps }: Props<Item>) {
  const padding = useContentPadding();
  // `automaticallyAdjustKeyboardInsets` would do this on iOS only.
  const paddingBottom = padding.paddingBottom + useKeyboardHeight();
  return (
    <FlashList
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      contentContainerStyle={{ ...padding, paddingBottom }}
      refreshControl={useRefreshControl()}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
