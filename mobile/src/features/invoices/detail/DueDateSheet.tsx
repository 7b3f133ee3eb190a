import { dueDateFormSchema, formatDate, setInvoiceDueDate, type Invoice } from '@locumfolio/domain';
import { useDispatch } from '../../../store';
import { Button, DateRow, RowGroup, Sheet, Text, useFeedback, useFormField, useSchemaForm } from '../../../ui';

export function DueDateSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const form = useSchemaForm(dueDateFormSchema, { dueDate: invoice.dueDate });
  const dueDateField = useFormField(form, 'dueDate');

  const handleSave = form.handleSubmit(async ({ dueDate }) => {
    const result = await dispatch(setInvoiceDueDate, { invoiceId: invoice.id, dueDate }, form);
    if (!result.ok) return;
    onClose();
    showToast({ message: `${invoice.number} is now due on ${formatDate(dueDate)}` });
  });

  return (
    <Sheet title="Change due date" onClose={onClose}>
      <Text color="textSecondary">Issued on {formatDate(invoice.issueDate)}. The PDF will show the new date.</Text>
      <RowGroup>
        <DateRow label="Due date" {...dueDateField} />
      </RowGroup>
      <Button label="Save due date" onPress={handleSave} />
    </Sheet>
  );
}
