import { describeClockChange, formatDate, formatDuration } from '@locumfolio/domain';
import { Card, FieldError, SegmentedControl, Stack, Text, useFormField } from '../../../ui';
import type { ShiftFormState } from './useShiftForm';

export function ClockChangeQuestion({ form, values }: ShiftFormState) {
  const { value, onChange, error } = useFormField(form, 'clockChangeBilling');
  const clockChange = describeClockChange(values);
  if (!clockChange) return null;

  const { date, rotaMinutes, workedMinutes } = clockChange;
  const direction = workedMinutes > rotaMinutes ? 'back' : 'forward';
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="bodyStrong" role="heading">{`The clocks go ${direction} during this shift`}</Text>
        <Text variant="caption" color="textSecondary">
          {`On ${formatDate(date, 'weekdayDayMonth')} the rota says ${formatDuration(rotaMinutes)}, but you work ${formatDuration(workedMinutes)}. Which do you bill?`}
        </Text>
      </Stack>
      <SegmentedControl<typeof value>
        label="Hours to bill"
        options={[
          { value: 'rota', label: 'Rota hours' },
          { value: 'worked', label: 'Hours worked' },
        ]}
        value={value}
        onChange={onChange}
      />
      <FieldError message={error} />
    </Card>
  );
}
