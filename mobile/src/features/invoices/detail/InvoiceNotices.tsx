import {
  canChaseInvoice,
  findLatestReissue,
  findReplacedInvoice,
  formatDate,
  formatPence,
  getInvoiceOverpaidPence,
  isInvoiceOverdue,
  listPartPaidPensionInvoices,
} from '@locumfolio/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useRecordNavigation } from '../../../navigation';
import { useRecords, useToday } from '../../../store';
import { Button, IconTile, ListRow, Notice, RowGroup } from '../../../ui';
import type { InvoiceCommandProps } from './useInvoiceCommands';

/** Explains whatever is unusual about an invoice, each with its next step. */
export function InvoiceNotices({ invoice, commands }: InvoiceCommandProps) {
  const { openInvoice } = useRecordNavigation();
  const invoices = useRecords(data => data.invoices);
  const today = useToday();
  const isAwaitingFormB = useRecords(data => listPartPaidPensionInvoices(data).includes(invoice));
  const latestReissue = findLatestReissue(invoices, invoice);
  const replacedInvoice = findReplacedInvoice(invoices, invoice);
  const overpaidPence = getInvoiceOverpaidPence(invoice);
  const isOverdue = isInvoiceOverdue(invoice, today);
  const { lastChasedDate } = invoice;
  const chaseText = lastChasedDate ? `Last chased on ${formatDate(lastChasedDate)}` : 'Not chased yet';
  return (
    <>
      {(isOverdue || (canChaseInvoice(invoice) && lastChasedDate !== null)) && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon={BellRing} tone={isOverdue ? 'danger' : 'primary'} />}
            title="Send a reminder"
            subtitle={chaseText}
            onPress={commands.openChase}
          />
        </RowGroup>
      )}
      {invoice.status === 'void' && latestReissue === invoice && (
        <Notice title="This invoice is void" message="It keeps its number, and nothing is owed on it." />
      )}
      {latestReissue !== invoice && (
        <Notice title="This invoice is void" message={`It was replaced by ${latestReissue.number}.`}>
          <Button label={`Open ${latestReissue.number}`} size="small" onPress={() => openInvoice(latestReissue.id)} />
        </Notice>
      )}
      {replacedInvoice && invoice.status !== 'void' && invoice.sentDate === null && (
        <Notice tone="info" message={`This replaces ${replacedInvoice.number}. Send the practice the corrected copy.`}>
          {invoice.status === 'paid' && <Button label="Send" size="small" onPress={commands.sendInvoice} />}
        </Notice>
      )}
      {overpaidPence > 0 && (
        <Notice
          tone="warning"
          title={`Overpaid by ${formatPence(overpaidPence)}`}
          message="It all counts as paid. If you refund the difference or put it towards another invoice, remove the payment below and record it again."
        />
      )}
      {isAwaitingFormB && (
        <Notice tone="info" message="This invoice joins the pension Form B of the month in which it’s paid in full." />
      )}
    </>
  );
}
