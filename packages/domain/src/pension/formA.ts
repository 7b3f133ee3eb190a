import { uniq } from 'es-toolkit';
import type { IsoDate } from '../core/dates';
import type { Invoice, InvoicePension } from '../records/invoice';
import { usesLocumForms } from './pensionRates';
import type { PensionRecords } from './pensionRecords';

export interface FormA extends InvoicePension {
  /** Distinct and in order. */
  datesWorked: IsoDate[];
  firstDateWorked: IsoDate;
  lastDateWorked: IsoDate;
}

/**
 * Returns null unless `invoice` is pensioned in England or Wales and bills some work.
 * A membership number or practice code that was blank when the invoice was saved comes from the current records.
 */
export function getFormA(data: PensionRecords, invoice: Invoice): FormA | null {
  const { pension, lines } = invoice.snapshot;
  if (!pension || !usesLocumForms(pension.nation)) return null;

  const feeLines = lines.filter(line => line.kind === 'work' || line.kind === 'extraFee');
  const datesWorked = uniq(feeLines.map(line => line.date)).sort();
  const firstDateWorked = datesWorked[0];
  const lastDateWorked = datesWorked.at(-1);
  if (!firstDateWorked || !lastDateWorked) return null;

  return {
    ...pension,
    membershipNumber: pension.membershipNumber || data.profile.pensionMembershipNumber,
    practiceCode: pension.practiceCode || (data.practices.get(invoice.practiceId)?.practiceCode ?? ''),
    datesWorked,
    firstDateWorked,
    lastDateWorked,
  };
}
