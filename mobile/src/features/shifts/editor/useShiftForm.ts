import {
  getDateChanges,
  getPracticeChanges,
  getPresetChanges,
  getRateTypeChanges,
  shiftFormSchema,
  type IsoDate,
  type Practice,
  type RateType,
  type Shift,
  type ShiftFormValues,
  type TimeRange,
} from '@locumfolio/domain';
import { useEffect, useState } from 'react';
import { useGetAccountData } from '../../../store';
import { useRecordForm } from '../../../ui';

export type ShiftFormState = ReturnType<typeof useShiftForm>;

/** The editor's form, and the edits that change several fields at once. `shift` is absent for a new shift. */
export function useShiftForm(defaultValues: ShiftFormValues, shift?: Shift) {
  const getData = useGetAccountData();
  // A new shift's defaults depend on the other shifts and on today's date, and must not move once they are shown.
  const [initialValues] = useState(defaultValues);
  const form = useRecordForm(shiftFormSchema, shift ? defaultValues : initialValues);
  const values = form.watch();
  const { dirtyFields, errors, isSubmitted } = form.formState;
  const hasShownErrors = isSubmitted || Object.keys(errors).length > 0;
  const getEditor = () => ({ data: getData(), values, shift });

  // An error on one field can be fixed in another, such as the end time's in the start time.
  useEffect(() => {
    if (!hasShownErrors) return;
    return form.watch(() => void form.trigger()).unsubscribe;
  }, [form, hasShownErrors]);

  function applyChanges(changes: Partial<ShiftFormValues>) {
    form.setValues(changes, { shouldDirty: true });
  }

  const hasOwnTimes = Boolean(shift ?? (dirtyFields.start || dirtyFields.end));
  return {
    form,
    values,
    selectPractice: (practice: Practice) => applyChanges(getPracticeChanges(getEditor(), practice, { hasOwnTimes })),
    selectDate: (date: IsoDate) => applyChanges(getDateChanges(getEditor(), date)),
    selectPreset: (range: TimeRange) => applyChanges(getPresetChanges(getEditor(), range)),
    selectRateType: (rateType: RateType) => applyChanges(getRateTypeChanges(getEditor(), rateType)),
  };
}
