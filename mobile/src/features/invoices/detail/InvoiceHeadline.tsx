import { countDaysOverdue, formatCount, formatPence, getInvoicePracticeName, type Invoice } from '@locumfolio/domain';
import { StyleSheet } from 'react-native';
import { useIsFlagged, useRecords, useToday } from '../../../store';
import { Row, Stack, StatusPill, Text } from '../../../ui';
import { InvoiceStatusPill } from '../InvoiceStatusPill';
import { describeInvoiceState, describeRemainingBalance, joinDetails } from '../invoiceText';

export function InvoiceHeadline({ invoice, showsNumber }: { invoice: Invoice; showsNumber?: boolean }) {
  const practiceName = useRecords(data => getInvoicePracticeName(data.practices, invoice));
  const today = useToday();
  const isFlagged = useIsFlagged(invoice.id);
  const daysUntilDue = -countDaysOverdue(invoice, today);
  const isAwaited = invoice.status === 'sent' && daysUntilDue > 0;
  const state = isAwaited ? `due in ${formatCount(daysUntilDue, 'day')}` : describeInvoiceState(invoice, today);
  const remainingBalance = describeRemainingBalance(invoice);
  const isVoid = invoice.status === 'void';
  return (
    <Stack align="center" gap="none">
      <Row gap="sm">
        {showsNumber && (
          <Text variant="bodyStrong" role="heading">
            {invoice.number}
          </Text>
        )}
        <InvoiceStatusPill invoice={invoice} />
        {isFlagged && <StatusPill label="Not synced" tone="warning" />}
      </Row>
      <Text variant="display" align="center" color={isVoid ? 'textSecondary' : 'text'} style={isVoid && styles.void}>
        {formatPence(invoice.totalPence)}
      </Text>
      {remainingBalance && <Text variant="bodyStrong">{remainingBalance}</Text>}
      <Text variant="caption" color="textSecondary" align="center">
        {joinDetails(practiceName, state)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ void: { textDecorationLine: 'line-through' } });
