import { uniq } from 'es-toolkit';
import type { IsoDate } from '../core/dates';
import type { Invoice, InvoiceLine, InvoicePension } from '../records/invoice';
import { usesLocumForms } from './pensionRates';
import type { PensionRecords } from './pensionRecords';

interface FormA extends InvoicePension {
  /** Distinct and in order. */
  datesWorked: IsoDate[];
  firstDateWorked: IsoDate;
  lastDateWorked: IsoDate;
}

function isFeeLine(line: InvoiceLine): boolean {
  return line.kind === 'work' || line.kind === 'extraFee';
}

/** Returns null unless `invoice` is pensioned in England or Wales and bills some work. */
export function getFormAPension({ snapshot: { pension, lines } }: Invoice): InvoicePension | null {
  return pension && usesLocumForms(pension.nation) && lines.some(isFeeLine) ? pension : null;
}

/**
 * Returns null where `getFormAPension` does.
 * A membership number or practice code that was blank when the invoice was saved comes from the current records.
 */
export function getFormA(data: PensionRecords, invoice: Invoice): FormA | null {
  const pension = getFormAPension(invoice);
  if (!pension) return null;

  const datesWorked = uniq(invoice.snapshot.lines.filter(isFeeLine).map(line => line.date)).sort();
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
