import { findAddedShift, type Shift } from '@locumfolio/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useGetAccountData } from '../../store';

/** When the screen regains focus, calls `listener` with the earliest shift added since it lost focus, if any. */
export function useAddedShiftListener(listener: (shift: Shift) => void): void {
  const navigation = useNavigation();
  const getData = useGetAccountData();
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    let knownShifts = getData().shifts;
    const unsubscribeFromBlur = navigation.addListener('blur', () => {
      knownShifts = getData().shifts;
    });
    const unsubscribeFromFocus = navigation.addListener('focus', () => {
      const { shifts } = getData();
      if (shifts === knownShifts) return;
      const addedShift = findAddedShift(knownShifts, shifts);
      if (addedShift) notifyListener(addedShift);
    });
    return () => {
      unsubscribeFromBlur();
      unsubscribeFromFocus();
    };
  }, [getData, navigation]);
}
