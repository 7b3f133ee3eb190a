import { runAction } from '../actions/runAction';
import type { Shift } from '../records/shift';
import { applyAction, createTestAccount, createTestContext, createTestProfile, createTestShift } from '../testing';
import { sumEarnedPence } from './amounts';
import { listShiftsByDate } from './indexes';
import { cancelShift, confirmDraftShifts, deleteShift, reinstateShift, undoDeleteShift } from './shiftActions';

const context = createTestContext();

describe('deleteShift', () => {
  const shift = createTestShift();

  it('removes the shift', () => {
    const { data } = applyAction(deleteShift, createTestAccount({ shifts: [shift] }), { shiftId: shift.id });
    expect(data.shifts.size).toBe(0);
  });

  it('refuses an invoiced shift', () => {
    const data = createTestAccount({ shifts: [{ ...shift, status: 'invoiced', invoiceId: 'invoice-1' }] });
    expect(runAction(deleteShift, data, { shiftId: shift.id }, context).ok).toBe(false);
  });

  it('can be undone in a month that is over the free limit', () => {
    const shifts = [shift, ...Array.from({ length: 11 }, () => createTestShift())];
    const data = createTestAccount({ profile: createTestProfile({ entitlement: 'free' }), shifts });
    const deletion = applyAction(deleteShift, data, { shiftId: shift.id });
    const restoration = applyAction(undoDeleteShift, deletion.data, { shift: deletion.value });
    expect(restoration.data.shifts.get(shift.id)).toEqual(shift);
  });

  it('cannot be undone once the practice is deleted', () => {
    expect(runAction(undoDeleteShift, createTestAccount({ practices: [] }), { shift }, context).ok).toBe(false);
  });
});

describe('cancelShift', () => {
  const shift = createTestShift({ claimMileage: true, mileagePence: 900 });
  const input = { shiftId: shift.id, feePence: 15_000 };

  it('replaces the pay and mileage in Earned with the fee', () => {
    const { data } = applyAction(cancelShift, createTestAccount({ shifts: [shift] }), input);
    expect(sumEarnedPence(listShiftsByDate(data.shifts))).toBe(15_000);
  });

  it('is reversed exactly by reinstateShift', () => {
    const { data } = applyAction(cancelShift, createTestAccount({ shifts: [shift] }), input);
    expect(applyAction(reinstateShift, data, { shiftId: shift.id }).data.shifts.get(shift.id)).toEqual(shift);
  });

  it.each(['draft', 'invoiced', 'paid'] as const)('refuses a shift that is %s', status => {
    expect(runAction(cancelShift, createTestAccount({ shifts: [{ ...shift, status }] }), input, context).ok).toBe(
      false,
    );
  });
});

describe('confirmDraftShifts', () => {
  it('logs only the chosen drafts', () => {
    const shifts = ['a', 'b', 'c'].map(id => createTestShift({ id, status: 'draft' }));
    const { data } = applyAction(confirmDraftShifts, createTestAccount({ shifts }), { shiftIds: ['a', 'c'] });
    expect(listShiftsByDate(data.shifts).map(shift => shift.status)).toEqual(['logged', 'draft', 'logged']);
  });

  it('leaves a shift that was invoiced in the meantime', () => {
    const shifts = [createTestShift({ id: 'a', status: 'invoiced', invoiceId: 'invoice-1' })];
    expect(applyAction(confirmDraftShifts, createTestAccount({ shifts }), { shiftIds: ['a'] }).value).toBe(0);
  });

  it.each<[string, Partial<Shift>]>([
    ['has no rate', { ratePence: 0, payPence: 0 }],
    ['spans a clock change', { date: '2026-10-24', start: '22:00', end: '06:00' }],
  ])('refuses a draft that %s', (_title, overrides) => {
    const data = createTestAccount({ shifts: [createTestShift({ id: 'a', status: 'draft', ...overrides })] });
    expect(runAction(confirmDraftShifts, data, { shiftIds: ['a'] }, context).ok).toBe(false);
  });
});
