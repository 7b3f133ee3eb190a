import { createInvoiceSettingsFormValues, invoiceSettingsFormSchema } from '@locumfolio/domain';
import { FormProvider } from 'react-hook-form';
import { Button, Page, Text } from '../../ui';
import { InvoiceSettingsFields } from './InvoiceSettingsFields';
import { useProfileForm } from './useProfileForm';

export function InvoiceSettingsScreen() {
  const { form, handleSave } = useProfileForm(
    invoiceSettingsFormSchema,
    createInvoiceSettingsFormValues,
    'Settings saved',
  );
  return (
    <Page title="Numbering and mileage" leading="close" footer={<Button label="Save settings" onPress={handleSave} />}>
      <Text color="textSecondary">
        These apply from now on. Saved shifts keep their mileage, and no invoice number is ever used twice.
      </Text>
      <FormProvider {...form}>
        <InvoiceSettingsFields />
      </FormProvider>
    </Page>
  );
}
