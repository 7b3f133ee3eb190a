import {
  findDiaryStartIndex,
  formatMonth,
  listDiaryItems,
  type DiaryItem,
  type IsoDate,
  type MonthSummary,
  type Shift,
} from '@locumfolio/domain';
import { spacing, typography } from '@locumfolio/theme';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { CardSegment, createStyles, List, Row, Text, usePageGutter } from '../../ui';
import { formatMonthSummary } from './shiftLabels';
import { ShiftRow } from './ShiftRow';
import { useOpenShift } from './useOpenShift';

const HEADING_HEIGHT = spacing.lg + typography.subheading.lineHeight + spacing.sm;
// Keeps the first row clear of the sticky heading.
const INITIAL_SCROLL_PARAMS = { viewOffset: -HEADING_HEIGHT };

function MonthHeading({ summary, isSticky }: { summary: MonthSummary; isSticky: boolean }) {
  const styles = useStyles();
  const gutter = usePageGutter();
  // A sticky heading is a copy that is drawn outside the list's padding.
  return (
    <Row
      wrap
      gap="none"
      align="baseline"
      justify="space-between"
      aria-hidden={isSticky}
      style={[styles.heading, isSticky && { paddingHorizontal: gutter }]}
    >
      <Text variant="subheading" role="heading" style={styles.month}>
        {formatMonth(summary.month)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatMonthSummary(summary)}
      </Text>
    </Row>
  );
}

function getItemKey(item: DiaryItem): string {
  return item.kind === 'month' ? item.month : item.shift.id;
}

function getItemKind(item: DiaryItem): string {
  return item.kind;
}

interface Props {
  /** Earliest first. */
  shifts: readonly Shift[];
  /** Opens the list near this date instead of at its top. */
  initialDate?: IsoDate;
  /** Scrolls with the rows. Month headings do not stick beneath one, because FlashList ignores its height. */
  header?: ReactNode;
  emptyState: ReactElement;
}

/** Shifts by month, latest first. */
export function ShiftList({ shifts, initialDate, header, emptyState }: Props) {
  const openShift = useOpenShift();
  const items = useMemo(() => listDiaryItems(shifts), [shifts]);
  const headingIndexes = useMemo(() => [...items.keys()].filter(index => items[index]?.kind === 'month'), [items]);
  const [startIndex] = useState(() => (initialDate ? findDiaryStartIndex(items, initialDate) : 0));

  const renderItem = useCallback(
    ({ item, target }: ListRenderItemInfo<DiaryItem>) =>
      item.kind === 'month' ? (
        <MonthHeading summary={item} isSticky={target === 'StickyHeader'} />
      ) : (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <ShiftRow shift={item.shift} onPress={openShift} />
        </CardSegment>
      ),
    [openShift],
  );

  return (
    <List
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemKind}
      stickyHeaderIndices={header ? undefined : headingIndexes}
      initialScrollIndex={startIndex > 0 ? startIndex : undefined}
      initialScrollIndexParams={INITIAL_SCROLL_PARAMS}
      header={header}
      ListEmptyComponent={emptyState}
    />
  );
}

const useStyles = createStyles(palette => ({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm, backgroundColor: palette.background },
  month: { marginRight: spacing.sm },
}));
