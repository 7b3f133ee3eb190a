import fc from 'fast-check';
import { addDays, addMonths, getMonthRange, getWeekday } from '../core/dates';
import { convertFromUkTime } from '../core/times';
import { createTestAccount, createTestPractice, createTestShift, TEST_TODAY } from '../testing';
import { findDiaryStartIndex, listCalendarWeeks, listDiaryItems } from './diary';
import { findNextShift } from './indexes';
import { filterShifts, type ShiftFilter } from './search';

describe('listDiaryItems', () => {
  it('lists months and their shifts latest first', () => {
    const shifts = ['2026-12-30', '2027-01-04', '2027-01-05'].map(date => createTestShift({ date }));
    const labels = listDiaryItems(shifts).map(item => (item.kind === 'month' ? item.month : item.shift.date));
    expect(labels).toEqual(['2027-01', '2027-01-05', '2027-01-04', '2026-12', '2026-12-30']);
  });

  it('counts drafts apart from the shifts and total of a month', () => {
    const [heading] = listDiaryItems([createTestShift(), createTestShift({ status: 'draft' })]);
    expect(heading).toMatchObject({ shiftCount: 1, draftCount: 1, earnedPence: 40_000 });
  });
});

describe('findDiaryStartIndex', () => {
  function listItems(dayOffsets: number[]) {
    return listDiaryItems(dayOffsets.map(dayOffset => createTestShift({ date: addDays(TEST_TODAY, dayOffset) })));
  }

  it('opens at the third upcoming shift', () => {
    const items = listItems([-1, 0, 1, 2, 3, 60, 90]);
    expect(items[findDiaryStartIndex(items, TEST_TODAY)]).toMatchObject({ shift: { date: '2027-01-12' } });
  });

  it('opens at the top when few shifts are upcoming', () => {
    expect(findDiaryStartIndex(listItems([-2, -1, 40]), TEST_TODAY)).toBe(0);
  });
});

describe('listCalendarWeeks', () => {
  it('puts every date of any month in the column of its weekday', () => {
    fc.assert(
      fc.property(fc.nat(1199), monthOffset => {
        const month = addMonths('2000-01', monthOffset);
        const cells = listCalendarWeeks(month).flat();
        const { start, end } = getMonthRange(month);
        expect(cells.indexOf(start)).toBe(getWeekday(start) - 1);
        expect(cells.indexOf(end) % 7).toBe(getWeekday(end) - 1);
      }),
      { seed: 20270110 },
    );
  });
});

describe('findNextShift', () => {
  const { shifts } = createTestAccount({
    shifts: [
      createTestShift({ id: 'night', date: '2027-01-09', start: '22:00', end: '06:00' }),
      createTestShift({ id: 'cancelled', date: '2027-01-10', cancelled: true }),
      createTestShift({ id: 'monday', date: '2027-01-11' }),
    ],
  });

  it('returns an overnight shift until it ends', () => {
    expect(findNextShift(shifts, convertFromUkTime('2027-01-10', '05:59'))?.id).toBe('night');
  });

  it('skips a cancelled shift', () => {
    expect(findNextShift(shifts, convertFromUkTime('2027-01-10', '06:00'))?.id).toBe('monday');
  });

  it('returns undefined after the last shift', () => {
    expect(findNextShift(shifts, convertFromUkTime('2027-01-11', '13:00'))).toBeUndefined();
  });
});

describe('filterShifts', () => {
  const data = createTestAccount({
    practices: [createTestPractice(), createTestPractice({ id: 'ossery', name: 'Ossery Health Centre' })],
    shifts: [
      createTestShift({ id: 'a', date: '2026-12-01', notes: 'Duty doctor' }),
      createTestShift({ id: 'b', practiceId: 'ossery', status: 'draft', cancelled: true }),
      createTestShift({
        id: 'c',
        practiceId: 'ossery',
        extras: [{ id: 'extra-1', description: 'Home visit', kind: 'fee', amountPence: 3500 }],
      }),
    ],
  });

  it.each<[ShiftFilter, string[]]>([
    [{}, ['a', 'b', 'c']],
    [{ practiceId: 'ossery' }, ['b', 'c']],
    [{ practiceId: 'ossery', status: 'logged' }, ['c']],
    [{ query: 'DUTY' }, ['a']],
    [{ query: 'visit ossery' }, ['c']],
    [{ query: 'dec 2026' }, ['a']],
    [{ query: 'dec ossery' }, []],
    [{ query: 'cancel' }, ['b']],
    [{ query: 'duty', status: 'draft' }, []],
  ])('applies %j', (filter, expectedIds) => {
    expect(filterShifts(data, filter).map(shift => shift.id)).toEqual(expectedIds);
  });
});
