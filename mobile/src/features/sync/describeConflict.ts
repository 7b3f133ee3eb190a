import { formatDate, formatPence, isShiftReadOnly, type AccountData, type RecordKind } from '@locumfolio/domain';
import type { Conflict } from '@locumfolio/sync';
import { describeRecord, findCurrentRecord, getPracticeName } from './describeRecord';
import { listRecordValues } from './listRecordValues';

export interface ValueDifference {
  label: string;
  keptText: string;
  lostText: string;
}

interface ConflictDescription {
  title: string;
  subtitle?: string;
  message: string;
  differences?: ValueDifference[];
  /** Set when the practice holds an invoice that is now wrong. */
  task?: string;
}

type ConflictOf<Reason extends Conflict['reason']> = Extract<Conflict, { reason: Reason }>;

const KIND_NOUNS: Record<RecordKind, string> = {
  profile: 'Your details',
  prefs: 'Your notification settings',
  practices: 'A practice',
  shifts: 'A shift',
  invoices: 'An invoice',
  expenses: 'An expense',
  pensionSubmissions: 'A Form B',
};

function describeOverwrittenEdit(
  data: AccountData,
  { losing, fields }: ConflictOf<'editOverwritten'>,
): ConflictDescription {
  const current = findCurrentRecord(data, losing.kind, losing.record.id);
  const names = describeRecord(data, current ?? losing);
  if (!current) return { ...names, message: 'This was edited on one device and deleted on another. It’s now deleted.' };
  const isInvoiced = current.kind === 'shifts' && isShiftReadOnly(current.record);
  if (losing.record.deleted) {
    const use = isInvoiced ? 'invoiced' : 'changed';
    return { ...names, message: `This was deleted on one device and ${use} on another, so it has been kept.` };
  }

  const keptValues = listRecordValues(data, current);
  const differences = Object.entries(listRecordValues(data, losing)).flatMap(([field, [label, lostText, lostKey]]) => {
    const [, keptText, keptKey] = keptValues[field] ?? [];
    const isLost = (fields?.includes(field) ?? true) && (keptText !== lostText || keptKey !== lostKey);
    return isLost ? { label, keptText: keptText || 'None', lostText: lostText || 'None' } : [];
  });
  const message = isInvoiced
    ? 'This was edited on one device and invoiced on another, so it keeps what was invoiced. To use the other version, void the invoice first.'
    : 'This was changed on two devices, and one version replaced the other.';
  return { ...names, message, differences };
}

function describeInvoiceConflict(
  data: AccountData,
  conflict: ConflictOf<'invoiceVoided' | 'invoiceRenumbered' | 'paymentDuplicated'>,
): ConflictDescription {
  const invoice = data.invoices.get(conflict.invoiceId);
  if (!invoice) return { title: 'An invoice changed', message: 'It’s no longer on this account.' };
  const practiceName = invoice.snapshot.practice.name;
  const { subtitle } = describeRecord(data, { kind: 'invoices', record: invoice });

  switch (conflict.reason) {
    case 'invoiceRenumbered':
      return {
        title: `${conflict.previousNumber} is now ${invoice.number}`,
        subtitle,
        message: `Another device had already used ${conflict.previousNumber}, so this invoice took the next free number.`,
        task:
          conflict.wasDelivered && invoice.status !== 'void' ? `Send ${practiceName} the corrected copy` : undefined,
      };
    case 'invoiceVoided': {
      const otherNumber = data.invoices.get(conflict.otherInvoiceId)?.number ?? 'an invoice';
      const { previousNumber, wasDelivered } = conflict;
      const reason = `It included a shift that another device had already put on ${otherNumber}, and a shift can only be billed once.`;
      const copyNote = `The copy to ignore is ${previousNumber} for ${formatPence(invoice.totalPence)}, sent from this device.`;
      return {
        title: `${previousNumber === invoice.number ? previousNumber : `${previousNumber} (now ${invoice.number})`} is void`,
        subtitle,
        message: wasDelivered ? `${reason} ${copyNote}` : reason,
        task: wasDelivered ? `Tell ${practiceName} to ignore an invoice` : undefined,
      };
    }
    case 'paymentDuplicated': {
      const { amountPence, date } = conflict.payment;
      return {
        title: `A payment for ${invoice.number} was recorded twice`,
        subtitle,
        message: `Another device had already recorded this money, so the ${formatPence(amountPence)} dated ${formatDate(date)} hasn’t been counted again.`,
      };
    }
  }
}

export function describeConflict(data: AccountData, conflict: Conflict): ConflictDescription {
  switch (conflict.reason) {
    case 'editOverwritten':
      return describeOverwrittenEdit(data, conflict);
    case 'practiceRevived':
      return {
        title: `We’ve kept ${getPracticeName(data, conflict.practiceId)}`,
        message: 'It was deleted on one device and used on another, so it has been archived instead.',
      };
    case 'recordUnreadable':
      return {
        title: `${KIND_NOUNS[conflict.kind]} couldn’t be downloaded`,
        message: 'The copy in your account is damaged. Edit it on a device that still shows it correctly.',
      };
    default:
      return describeInvoiceConflict(data, conflict);
  }
}
