import type { Auth } from 'firebase/auth';
import { doc, getDoc, type Firestore } from 'firebase/firestore/lite';
import { createBilling } from './billing';

jest.mock('firebase/firestore/lite', () => ({ doc: jest.fn(), getDoc: jest.fn() }));

const firestore = {} as Firestore;

function createSignedInBilling() {
  return createBilling({ auth: { currentUser: { uid: 'user-1' } } as Auth, firestore });
}

function setServerEntitlement(entitlement: string): void {
  (getDoc as jest.Mock).mockResolvedValue(new Map([['entitlement', entitlement]]));
}

it.each(['free', 'pro'])("restores the entitlement %s from the user's document", async entitlement => {
  setServerEntitlement(entitlement);

  expect(await createSignedInBilling().restore()).toBe(entitlement);
  expect(doc).toHaveBeenLastCalledWith(firestore, 'users', 'user-1');
});

it('fails every purchase, because no store is connected', async () => {
  expect(await createSignedInBilling().purchase('pro')).toBe('failed');
});

it('reports failed, not free, when the server is unreachable', async () => {
  jest.mocked(getDoc).mockRejectedValue(new Error('unknown'));

  expect(await createSignedInBilling().getEntitlement()).toBe('failed');
});

it('reports failed when signed out', async () => {
  expect(await createBilling({ auth: { currentUser: null } as Auth, firestore }).getEntitlement()).toBe('failed');
});

it('notifies a listener only when the entitlement changes', async () => {
  const billing = createSignedInBilling();
  const listener = jest.fn();
  billing.onChange(listener);

  for (const entitlement of ['free', 'free', 'pro']) {
    setServerEntitlement(entitlement);
    await billing.getEntitlement();
  }

  expect(listener.mock.calls).toEqual([['free'], ['pro']]);
});
