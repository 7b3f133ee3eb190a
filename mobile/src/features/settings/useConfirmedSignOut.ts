import { useAccount, useSignOut } from '../../store';
import { useFeedback } from '../../ui';
import { createSignOutConfirmation } from './createSignOutConfirmation';

/** Returns a function that says what signing out would lose, and signs out if the user confirms. */
export function useConfirmedSignOut(): () => Promise<void> {
  const { engine } = useAccount();
  const signOut = useSignOut();
  const { requestConfirmation } = useFeedback();

  return async function confirmSignOut() {
    const { status, conflicts } = engine.getSnapshot();
    const counts = { changeCount: status.pendingCount, uploadCount: 0, conflictCount: conflicts.length };
    if (await requestConfirmation(createSignOutConfirmation(counts))) await signOut();
  };
}
