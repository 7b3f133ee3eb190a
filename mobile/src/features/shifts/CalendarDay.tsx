import { formatCount, formatDate, type IsoDate, type Shift } from '@locumfolio/domain';
import { radii, sizes, spacing } from '@locumfolio/theme';
import { View } from 'react-native';
import { useRecords, useToday } from '../../store';
import { createStyles, getPracticeColors, PressableRow, Text, usePalette } from '../../ui';

const MAX_MARKER_COUNT = 3;

function ShiftMarker({ shift, hasLabel, isSelected }: { shift: Shift; hasLabel: boolean; isSelected: boolean }) {
  const styles = useStyles();
  const palette = usePalette();
  const practice = useRecords(data => data.practices.get(shift.practiceId));
  const { foreground, container, marker } = getPracticeColors(palette, practice?.colorIndex ?? -1);
  if (!hasLabel) return <View style={[styles.dot, { backgroundColor: isSelected ? palette.onPrimary : marker }]} />;
  return (
    <Text variant="micro" numberOfLines={1} style={[styles.label, { color: foreground, backgroundColor: container }]}>
      {practice?.name}
    </Text>
  );
}

interface Props {
  date: IsoDate;
  shifts: readonly Shift[];
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Marks each shift with its practice's name instead of a dot. */
  hasLabels: boolean;
  onPress: (date: IsoDate) => void;
}

export function CalendarDay({ date, shifts, role, isSelected, hasLabels, onPress }: Props) {
  const styles = useStyles();
  const isToday = useToday() === date;
  const activeShifts = shifts.filter(shift => !shift.cancelled);
  const labelParts = [formatDate(date, 'longWeekdayDayMonth')];
  if (isToday) labelParts.push('today');
  if (activeShifts.length > 0) labelParts.push(formatCount(activeShifts.length, 'shift'));
  const unselectedColor = isToday ? 'primary' : 'text';
  return (
    <PressableRow
      role={role}
      aria-checked={isSelected}
      aria-label={labelParts.join(', ')}
      onPress={() => onPress(date)}
      style={[styles.day, hasLabels && styles.tallDay, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <Text
        variant={isSelected || isToday ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={1.5}
      >
        {Number(date.slice(-2))}
      </Text>
      <View style={hasLabels ? styles.labels : styles.dots}>
        {activeShifts.slice(0, MAX_MARKER_COUNT).map(shift => (
          <ShiftMarker key={shift.id} shift={shift} hasLabel={hasLabels} isSelected={isSelected} />
        ))}
      </View>
    </PressableRow>
  );
}

const useStyles = createStyles(palette => ({
  day: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.tile,
  },
  tallDay: { minHeight: 68, justifyContent: 'flex-start', paddingVertical: spacing.xs },
  today: { backgroundColor: palette.primaryContainer },
  selectedDay: { backgroundColor: palette.primary },
  dots: { flexDirection: 'row', gap: 3, height: 6 },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  labels: { alignSelf: 'stretch', gap: 2, paddingHorizontal: 3 },
  label: { paddingHorizontal: spacing.xs, paddingVertical: 1, borderRadius: 6, overflow: 'hidden' },
}));
