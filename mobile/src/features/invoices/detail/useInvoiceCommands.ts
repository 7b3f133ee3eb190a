import {
  findReplacedInvoice,
  formatCount,
  formatPence,
  getInvoicePaidPence,
  markInvoiceSent,
  voidInvoice,
  type Invoice,
} from '@locumfolio/domain';
import { createInvoiceMessage } from '@locumfolio/formats';
import { useState } from 'react';
import { useAppNavigation } from '../../../navigation';
import { useDispatch, useRecords } from '../../../store';
import { useFeedback } from '../../../ui';
import { useInvoiceSharing } from '../useInvoiceSharing';

function describeVoiding(invoice: Invoice): string {
  const paidPence = getInvoicePaidPence(invoice);
  return [
    `Its ${formatCount(invoice.shiftIds.length, 'shift')} will go back to logged, and its number won’t be used again.`,
    paidPence > 0 &&
      `The ${formatPence(paidPence)} received will be removed from Paid. To keep it, use Void and reissue instead.`,
    (invoice.shared || invoice.sentDate !== null) && 'Let the practice know to ignore its copy.',
    'This can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Everything that the detail's buttons, menu and rows can do to an invoice. */
export function useInvoiceCommands(invoice: Invoice) {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const { showToast, requestConfirmation } = useFeedback();
  const invoices = useRecords(data => data.invoices);
  const { emailInvoice, ...sharing } = useInvoiceSharing(invoice);
  const [activeSheet, setActiveSheet] = useState<'markPaid' | 'dueDate' | null>(null);
  const invoiceId = invoice.id;

  async function markSent() {
    const result = await dispatch(markInvoiceSent, { invoiceId });
    if (result.ok) showToast({ message: `${invoice.number} marked as sent` });
  }

  async function sendInvoice() {
    const replacedNumber = findReplacedInvoice(invoices, invoice)?.number;
    const outcome = await emailInvoice(createInvoiceMessage(invoice, { hasFormA: sharing.hasFormA, replacedNumber }));
    if (outcome === 'cancelled') return;
    const attachmentHint = outcome === 'attachmentsDownloaded' ? sharing.attachmentMessage : '';
    if (invoice.sentDate !== null) {
      if (attachmentHint) showToast({ message: attachmentHint, tone: 'neutral' });
      return;
    }
    const isSent = await requestConfirmation({
      title: `Mark ${invoice.number} as sent?`,
      message: `${attachmentHint} Once it’s marked as sent, anything left to pay counts as outstanding.`.trim(),
      confirmLabel: 'Mark sent',
      cancelLabel: 'Not yet',
    });
    if (isSent) await markSent();
  }

  async function confirmVoid() {
    const isConfirmed = await requestConfirmation({
      title: `Void ${invoice.number}?`,
      message: describeVoiding(invoice),
      confirmLabel: 'Void invoice',
      isDestructive: true,
    });
    if (isConfirmed && (await dispatch(voidInvoice, { invoiceId })).ok)
      showToast({ message: `${invoice.number} is void` });
  }

  return {
    ...sharing,
    activeSheet,
    setActiveSheet,
    markSent,
    sendInvoice,
    confirmVoid,
    openReissue: () => navigation.navigate('ReissueInvoice', { invoiceId }),
    openChase: () => navigation.navigate('ChaseInvoice', { invoiceId }),
    openPaymentForm: () => navigation.navigate('RecordPayment', { invoiceId }),
  };
}

export interface InvoiceCommandProps {
  invoice: Invoice;
  commands: ReturnType<typeof useInvoiceCommands>;
}
