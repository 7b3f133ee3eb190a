import { memo, useRef, type CSSProperties } from 'react';
import { View } from 'react-native';
import { useContentPadding } from './contentContext';
import { ListHeader } from './ListHeader';
import type { ListItemInfo, ListProps } from './listProps';
import { useVirtualItems } from './useVirtualItems.web';

// The virtualiser corrects the offset itself when an item above the viewport changes size.
const SCROLLER_STYLE: CSSProperties = { flex: 1, overflow: 'hidden auto', overflowAnchor: 'none', contain: 'strict' };
// Without it, the first item's margin would collapse through an empty header and add to `minHeight`.
const CONTENT_STYLE: CSSProperties = { display: 'flow-root' };
const STICKY_STYLE: CSSProperties = { position: 'sticky', top: 0, zIndex: 1 };

function RenderedItem<Item>({ item, index, renderItem }: ListItemInfo<Item> & Pick<ListProps<Item>, 'renderItem'>) {
  return renderItem({ item, index });
}

// Scrolling renders `List` again, and must not render the items that stay mounted. `memo` drops the type parameter.
const MemoizedItem = memo(RenderedItem) as typeof RenderedItem;

/** Items are in normal flow, so one layout pass places them. FlashList needs several, each of which blocks a browser. */
export function List<Item>({ renderItem, header, emptyState, ...listProps }: ListProps<Item>) {
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  const scrollerRef = useRef<HTMLDivElement>(null);
  const { headerProps, virtualItems, contentHeight } = useVirtualItems(scrollerRef, listProps);
  const scrollPadding = { scrollPaddingTop: listProps.scrollTarget?.offset, scrollPaddingBottom: paddingBottom };
  return (
    <div ref={scrollerRef} style={{ ...SCROLLER_STYLE, ...scrollPadding }}>
      <div style={{ ...CONTENT_STYLE, minHeight: contentHeight, paddingInline: paddingHorizontal, paddingBottom }}>
        <div {...headerProps}>{header ? <ListHeader>{header}</ListHeader> : null}</div>
        {virtualItems.map(({ key, item, index, marginTop, isSticky, measurementProps }) => (
          <div key={key} {...measurementProps} style={{ marginTop, ...(isSticky && STICKY_STYLE) }}>
            <MemoizedItem item={item} index={index} renderItem={renderItem} />
          </div>
        ))}
        {listProps.data.length === 0 && <View>{emptyState}</View>}
      </div>
    </div>
  );
}
