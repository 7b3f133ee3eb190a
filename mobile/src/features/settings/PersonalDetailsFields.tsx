import type { PersonalDetailsFormValues } from '@locumfolio/domain';
import { useFormContext } from 'react-hook-form';
import { FormTextField, Stack } from '../../ui';

/** Needs a `FormProvider` whose values include these fields. */
export function PersonalDetailsFields() {
  const form = useFormContext<PersonalDetailsFormValues>();
  return (
    <Stack gap="lg">
      <FormTextField
        form={form}
        name="name"
        nextName="regNumber"
        label="Your name"
        hint="With your title, as practices know you."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="regNumber"
        nextName="address"
        label="Registration number"
        hint="GMC, NMC, HCPC or another register. Optional."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="address"
        label="Billing address"
        hint="With the postcode. UK invoices must show it."
        multiline
        autoCapitalize="words"
        autoComplete="street-address"
      />
    </Stack>
  );
}
