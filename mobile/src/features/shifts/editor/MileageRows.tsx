import { isSecondShift } from '@locumfolio/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useRecords } from '../../../store';
import { Divider, FieldRow, FormTextField, Icon, PressableRow, SwitchRow, Text, useFormField } from '../../../ui';
import type { ShiftFormState } from './useShiftForm';

export function MileageRows({ form, values, shiftId }: Pick<ShiftFormState, 'form' | 'values'> & { shiftId?: string }) {
  const claimMileage = useFormField(form, 'claimMileage');
  const claimTaxMileage = useFormField(form, 'claimTaxMileage');
  const isSecond = useRecords(data => isSecondShift(data, values.practiceId, values.date, shiftId));
  const [isExpanded, setIsExpanded] = useState(false);
  const { errors } = form.formState;
  // A field with an error must be visible, and must stay so while the user corrects it.
  if (!isExpanded && (errors.roundTripMiles ?? errors.mileageRatePence)) setIsExpanded(true);
  const hasDistance = Number(values.roundTripMiles) > 0;
  const journey = hasDistance ? `${values.roundTripMiles} miles at ${values.mileageRatePence}p` : 'No distance set';
  const taxStatus = claimTaxMileage.value ? 'Claimed for tax' : 'Not claimed';

  function setClaimMileage(isClaimed: boolean) {
    claimMileage.onChange(isClaimed);
    if (isClaimed && !hasDistance) setIsExpanded(true);
  }

  return (
    <>
      <SwitchRow
        label="Mileage"
        hint={isSecond && !claimMileage.value ? 'You have another shift here that day' : journey}
        value={claimMileage.value}
        onChange={setClaimMileage}
      />
      <Divider />
      <PressableRow
        aria-label={`Miles and tax, ${taxStatus}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <FieldRow label="Miles and tax">
          <Text variant="caption" color="textSecondary">
            {taxStatus}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
        </FieldRow>
      </PressableRow>
      {isExpanded && (
        <>
          <FormTextField
            form={form}
            name="roundTripMiles"
            label="Round trip"
            layout="row"
            suffix="miles"
            inputMode="decimal"
          />
          <FormTextField
            form={form}
            name="mileageRatePence"
            label="Billed per mile"
            layout="row"
            suffix="p"
            inputMode="numeric"
          />
          <SwitchRow
            label="Claim miles for tax"
            hint="Billed or not, unless this is a regular workplace"
            {...claimTaxMileage}
          />
        </>
      )}
    </>
  );
}
