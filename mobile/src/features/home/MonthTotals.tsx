import {
  calculateEarnings,
  calculateOutstandingTotal,
  calculatePaidTotal,
  formatCount,
  formatDate,
  formatPence,
  getMonth,
  getMonthRange,
} from '@locumfolio/domain';
import { spacing } from '@locumfolio/theme';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAppNavigation, useRecordNavigation } from '../../navigation';
import { useRecords, useToday } from '../../store';
import { Card, ListRow, Row, RowGroup, Text, useIsWide } from '../../ui';

/** The window width, at normal text size, from which three five-figure amounts fit side by side. */
const MIN_WIDTH_FOR_CARDS = 375;
const FIVE_FIGURE_PENCE = 1_000_000;
const SIX_FIGURE_PENCE = 10_000_000;

export function MonthTotals() {
  const navigation = useAppNavigation();
  const { openTab } = useRecordNavigation();
  const isWide = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  const today = useToday();
  const invoices = useRecords(data => data.invoices);
  const monthName = formatDate(today, 'longMonth');
  const range = getMonthRange(getMonth(today));
  const earnings = calculateEarnings(
    useRecords(data => data.shifts),
    range,
    today,
  );
  const outstanding = calculateOutstandingTotal(invoices);
  const paid = calculatePaidTotal(invoices, range);

  const totals = [
    {
      label: 'Earned',
      amountPence: earnings.earnedPence,
      detail: earnings.unworkedPence > 0 ? `${formatPence(earnings.unworkedPence)} to work` : `In ${monthName}`,
      onPress: () => openTab({ screen: 'Finance' }),
    },
    {
      label: 'Outstanding',
      amountPence: outstanding.totalPence,
      detail: formatCount(outstanding.invoiceCount, 'invoice'),
      onPress: () => navigation.navigate('Debts'),
    },
    {
      label: 'Paid',
      amountPence: paid.totalPence,
      detail: `In ${monthName}`,
      onPress: () => openTab({ screen: 'Invoices', params: { filter: 'paid' } }),
    },
  ].map(total => ({
    ...total,
    amount: formatPence(total.amountPence),
    spokenLabel: `${total.label} ${formatPence(total.amountPence)}, ${total.detail}`,
  }));
  const largestPence = Math.max(...totals.map(total => total.amountPence));

  if (!isWide && (width / fontScale < MIN_WIDTH_FOR_CARDS || largestPence >= SIX_FIGURE_PENCE)) {
    return (
      <RowGroup>
        {totals.map(({ label, amount, detail, spokenLabel, onPress }) => (
          <ListRow
            key={label}
            aria-label={spokenLabel}
            title={label}
            subtitle={detail}
            value={amount}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    );
  }

  const phoneVariant = largestPence >= FIVE_FIGURE_PENCE ? 'bodyStrong' : 'subheading';
  return (
    <Row align="stretch" gap={isWide ? 'lg' : 'sm'}>
      {totals.map(({ label, amount, detail, spokenLabel, onPress }) => (
        <Card key={label} aria-label={spokenLabel} onPress={onPress} style={[styles.card, !isWide && styles.phoneCard]}>
          <Text variant="overline" color="textSecondary">
            {label}
          </Text>
          <Text variant={isWide ? 'title' : phoneVariant}>{amount}</Text>
          <Text variant={isWide ? 'caption' : 'footnote'} color="textSecondary">
            {detail}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2 },
  phoneCard: { paddingVertical: spacing.md, paddingLeft: spacing.md, paddingRight: spacing.xs },
});
