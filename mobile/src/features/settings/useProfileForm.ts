import { updateProfile, type Profile, type ProfileUpdate } from '@locumfolio/domain';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { useDiscardGuard } from '../../navigation';
import { useDispatch, useRecords } from '../../store';
import { useFeedback, useRecordForm } from '../../ui';

/** A form over some of the profile's fields, which closes its screen once it is saved. */
export function useProfileForm<Input extends FieldValues>(
  schema: z.ZodType<ProfileUpdate, Input>,
  createFormValues: (profile: Profile) => NoInfer<Input & DefaultValues<Input>>,
  savedMessage: string,
) {
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const form = useRecordForm(schema, createFormValues(useRecords(data => data.profile)));
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  const handleSave = form.handleSubmit(async values => {
    const result = await dispatch(updateProfile, values, form);
    if (!result.ok) return;
    showToast({ message: savedMessage });
    leaveScreen();
  });

  return { form, handleSave };
}
