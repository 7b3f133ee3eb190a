import { formatMonth, formBDetailsSchema, getMonth, reopenFormB, submitFormB, type FormB } from '@locumfolio/domain';
import { useWatch } from 'react-hook-form';
import { useDiscardGuard } from '../../navigation';
import { useDispatch, useToday } from '../../store';
import { Button, FormTextField, useFeedback, useSchemaForm } from '../../ui';
import { FormBPage } from './FormBPage';

export function OpenFormB({ formB }: { formB: FormB }) {
  const { month } = formB;
  const today = useToday();
  const dispatch = useDispatch();
  const { showToast, requestConfirmation } = useFeedback();
  const form = useSchemaForm(formBDetailsSchema, {
    additionalContributionsPence: '',
    paymentReference: formB.paymentReference,
  });
  const typedValues = useWatch({ control: form.control });
  useDiscardGuard(form.formState.isDirty);

  function confirmEarlySubmission() {
    return requestConfirmation({
      title: `${formatMonth(month, 'longMonth')} isn’t over yet`,
      message: 'Any more payments this month will go on your next form as adjustments.',
      confirmLabel: 'Mark submitted',
    });
  }

  const handleSubmit = form.handleSubmit(async details => {
    if (month >= getMonth(today) && !(await confirmEarlySubmission())) return;
    const result = await dispatch(submitFormB, { month, ...details }, form);
    if (!result.ok) return;
    showToast({
      message: 'Form B marked as submitted',
      action: { label: 'Undo', onPress: () => void dispatch(reopenFormB, { month }) },
    });
  });

  const { additionalContributionsPence, paymentReference } = formBDetailsSchema.shape;
  const editedFormB = {
    ...formB,
    additionalContributionsPence:
      additionalContributionsPence.safeParse(typedValues.additionalContributionsPence).data ?? 0,
    paymentReference: paymentReference.safeParse(typedValues.paymentReference).data ?? '',
  };

  return (
    <FormBPage formB={editedFormB} nextStep={<Button label="Mark submitted" onPress={handleSubmit} />}>
      <FormTextField
        form={form}
        name="additionalContributionsPence"
        label="Additional contributions"
        hint="Optional, such as Additional Pension or added years."
        prefix="£"
        inputMode="decimal"
        nextName="paymentReference"
      />
      <FormTextField
        form={form}
        name="paymentReference"
        label="Payment reference"
        hint="Check whether your form asks for a two-digit or four-digit year."
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormBPage>
  );
}
