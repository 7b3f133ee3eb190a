import {
  addMonths,
  formatMonth,
  groupByKey,
  listCalendarWeeks,
  summarizeMonth,
  type IsoDate,
  type IsoMonth,
  type Shift,
} from '@locumfolio/domain';
import { spacing } from '@locumfolio/theme';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, PeriodStepper, Text, useIsWide } from '../../ui';
import { CalendarDay } from './CalendarDay';
import { formatMonthSummary } from './shiftLabels';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

interface Props {
  month: IsoMonth;
  onMonthChange: (month: IsoMonth) => void;
  /** May include other months. */
  shifts: readonly Shift[];
  selectedDates: readonly IsoDate[];
  isMultiSelect?: boolean;
  onPressDate: (date: IsoDate) => void;
}

/** A month grid with a marker in its practice's colour for each shift. */
export function MonthCalendar({ month, onMonthChange, shifts, selectedDates, isMultiSelect, onPressDate }: Props) {
  const isWide = useIsWide();
  const monthShifts = useMemo(() => shifts.filter(shift => shift.date.startsWith(month)), [shifts, month]);
  const shiftsByDate = groupByKey(monthShifts, shift => shift.date);
  return (
    <Card style={styles.card}>
      <PeriodStepper
        title={formatMonth(month)}
        subtitle={formatMonthSummary(summarizeMonth(month, monthShifts))}
        unit="month"
        onStep={offset => onMonthChange(addMonths(month, offset))}
      />
      <View aria-hidden style={styles.week}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} variant="micro" color="textSecondary" align="center" style={styles.cell}>
            {initial}
          </Text>
        ))}
      </View>
      <View role={isMultiSelect ? 'group' : 'radiogroup'} aria-label="Days">
        {listCalendarWeeks(month).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) =>
              date === null ? (
                <View key={dayIndex} style={styles.cell} />
              ) : (
                <CalendarDay
                  key={dayIndex}
                  date={date}
                  shifts={shiftsByDate.get(date) ?? []}
                  role={isMultiSelect ? 'checkbox' : 'radio'}
                  isSelected={selectedDates.includes(date)}
                  hasLabels={isWide && !isMultiSelect}
                  onPress={onPressDate}
                />
              ),
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.xs },
  week: { flexDirection: 'row', gap: 2, marginBottom: 2 },
  cell: { flex: 1 },
});
