import { formatDate, formatPence, getShiftTotalPence, type Shift } from '@locumfolio/domain';
import { radii, spacing } from '@locumfolio/theme';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFlagged, useRecords, useToday } from '../../store';
import { getPracticeColors, PressableRow, RowValue, StatusPill, Text, useIsLargeText, usePalette } from '../../ui';
import { formatShiftSummary, getShiftPill } from './shiftLabels';

interface Props {
  shift: Shift;
  /** Must keep its identity between renders, or long lists lose the benefit of memoisation. */
  onPress: (shift: Shift) => void;
}

export const ShiftRow = memo(function ShiftRow({ shift, onPress }: Props) {
  const practice = useRecords(data => data.practices.get(shift.practiceId));
  const isFlagged = useIsFlagged(shift.id);
  const isToday = useToday() === shift.date;
  const { marker } = getPracticeColors(usePalette(), practice?.colorIndex ?? -1);
  const practiceName = practice?.name ?? 'Unknown practice';
  const pill = isFlagged ? { label: 'Not synced', tone: 'warning' as const } : getShiftPill(shift);
  const date = formatDate(shift.date, 'weekdayDayMonth');
  const [weekday, day] = date.split(' ');
  const summary = formatShiftSummary(shift);
  const total = formatPence(getShiftTotalPence(shift));
  const isLargeText = useIsLargeText();
  const rowValue = (
    <RowValue>
      <Text variant="bodyStrong">{total}</Text>
      <StatusPill {...pill} />
    </RowValue>
  );
  return (
    <PressableRow
      aria-label={`${date}, ${practiceName}, ${summary}, ${total}, ${pill.label}`}
      onPress={() => onPress(shift)}
      style={styles.row}
    >
      <View style={[styles.marker, { backgroundColor: marker }]} />
      <View style={styles.date}>
        <Text variant="overline" color={isToday ? 'primary' : 'textSecondary'}>
          {weekday}
        </Text>
        <Text variant="subheading" color={isToday ? 'primary' : 'text'}>
          {day}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong" color={shift.cancelled ? 'textSecondary' : 'text'} numberOfLines={2}>
          {practiceName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
        {isLargeText && rowValue}
      </View>
      {!isLargeText && rowValue}
    </PressableRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  marker: { width: 3, height: 38, borderRadius: radii.pill },
  date: { minWidth: 32, alignItems: 'center', marginRight: spacing.xs },
  text: { flex: 1, minWidth: 0 },
});
