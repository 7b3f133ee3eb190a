import {
  calculateOutstandingTotal,
  formatCount,
  formatPence,
  formatShortDate,
  getInvoiceBalancePence,
  getInvoicePracticeName,
  groupDebtsByAge,
  type DebtAge,
  type DebtGroup,
  type Invoice,
} from '@locumfolio/domain';
import { spacing } from '@locumfolio/theme';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { useAppNavigation, useRecordNavigation } from '../../navigation';
import { useRecords, useToday } from '../../store';
import {
  Button,
  Card,
  CardSegment,
  EmptyState,
  IconButton,
  List,
  ListRow,
  Page,
  Row,
  SectionHeader,
  Stack,
  Text,
  useIsCompact,
} from '../../ui';
import { arrangeRowText, describeInvoiceState, joinDetails } from './invoiceText';
import { RowWithButton } from './RowWithButton';

const AGE_LABELS: Record<DebtAge, string> = {
  over60Days: 'Over 60 days late',
  upTo60Days: '31–60 days late',
  upTo30Days: '1–30 days late',
  notDue: 'Not yet due',
};

function DebtSummary({
  groups,
  totalPence,
  invoiceCount,
}: {
  groups: DebtGroup[];
  totalPence: number;
  invoiceCount: number;
}) {
  return (
    <Card variant="inverse">
      <Stack accessible gap="none">
        <Text variant="overline" color="textInverseSecondary">
          Outstanding on {formatCount(invoiceCount, 'invoice')}
        </Text>
        <Text variant="display" color="textInverse">
          {formatPence(totalPence)}
        </Text>
      </Stack>
      <Stack gap="xs">
        {groups.map(group => (
          <Row key={group.age} accessible wrap justify="space-between" gap="xs">
            <Text color="textInverseSecondary">{AGE_LABELS[group.age]}</Text>
            <Text
              variant="bodyStrong"
              color={group.age !== 'notDue' && group.totalPence > 0 ? 'dangerInverse' : 'textInverse'}
            >
              {formatPence(group.totalPence)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

function DebtRow({ invoice }: { invoice: Invoice }) {
  const navigation = useAppNavigation();
  const { openInvoice } = useRecordNavigation();
  const today = useToday();
  const practiceName = useRecords(data => getInvoicePracticeName(data.practices, invoice));
  const isCompact = useIsCompact();
  const chaseLine = invoice.lastChasedDate ? `\nChased ${formatShortDate(invoice.lastChasedDate, today)}` : '';
  const details = joinDetails(invoice.number, describeInvoiceState(invoice, today)) + chaseLine;
  return (
    <RowWithButton
      button={
        <IconButton
          icon={BellRing}
          label={`Chase ${invoice.number}`}
          onPress={() => navigation.navigate('ChaseInvoice', { invoiceId: invoice.id })}
        />
      }
    >
      <ListRow
        title={practiceName}
        {...arrangeRowText(details, getInvoiceBalancePence(invoice), isCompact)}
        trailing={null}
        onPress={() => openInvoice(invoice.id)}
      />
    </RowWithButton>
  );
}

export function DebtsScreen() {
  const navigation = useAppNavigation();
  const invoices = useRecords(data => data.invoices);
  const groups = groupDebtsByAge(invoices, useToday());
  const rows = groups.flatMap(group =>
    group.invoices.map((invoice, index) => ({
      invoice,
      age: group.age,
      isFirst: index === 0,
      isLast: index === group.invoices.length - 1,
    })),
  );

  if (rows.length === 0) {
    return (
      <Page title="Owed to you">
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="Nothing outstanding"
          message="Invoices appear here from when you send them until they’re paid."
        />
      </Page>
    );
  }
  return (
    <Page
      title="Owed to you"
      scroll={false}
      footer={<Button label="Record a payment" onPress={() => navigation.navigate('RecordPayment')} />}
    >
      <List
        header={<DebtSummary groups={groups} {...calculateOutstandingTotal(invoices)} />}
        data={rows}
        keyExtractor={row => row.invoice.id}
        renderItem={({ item: { invoice, age, isFirst, isLast } }) => (
          <Stack gap="sm" style={isLast && styles.lastRow}>
            {isFirst && <SectionHeader title={AGE_LABELS[age]} />}
            <CardSegment isFirst={isFirst} isLast={isLast}>
              <DebtRow invoice={invoice} />
            </CardSegment>
          </Stack>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: spacing.md },
});
