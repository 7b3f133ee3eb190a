import { formatDate, getEmployerContributionPence, groupLinesByShift, type Invoice } from '@locumfolio/domain';
import { AmountRow, Card } from '../../ui';

/** The invoice's amounts as text, since an A4 page is small on a phone and screen readers cannot read its preview. */
export function InvoiceBreakdown({ invoice }: { invoice: Invoice }) {
  const contributionPence = getEmployerContributionPence(invoice);
  return (
    <Card>
      {groupLinesByShift(invoice.snapshot.lines).map(({ shiftId, date, lines, totalPence }) => (
        <AmountRow
          key={shiftId}
          label={formatDate(date, 'weekdayDayMonthYear')}
          detail={lines.map(line => line.description).join('\n')}
          amountPence={totalPence}
        />
      ))}
      {contributionPence > 0 && <AmountRow label="Employer pension contribution" amountPence={contributionPence} />}
      <AmountRow label="Total" amountPence={invoice.totalPence} isTotal />
    </Card>
  );
}
