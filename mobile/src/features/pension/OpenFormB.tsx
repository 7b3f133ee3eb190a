import {
  formatMonth,
  formBDetailsSchema,
  isFormBMonthOver,
  reopenFormB,
  submitFormB,
  type FormB,
} from '@locumfolio/domain';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useDiscardGuard } from '../../navigation';
import { useDispatch, useToday } from '../../store';
import { Button, FormTextField, Notice, useFeedback, useRecordForm } from '../../ui';
import { FormBPage } from './FormBPage';

interface Props {
  formB: FormB;
  /** True once another device has submitted the form or removed its last row. */
  isOutdated: boolean;
  /** An outdated form stays on screen until this is called with false. */
  onDirtyChange: (isDirty: boolean) => void;
}

export function OpenFormB({ formB, isOutdated, onDirtyChange }: Props) {
  const { month } = formB;
  const today = useToday();
  const dispatch = useDispatch();
  const { showToast, requestConfirmation } = useFeedback();
  const form = useRecordForm(formBDetailsSchema, {
    additionalContributionsPence: '',
    paymentReference: formB.paymentReference,
  });
  const typedValues = useWatch({ control: form.control });
  const { isDirty } = form.formState;
  useDiscardGuard(isDirty);
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  function confirmEarlySubmission() {
    return requestConfirmation({
      title: `${formatMonth(month, 'longMonth')} isn’t over yet`,
      message: 'Any more payments this month will go on your next form as adjustments.',
      confirmLabel: 'Mark submitted',
    });
  }

  const handleSubmit = form.handleSubmit(async details => {
    if (!isFormBMonthOver(formB, today) && !(await confirmEarlySubmission())) return;
    const result = await dispatch(submitFormB, { month, ...details }, form);
    if (!result.ok) return;
    onDirtyChange(false);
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
    <FormBPage
      formB={editedFormB}
      nextStep={<Button label="Mark submitted" disabled={isOutdated} onPress={handleSubmit} />}
    >
      {isOutdated && (
        <Notice
          tone="warning"
          title="This form was changed on another device"
          message="It’s no longer open, so what you’ve entered here hasn’t been saved."
        >
          <Button label="Discard and show the latest" size="small" onPress={() => onDirtyChange(false)} />
        </Notice>
      )}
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
