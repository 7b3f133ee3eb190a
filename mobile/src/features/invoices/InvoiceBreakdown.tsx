import { formatDate, type Invoice } from '@locumfolio/domain';
import { groupBy, sumBy } from 'es-toolkit';
import { AmountRow, Card } from '../../ui';

/** The invoice's amounts as text, since an A4 page is small on a phone and screen readers cannot read its preview. */
export function InvoiceBreakdown({ invoice: { snapshot, totalPence } }: { invoice: Invoice }) {
  const contributionPence = snapshot.pension?.employerContributionPence ?? 0;
  return (
    <Card>
      {Object.values(groupBy(snapshot.lines, line => line.shiftId)).map(
        lines =>
          lines[0] && (
            <AmountRow
              key={lines[0].shiftId}
              label={formatDate(lines[0].date, 'weekdayDayMonthYear')}
              detail={lines.map(line => line.description).join('\n')}
              amountPence={sumBy(lines, line => line.amountPence)}
            />
          ),
      )}
      {contributionPence > 0 && <AmountRow label="Employer pension contribution" amountPence={contributionPence} />}
      <AmountRow label="Total" amountPence={totalPence} isTotal />
    </Card>
  );
}
