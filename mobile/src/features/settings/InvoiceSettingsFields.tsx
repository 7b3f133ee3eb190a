import { describeNextInvoiceNumber, type InvoiceSettingsFormValues } from '@locumfolio/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { useRecords } from '../../store';
import { FieldRow, FormTextField, Notice, RowGroup, Stack, Text } from '../../ui';

/** Needs a `FormProvider` whose values include these fields. */
export function InvoiceSettingsFields() {
  const form = useFormContext<InvoiceSettingsFormValues>();
  const invoices = useRecords(data => data.invoices);
  const [invoicePrefix, nextInvoiceNumber] = useWatch({
    control: form.control,
    name: ['invoicePrefix', 'nextInvoiceNumber'],
  });
  const nextNumberMessage = describeNextInvoiceNumber(invoices, { invoicePrefix, nextInvoiceNumber });

  return (
    <Stack>
      <RowGroup>
        <FormTextField
          form={form}
          name="invoicePrefix"
          nextName="nextInvoiceNumber"
          layout="row"
          label="Invoice prefix"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormTextField
          form={form}
          name="nextInvoiceNumber"
          nextName="mileagePence"
          layout="row"
          label="Next invoice number"
          inputMode="numeric"
        />
      </RowGroup>
      <Notice tone="primary" message={nextNumberMessage ?? 'An invoice number is the prefix, then a whole number.'} />
      <RowGroup>
        <FormTextField
          form={form}
          name="mileagePence"
          layout="row"
          label="Mileage rate"
          hint="Pence a mile that you bill"
          suffix="p"
          inputMode="numeric"
        />
        <FieldRow label="Currency">
          <Text color="textSecondary">Pounds (GBP)</Text>
        </FieldRow>
      </RowGroup>
    </Stack>
  );
}
