import {
  formatDate,
  formatPence,
  listInvoicePayments,
  removePayments,
  type Invoice,
  type Payment,
} from '@locumfolio/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useDispatch, useRecords } from '../../../store';
import { IconButton, ListRow, Notice, Row, RowGroup, useFeedback } from '../../../ui';
import { joinDetails } from '../invoiceText';
import { MovePaymentSheet } from './MovePaymentSheet';

export function InvoicePayments({ invoice }: { invoice: Invoice }) {
  const dispatch = useDispatch();
  const { showToast, requestConfirmation } = useFeedback();
  const invoices = useRecords(data => data.invoices);
  const [movingPayment, setMovingPayment] = useState<Payment | null>(null);
  const payments = listInvoicePayments(invoices, invoice.id);
  const isVoid = invoice.status === 'void';

  async function confirmRemoval({ id, amountPence, date }: Payment) {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this payment?',
      message: `The ${formatPence(amountPence)} received on ${formatDate(date)} will no longer count as paid.`,
      confirmLabel: 'Remove payment',
      isDestructive: true,
    });
    if (isConfirmed && (await dispatch(removePayments, { paymentIds: [id] })).ok)
      showToast({ message: 'Payment removed' });
  }

  if (payments.length === 0) return null;
  return (
    <>
      {isVoid && (
        <Notice
          tone="warning"
          title="Money is recorded on this void invoice"
          message="It was entered on another device and still counts as paid. Move it to the right invoice, or remove it."
        />
      )}
      <RowGroup>
        {payments.map(payment => {
          const amount = formatPence(payment.amountPence);
          return (
            <ListRow
              key={payment.id}
              title={`${amount} received`}
              subtitle={joinDetails(formatDate(payment.date), payment.importHash !== null && 'from a bank statement')}
              trailing={
                <Row gap="sm">
                  {isVoid && (
                    <IconButton
                      icon={ArrowRightLeft}
                      label={`Move ${amount} payment`}
                      onPress={() => setMovingPayment(payment)}
                    />
                  )}
                  <IconButton
                    icon={Trash2}
                    label={`Remove ${amount} payment`}
                    onPress={() => confirmRemoval(payment)}
                  />
                </Row>
              }
            />
          );
        })}
      </RowGroup>
      {movingPayment && (
        <MovePaymentSheet
          payment={movingPayment}
          practiceId={invoice.practiceId}
          onClose={() => setMovingPayment(null)}
        />
      )}
    </>
  );
}
