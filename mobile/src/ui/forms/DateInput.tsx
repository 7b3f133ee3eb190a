import { convertFromLocalDate, convertToLocalDate, formatDate } from '@locumfolio/domain';
import type { DateInputProps } from './dateTimeProps';
import { SystemPicker } from './SystemPicker';

export function DateInput({ label, value, onChange }: DateInputProps) {
  return (
    <SystemPicker
      mode="date"
      label={label}
      value={convertToLocalDate(value)}
      valueText={formatDate(value, 'weekdayDayMonthYear')}
      onChange={date => onChange(convertFromLocalDate(date))}
    />
  );
}
