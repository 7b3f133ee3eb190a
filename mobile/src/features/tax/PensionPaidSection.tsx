import { formatPence, listPensionPaidLines, type TaxYearSummary } from '@locumfolio/domain';
import { Card, SectionHeader, Text } from '../../ui';
import { AmountLines } from '../pension/AmountLines';

export function PensionPaidSection({ summary }: { summary: TaxYearSummary }) {
  const { pensionPaid, employerContributionsReceivedPence } = summary;
  if (pensionPaid.totalPence === 0 && employerContributionsReceivedPence === 0) return null;
  return (
    <>
      <SectionHeader title="Pension paid" />
      <Card>
        <AmountLines lines={listPensionPaidLines(pensionPaid)} />
        <Text variant="caption" color="textSecondary">
          From the Form Bs you marked as paid in this tax year. Money received includes{' '}
          {formatPence(employerContributionsReceivedPence)} of employer contributions.
        </Text>
      </Card>
    </>
  );
}
