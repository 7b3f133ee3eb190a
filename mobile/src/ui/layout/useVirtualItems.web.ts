import { defaultRangeExtractor, useVirtualizer, type Range } from '@tanstack/react-virtual';
import {
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type RefObject,
} from 'react';
import type { ListProps } from './listProps';

/** A little below the usual height, because mounting too few items costs a second layout pass. */
const ESTIMATED_ITEM_HEIGHT = 62;
const OVERSCAN_ITEM_COUNT = 4;

/** The virtualiser measures the header as its first row, so the item at `index` is in row `index + 1`. */
const HEADER_ROW = 0;
const FIRST_ITEM_ROW = 1;

/** Returns 0 until the visible items have been committed, so that the items around them do not delay their paint. */
function useOverscan(): number {
  const [overscan, setOverscan] = useState(0);
  useEffect(() => startTransition(() => setOverscan(OVERSCAN_ITEM_COUNT)), []);
  return overscan;
}

/** Returns the items to mount in the element of `scrollerRef`, each with the margin that stands for unmounted ones. */
export function useVirtualItems<Item>(
  scrollerRef: RefObject<HTMLElement | null>,
  { data, keyExtractor, stickyIndexes, scrollTarget }: Omit<ListProps<Item>, 'renderItem'>,
) {
  const targetRow = scrollTarget?.index ? scrollTarget.index + FIRST_ITEM_ROW : HEADER_ROW;
  const targetOffset = scrollTarget?.offset ?? 0;

  const getRowKey = useCallback(
    (row: number) => {
      const item = data[row - FIRST_ITEM_ROW];
      return item === undefined ? HEADER_ROW : keyExtractor(item);
    },
    [data, keyExtractor],
  );

  // The header and the current sticky item stay mounted at every offset.
  const listMountedRows = useCallback(
    (range: Range) => {
      const stickyIndex = stickyIndexes?.findLast(index => index + FIRST_ITEM_ROW <= range.startIndex);
      const stickyRows = stickyIndex === undefined ? [] : [stickyIndex + FIRST_ITEM_ROW];
      return [...new Set([HEADER_ROW, ...stickyRows, ...defaultRangeExtractor(range)])].sort(
        (left, right) => left - right,
      );
    },
    [stickyIndexes],
  );

  const virtualizer = useVirtualizer({
    count: data.length + FIRST_ITEM_ROW,
    getScrollElement: () => scrollerRef.current,
    getItemKey: getRowKey,
    estimateSize: row => (row === HEADER_ROW ? 0 : ESTIMATED_ITEM_HEIGHT),
    rangeExtractor: listMountedRows,
    overscan: useOverscan(),
    scrollPaddingStart: targetOffset,
    initialOffset: Math.max(0, (targetRow - FIRST_ITEM_ROW) * ESTIMATED_ITEM_HEIGHT - targetOffset),
  });

  // `initialOffset` is only an estimate, and an edit that moves the target must not scroll the list.
  const scrollToTarget = useEffectEvent(() => virtualizer.scrollToIndex(targetRow, { align: 'start' }));
  const targetKey = scrollTarget?.key;
  useLayoutEffect(() => {
    if (targetKey !== undefined) scrollToTarget();
  }, [targetKey]);

  const getMeasurementProps = (row: number) => ({ ref: virtualizer.measureElement, 'data-index': row });
  const virtualItems = virtualizer.getVirtualItems().flatMap(({ key, index: row, start }, position, rows) => {
    const index = row - FIRST_ITEM_ROW;
    const item = data[index];
    if (item === undefined) return [];
    const marginTop = start - (rows[position - 1]?.end ?? 0);
    const isSticky = stickyIndexes?.includes(index) ?? false;
    return { key, item, index, marginTop, isSticky, measurementProps: getMeasurementProps(row) };
  });

  return { headerProps: getMeasurementProps(HEADER_ROW), virtualItems, contentHeight: virtualizer.getTotalSize() };
}
