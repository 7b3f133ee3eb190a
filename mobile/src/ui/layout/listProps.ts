import type { ReactElement, ReactNode } from 'react';

export interface ListItemInfo<Item> {
  item: Item;
  index: number;
}

export interface ListProps<Item> {
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (info: ListItemInfo<Item>) => ReactElement;
  /** Phones recycle an item's views only for another item of the same type. */
  getItemType?: (item: Item) => string;
  /** Scrolls with the items. */
  header?: ReactNode;
  emptyState?: ReactElement | null;
  /** The ascending indexes of opaque items that stay at the top. FlashList misplaces them beneath a `header`. */
  stickyIndexes?: number[];
  /** Shows the item at `index`, `offset` below the top, when the list opens and whenever `key` changes. */
  scrollTarget?: { key: string; index: number; offset: number };
}
