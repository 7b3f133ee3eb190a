import type { RateType, Shift } from '../records/shift';
import { detectClockChangeMinutes, type DatedTimeRange } from './duration';

export const CLOCK_CHANGE_BILLINGS = ['rota', 'worked'] as const;
export type ClockChangeBilling = (typeof CLOCK_CHANGE_BILLINGS)[number];

type RatedTimeRange = DatedTimeRange & { rateType: RateType };

/** True when a clock change falls within the shift and could alter its pay, which a session's fixed rate rules out. */
export function isAffectedByClockChange(shift: RatedTimeRange): boolean {
  return shift.rateType === 'hourly' && detectClockChangeMinutes(shift) !== 0;
}

export function getBilledClockChangeMinutes(
  shift: RatedTimeRange,
  billing: ClockChangeBilling | null,
): Shift['clockChangeMinutes'] {
  return billing === 'worked' && shift.rateType === 'hourly' ? detectClockChangeMinutes(shift) : 0;
}

/** Returns the answer that `shift` stores, or null if the user has not been asked. */
export function getClockChangeBilling(shift: Shift): ClockChangeBilling | null {
  if (shift.status === 'draft' || !isAffectedByClockChange(shift)) return null;
  return shift.clockChangeMinutes === 0 ? 'rota' : 'worked';
}
