import { formatPence, getInvoicePracticeName, type Invoice } from '@locumfolio/domain';
import { useIsFlagged, useRecords, useToday } from '../../store';
import { ListRow, PracticeAvatar, StatusPill, useIsCompact } from '../../ui';
import { InvoiceStatusPill } from './InvoiceStatusPill';
import { describeInvoiceState, describeRemainingBalance, joinDetails } from './invoiceText';

interface Props {
  invoice: Invoice;
  isSelected?: boolean;
  onPress: () => void;
}

export function InvoiceRow({ invoice, isSelected, onPress }: Props) {
  const practices = useRecords(data => data.practices);
  const today = useToday();
  const isFlagged = useIsFlagged(invoice.id);
  const isCompact = useIsCompact();
  const name = getInvoicePracticeName(practices, invoice);
  const colorIndex = practices.get(invoice.practiceId)?.colorIndex ?? 0;
  const subtitleLines = [
    joinDetails(invoice.number, describeInvoiceState(invoice, today)),
    describeRemainingBalance(invoice),
  ];
  return (
    <ListRow
      leading={!isCompact && <PracticeAvatar name={name} colorIndex={colorIndex} />}
      title={name}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      value={formatPence(invoice.totalPence)}
      badge={
        <>
          <InvoiceStatusPill invoice={invoice} />
          {isFlagged && <StatusPill label="Not synced" tone="warning" />}
        </>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
