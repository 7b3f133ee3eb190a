import { removePayments } from '@locumfolio/domain';
import { useDispatch } from '../../store';
import { useFeedback } from '../../ui';

/** Returns a function that confirms newly recorded payments with a toast that can undo them. */
export function useAnnouncePayment(): (message: string, paymentIds: readonly string[]) => void {
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  return (message, paymentIds) =>
    showToast({ message, action: { label: 'Undo', onPress: () => dispatch(removePayments, { paymentIds }) } });
}
