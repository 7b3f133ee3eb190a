import {
  createDefaultRepeat,
  formatCount,
  isOvernight,
  listRepeatDates,
  listTimePresets,
  timeInput,
  type ShiftRepeat,
} from '@locumfolio/domain';
import { useMemo } from 'react';
import { useGetAccountData } from '../../../store';
import {
  Chip,
  ChipRow,
  DateRow,
  FieldRow,
  FormTextField,
  RowGroup,
  SelectRow,
  Text,
  TimeInput,
  useFormField,
  type Option,
} from '../../../ui';
import { RepeatDatePicker } from './RepeatDatePicker';
import type { ShiftFormState } from './useShiftForm';

const REPEAT_OPTIONS: Option<ShiftRepeat['kind']>[] = [
  { value: 'never', label: 'Never' },
  { value: 'weekly', label: 'Every week' },
  { value: 'fortnightly', label: 'Every fortnight' },
  { value: 'dates', label: 'On dates I pick' },
];

function describeRepeats(repeatCount: number, hasExtras: boolean): string {
  const countText = formatCount(repeatCount, 'more shift');
  return hasExtras ? `${countText}, extras included` : countText;
}

export function ScheduleFields({
  form,
  values,
  selectDate,
  selectPreset,
  canRepeat = true,
}: ShiftFormState & { canRepeat?: boolean }) {
  const getData = useGetAccountData();
  const presets = useMemo(() => listTimePresets(getData(), values.practiceId), [getData, values.practiceId]);
  const date = useFormField(form, 'date');
  const start = useFormField(form, 'start');
  const end = useFormField(form, 'end');
  const { value: repeat, onChange: setRepeat, error: repeatError } = useFormField(form, 'repeat');
  const hasValidTimes = [start, end].every(time => timeInput.safeParse(time.value).success);
  const repeatCount = listRepeatDates(date.value, repeat).length;

  return (
    <>
      <ChipRow>
        {presets.map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.start === start.value && preset.end === end.value}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </ChipRow>
      <RowGroup>
        <DateRow label="Date" {...date} onChange={selectDate} />
        <FieldRow
          label="Time"
          hint={hasValidTimes && isOvernight(values) ? 'Ends the next day' : undefined}
          error={start.error ?? end.error}
        >
          <TimeInput label="Start time" value={start.value} onChange={start.onChange} />
          <Text variant="caption" color="textSecondary">
            to
          </Text>
          <TimeInput label="End time" value={end.value} onChange={end.onChange} />
        </FieldRow>
        <FormTextField form={form} name="breakMinutes" label="Break" layout="row" suffix="min" inputMode="numeric" />
        {canRepeat && (
          <SelectRow
            label="Repeat"
            hint={repeatCount > 0 ? describeRepeats(repeatCount, values.extras.length > 0) : undefined}
            error={repeatError}
            options={REPEAT_OPTIONS}
            value={repeat.kind}
            onChange={kind => kind !== repeat.kind && setRepeat(createDefaultRepeat(kind, date.value))}
          />
        )}
        {'untilDate' in repeat && (
          <DateRow label="Until" value={repeat.untilDate} onChange={untilDate => setRepeat({ ...repeat, untilDate })} />
        )}
      </RowGroup>
      {repeat.kind === 'dates' && (
        <RepeatDatePicker
          shiftDate={date.value}
          dates={repeat.dates}
          onChange={dates => setRepeat({ ...repeat, dates })}
        />
      )}
    </>
  );
}
