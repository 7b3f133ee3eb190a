import {
  createInvoiceSettingsFormValues,
  createPersonalDetailsFormValues,
  profileSetupFormSchema,
  updateProfile,
} from '@locumfolio/domain';
import { FormProvider } from 'react-hook-form';
import { useAppNavigation } from '../../navigation';
import { useUnloadWarning } from '../../navigation/useUnloadWarning';
import { useDispatch, useRecords } from '../../store';
import { BrandMark, Button, Page, Row, SectionHeader, Stack, Text, useSchemaForm } from '../../ui';
import { InvoiceSettingsFields } from './InvoiceSettingsFields';
import { PersonalDetailsFields } from './PersonalDetailsFields';
import { useConfirmedSignOut } from './useConfirmedSignOut';

/** Shown while the profile has no name. Saving one makes the navigator replace this screen with the tabs. */
export function ProfileSetupScreen() {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const confirmSignOut = useConfirmedSignOut();
  const profile = useRecords(data => data.profile);
  const form = useSchemaForm(profileSetupFormSchema, {
    ...createPersonalDetailsFormValues(profile),
    ...createInvoiceSettingsFormValues(profile),
  });
  useUnloadWarning(form.formState.isDirty);
  const handleSave = form.handleSubmit(values => dispatch(updateProfile, values, form));

  return (
    <Page title="Set up your profile" leading="none" footer={<Button label="Get started" onPress={handleSave} />}>
      <Row>
        <BrandMark size={48} />
        <Stack fill gap="none">
          <Text variant="heading" role="heading">
            Welcome to Locumfolio
          </Text>
          <Text variant="caption" color="textSecondary">
            {profile.email}
          </Text>
        </Stack>
      </Row>
      <Text color="textSecondary">
        These details go on your invoices. You can change them in Settings, and add your bank details when you first
        invoice.
      </Text>
      <FormProvider {...form}>
        <PersonalDetailsFields />
        <SectionHeader title="Numbering and mileage" />
        <InvoiceSettingsFields />
      </FormProvider>
      <Row justify="center" gap="none" wrap>
        <Button label="Privacy" variant="text" size="small" onPress={() => navigation.navigate('Privacy')} />
        <Button label="Sign out" variant="text" size="small" onPress={confirmSignOut} />
      </Row>
    </Page>
  );
}
