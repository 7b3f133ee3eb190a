import { canReissueInvoice, findLatestReissue } from '@locumfolio/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useRecordNavigation, type ScreenProps } from '../../navigation';
import { useAccountData } from '../../store';
import { Button, EmptyState, NotFoundPage, Page } from '../../ui';
import { ReissueForm } from './compose/ReissueForm';

export function ReissueInvoiceScreen({ route }: ScreenProps<'ReissueInvoice'>) {
  const { openInvoice } = useRecordNavigation();
  const { invoices, practices, shifts } = useAccountData();
  const invoice = invoices.get(route.params.invoiceId);
  const practice = invoice && practices.get(invoice.practiceId);
  // Decided once, because saving makes it false while the form still has to navigate away.
  const [isClosed] = useState(() => invoice !== undefined && !canReissueInvoice(shifts, invoice));

  if (!invoice) return <NotFoundPage recordName="Invoice" />;
  if (practice && !isClosed) return <ReissueForm invoice={invoice} practice={practice} />;
  const latestInvoice = findLatestReissue(invoices, invoice);
  const message =
    latestInvoice === invoice
      ? 'Its shifts are on other invoices now, or have been deleted.'
      : `It has already been replaced by ${latestInvoice.number}.`;
  return (
    <Page title={`Reissue ${invoice.number}`} leading="close">
      <EmptyState icon={CircleCheck} title="Nothing to reissue" message={message}>
        <Button
          label={`Open ${latestInvoice.number}`}
          variant="secondary"
          onPress={() => openInvoice(latestInvoice.id, { replace: true })}
        />
      </EmptyState>
    </Page>
  );
}
