import { formatPence, formBPaymentSchema, getAmountToPayPence, setFormBPaidDate, type FormB } from '@locumfolio/domain';
import { useDispatch, useToday } from '../../store';
import { Button, DateRow, RowGroup, Sheet, Text, useFeedback, useFormField, useSchemaForm } from '../../ui';

export function FormBPaymentSheet({ formB, onClose }: { formB: FormB; onClose: () => void }) {
  const { month } = formB;
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const form = useSchemaForm(formBPaymentSchema, { paidDate: useToday() });
  const dateField = useFormField(form, 'paidDate');

  const handleSave = form.handleSubmit(async ({ paidDate }) => {
    const result = await dispatch(setFormBPaidDate, { month, paidDate }, form);
    if (!result.ok) return;
    onClose();
    showToast({
      message: 'Form B marked as paid',
      action: { label: 'Undo', onPress: () => void dispatch(setFormBPaidDate, { month, paidDate: null }) },
    });
  });

  return (
    <Sheet title="Mark as paid" onClose={onClose}>
      <RowGroup>
        <DateRow label="Date paid" {...dateField} />
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {formatPence(getAmountToPayPence(formB))} counts as pension paid in the tax year of this date.
      </Text>
      <Button label="Save payment" onPress={handleSave} />
    </Sheet>
  );
}
