import type { Invoice } from '@locumfolio/domain';
import type { ScreenProps } from '../../navigation';
import { useRecords } from '../../store';
import { NotFoundPage, Page } from '../../ui';
import { InvoiceBody } from './detail/InvoiceBody';
import { InvoiceButtons } from './detail/InvoiceButtons';
import { InvoiceHeadline } from './detail/InvoiceHeadline';
import { InvoiceMenu } from './detail/InvoiceMenu';
import { useInvoiceCommands } from './detail/useInvoiceCommands';

function InvoicePage({ invoice }: { invoice: Invoice }) {
  const commands = useInvoiceCommands(invoice);
  return (
    <Page
      title={invoice.number}
      action={<InvoiceMenu invoice={invoice} commands={commands} />}
      footer={<InvoiceButtons invoice={invoice} commands={commands} />}
    >
      <InvoiceHeadline invoice={invoice} />
      <InvoiceBody invoice={invoice} commands={commands} />
    </Page>
  );
}

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>) {
  const invoice = useRecords(data => data.invoices.get(route.params.invoiceId));
  return invoice ? <InvoicePage key={invoice.id} invoice={invoice} /> : <NotFoundPage recordName="Invoice" />;
}
