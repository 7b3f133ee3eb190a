import { formatPence, formatShortDate, type FormBRow, type IsoDate } from '@locumfolio/domain';
import { useRecordNavigation } from '../../navigation';
import { useToday } from '../../store';
import { ListRow, RowGroup, StatusPill, Text } from '../../ui';

function formatDatesWorked({ firstDateWorked, lastDateWorked }: FormBRow, today: IsoDate): string {
  return [...new Set([firstDateWorked, lastDateWorked])].map(date => formatShortDate(date, today)).join(' to ');
}

export function FormBRows({ rows }: { rows: readonly FormBRow[] }) {
  const today = useToday();
  const { openInvoice } = useRecordNavigation();
  return (
    <RowGroup>
      {rows.map(row => (
        <ListRow
          key={row.invoiceId}
          title={row.practiceName}
          subtitle={[
            `${row.invoiceNumber} · ${row.practiceCode || 'no practice code'}`,
            `${formatDatesWorked(row, today)} · paid ${formatShortDate(row.paidDate, today)}`,
          ].join('\n')}
          value={formatPence(row.pensionablePayPence)}
          badge={
            <>
              <Text variant="caption" color="textSecondary" align="right">
                Employer {formatPence(row.employerContributionPence)}
              </Text>
              {row.isAdjustment && <StatusPill label="Adjustment" tone="info" />}
            </>
          }
          onPress={() => openInvoice(row.invoiceId)}
        />
      ))}
    </RowGroup>
  );
}
