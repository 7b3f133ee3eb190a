import { expenseSchema, type Expense } from './expense';
import { invoiceSchema, type Invoice } from './invoice';
import { deriveMonthIndex, type DatedRecord } from './monthIndex';
import { pensionSubmissionSchema, type PensionSubmission } from './pensionSubmission';
import { practiceSchema, type Practice } from './practice';
import { prefsSchema, profileSchema, type NotificationPrefs, type Profile } from './profile';
import { shiftSchema, type Shift } from './shift';

/** The version of the record formats. The local database and the server head each store it. */
export const SCHEMA_VERSION = 1;

export const COLLECTION_NAMES = ['practices', 'shifts', 'invoices', 'expenses', 'pensionSubmissions'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export interface RecordByKind {
  profile: Profile;
  prefs: NotificationPrefs;
  practices: Practice;
  shifts: Shift;
  invoices: Invoice;
  expenses: Expense;
  pensionSubmissions: PensionSubmission;
}

export type RecordKind = keyof RecordByKind;

export const RECORD_SCHEMAS = {
  profile: profileSchema,
  prefs: prefsSchema,
  practices: practiceSchema,
  shifts: shiftSchema,
  invoices: invoiceSchema,
  expenses: expenseSchema,
  pensionSubmissions: pensionSubmissionSchema,
} as const;

/**
 * One account's records. Collections are keyed by id and hold no deleted record.
 * An edit replaces only the collections that it touches, so the others keep their identity.
 */
export type AccountData = {
  readonly profile: Profile;
  readonly prefs: NotificationPrefs;
} & { readonly [Name in CollectionName]: ReadonlyMap<string, RecordByKind[Name]> };

/** The whole records that one action creates or replaces. A deletion is a record with `deleted: true`. */
export type ChangeSet = {
  profile?: Profile;
  prefs?: NotificationPrefs;
} & { [Name in CollectionName]?: readonly RecordByKind[Name][] };

function applyToCollection<Item extends { id: string; deleted: boolean }>(
  collection: ReadonlyMap<string, Item>,
  changedRecords: readonly Item[] = [],
): ReadonlyMap<string, Item> {
  if (changedRecords.length === 0) return collection;
  const nextCollection = new Map(collection);
  for (const record of changedRecords) {
    if (record.deleted) nextCollection.delete(record.id);
    else nextCollection.set(record.id, record);
  }
  return nextCollection;
}

function applyToDatedCollection<Item extends DatedRecord & { deleted: boolean }>(
  collection: ReadonlyMap<string, Item>,
  changedRecords: readonly Item[] = [],
): ReadonlyMap<string, Item> {
  const nextCollection = applyToCollection(collection, changedRecords);
  if (nextCollection !== collection) deriveMonthIndex(collection, nextCollection, changedRecords);
  return nextCollection;
}

export function applyChanges(data: AccountData, changes: ChangeSet): AccountData {
  return {
    profile: changes.profile ?? data.profile,
    prefs: changes.prefs ?? data.prefs,
    practices: applyToCollection(data.practices, changes.practices),
    shifts: applyToDatedCollection(data.shifts, changes.shifts),
    invoices: applyToCollection(data.invoices, changes.invoices),
    expenses: applyToDatedCollection(data.expenses, changes.expenses),
    pensionSubmissions: applyToCollection(data.pensionSubmissions, changes.pensionSubmissions),
  };
}

export function createEmptyAccountData(profile: Profile, prefs: NotificationPrefs): AccountData {
  return {
    profile,
    prefs,
    practices: new Map(),
    shifts: new Map(),
    invoices: new Map(),
    expenses: new Map(),
    pensionSubmissions: new Map(),
  };
}
