import { updateProfile, type Profile, type ProfileUpdate } from '@locumfolio/domain';
import { pickBy } from 'es-toolkit';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { useDiscardGuard } from '../../navigation';
import { useDispatch, useRecords } from '../../store';
import { useFeedback, useSchemaForm } from '../../ui';

/** A form over some of the profile's fields, which closes its screen once it is saved. */
export function useProfileForm<Input extends FieldValues>(
  schema: z.ZodType<ProfileUpdate, Input>,
  createFormValues: (profile: Profile) => NoInfer<DefaultValues<Input>>,
  savedMessage: string,
) {
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const form = useSchemaForm(schema, createFormValues(useRecords(data => data.profile)));
  const { isDirty, dirtyFields } = form.formState;
  const leaveScreen = useDiscardGuard(isDirty);

  const handleSave = form.handleSubmit(async values => {
    // Saving an untouched field would revert a change that another device made while the form was open.
    const editedValues = pickBy(values, (_value, field) => field in dirtyFields);
    const result = await dispatch(updateProfile, editedValues, form);
    if (!result.ok) return;
    showToast({ message: savedMessage });
    leaveScreen();
  });

  return { form, handleSave };
}
