import { DateInput } from './DateInput';
import type { DateInputProps } from './dateTimeProps';
import { FieldRow, type FieldLabelProps } from './FieldRow';

export function DateRow({ label, hint, error, value, onChange }: DateInputProps & FieldLabelProps) {
  return (
    <FieldRow label={label} hint={hint} error={error}>
      <DateInput label={label} value={value} onChange={onChange} />
    </FieldRow>
  );
}
