import { listEstimateAssumptions, listEstimateWorking, NATION_LABELS, type TaxYearSummary } from '@locumfolio/domain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useRecords } from '../../store';
import { Card, IconTile, ListRow, RowGroup, SectionHeader, Stack, Text } from '../../ui';
import { AmountLines } from '../pension/AmountLines';
import { TaxInputsSheet } from './TaxInputsSheet';

export function EstimateSection({ summary }: { summary: TaxYearSummary }) {
  const profile = useRecords(data => data.profile);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SectionHeader title="How the estimate is worked out" />
      <Card>
        <AmountLines lines={listEstimateWorking(summary)} />
        <Stack gap="sm">
          <Text variant="captionStrong">Assumptions</Text>
          {listEstimateAssumptions(summary, profile).map(assumption => (
            <Text key={assumption} variant="caption" color="textSecondary">
              {assumption}
            </Text>
          ))}
        </Stack>
      </Card>
      <RowGroup>
        <ListRow
          title="Other income and tax paid"
          subtitle={`Such as a salaried post · ${NATION_LABELS[summary.nation]} rates`}
          leading={<IconTile icon={SlidersHorizontal} />}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <TaxInputsSheet summary={summary} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
