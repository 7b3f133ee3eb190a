import { FormTextField, RowGroup, SegmentedControl, useFormField } from '../../../ui';
import { ExtraRows } from './ExtraRows';
import { MileageRows } from './MileageRows';
import type { ShiftFormState } from './useShiftForm';

const RATE_TYPE_OPTIONS = [
  { value: 'hourly', label: 'Hourly' },
  { value: 'session', label: 'Per session' },
] as const;

export function PayFields({ form, values, selectRateType, shiftId }: ShiftFormState & { shiftId?: string }) {
  const extras = useFormField(form, 'extras');
  return (
    <>
      <SegmentedControl
        label="Rate type"
        options={RATE_TYPE_OPTIONS}
        value={values.rateType}
        onChange={selectRateType}
      />
      <RowGroup>
        <FormTextField form={form} name="ratePence" label="Rate" layout="row" prefix="£" inputMode="decimal" />
        <MileageRows form={form} values={values} shiftId={shiftId} />
        <ExtraRows extras={extras.value} onChange={extras.onChange} />
      </RowGroup>
    </>
  );
}
