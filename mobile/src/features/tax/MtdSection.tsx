import {
  formatDate,
  formatPence,
  formatTaxYear,
  listMtdPeriods,
  type IsoDate,
  type MtdPeriod,
} from '@locumfolio/domain';
import { createFileName, createMtdCsv } from '@locumfolio/formats';
import Download from 'lucide-react-native/icons/download';
import { useMemo } from 'react';
import { useAccountData, useToday } from '../../store';
import { Button, ListRow, RowGroup, SectionHeader, StatusPill, Text } from '../../ui';
import { useShareFile } from '../exports/useShareFile';

function PeriodStatusPill({ period, today }: { period: MtdPeriod; today: IsoDate }) {
  const dueDateText = formatDate(period.dueDate, 'dayMonth');
  if (today > period.dueDate) return <StatusPill label={`Was due ${dueDateText}`} tone="neutral" />;
  return <StatusPill label={`Due ${dueDateText}`} tone={today > period.range.end ? 'warning' : 'neutral'} />;
}

export function MtdSection({ taxYear }: { taxYear: number }) {
  const data = useAccountData();
  const today = useToday();
  const { shareCsv } = useShareFile();
  const periods = useMemo(() => listMtdPeriods(data, taxYear, today), [data, taxYear, today]);
  if (periods.length === 0) return null;

  return (
    <>
      <SectionHeader title="Making Tax Digital" />
      <RowGroup>
        {periods.map(period => (
          <ListRow
            key={period.dueDate}
            title={`${formatDate(period.range.start, 'dayMonth')} to ${formatDate(period.range.end, 'dayMonth')}`}
            subtitle={`Expenses ${formatPence(period.figures.expensesPence)}`}
            value={`${formatPence(period.figures.penceByField.turnover)} in`}
            badge={<PeriodStatusPill period={period} today={today} />}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        Quarterly updates apply from April 2026 to gross income over £50,000, and each runs from 6 April. Locumfolio
        prepares the figures but doesn’t send them to HMRC.
      </Text>
      <Button
        label="Export MTD figures"
        icon={Download}
        variant="secondary"
        onPress={() =>
          shareCsv(createFileName(`MTD ${formatTaxYear(taxYear)}`, 'csv'), createMtdCsv(data, taxYear, today))
        }
      />
    </>
  );
}
