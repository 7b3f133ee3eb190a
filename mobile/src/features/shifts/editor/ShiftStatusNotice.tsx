import { isShiftReadOnly, type Shift } from '@locumfolio/domain';
import { useAppNavigation } from '../../../navigation';
import { useRecords } from '../../../store';
import { Button, Notice } from '../../../ui';

/** Says what saving does to a draft, or to a shift that was invoiced or cancelled after its form opened. */
export function ShiftStatusNotice({ shift }: { shift: Shift }) {
  const navigation = useAppNavigation();
  const invoice = useRecords(data => data.invoices.get(shift.invoiceId ?? ''));

  if (isShiftReadOnly(shift)) {
    return (
      <Notice
        tone="warning"
        title={`This shift is now on ${invoice?.number ?? 'an invoice'}`}
        message="It was invoiced on another device. To save your changes, void the invoice and come back here."
      >
        {invoice && (
          <Button
            label={`View ${invoice.number}`}
            size="small"
            // Pushed in the wide layout too, where opening it beside the list would close the form.
            onPress={() => navigation.push('InvoiceDetail', { invoiceId: invoice.id })}
          />
        )}
      </Notice>
    );
  }
  if (shift.cancelled) {
    return <Notice tone="warning" title="This shift has been cancelled" message="Saving it keeps it cancelled." />;
  }
  return shift.status === 'draft' && <Notice tone="info" message="This is a draft. Saving it confirms the shift." />;
}
