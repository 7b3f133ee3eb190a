import {
  addMonths,
  formatCount,
  formatDate,
  formatMonth,
  getMonth,
  groupShifts,
  listCalendarWeeks,
  summarizeMonth,
  type IsoDate,
  type IsoMonth,
  type Shift,
} from '@locumfolio/domain';
import { radii, sizes, spacing } from '@locumfolio/theme';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useRecords, useToday } from '../../store';
import { Card, createStyles, getPracticeColors, PeriodStepper, PressableRow, Text, usePalette } from '../../ui';
import { formatMonthSummary } from './shiftLabels';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MAX_MARKER_COUNT = 3;

interface DayProps {
  date: IsoDate;
  shifts: readonly Shift[];
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: (date: IsoDate) => void;
}

function CalendarDay({ date, shifts, role, isSelected, onPress }: DayProps) {
  const styles = useStyles();
  const palette = usePalette();
  const practices = useRecords(data => data.practices);
  const isToday = useToday() === date;
  const activeShifts = shifts.filter(shift => !shift.cancelled);
  const labelParts = [formatDate(date, 'longWeekdayDayMonth')];
  if (isToday) labelParts.push('today');
  if (activeShifts.length > 0) labelParts.push(formatCount(activeShifts.length, 'shift'));

  function getMarkerColor(shift: Shift): string {
    if (isSelected) return palette.onPrimary;
    return getPracticeColors(palette, practices.get(shift.practiceId)?.colorIndex ?? -1).marker;
  }

  const unselectedColor = isToday ? 'primary' : 'text';
  return (
    <PressableRow
      role={role}
      aria-checked={isSelected}
      aria-label={labelParts.join(', ')}
      onPress={() => onPress(date)}
      style={[styles.cell, styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <Text
        variant={isSelected || isToday ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={1.5}
      >
        {Number(date.slice(-2))}
      </Text>
      <View style={styles.markers}>
        {activeShifts.slice(0, MAX_MARKER_COUNT).map(shift => (
          <View key={shift.id} style={[styles.marker, { backgroundColor: getMarkerColor(shift) }]} />
        ))}
      </View>
    </PressableRow>
  );
}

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
  const styles = useStyles();
  const monthShifts = useMemo(() => shifts.filter(shift => getMonth(shift.date) === month), [shifts, month]);
  const shiftsByDate = groupShifts(monthShifts, shift => shift.date);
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

const useStyles = createStyles(palette => ({
  card: { padding: spacing.sm, gap: spacing.xs },
  week: { flexDirection: 'row', gap: 2, marginBottom: 2 },
  cell: { flex: 1 },
  day: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.tile,
  },
  today: { backgroundColor: palette.primaryContainer },
  selectedDay: { backgroundColor: palette.primary },
  markers: { flexDirection: 'row', gap: 3, height: 6 },
  marker: { width: 6, height: 6, borderRadius: radii.pill },
}));
