import { createPersonalDetailsFormValues, personalDetailsFormSchema } from '@locumfolio/domain';
import { FormProvider } from 'react-hook-form';
import { Button, Page, Text } from '../../ui';
import { PersonalDetailsFields } from './PersonalDetailsFields';
import { useProfileForm } from './useProfileForm';

export function ProfileEditorScreen() {
  const { form, handleSave } = useProfileForm(
    personalDetailsFormSchema,
    createPersonalDetailsFormValues,
    'Details saved',
  );
  return (
    <Page title="Your details" leading="close" footer={<Button label="Save details" onPress={handleSave} />}>
      <Text color="textSecondary">These go at the top of new invoices. Invoices you’ve already made don’t change.</Text>
      <FormProvider {...form}>
        <PersonalDetailsFields />
      </FormProvider>
    </Page>
  );
}
