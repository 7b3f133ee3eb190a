import { formatCount, formatPence, getPracticeBalance, getReadyToInvoice, type Practice } from '@locumfolio/domain';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { useRecords, useToday } from '../../store';
import { Button, Card, Row, Stack, Text } from '../../ui';

export function PracticeBalanceCard({ practice }: { practice: Practice }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const shifts = useRecords(data => data.shifts);
  const practices = useRecords(data => data.practices);
  const invoices = useRecords(data => data.invoices);
  const { owedPence, invoiceCount, overdueCount } = getPracticeBalance(invoices, practice.id, today);
  const readyToInvoice = useMemo(() => getReadyToInvoice({ shifts, practices }, today), [shifts, practices, today]);
  const work = readyToInvoice.groups.find(group => group.practice.id === practice.id);
  const params = { practiceId: practice.id };

  return (
    <Card variant="inverse">
      <Row wrap justify="space-between">
        <Stack gap="none" accessible style={styles.balance}>
          <Text variant="overline" color="textInverseSecondary">
            Owed to you
          </Text>
          <Text variant="title" color="textInverse">
            {formatPence(owedPence)}
          </Text>
          <Text variant="caption" color={overdueCount > 0 ? 'dangerInverse' : 'textInverseSecondary'}>
            {invoiceCount === 0 ? 'No invoices awaiting payment' : formatCount(invoiceCount, 'invoice')}
            {overdueCount > 0 && ` · ${overdueCount} overdue`}
          </Text>
        </Stack>
        {invoiceCount > 0 && (
          <Button
            label="Record payment"
            size="small"
            variant="overlay"
            onPress={() => navigation.navigate('RecordPayment', params)}
          />
        )}
      </Row>
      {work && (
        <Row wrap justify="space-between">
          <Stack gap="none" accessible>
            <Text variant="subheading" color="textInverse">
              {formatPence(work.totalPence)}
            </Text>
            <Text variant="caption" color="textInverseSecondary">
              {`${formatCount(work.shifts.length, 'shift')} to invoice`}
            </Text>
          </Stack>
          <Button
            label="New invoice"
            size="small"
            variant="accent"
            onPress={() => navigation.navigate('NewInvoice', params)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  balance: { maxWidth: '100%' },
});
