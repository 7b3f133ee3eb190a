import type { Profile } from '@locumfolio/domain';
import type { Conflict, LocalRows, LocalStore, OutboxEntry } from '@locumfolio/sync';
import { difference, pick } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { keychain } from './keychain';

const BANK_FIELDS = ['payee', 'sortCode', 'accountNumber'] as const;

type BankDetails = Pick<Profile, (typeof BANK_FIELDS)[number]>;
/** A profile as the database holds it: blank bank fields, and the keychain key of their values. */
type StoredProfile = Profile & { bankDetailsKey?: string };
type ConvertProfile = (profile: StoredProfile) => Promise<StoredProfile>;

const BLANK_BANK_DETAILS: BankDetails = { payee: '', sortCode: '', accountNumber: '' };

function isProfileEntry(entry: OutboxEntry): entry is OutboxEntry<'profile'> {
  return entry.kind === 'profile';
}

async function convertOutboxEntry(entry: OutboxEntry, convert: ConvertProfile): Promise<OutboxEntry> {
  if (!isProfileEntry(entry)) return entry;
  const base = entry.base && (await convert(entry.base));
  return { ...entry, base, sentVersions: await Promise.all(entry.sentVersions.map(convert)) };
}

async function convertConflict(conflict: Conflict, convert: ConvertProfile): Promise<Conflict> {
  if (conflict.reason !== 'editOverwritten' || conflict.losing.kind !== 'profile') return conflict;
  return { ...conflict, losing: { kind: 'profile', record: await convert(conflict.losing.record) } };
}

/** Applies `convert` to the profile, and to the versions of it that the outbox and the conflicts keep. */
async function convertProfiles(rows: LocalRows, convert: ConvertProfile): Promise<LocalRows> {
  const { profile, outbox, conflicts } = rows;
  return {
    ...rows,
    ...(profile && { profile: await Promise.all(profile.map(convert)) }),
    ...(outbox && { outbox: await Promise.all(outbox.map(entry => convertOutboxEntry(entry, convert))) }),
    ...(conflicts && { conflicts: await Promise.all(conflicts.map(conflict => convertConflict(conflict, convert))) }),
  };
}

/**
 * Wraps `store` so that the profile's bank details live in the keychain.
 *
 * The keychain and the database cannot share a transaction. So changed details go into a new keychain item, never over
 * the old one, and the database write then switches to it. A crash in between leaves only an unused item.
 */
export function protectBankDetails(store: LocalStore, userId: string): LocalStore {
  const keyPrefix = `bank-details.${userId}.`;
  /** The keychain items that are in use, by their JSON value. */
  const keysByValue = new Map<string, string>();

  async function storeBankDetails(profile: Profile): Promise<StoredProfile> {
    const value = JSON.stringify(pick(profile, BANK_FIELDS));
    let bankDetailsKey = keysByValue.get(value);
    if (!bankDetailsKey) {
      bankDetailsKey = keyPrefix + createUuid();
      await keychain.setItem(bankDetailsKey, value);
      keysByValue.set(value, bankDetailsKey);
    }
    return { ...profile, ...BLANK_BANK_DETAILS, bankDetailsKey };
  }

  async function loadBankDetails({ bankDetailsKey, ...profile }: StoredProfile, usedKeys: string[]): Promise<Profile> {
    if (!bankDetailsKey) return profile;
    const value = await keychain.getItem(bankDetailsKey);
    // Continuing with blank details would push them over the server's copy.
    if (value === null) throw new Error(`The keychain has no item ${bankDetailsKey}`);
    keysByValue.set(value, bankDetailsKey);
    usedKeys.push(bankDetailsKey);
    return { ...profile, ...(JSON.parse(value) as BankDetails) };
  }

  async function removeUnusedItems(usedKeys: string[]): Promise<void> {
    for (const key of difference(await keychain.listKeys(keyPrefix), usedKeys)) await keychain.removeItem(key);
  }

  return {
    async readAll() {
      const usedKeys: string[] = [];
      keysByValue.clear();
      const rows = await convertProfiles(await store.readAll(), profile => loadBankDetails(profile, usedKeys));
      await removeUnusedItems(usedKeys);
      return rows;
    },

    async writeRows({ put = {}, remove }) {
      await store.writeRows({ put: await convertProfiles(put, storeBankDetails), remove });
    },

    async close(options) {
      await store.close(options);
      if (options?.erase) await removeUnusedItems([]);
    },
  };
}
