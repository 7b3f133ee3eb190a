import { calculateFinanceTotals, getExportPresetRange } from '@locumfolio/domain';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation';
import { useAccountData, useToday } from '../../store';
import { AmountRow, Card, Page, SectionHeader } from '../../ui';
import { ArchiveCard } from './ArchiveCard';
import { ExportFileList } from './ExportFileList';
import { ExportRangePicker, type RangeSelection } from './ExportRangePicker';

export function ExportsScreen({ route }: ScreenProps<'Exports'>) {
  const data = useAccountData();
  const today = useToday();
  const [selection, setSelection] = useState<RangeSelection>(
    route.params?.period === 'allTime' ? 'allTime' : 'thisTaxYear',
  );
  const range = typeof selection === 'string' ? getExportPresetRange(selection, data, today) : selection;
  const totals = calculateFinanceTotals(data, range);

  return (
    <Page title="Exports">
      <ExportRangePicker selection={selection} range={range} onChange={setSelection} />
      <ArchiveCard range={range} />
      <SectionHeader title="Or one file" />
      <ExportFileList range={range} />
      <SectionHeader title="Totals for these dates" />
      <Card>
        <AmountRow label="Earned" amountPence={totals.earnedPence} />
        <AmountRow label="Spent" amountPence={totals.spentPence} />
        <AmountRow label="Kept" amountPence={totals.keptPence} isTotal />
      </Card>
    </Page>
  );
}
