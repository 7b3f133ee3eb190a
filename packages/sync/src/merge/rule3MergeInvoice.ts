import { deriveInvoiceStatus, getInvoicePaidPence, type Invoice, type IsoDate, type Payment } from '@locumfolio/domain';
import { differenceBy, differenceWith, isEqual } from 'es-toolkit';
import type { ConcurrentEdit } from './concurrentEdit';
import type { MergeDraft } from './MergeDraft';
import { mergeFields } from './rule1LatestEditWins';

function getLaterDate(left: IsoDate | null, right: IsoDate | null): IsoDate | null {
  return (left ?? '') > (right ?? '') ? left : right;
}

function mergePayments(draft: MergeDraft, { local, remote }: ConcurrentEdit<Invoice>): Payment[] {
  const deletedIds = new Set(local.payments.filter(payment => payment.deleted).map(payment => payment.id));
  const payments = remote.payments.map(payment =>
    deletedIds.has(payment.id) ? { ...payment, deleted: true } : payment,
  );
  // Compared whole, because two devices can give different parts of one bank credit the same id.
  const hasNewServerPayment = differenceWith(payments, local.payments, isEqual).some(payment => !payment.deleted);

  for (const payment of differenceBy(local.payments, remote.payments, ({ id }) => id)) {
    const exceedsTotal = getInvoicePaidPence({ ...remote, payments }) + payment.amountPence > remote.totalPence;
    if (hasNewServerPayment && !payment.deleted && exceedsTotal) {
      draft.conflicts.push({ reason: 'paymentDuplicated', invoiceId: remote.id, payment });
    } else {
      payments.push(payment);
    }
  }
  return payments;
}

/**
 * Rule 3: void is final, and sent never reverts to draft. Payments merge by id and a deleted one stays deleted.
 * An unsynced payment that, with the server's, would exceed the total is the same money recorded twice.
 */
export function mergeInvoice(draft: MergeDraft, edit: ConcurrentEdit<Invoice>): Invoice {
  const { local, remote } = edit;
  return deriveInvoiceStatus({
    ...mergeFields(draft, 'invoices', edit, ['dueDate']),
    status: local.status === 'void' ? 'void' : remote.status,
    sentDate: remote.sentDate ?? local.sentDate,
    shared: remote.shared || local.shared,
    lastChasedDate: getLaterDate(remote.lastChasedDate, local.lastChasedDate),
    replacedByInvoiceId: remote.replacedByInvoiceId ?? local.replacedByInvoiceId,
    payments: mergePayments(draft, edit),
  });
}
