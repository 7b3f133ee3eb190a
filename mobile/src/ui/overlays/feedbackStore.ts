import { createContext, use, useEffect } from 'react';
import { createStore, type StoreApi } from 'zustand';

interface Toast {
  message: string;
  tone?: 'success' | 'danger' | 'neutral';
  action?: { label: string; onPress: () => unknown };
}

export interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Feedback {
  showToast: (toast: Toast) => void;
  /** Resolves with true if the user confirms. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}

interface FeedbackState extends Feedback {
  toast: Toast | null;
  confirmation: (Confirmation & { resolveConfirmation: (isConfirmed: boolean) => void }) | null;
}

export function createFeedbackStore(): StoreApi<FeedbackState> {
  return createStore<FeedbackState>((set, get) => ({
    toast: null,
    confirmation: null,
    showToast: toast => set({ toast }),
    requestConfirmation: confirmation =>
      new Promise(resolve => {
        get().confirmation?.resolveConfirmation(false);
        const resolveConfirmation = (isConfirmed: boolean) => {
          set({ confirmation: null });
          resolve(isConfirmed);
        };
        set({ confirmation: { ...confirmation, resolveConfirmation } });
      }),
  }));
}

export const FeedbackContext = createContext<StoreApi<FeedbackState> | null>(null);

export function useFeedbackStore(): StoreApi<FeedbackState> {
  const store = use(FeedbackContext);
  if (!store) throw new Error('useFeedbackStore requires a FeedbackContext provider');
  return store;
}

/** Removes the toast when the calling sheet opens, because it would cover the sheet's rows. */
export function useClearToastOnMount(): void {
  const store = useFeedbackStore();
  useEffect(() => store.setState({ toast: null }), [store]);
}

/** The returned functions keep their identity across renders. */
export function useFeedback(): Feedback {
  return useFeedbackStore().getInitialState();
}
