import { formatPence, getInvoiceBalancePence, listUnpaidInvoices, movePayment, type Payment } from '@locumfolio/domain';
import { useDispatch, useRecords } from '../../../store';
import { Notice, OptionSheet, useFeedback } from '../../../ui';

interface Props {
  payment: Payment;
  practiceId: string;
  onClose: () => void;
}

export function MovePaymentSheet({ payment, practiceId, onClose }: Props) {
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const unpaidInvoices = useRecords(data => listUnpaidInvoices(data.invoices));
  const options = unpaidInvoices
    .filter(invoice => invoice.practiceId === practiceId)
    .map(invoice => ({
      value: invoice.id,
      label: invoice.number,
      description: `${formatPence(getInvoiceBalancePence(invoice))} to pay`,
    }));

  async function moveToInvoice(invoiceId: string) {
    const result = await dispatch(movePayment, { paymentId: payment.id, invoiceId });
    if (result.ok) showToast({ message: 'Payment moved' });
  }

  return (
    <OptionSheet
      title={`Move ${formatPence(payment.amountPence)} to`}
      options={options}
      onChange={moveToInvoice}
      onClose={onClose}
    >
      {options.length === 0 && (
        <Notice message="This practice has no unpaid invoice. Create or reissue one first, or remove the payment if it’s recorded twice." />
      )}
    </OptionSheet>
  );
}
