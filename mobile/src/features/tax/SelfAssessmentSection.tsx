import { formatTaxBoxes, TAX_BOXES, TAX_FIELDS, type TaxYearSummary } from '@locumfolio/domain';
import { Card, SectionHeader, Text } from '../../ui';
import { AmountLines } from '../pension/AmountLines';

export function SelfAssessmentSection({ summary }: { summary: TaxYearSummary }) {
  const boxLines = TAX_FIELDS.map(field => ({
    label: TAX_BOXES[field].label,
    detail: formatTaxBoxes(field),
    amountPence: summary.penceByField[field],
  }));
  return (
    <>
      <SectionHeader title="Self Assessment" />
      <Card>
        <AmountLines
          lines={[
            ...boxLines,
            { label: summary.profitPence < 0 ? 'Loss' : 'Profit', amountPence: summary.profitPence, isTotal: true },
          ]}
        />
        <Text variant="caption" color="textSecondary">
          Boxes are for SA103F and the short SA103S. Cash basis, so this differs from Earned. Registration, training and
          equipment are under Other expenses: ask your accountant if any belong in another box.
        </Text>
      </Card>
    </>
  );
}
