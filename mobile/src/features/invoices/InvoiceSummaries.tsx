import {
  calculateOutstandingTotal,
  formatCount,
  formatPence,
  getReadyToInvoice,
  listOverdueInvoices,
} from '@locumfolio/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { useRecords, useToday } from '../../store';
import { Button, Card, Icon, ListRow, Row, RowGroup, Stack, Text } from '../../ui';
import { joinDetails } from './invoiceText';

export function ReadyToInvoiceCard() {
  const navigation = useAppNavigation();
  const shifts = useRecords(data => data.shifts);
  const practices = useRecords(data => data.practices);
  const today = useToday();
  const ready = useMemo(() => getReadyToInvoice({ shifts, practices }, today), [shifts, practices, today]);
  if (ready.shiftCount === 0) return null;
  return (
    <Card variant="inverse">
      <Row wrap>
        <Stack accessible gap="none" style={styles.total}>
          <Text variant="overline" color="textInverseSecondary">
            Ready to invoice
          </Text>
          <Text variant="title" color="textInverse">
            {formatPence(ready.totalPence)}
          </Text>
          <Text variant="caption" color="textInverseSecondary">
            {formatCount(ready.shiftCount, 'shift')} at {formatCount(ready.groups.length, 'practice')}
          </Text>
        </Stack>
        <Button
          label="Invoice all"
          variant="accent"
          onPress={() => navigation.navigate('InvoiceAll')}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

export function OutstandingLink() {
  const navigation = useAppNavigation();
  const invoices = useRecords(data => data.invoices);
  const overdueCount = listOverdueInvoices(invoices, useToday()).length;
  const { totalPence, invoiceCount } = calculateOutstandingTotal(invoices);
  if (invoiceCount === 0) return null;
  return (
    <RowGroup>
      <ListRow
        title="Owed to you"
        subtitle={joinDetails(formatCount(invoiceCount, 'invoice'), overdueCount > 0 && `${overdueCount} overdue`)}
        value={formatPence(totalPence)}
        trailing={<Icon icon={ChevronRight} color="textSecondary" size={18} />}
        onPress={() => navigation.navigate('Debts')}
      />
    </RowGroup>
  );
}

// The button fills its line only once it has wrapped.
const styles = StyleSheet.create({ total: { flexGrow: 100 }, button: { flexGrow: 1 } });
