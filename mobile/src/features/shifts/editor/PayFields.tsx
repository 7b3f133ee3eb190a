import { isSecondShift } from '@locumfolio/domain';
import { useRecords } from '../../../store';
import { FormTextField, RowGroup, SegmentedControl, SwitchRow, useFormField } from '../../../ui';
import { ExtraRows } from './ExtraRows';
import type { ShiftFormState } from './useShiftForm';

const RATE_TYPE_OPTIONS = [
  { value: 'hourly', label: 'Hourly' },
  { value: 'session', label: 'Per session' },
] as const;

export function PayFields({ form, values, selectRateType, shiftId }: ShiftFormState & { shiftId?: string }) {
  const claimMileage = useFormField(form, 'claimMileage');
  const claimTaxMileage = useFormField(form, 'claimTaxMileage');
  const extras = useFormField(form, 'extras');
  const isSecond = useRecords(data => isSecondShift(data, values.practiceId, values.date, shiftId));
  const { errors } = form.formState;
  // A field stays visible while it has an error, or the form could not be corrected.
  const hasMilesField = claimMileage.value || claimTaxMileage.value || errors.roundTripMiles !== undefined;
  const hasMileageRateField = claimMileage.value || errors.mileageRatePence !== undefined;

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
        <SwitchRow
          label="Mileage"
          hint={isSecond ? 'You have another shift here that day' : 'Billed to the practice'}
          {...claimMileage}
        />
        <SwitchRow label="Claim miles for tax" hint="Not for travel to a regular workplace" {...claimTaxMileage} />
        {hasMilesField && (
          <FormTextField
            form={form}
            name="roundTripMiles"
            label="Round trip"
            layout="row"
            suffix="miles"
            inputMode="decimal"
          />
        )}
        {hasMileageRateField && (
          <FormTextField
            form={form}
            name="mileageRatePence"
            label="Per mile"
            layout="row"
            suffix="p"
            inputMode="numeric"
          />
        )}
        <ExtraRows extras={extras.value} onChange={extras.onChange} />
      </RowGroup>
    </>
  );
}
