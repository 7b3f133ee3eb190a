import { formatDate, type Invoice } from '@locumfolio/domain';
import { createInvoiceHtml } from '@locumfolio/formats';
import { useMemo, type ReactNode } from 'react';
import { Page, PdfPreview, usePdf } from '../../../ui';
import { InvoiceBreakdown } from '../InvoiceBreakdown';
import { TotalFooter } from './TotalFooter';

interface Props {
  invoice: Invoice;
  saveLabel: string;
  onSave: () => Promise<void>;
  onBack: () => void;
  /** Shown above the PDF. */
  children?: ReactNode;
}

export function InvoicePreviewPage({ invoice, saveLabel, onSave, onBack, children }: Props) {
  const pdf = usePdf(useMemo(() => createInvoiceHtml(invoice), [invoice]));
  const detail = `Due ${formatDate(invoice.dueDate)}`;
  return (
    <Page
      title={`Preview ${invoice.number}`}
      onBack={onBack}
      footer={<TotalFooter totalPence={invoice.totalPence} detail={detail} buttonLabel={saveLabel} onPress={onSave} />}
    >
      {children}
      <PdfPreview {...pdf} label={`Invoice ${invoice.number}`} />
      <InvoiceBreakdown invoice={invoice} />
    </Page>
  );
}
