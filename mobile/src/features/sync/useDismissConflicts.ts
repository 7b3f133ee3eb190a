import { useAccount } from '../../store';
import { useFeedback } from '../../ui';

export function useDismissConflicts(): (conflictIds: readonly string[]) => Promise<void> {
  const { engine } = useAccount();
  const { showToast } = useFeedback();
  return async conflictIds => {
    const result = await engine.dismissConflicts(conflictIds);
    if (!result.ok) showToast({ message: result.error.message, tone: 'danger' });
  };
}
