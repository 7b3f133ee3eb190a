import {
  applyChanges,
  listReceivedPayments,
  type AccountData,
  type ChangeSet,
  type Invoice,
  type Payment,
} from '@locumfolio/domain';
import { differenceBy, omit } from 'es-toolkit';
import { attachKind, type Conflict, type KindedRecord, type LocalWrite } from '../src';
import { getRecordKey, listChangedRecords } from '../src/syncedRecords';

export const ABSENT = 'absent';

/** One change by the user to one value: a whole record, or one field of a record that merges by field. */
export interface Edit {
  valueKey: string;
  before: string;
  after: string;
  deviceName: string;
  actionName: string;
  updatedAt: number;
  /** The server revision that the device had merged when the user made the edit. */
  knownRevision: number;
  /** The revision of the push that carried the edit. Infinity until then. */
  pushedRevision: number;
}

/** Validation reorders keys, so every object is written with the same order of them. */
function serializeSorted(value: object): string {
  const nestedKeys = Object.values(value).flatMap((field: unknown) =>
    Array.isArray(field) ? field.flatMap(Object.keys) : [],
  );
  return JSON.stringify(value, [...Object.keys(value), ...nestedKeys].sort());
}

/** Returns the values that the user entered in a record, by value key. Written apart from the merge that it checks. */
export function listEnteredValues({ kind, record }: KindedRecord): Map<string, string> {
  const key = getRecordKey(kind, record.id);
  const content = omit(record, ['updatedAt', 'revision']);
  const listFields = (fields: Record<string, string | boolean>) =>
    new Map(
      Object.entries(fields).map(([field, value]) => [`${key}#${field}`, record.deleted ? ABSENT : String(value)]),
    );
  switch (kind) {
    case 'profile':
      return listFields({ payee: record.payee, address: record.address });
    case 'prefs':
      return listFields({ shiftReminder: record.shiftReminder });
    case 'invoices':
      return listFields({ dueDate: record.dueDate });
    case 'practices':
      return listFields({ details: serializeSorted({ ...content, archived: null }), archived: record.archived });
    case 'shifts':
      return listFields({ all: serializeSorted({ ...content, invoiceId: null, status: record.status === 'draft' }) });
    default:
      return listFields({ all: serializeSorted(content) });
  }
}

function listPayments(data: AccountData): Payment[] {
  return listReceivedPayments(data.invoices).map(({ payment }) => payment);
}

/** What the user did on every device during one run, and every conflict that a merge stored. */
export class History {
  readonly edits: Edit[] = [];
  readonly conflicts: Conflict[] = [];
  /** Each version of an invoice that a user action saved. */
  readonly invoiceVersions: Invoice[] = [];
  readonly recordedPayments: Payment[] = [];
  readonly removedPaymentIds = new Set<string>();
  readonly movedPaymentIds = new Set<string>();
  readonly actionNames: string[] = [];

  recordPush(deviceName: string, records: readonly KindedRecord[], revision: number): void {
    for (const { kind, record } of records) {
      const keyPrefix = `${getRecordKey(kind, record.id)}#`;
      for (const edit of this.edits) {
        const isCarried =
          edit.deviceName === deviceName && edit.updatedAt <= record.updatedAt && edit.valueKey.startsWith(keyPrefix);
        if (isCarried) edit.pushedRevision = Math.min(edit.pushedRevision, revision);
      }
    }
  }

  recordAction(deviceName: string, actionName: string, data: AccountData, changes: ChangeSet, write: LocalWrite): void {
    this.actionNames.push(actionName);
    const knownRevision = write.put?.metadata?.[0]?.cursor?.revision ?? 0;
    for (const { kind, record } of listChangedRecords(changes)) {
      const previous = kind === 'profile' || kind === 'prefs' ? data[kind] : data[kind].get(record.id);
      const previousValues = previous && listEnteredValues(attachKind(kind, previous));
      const updatedAt = write.put?.[kind]?.find(({ id }) => id === record.id)?.updatedAt ?? 0;
      for (const [valueKey, after] of listEnteredValues(attachKind(kind, record))) {
        const before = previousValues?.get(valueKey) ?? ABSENT;
        if (before !== after)
          this.edits.push({
            valueKey,
            before,
            after,
            deviceName,
            actionName,
            updatedAt,
            knownRevision,
            pushedRevision: Infinity,
          });
      }
    }

    this.invoiceVersions.push(...(changes.invoices ?? []));
    const paymentsBefore = listPayments(data);
    const paymentsAfter = listPayments(applyChanges(data, changes));
    this.recordedPayments.push(...differenceBy(paymentsAfter, paymentsBefore, ({ id }) => id));
    for (const { id } of differenceBy(paymentsBefore, paymentsAfter, ({ id }) => id)) this.removedPaymentIds.add(id);
    if (actionName === 'movePayment' || actionName === 'reissueInvoice') {
      for (const { id } of changes.invoices?.flatMap(invoice => invoice.payments) ?? []) this.movedPaymentIds.add(id);
    }
  }
}
