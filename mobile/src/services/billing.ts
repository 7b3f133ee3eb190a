import { profileSchema, type Entitlement } from '@locumfolio/domain';
import { withTimeout } from 'es-toolkit';
import type { Auth } from 'firebase/auth';
import { doc, getDoc, type Firestore } from 'firebase/firestore/lite';
import type { Billing, PurchaseOutcome } from './types';

const READ_TIMEOUT_MS = 15_000;

/** The production `Billing`. No store is connected, so it only reads the entitlement that the server holds. */
export function createBilling({ auth, firestore }: { auth: Auth; firestore: Firestore }): Billing {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let lastEntitlement: Entitlement | null = null;

  async function readEntitlement(): Promise<Entitlement | null> {
    if (!auth.currentUser) return null;
    const profileReference = doc(firestore, 'users', auth.currentUser.uid);
    const snapshot = await withTimeout(() => getDoc(profileReference), READ_TIMEOUT_MS);
    return profileSchema.shape.entitlement.parse(snapshot.get('entitlement'));
  }

  async function getEntitlement(): Promise<PurchaseOutcome> {
    const entitlement = await readEntitlement().catch(() => null);
    if (!entitlement) return 'failed';
    if (entitlement !== lastEntitlement) {
      lastEntitlement = entitlement;
      for (const listener of listeners) listener(entitlement);
    }
    return entitlement;
  }

  return {
    isPurchaseAvailable: false,
    getEntitlement,
    purchase: () => Promise.resolve('failed'),
    restore: getEntitlement,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
