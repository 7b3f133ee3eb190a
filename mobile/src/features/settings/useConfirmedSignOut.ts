import { useAccount, useSignOut } from '../../store';
import { useFeedback } from '../../ui';
import { listPendingUploads } from '../expenses/receiptStore';
import { createSignOutConfirmation } from './createSignOutConfirmation';

/** Returns a function that says what signing out would lose, and signs out if the user confirms. */
export function useConfirmedSignOut(): () => Promise<void> {
  const { engine } = useAccount();
  const signOut = useSignOut();
  const { requestConfirmation } = useFeedback();

  return async function confirmSignOut() {
    const snapshot = engine.getSnapshot();
    const counts = {
      changeCount: snapshot.status.pendingCount,
      uploadCount: listPendingUploads(snapshot).length,
      conflictCount: snapshot.conflicts.length,
    };
    if (await requestConfirmation(createSignOutConfirmation(counts))) await signOut();
  };
}
