import type { Entitlement } from '@locumfolio/domain';
import { createBilling } from '@locumfolio/mobile/src/services/billing';
import type { Billing, PurchaseOutcome } from '@locumfolio/mobile/src/services/types';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import { httpsCallable, type Functions } from 'firebase/functions';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FakeBillingState {
  /** What `purchase` and `restore` resolve with. */
  nextOutcome: PurchaseOutcome;
  /** Only the paywall subscribes to `onChange`, so this is above zero while it is open. */
  listenerCount: number;
}

export interface FakeBilling extends Billing {
  store: StoreApi<FakeBillingState>;
  /** Ends Pro on the server, as an expired subscription would. */
  expireSubscription(): Promise<PurchaseOutcome>;
}

/** Stands in for an app store. The entitlement is still written by the server, through a dev-only function. */
export function createFakeBilling(clients: { auth: Auth; firestore: Firestore; functions: Functions }): FakeBilling {
  const serverBilling = createBilling(clients);
  const grantDevEntitlement = httpsCallable<{ entitlement: Entitlement }>(clients.functions, 'grantDevEntitlement');
  const store = createStore<FakeBillingState>(() => ({ nextOutcome: 'pro', listenerCount: 0 }));

  async function writeEntitlement(entitlement: Entitlement): Promise<PurchaseOutcome> {
    try {
      await grantDevEntitlement({ entitlement });
    } catch {
      return 'failed';
    }
    return serverBilling.getEntitlement();
  }

  async function applyNextOutcome(): Promise<PurchaseOutcome> {
    const { nextOutcome } = store.getState();
    return nextOutcome === 'pro' ? writeEntitlement('pro') : nextOutcome;
  }

  return {
    ...serverBilling,
    store,
    isPurchaseAvailable: true,
    purchase: applyNextOutcome,
    restore: applyNextOutcome,
    expireSubscription: () => writeEntitlement('free'),
    onChange(listener) {
      const unsubscribe = serverBilling.onChange(listener);
      store.setState(state => ({ listenerCount: state.listenerCount + 1 }));
      return () => {
        unsubscribe();
        store.setState(state => ({ listenerCount: state.listenerCount - 1 }));
      };
    },
  };
}
