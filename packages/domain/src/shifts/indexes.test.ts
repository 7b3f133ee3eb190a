import fc from 'fast-check';
import { addDays } from '../core/dates';
import { listInvoiceableShifts } from '../invoices/readyToInvoice';
import { applyChanges, type AccountData } from '../records/accountData';
import { groupRecordsByMonth } from '../records/monthIndex';
import type { Shift } from '../records/shift';
import { createTestAccount, createTestShift, TEST_TODAY } from '../testing';
import { listDiaryItems } from './diary';
import {
  compareShifts,
  findAddedShift,
  listDraftShifts,
  listPracticeShifts,
  listShiftsByDate,
  listShiftsFromDate,
  listShiftsInMonth,
} from './indexes';
import { filterShifts } from './search';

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

describe('after an edit', () => {
  // Few ids, so that a change often moves, replaces or deletes a shift, sometimes twice in one edit.
  const changeArbitrary = fc
    .tuple(
      shiftArbitrary,
      fc.record({
        id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
        status: fc.constantFrom('draft', 'logged'),
        deleted: fc.boolean(),
      }),
    )
    .map(([shift, fields]): Shift => ({ ...shift, ...fields }));

  function readIndexes(data: AccountData) {
    return {
      months: [...groupRecordsByMonth(data.shifts).keys()].sort(),
      byDate: listShiftsByDate(data.shifts),
      byPractice: listPracticeShifts(data.shifts, 'practice-2'),
      drafts: listDraftShifts(data.shifts),
      invoiceable: listInvoiceableShifts(data.shifts),
      diaryItems: listDiaryItems(filterShifts(data, { status: 'logged' })),
    };
  }

  const januaryShift = createTestShift({ date: '2027-01-12' });
  const februaryShift = createTestShift({ date: '2027-02-12' });

  it('derives the same indexes as a build from scratch', () => {
    const property = fc.property(fc.array(fc.array(changeArbitrary, { maxLength: 4 }), { maxLength: 6 }), edits => {
      let data = createTestAccount();
      for (const shifts of edits) {
        data = applyChanges(data, { shifts });
        expect(readIndexes(data)).toEqual(readIndexes({ ...data, shifts: new Map(data.shifts) }));
      }
    });
    fc.assert(property, { seed: 1 });
  });

  it('leaves the indexes of the previous collection unchanged', () => {
    const data = createTestAccount({ shifts: [januaryShift] });
    groupRecordsByMonth(data.shifts);
    applyChanges(data, { shifts: [{ ...januaryShift, date: '2027-02-01' }] });
    expect(listShiftsByDate(data.shifts)).toEqual([januaryShift]);
  });

  it('reuses the list of a month that did not change', () => {
    const data = createTestAccount({ shifts: [januaryShift] });
    const januaryShifts = listShiftsInMonth(data.shifts, '2027-01');
    expect(listShiftsInMonth(applyChanges(data, { shifts: [februaryShift] }).shifts, '2027-01')).toBe(januaryShifts);
  });

  it('reuses the diary items of a month that did not change', () => {
    const data = createTestAccount({ shifts: [januaryShift] });
    const januaryItem = listDiaryItems(filterShifts(data, {})).at(-1);
    const nextData = applyChanges(data, { shifts: [februaryShift] });
    expect(listDiaryItems(filterShifts(nextData, {})).at(-1)).toBe(januaryItem);
  });

  it('finds an added shift, and not an earlier edited one', () => {
    const data = createTestAccount({ shifts: [januaryShift] });
    const nextData = applyChanges(data, { shifts: [{ ...januaryShift, notes: 'Edited' }, februaryShift] });
    expect(findAddedShift(data.shifts, nextData.shifts)).toBe(februaryShift);
  });
});
