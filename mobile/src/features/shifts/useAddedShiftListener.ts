import { listShiftsByDate, type Shift } from '@locumfolio/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../../store';

/** When the screen regains focus, calls `listener` with the earliest shift added since it lost focus, if any. */
export function useAddedShiftListener(listener: (shift: Shift) => void): void {
  const navigation = useNavigation();
  const { store } = useAccount();
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    const getShifts = () => store.getState().data?.shifts ?? new Map<string, Shift>();
    let knownShifts = getShifts();
    const unsubscribeFromBlur = navigation.addListener('blur', () => {
      knownShifts = getShifts();
    });
    const unsubscribeFromFocus = navigation.addListener('focus', () => {
      const addedShift = listShiftsByDate(getShifts()).find(shift => !knownShifts.has(shift.id));
      if (addedShift) notifyListener(addedShift);
    });
    return () => {
      unsubscribeFromBlur();
      unsubscribeFromFocus();
    };
  }, [navigation, store]);
}
