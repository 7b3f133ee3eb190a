import type { Shift } from '@locumfolio/domain';
import { useCallback } from 'react';
import { useAppNavigation } from '../../navigation';

/** The returned function keeps its identity, as `ShiftRow` needs. */
export function useOpenShift(): (shift: Shift) => void {
  const navigation = useAppNavigation();
  return useCallback(shift => navigation.navigate('ShiftEditor', { shiftId: shift.id }), [navigation]);
}
