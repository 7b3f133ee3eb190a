import type { Shift } from '../records/shift';
import { createTestAccount, createTestShift } from '../testing';
import type { ShiftInput } from './saveShift';
import { listShiftWarnings } from './warnings';

const NIGHT = { start: '22:00', end: '06:00' };

function listWarnings(existingShifts: Partial<Shift>[], overrides: Partial<ShiftInput>) {
  const data = createTestAccount({ shifts: existingShifts.map(createTestShift) });
  const input = { date: '2027-01-04', start: '09:00', end: '13:00', repeat: { kind: 'never' } } as const;
  return listShiftWarnings(data, { ...input, ...overrides });
}

describe('listShiftWarnings', () => {
  it('names the shift that is overlapped', () => {
    expect(listWarnings([{}], { start: '12:00', end: '15:00' })).toEqual([
      { kind: 'overlap', message: 'It overlaps your 09:00–13:00 shift at Fernhollow Surgery on Mon 4 Jan.' },
    ]);
  });

  it.each<[string, Partial<Shift>, Partial<ShiftInput>]>([
    ['the previous night', { ...NIGHT, date: '2026-12-31' }, { date: '2027-01-01', start: '05:00' }],
    ['the next morning', { date: '2027-01-05', start: '05:30' }, NIGHT],
    ['a repeat', { date: '2027-01-11' }, { repeat: { kind: 'weekly', untilDate: '2027-01-18' } }],
  ])('finds an overlap with %s', (_title, existingShift, input) => {
    expect(listWarnings([existingShift], input)).toMatchObject([{ kind: 'overlap' }]);
  });

  it.each<[string, Partial<Shift>, Partial<ShiftInput>]>([
    ['a shift that starts as another ends', {}, { start: '13:00', end: '17:00' }],
    ['an overlap with a cancelled shift', { cancelled: true }, {}],
    ['an edited shift against its saved self', { id: 'a' }, { shiftId: 'a', end: '14:00' }],
    ['exactly 16 hours', { date: '2026-01-01' }, { start: '06:00', end: '22:00' }],
    ['a long shift whose times are unchanged', { id: 'a', end: '08:00' }, { shiftId: 'a', end: '08:00' }],
  ])('does not warn about %s', (_title, existingShift, input) => {
    expect(listWarnings([existingShift], input)).toEqual([]);
  });

  it('warns about a shift over 16 hours', () => {
    expect(listWarnings([], { start: '06:00', end: '22:01' })).toEqual([
      { kind: 'longShift', message: 'It is 16 h 1 min long.' },
    ]);
  });
});
