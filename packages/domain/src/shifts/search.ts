import { memoize } from 'es-toolkit';
import { formatMonth, getMonth } from '../core/dates';
import { createSearchMatcher } from '../core/text';
import type { AccountData } from '../records/accountData';
import type { Shift, ShiftStatus } from '../records/shift';
import { listPracticeShifts, listShiftsByDate } from './indexes';

export interface ShiftFilter {
  practiceId?: string;
  status?: ShiftStatus;
  /** Matches the practice's name, the notes, the extras, the month, the year and the word "cancelled". */
  query?: string;
}

const getMonthName = memoize((month: string) => formatMonth(month));

function getSearchText(shift: Shift, practiceName = ''): string {
  const extras = shift.extras.map(extra => extra.description).join(' ');
  return `${practiceName} ${shift.notes} ${extras} ${getMonthName(getMonth(shift.date))} ${shift.cancelled ? 'cancelled' : ''}`;
}

/** Returns the shifts that match every part of the filter, earliest first. */
export function filterShifts(
  { shifts, practices }: Pick<AccountData, 'shifts' | 'practices'>,
  { practiceId, status, query = '' }: ShiftFilter,
): readonly Shift[] {
  const practiceShifts = practiceId ? listPracticeShifts(shifts, practiceId) : listShiftsByDate(shifts);
  const candidates = status ? practiceShifts.filter(shift => shift.status === status) : practiceShifts;
  if (query.trim() === '') return candidates;
  const isMatch = createSearchMatcher(query);
  return candidates.filter(shift => isMatch(getSearchText(shift, practices.get(shift.practiceId)?.name)));
}
