import { listPartPaidPensionInvoices } from '@locumfolio/domain';
import { useAccountData } from '../../store';
import { Notice } from '../../ui';

export function PartPaidNotice() {
  const numbers = listPartPaidPensionInvoices(useAccountData()).map(invoice => invoice.number);
  if (numbers.length === 0) return null;
  return (
    <Notice
      tone="info"
      title={`Part-paid: ${numbers.join(', ')}`}
      message="A part-paid invoice joins the Form B of the month in which it is settled."
    />
  );
}
