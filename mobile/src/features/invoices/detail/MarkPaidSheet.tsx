import {
  formatPence,
  getInvoiceBalancePence,
  markInvoicePaid,
  paidDateFormSchema,
  type Invoice,
} from '@locumfolio/domain';
import { useDispatch, useToday } from '../../../store';
import { Button, DateRow, FieldRow, RowGroup, Sheet, Stack, Text, useFormField, useSchemaForm } from '../../../ui';
import { useAnnouncePayment } from '../useAnnouncePayment';

interface Props {
  invoice: Invoice;
  onClose: () => void;
  onPartPayment: () => void;
}

export function MarkPaidSheet({ invoice, onClose, onPartPayment }: Props) {
  const dispatch = useDispatch();
  const announcePayment = useAnnouncePayment();
  const form = useSchemaForm(paidDateFormSchema, { date: useToday() });
  const dateField = useFormField(form, 'date');

  const handleSave = form.handleSubmit(async ({ date }) => {
    const result = await dispatch(markInvoicePaid, { invoiceId: invoice.id, date }, form);
    if (!result.ok) return;
    onClose();
    announcePayment(`${invoice.number} marked as paid`, result.value);
  });

  function handlePartPayment() {
    onClose();
    onPartPayment();
  }

  return (
    <Sheet title={`Mark ${invoice.number} paid`} onClose={onClose}>
      <RowGroup>
        <FieldRow label="Amount">
          <Text variant="subheading">{formatPence(getInvoiceBalancePence(invoice))}</Text>
        </FieldRow>
        <DateRow label="Date paid" {...dateField} />
      </RowGroup>
      <Stack gap="xs">
        <Button label="Confirm payment" onPress={handleSave} />
        <Button label="Record a different amount" variant="text" onPress={handlePartPayment} />
      </Stack>
    </Sheet>
  );
}
