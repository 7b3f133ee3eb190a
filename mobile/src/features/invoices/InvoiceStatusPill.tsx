import { getInvoiceDisplayStatus, type Invoice, type InvoiceDisplayStatus } from '@locumfolio/domain';
import type { Tone } from '@locumfolio/theme';
import { useToday } from '../../store';
import { StatusPill } from '../../ui';

export const INVOICE_STATUS_APPEARANCES: Record<InvoiceDisplayStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  overdue: { label: 'Overdue', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
  void: { label: 'Void', tone: 'neutral' },
};

export function InvoiceStatusPill({ invoice }: { invoice: Invoice }) {
  return <StatusPill {...INVOICE_STATUS_APPEARANCES[getInvoiceDisplayStatus(invoice, useToday())]} />;
}
