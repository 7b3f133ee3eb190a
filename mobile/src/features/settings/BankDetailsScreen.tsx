import { bankDetailsFormSchema, createBankDetailsFormValues } from '@locumfolio/domain';
import { Button, FormTextField, Page, Stack, Text } from '../../ui';
import { useProfileForm } from './useProfileForm';

export function BankDetailsScreen() {
  const { form, handleSave } = useProfileForm(bankDetailsFormSchema, createBankDetailsFormValues, 'Bank details saved');
  return (
    <Page title="Bank details" leading="close" footer={<Button label="Save bank details" onPress={handleSave} />}>
      <Text color="textSecondary">
        New invoices tell practices to pay this account. Invoices you’ve already made keep the details they were issued
        with.
      </Text>
      <Stack gap="lg">
        <FormTextField
          form={form}
          name="payee"
          nextName="sortCode"
          label="Payee name"
          hint="Exactly as your bank has it, so the practice’s name check passes."
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormTextField
          form={form}
          name="sortCode"
          nextName="accountNumber"
          label="Sort code"
          hint="6 digits"
          inputMode="numeric"
          autoComplete="off"
        />
        <FormTextField
          form={form}
          name="accountNumber"
          label="Account number"
          hint="8 digits"
          inputMode="numeric"
          autoComplete="off"
        />
      </Stack>
    </Page>
  );
}
