import {
  findImportRowProblem,
  formatDate,
  formatTimeRange,
  type CalendarImportRow,
  type TimeRange,
} from '@locumfolio/domain';
import { spacing } from '@locumfolio/theme';
import { StyleSheet, View } from 'react-native';
import { CheckboxRow, Chip, FieldError, Row, Stack, Text, TimeInput } from '../../ui';

interface Props {
  row: CalendarImportRow;
  isChecked: boolean;
  showsProblem: boolean;
  onCheck: (isChecked: boolean) => void;
  onPickPractice: () => void;
  onChangeTimes: (times: TimeRange) => void;
}

function describeTime({ event, needsTimes, start, end }: CalendarImportRow): string {
  if (!needsTimes) return formatTimeRange({ start, end });
  return event.startTime ? `From ${event.startTime}` : 'All day';
}

function describeMapping({ existingShift, practice, event }: CalendarImportRow, isChecked: boolean): string {
  if (existingShift === 'linked') return 'Already imported';
  if (existingShift === 'duplicate') return 'Already in your diary';
  return practice && !isChecked ? `Matches ${practice.name}` : event.location;
}

export function CalendarEventRow({ row, isChecked, showsProblem, onCheck, onPickPractice, onChangeTimes }: Props) {
  const { event, practice, start, end } = row;
  const dateText = formatDate(event.date, 'weekdayDayMonth');
  return (
    <>
      <CheckboxRow
        title={event.title || 'Untitled event'}
        subtitle={`${dateText} · ${describeTime(row)}\n${describeMapping(row, isChecked)}`.trim()}
        isChecked={isChecked}
        // A checked row stays enabled, so that a practice that made it a duplicate can be changed.
        disabled={row.existingShift !== null && !isChecked}
        onChange={onCheck}
      />
      {isChecked && (
        <Stack gap="xs" align="flex-start" style={styles.details}>
          <View style={styles.practice}>
            <Chip
              label={practice?.name ?? 'Choose practice'}
              isSelected={practice !== null}
              opensPicker
              onPress={onPickPractice}
            />
          </View>
          {row.needsTimes && (
            <>
              <Text variant="caption" color="textSecondary">
                What times do you work?
              </Text>
              <Row gap="sm" wrap>
                <TimeInput
                  label={`Start time on ${dateText}`}
                  value={start}
                  onChange={time => onChangeTimes({ start: time, end })}
                />
                <Text color="textSecondary">to</Text>
                <TimeInput
                  label={`End time on ${dateText}`}
                  value={end}
                  onChange={time => onChangeTimes({ start, end: time })}
                />
              </Row>
            </>
          )}
          {showsProblem && <FieldError message={findImportRowProblem(row) ?? undefined} />}
        </Stack>
      )}
    </>
  );
}

const CHECKBOX_WIDTH = 24;

const styles = StyleSheet.create({
  practice: { maxWidth: '100%' },
  details: {
    paddingLeft: spacing.lg + CHECKBOX_WIDTH + spacing.md,
    paddingRight: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
