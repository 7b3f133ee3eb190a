import { formatMonth } from '../core/dates';
import { listSearchWords } from '../core/text';
import type { AccountData } from '../records/accountData';
import type { Shift, ShiftStatus } from '../records/shift';
import { listShiftsInMonth } from './indexes';
import { joinMonths } from './monthLists';

export interface ShiftFilter {
  practiceId?: string;
  status?: ShiftStatus;
  /** Matches the practice's name, the notes, the extras, the month, the year and the word "cancelled". */
  query?: string;
}

function containsWord(text: string, word: string): boolean {
  return text.length >= word.length && text.toLowerCase().includes(word);
}

function findPracticeIds(practices: AccountData['practices'], word: string): Set<string> {
  const matches = [...practices.values()].filter(practice => containsWord(practice.name, word));
  return new Set(matches.map(practice => practice.id));
}

/** Tests the text that belongs to `shift` alone. */
function hasOwnWord(shift: Shift, word: string): boolean {
  return (
    containsWord(shift.notes, word) ||
    shift.extras.some(extra => containsWord(extra.description, word)) ||
    (shift.cancelled && containsWord('cancelled', word))
  );
}

/** Returns `shifts` itself when all of them match, which keeps the values that are cached for it. */
function keepMatches(shifts: readonly Shift[], isMatch: (shift: Shift) => boolean): readonly Shift[] {
  const matches = shifts.filter(isMatch);
  return matches.length === shifts.length ? shifts : matches;
}

/** Returns the shifts that match every part of the filter, earliest first. */
export function filterShifts(
  { shifts, practices }: Pick<AccountData, 'shifts' | 'practices'>,
  { practiceId, status, query = '' }: ShiftFilter,
): readonly Shift[] {
  // A practice's name and a month's name are each tested once per word, not once per shift.
  const words = listSearchWords(query).map(word => ({ word, practiceIds: findPracticeIds(practices, word) }));

  return joinMonths(shifts, month => {
    let matches = listShiftsInMonth(shifts, month);
    if (practiceId) matches = keepMatches(matches, shift => shift.practiceId === practiceId);
    if (status) matches = keepMatches(matches, shift => shift.status === status);
    for (const { word, practiceIds } of words) {
      if (containsWord(formatMonth(month), word)) continue;
      matches = keepMatches(matches, shift => practiceIds.has(shift.practiceId) || hasOwnWord(shift, word));
    }
    return matches;
  });
}
