import { convertMinutesToTime, convertTimeToMinutes } from '@locumfolio/domain';
import type { TimeInputProps } from './dateTimeProps';
import { SystemPicker } from './SystemPicker';

export function TimeInput({ label, value, onChange }: TimeInputProps) {
  // The picker needs a date. Clocks do not change on this one, so every wall time exists.
  const pickerValue = new Date(2001, 0, 1, 0, convertTimeToMinutes(value));
  return (
    <SystemPicker
      mode="time"
      label={label}
      value={pickerValue}
      valueText={value}
      onChange={date => onChange(convertMinutesToTime(date.getHours() * 60 + date.getMinutes()))}
    />
  );
}
