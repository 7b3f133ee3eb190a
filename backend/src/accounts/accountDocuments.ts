import { PREFS_ID, type NotificationPrefs, type Profile } from '@locumfolio/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { createRefusal } from '../requests';

export const HEAD_COLLECTION = 'sync';

export interface Head {
  revision: number;
  epoch: string;
  schemaVersion: number;
  deletedAt: number | null;
}

export function getAccountDocuments(firestore: Firestore, userId: string) {
  const profile = firestore.collection('users').doc(userId);
  return {
    profile: profile as DocumentReference<Profile>,
    prefs: profile.collection('prefs').doc(PREFS_ID) as DocumentReference<NotificationPrefs>,
    head: profile.collection(HEAD_COLLECTION).doc('head') as DocumentReference<Head>,
    invoices: profile.collection('invoices'),
    expenses: profile.collection('expenses'),
    /** Server only: one document per invoice whose overdue e-mail has been sent. */
    overdueNotices: profile.collection('overdueNotices'),
    /** Server only: one document per receipt file that no expense refers to. */
    unreferencedReceipts: profile.collection('unreferencedReceipts'),
  };
}

export async function readHead(firestore: Firestore, userId: string): Promise<Head | undefined> {
  return (await getAccountDocuments(firestore, userId).head.get()).data();
}

/** A deleted user's ID token stays valid for up to an hour, so a valid token alone does not grant access. */
export function assertAccountActive(head: Head | undefined): asserts head is Head {
  if (head?.deletedAt === null) return;
  throw createRefusal('permission-denied', 'The account is deleted or missing', 'This account has been deleted.');
}
