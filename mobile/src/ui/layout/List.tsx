import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useContentPadding, useRefreshControl } from './contentContext';
import { useKeyboardHeight } from './keyboard';
import { ListHeader } from './ListHeader';
import type { ListProps } from './listProps';

// Without this, a row added at the top would be scrolled out of view and a new filter would keep the old offset.
const NO_SCROLL_ANCHORING = { disabled: true };

/** The virtualised body of a `Page` or `TabPage` that has `scroll={false}`. */
export function List<Item>({
  renderItem,
  header,
  emptyState,
  stickyIndexes,
  scrollTarget,
  ...flashListProps
}: ListProps<Item>) {
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  // `automaticallyAdjustKeyboardInsets` would allow for the keyboard on iOS only.
  const keyboardHeight = useKeyboardHeight();

  // A sticky item is a copy, which FlashList draws outside the content's padding.
  const renderItemOrCopy = useCallback(
    (info: ListRenderItemInfo<Item>) =>
      info.target === 'StickyHeader' ? (
        <View aria-hidden style={{ paddingHorizontal }}>
          {renderItem(info)}
        </View>
      ) : (
        renderItem(info)
      ),
    [paddingHorizontal, renderItem],
  );

  return (
    <FlashList
      key={scrollTarget?.key}
      renderItem={renderItemOrCopy}
      ListHeaderComponent={header ? <ListHeader>{header}</ListHeader> : null}
      ListEmptyComponent={emptyState}
      stickyHeaderIndices={stickyIndexes}
      initialScrollIndex={scrollTarget?.index || undefined}
      initialScrollIndexParams={scrollTarget && { viewOffset: -scrollTarget.offset }}
      contentContainerStyle={{ paddingHorizontal, paddingBottom: paddingBottom + keyboardHeight }}
      refreshControl={useRefreshControl()}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...flashListProps}
    />
  );
}
