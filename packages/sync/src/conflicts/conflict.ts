import type { Payment, RecordKind } from '@locumfolio/domain';
import type { KindedRecord } from '../syncedRecords';

export type ConflictDetail =
  /** Rules 1 to 3: `losing` was replaced. `fields` lists the lost fields of a record that merges by field. */
  | { reason: 'editOverwritten'; losing: KindedRecord; fields: string[] | null }
  /** Rules 3 and 6: `payment` was left off the invoice because the server already had that money. */
  | { reason: 'paymentDuplicated'; invoiceId: string; payment: Payment }
  /** Rule 4. `wasDelivered` is true when the practice may hold a copy, which bears `previousNumber`. */
  | {
      reason: 'invoiceVoided';
      invoiceId: string;
      otherInvoiceId: string;
      previousNumber: string;
      wasDelivered: boolean;
    }
  /** Rule 5. */
  | { reason: 'invoiceRenumbered'; invoiceId: string; previousNumber: string; wasDelivered: boolean }
  /** Rule 8. */
  | { reason: 'practiceRevived'; practiceId: string }
  /** A document on the server failed validation and was not stored. */
  | { reason: 'recordUnreadable'; kind: RecordKind; recordId: string };

/** Something that a merge discarded or altered. It stays on the device that merged until the user resolves it. */
export type Conflict = ConflictDetail & { id: string; createdAt: number };
