import { compareStrings, type Invoice } from '@locumfolio/domain';
import { partition } from 'es-toolkit';
import type { MergeDraft } from './MergeDraft';

/** Separates the invoices that the server has from the new ones, which are ordered by number. */
export function partitionInvoices(draft: MergeDraft): { serverInvoices: Invoice[]; newInvoices: Invoice[] } {
  const [serverInvoices, newInvoices] = partition(
    draft.listAll('invoices'),
    ({ id }) => draft.getServerVersion('invoices', id) !== undefined,
  );
  return { serverInvoices, newInvoices: newInvoices.sort((left, right) => compareStrings(left.number, right.number)) };
}

export function indexLiveInvoicesByShiftId(invoices: readonly Invoice[]): Map<string, Invoice> {
  const liveInvoices = invoices.filter(invoice => invoice.status !== 'void');
  return new Map(liveInvoices.flatMap(invoice => invoice.shiftIds.map(shiftId => [shiftId, invoice] as const)));
}

/** True when the practice may hold a copy of `invoice`. */
export function isDelivered(invoice: Invoice): boolean {
  return invoice.shared || invoice.sentDate !== null;
}
