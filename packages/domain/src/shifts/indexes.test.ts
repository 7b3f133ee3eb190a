import fc from 'fast-check';
import { addDays } from '../core/dates';
import type { Shift } from '../records/shift';
import { createTestAccount, createTestShift, TEST_TODAY } from '../testing';
import { compareShifts, listPracticeShifts, listShiftsByDate, listShiftsFromDate } from './indexes';

const shiftArbitrary = fc
  .record({
    date: fc.integer({ min: -70, max: 70 }).map(offset => addDays(TEST_TODAY, offset)),
    start: fc.constantFrom('08:00', '09:00'),
    practiceId: fc.constantFrom('practice-1', 'practice-2'),
  })
  .map(fields => createTestShift(fields));

function assertMatchesFullSort(
  listShifts: (shifts: ReadonlyMap<string, Shift>) => readonly Shift[],
  isExpected: (shift: Shift) => boolean,
) {
  const property = fc.property(fc.array(shiftArbitrary, { maxLength: 40 }), shifts => {
    expect(listShifts(createTestAccount({ shifts }).shifts)).toEqual(shifts.filter(isExpected).sort(compareShifts));
  });
  fc.assert(property, { seed: 1 });
}

it('lists all shifts in order across months', () => {
  assertMatchesFullSort(listShiftsByDate, () => true);
});

it('lists the shifts from a date in order, including that date', () => {
  assertMatchesFullSort(
    shifts => listShiftsFromDate(shifts, TEST_TODAY),
    shift => shift.date >= TEST_TODAY,
  );
});

it('lists one practice’s shifts in order', () => {
  assertMatchesFullSort(
    shifts => listPracticeShifts(shifts, 'practice-2'),
    shift => shift.practiceId === 'practice-2',
  );
});
