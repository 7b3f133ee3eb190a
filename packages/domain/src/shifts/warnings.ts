import { addDays, formatDate } from '../core/dates';
import { formatDuration } from '../core/times';
import type { AccountData } from '../records/accountData';
import type { Shift } from '../records/shift';
import { formatTimeRange, getRotaMinutes, getShiftTimestamps, type DatedTimeRange } from './duration';
import { listShiftsOnDate } from './indexes';
import { listOccurrenceDates, type ShiftInput } from './saveShift';

const LONG_SHIFT_MINUTES = 16 * 60;

export interface ShiftWarning {
  kind: 'overlap' | 'longShift';
  message: string;
}

/** Returns the uncancelled shifts, other than `shiftId`, that share any time with `range`. */
function listOverlappingShifts(shifts: AccountData['shifts'], range: DatedTimeRange, shiftId?: string): Shift[] {
  const bounds = getShiftTimestamps(range);
  return [addDays(range.date, -1), range.date, addDays(range.date, 1)]
    .flatMap(date => listShiftsOnDate(shifts, date))
    .filter(shift => {
      if (shift.id === shiftId || shift.cancelled) return false;
      const { startTimestamp, endTimestamp } = getShiftTimestamps(shift);
      return startTimestamp < bounds.endTimestamp && endTimestamp > bounds.startTimestamp;
    });
}

/** Returns what to tell the user before saving `input`. Times that they have already accepted do not warn again. */
export function listShiftWarnings(
  data: AccountData,
  input: Pick<ShiftInput, 'shiftId' | 'date' | 'start' | 'end' | 'repeat'>,
): ShiftWarning[] {
  const savedShift = input.shiftId === undefined ? undefined : data.shifts.get(input.shiftId);
  const hasAcceptedTimes =
    savedShift?.status === 'logged' && savedShift.start === input.start && savedShift.end === input.end;
  const dates = listOccurrenceDates(input).filter(date => !(hasAcceptedTimes && date === savedShift.date));

  const overlappingShifts = new Set(
    dates.flatMap(date => listOverlappingShifts(data.shifts, { ...input, date }, input.shiftId)),
  );
  const warnings = [...overlappingShifts].map((shift): ShiftWarning => {
    const practiceName = data.practices.get(shift.practiceId)?.name ?? 'another practice';
    const date = formatDate(shift.date, 'weekdayDayMonth');
    return {
      kind: 'overlap',
      message: `It overlaps your ${formatTimeRange(shift)} shift at ${practiceName} on ${date}.`,
    };
  });

  const rotaMinutes = getRotaMinutes(input);
  if (hasAcceptedTimes || rotaMinutes <= LONG_SHIFT_MINUTES) return warnings;
  return [{ kind: 'longShift', message: `It is ${formatDuration(rotaMinutes)} long.` }, ...warnings];
}
