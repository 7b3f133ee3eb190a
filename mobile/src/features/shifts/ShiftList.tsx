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
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { CardSegment, createStyles, List, Row, Text, type ListItemInfo } from '../../ui';
import { formatMonthSummary } from './shiftLabels';
import { ShiftRow } from './ShiftRow';
import { useOpenShift } from './useOpenShift';

const HEADING_HEIGHT = spacing.lg + typography.subheading.lineHeight + spacing.sm;

function MonthHeading({ summary }: { summary: MonthSummary }) {
  const styles = useStyles();
  return (
    <Row wrap gap="none" align="baseline" justify="space-between" style={styles.heading}>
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
  /** Shows the shifts near `date`, when the list opens and whenever `key` changes. */
  scrollTarget?: { key: string; date: IsoDate };
  /** Scrolls with the rows. Month headings do not stick beneath one. */
  header?: ReactNode;
  emptyState: ReactElement;
}

/** Shifts by month, latest first. */
export function ShiftList({ shifts, scrollTarget, header, emptyState }: Props) {
  const openShift = useOpenShift();
  const items = useMemo(() => listDiaryItems(shifts), [shifts]);
  const headingIndexes = useMemo(() => [...items.keys()].filter(index => items[index]?.kind === 'month'), [items]);

  const renderItem = useCallback(
    ({ item }: ListItemInfo<DiaryItem>) =>
      item.kind === 'month' ? (
        <MonthHeading summary={item} />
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
      stickyIndexes={header ? undefined : headingIndexes}
      scrollTarget={
        scrollTarget && {
          key: scrollTarget.key,
          index: findDiaryStartIndex(items, scrollTarget.date),
          offset: HEADING_HEIGHT,
        }
      }
      header={header}
      emptyState={emptyState}
    />
  );
}

const useStyles = createStyles(palette => ({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm, backgroundColor: palette.background },
  month: { marginRight: spacing.sm },
}));
