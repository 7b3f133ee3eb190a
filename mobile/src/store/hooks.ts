import type { AccountData, IsoDate } from '@locumfolio/domain';
import { createContext, use, useCallback } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Account, AccountState } from './accountStore';
import type { SessionState } from './sessionStore';

export const SessionContext = createContext<StoreApi<SessionState> | null>(null);
export const AccountContext = createContext<Account | null>(null);

function useSessionStore(): StoreApi<SessionState> {
  const store = use(SessionContext);
  if (!store) throw new Error('useSessionStore requires a SessionContext provider');
  return store;
}

/** Returns the function that erases the account from this device and signs out. The caller confirms first. */
export function useSignOut(): SessionState['signOut'] {
  return useSessionStore().getInitialState().signOut;
}

export function useClaimLaunchUrl(): SessionState['claimLaunchUrl'] {
  return useSessionStore().getInitialState().claimLaunchUrl;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider');
  return account;
}

/** `selector` must return a primitive or an object that keeps its identity between calls. */
export function useAccountState<Value>(selector: (state: AccountState) => Value): Value {
  return useStore(useAccount().store, selector);
}

function getLoadedData({ data }: Pick<AccountState, 'data'>): AccountData {
  if (!data) throw new Error('Records were read before the first pull completed');
  return data;
}

/** Selects from the account's records, under the same rule as `useAccountState`. */
export function useRecords<Value>(selector: (data: AccountData) => Value): Value {
  return useAccountState(state => selector(getLoadedData(state)));
}

/** Returns a function that reads the latest records, for handlers and initial values. Edits cause no re-render. */
export function useGetAccountData(): () => AccountData {
  const { engine } = useAccount();
  return useCallback(() => getLoadedData(engine.getSnapshot()), [engine]);
}

/** Re-renders after every edit. Prefer `useRecords` where one collection is enough. */
export function useAccountData(): AccountData {
  return useRecords(data => data);
}

export function useToday(): IsoDate {
  return useAccountState(state => state.today);
}

export function useIsFlagged(recordId: string): boolean {
  return useAccountState(state => state.flaggedIds.has(recordId));
}
