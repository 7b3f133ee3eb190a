import { useAccountState } from '../../store';
import { describeSyncStatus, type SyncStatusDescription } from './describeSyncStatus';

export function useSyncStatusDescription(): SyncStatusDescription {
  const phase = useAccountState(state => state.status.phase);
  const pendingCount = useAccountState(state => state.status.pendingCount);
  const flaggedCount = useAccountState(state => state.flaggedIds.size);
  const conflictCount = useAccountState(state => state.conflicts.length);
  return describeSyncStatus(phase, { pendingCount, flaggedCount, conflictCount });
}
