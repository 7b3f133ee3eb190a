import { formatDate, type FormBRow } from '@locumfolio/domain';
import { spacing } from '@locumfolio/theme';
import { StyleSheet } from 'react-native';
import { useRecordNavigation } from '../../navigation';
import { AmountRow, PressableRow, Row, RowGroup, Stack, StatusPill, Text } from '../../ui';

function formatDatesWorked({ firstDateWorked, lastDateWorked }: FormBRow): string {
  const firstDateText = firstDateWorked === lastDateWorked ? '' : `${formatDate(firstDateWorked, 'dayMonth')} to `;
  return `${firstDateText}${formatDate(lastDateWorked)}`;
}

/** Shows each row in full, because the user copies it into the official form. */
export function FormBRows({ rows }: { rows: readonly FormBRow[] }) {
  const { openInvoice } = useRecordNavigation();
  return (
    <RowGroup>
      {rows.map(row => (
        <PressableRow key={row.invoiceId} style={styles.row} onPress={() => openInvoice(row.invoiceId)}>
          <Row align="flex-start">
            <Stack fill gap="none">
              <Text variant="bodyStrong">{row.practiceName}</Text>
              <Text variant="caption" color="textSecondary">
                {row.invoiceNumber} · {row.practiceCode || 'no practice code'}
              </Text>
              <Text variant="caption" color="textSecondary">
                Worked {formatDatesWorked(row)} · paid {formatDate(row.paidDate, 'dayMonth')}
              </Text>
            </Stack>
            {row.isAdjustment && <StatusPill label="Adjustment" tone="info" />}
          </Row>
          <AmountRow label="Pensionable pay" amountPence={row.pensionablePayPence} />
          <AmountRow label="Employer share" amountPence={row.employerContributionPence} />
        </PressableRow>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg },
});
