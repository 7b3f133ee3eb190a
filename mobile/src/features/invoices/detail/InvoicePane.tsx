import type { Invoice } from '@locumfolio/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRecords } from '../../../store';
import { EmptyState, Row, ScrollContent, Stack } from '../../../ui';
import { InvoiceBody } from './InvoiceBody';
import { InvoiceButtons } from './InvoiceButtons';
import { InvoiceHeadline } from './InvoiceHeadline';
import { InvoiceMenu } from './InvoiceMenu';
import { useInvoiceCommands } from './useInvoiceCommands';

function PaneContent({ invoice }: { invoice: Invoice }) {
  const commands = useInvoiceCommands(invoice);
  return (
    <ScrollContent>
      <InvoiceHeadline invoice={invoice} showsNumber />
      <Row>
        <Stack fill>
          <InvoiceButtons invoice={invoice} commands={commands} />
        </Stack>
        <InvoiceMenu invoice={invoice} commands={commands} />
      </Row>
      <InvoiceBody invoice={invoice} commands={commands} />
    </ScrollContent>
  );
}

/** The invoice beside the list, in the wide layout. */
export function InvoicePane({ invoiceId }: { invoiceId: string }) {
  const invoice = useRecords(data => data.invoices.get(invoiceId));
  if (invoice) return <PaneContent invoice={invoice} />;
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="Invoice not found"
      message="It may not have synced to this device yet. Choose another from the list."
    />
  );
}
