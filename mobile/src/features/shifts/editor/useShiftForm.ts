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
import { useEffect } from 'react';
import { useAccountData } from '../../../store';
import { useSchemaForm } from '../../../ui';

export type ShiftFormState = ReturnType<typeof useShiftForm>;

/** The editor's form, and the edits that change several fields at once. `shift` is absent for a new shift. */
export function useShiftForm(defaultValues: ShiftFormValues, shift?: Shift) {
  const data = useAccountData();
  const form = useSchemaForm(shiftFormSchema, defaultValues);
  const values = form.watch();
  const { dirtyFields, isSubmitted } = form.formState;
  const editor = { data, values, shift };

  // An error on one field can be fixed in another, such as the end time's in the start time.
  useEffect(() => {
    if (!isSubmitted) return;
    return form.watch(() => void form.trigger()).unsubscribe;
  }, [form, isSubmitted]);

  function applyChanges(changes: Partial<ShiftFormValues>) {
    form.setValues(changes, { shouldDirty: true });
  }

  const hasOwnTimes = Boolean(shift ?? (dirtyFields.start || dirtyFields.end));
  return {
    form,
    values,
    selectPractice: (practice: Practice) => applyChanges(getPracticeChanges(editor, practice, { hasOwnTimes })),
    selectDate: (date: IsoDate) => applyChanges(getDateChanges(editor, date)),
    selectPreset: (range: TimeRange) => applyChanges(getPresetChanges(editor, range)),
    selectRateType: (rateType: RateType) => applyChanges(getRateTypeChanges(editor, rateType)),
  };
}
