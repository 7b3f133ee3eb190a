import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { AccountContext, useAccount } from './hooks';

/** While `isPaused`, the store hooks in `children` keep their last values, so edits do not re-render them. */
export function PausableAccount({ isPaused, children }: { isPaused: boolean; children: ReactNode }) {
  const account = useAccount();
  const pausableAccount = useMemo(() => ({ ...account, store: createStore(account.store.getState) }), [account]);

  useLayoutEffect(() => {
    if (isPaused) return;
    const copyState = () => pausableAccount.store.setState(account.store.getState(), true);
    copyState();
    return account.store.subscribe(copyState);
  }, [account, isPaused, pausableAccount]);

  return <AccountContext value={pausableAccount}>{children}</AccountContext>;
}
