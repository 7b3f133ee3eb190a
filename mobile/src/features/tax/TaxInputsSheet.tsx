import {
  formatPenceAsDecimal,
  formatTaxYear,
  saveTaxInputs,
  taxInputsSchema,
  type TaxYearSummary,
} from '@locumfolio/domain';
import { useDispatch } from '../../store';
import { Button, Chip, ChipRow, FormTextField, Sheet, Stack, Text, useFormField, useRecordForm } from '../../ui';
import { NATION_OPTIONS } from '../pension/nationOptions';

function formatOptionalPence(amountPence: number): string {
  return amountPence === 0 ? '' : formatPenceAsDecimal(amountPence);
}

export function TaxInputsSheet({ summary, onClose }: { summary: TaxYearSummary; onClose: () => void }) {
  const { taxYear } = summary;
  const dispatch = useDispatch();
  const form = useRecordForm(taxInputsSchema, {
    nation: summary.nation,
    otherIncomePence: formatOptionalPence(summary.otherIncomePence),
    taxDeductedPence: formatOptionalPence(summary.taxDeductedPence),
  });
  const nationField = useFormField(form, 'nation');

  const handleSave = form.handleSubmit(async inputs => {
    const result = await dispatch(saveTaxInputs, { taxYear, ...inputs }, form);
    if (result.ok) onClose();
  });

  return (
    <Sheet title={`Your details for ${formatTaxYear(taxYear)}`} onClose={onClose}>
      <FormTextField
        form={form}
        name="otherIncomePence"
        label="Other income"
        hint="Taxable pay from any other work, as on your P60."
        prefix="£"
        inputMode="decimal"
        nextName="taxDeductedPence"
      />
      <FormTextField
        form={form}
        name="taxDeductedPence"
        label="Tax already deducted"
        hint="Income tax taken through PAYE."
        prefix="£"
        inputMode="decimal"
      />
      <Stack gap="none" role="radiogroup" aria-label="Nation">
        <Text variant="captionStrong">Nation</Text>
        <ChipRow wrap>
          {NATION_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === nationField.value}
              onPress={() => nationField.onChange(value)}
            />
          ))}
        </ChipRow>
        <Text variant="caption" color="textSecondary">
          Applies to every tax year, and to your pension settings.
        </Text>
      </Stack>
      <Button label="Update estimate" onPress={handleSave} />
    </Sheet>
  );
}
