import { runAction } from '../actions/runAction';
import type { AccountData } from '../records/accountData';
import {
  applyAction,
  createTestAccount,
  createTestContext,
  createTestPractice,
  createTestProfile,
  createTestShift,
  TEST_PRACTICE_ID,
} from '../testing';
import { saveShift, type ShiftInput } from './saveShift';
import { shiftFormSchema } from './shiftForm';
import { convertShiftToFormValues } from './shiftFormValues';

const OCTOBER_NIGHT = { date: '2026-10-24', start: '22:00', end: '06:00', breakMinutes: 0 };

function createInput(overrides: Partial<ShiftInput> = {}): ShiftInput {
  return {
    practiceId: TEST_PRACTICE_ID,
    date: '2027-01-11',
    start: '09:00',
    end: '13:30',
    breakMinutes: 30,
    clockChangeBilling: null,
    rateType: 'hourly',
    ratePence: 10_000,
    claimMileage: true,
    claimTaxMileage: false,
    roundTripMiles: 20,
    mileageRatePence: 45,
    notes: '',
    extras: [],
    repeat: { kind: 'never' },
    ...overrides,
  };
}

function saveShifts(overrides: Partial<ShiftInput>, data = createTestAccount()) {
  return applyAction(saveShift, data, createInput(overrides)).value;
}

function getError(overrides: Partial<ShiftInput>, data: AccountData = createTestAccount()) {
  const result = runAction(saveShift, data, createInput(overrides), createTestContext());
  return result.ok ? null : result.error;
}

describe('saveShift', () => {
  it('logs a new shift with its pay and mileage', () => {
    expect(saveShifts({})).toMatchObject([{ status: 'logged', payPence: 40_000, mileagePence: 900 }]);
  });

  it('bills no mileage for miles that are claimed only for tax', () => {
    expect(saveShifts({ claimMileage: false, claimTaxMileage: true })).toMatchObject([
      { mileagePence: 0, claimTaxMileage: true, roundTripMiles: 20 },
    ]);
  });

  it('logs a draft and keeps its link to the calendar event', () => {
    const draft = createTestShift({ status: 'draft', calendarEventId: 'event-1' });
    expect(saveShifts({ shiftId: draft.id }, createTestAccount({ shifts: [draft] }))).toMatchObject([
      { id: draft.id, status: 'logged', calendarEventId: 'event-1' },
    ]);
  });

  it('changes only the notes when they are edited after the rates have changed', () => {
    const extras = [{ id: 'extra-1', description: 'Parking', kind: 'expense' as const, amountPence: 480 }];
    const shift = createTestShift({ claimMileage: true, mileagePence: 900, extras });
    const data = createTestAccount({
      profile: createTestProfile({ mileagePence: 60 }),
      practices: [createTestPractice({ hourlyRatePence: 15_000, oneWayMiles: 30 })],
      shifts: [shift],
    });
    const input = shiftFormSchema.parse({ ...convertShiftToFormValues(data, shift), notes: 'Room 4' });
    expect(saveShifts({ ...input, shiftId: shift.id }, data)).toEqual([{ ...shift, notes: 'Room 4' }]);
  });

  it.each(['invoiced', 'paid'] as const)('refuses to edit a shift that is %s', status => {
    const shift = createTestShift({ status, invoiceId: 'invoice-1' });
    expect(getError({ shiftId: shift.id }, createTestAccount({ shifts: [shift] }))?.message).toMatch(
      /Void the invoice/,
    );
  });

  it('refuses to edit a deleted shift', () => {
    expect(getError({ shiftId: 'deleted-shift' })).toMatchObject({ kind: 'invalidState' });
  });

  it.each<[string, Partial<ShiftInput>, string]>([
    ['an unknown practice', { practiceId: 'unknown' }, 'practiceId'],
    ['equal start and end times', { end: '09:00' }, 'end'],
    ['a break that fills the shift', { breakMinutes: 270 }, 'breakMinutes'],
    ['an unanswered clock change', OCTOBER_NIGHT, 'clockChangeBilling'],
    ['a repeat that ends too soon', { repeat: { kind: 'weekly', untilDate: '2027-01-17' } }, 'repeat'],
    ['a repeat without dates', { repeat: { kind: 'dates', dates: [] } }, 'repeat'],
    ['too many repeats', { repeat: { kind: 'weekly', untilDate: '2031-01-01' } }, 'repeat'],
  ])('rejects %s', (_title, overrides, field) => {
    expect(getError(overrides)).toMatchObject({ kind: 'invalidInput', field });
  });

  it.each([
    ['rota', 0, 80_000],
    ['worked', 60, 90_000],
  ] as const)('bills %s hours on a clock-change night', (clockChangeBilling, clockChangeMinutes, payPence) => {
    expect(saveShifts({ ...OCTOBER_NIGHT, clockChangeBilling })).toMatchObject([{ clockChangeMinutes, payPence }]);
  });

  it('needs no clock-change answer for a session', () => {
    expect(getError({ ...OCTOBER_NIGHT, rateType: 'session' })).toBeNull();
  });
});

describe('saveShift with a repeat', () => {
  const nextWeek = { kind: 'weekly', untilDate: '2027-01-18' } as const;

  it.each<[ShiftInput['repeat'], string[]]>([
    [{ kind: 'weekly', untilDate: '2027-01-25' }, ['2027-01-11', '2027-01-18', '2027-01-25']],
    [{ kind: 'fortnightly', untilDate: '2027-02-07' }, ['2027-01-11', '2027-01-25']],
    [{ kind: 'dates', dates: ['2027-02-01', '2027-01-11', '2027-01-13'] }, ['2027-01-11', '2027-01-13', '2027-02-01']],
  ])('creates one shift a date for %j', (repeat, expectedDates) => {
    expect(saveShifts({ repeat }).map(shift => shift.date)).toEqual(expectedDates);
  });

  it('edits the original and creates the repeats as new records', () => {
    const shift = createTestShift({ calendarEventId: 'event-1' });
    const [original, copy] = saveShifts(
      { shiftId: shift.id, repeat: nextWeek },
      createTestAccount({ shifts: [shift] }),
    );
    expect(original?.id).toBe(shift.id);
    expect(copy).toMatchObject({ id: expect.not.stringMatching(shift.id), calendarEventId: null });
  });

  it('bills a clock change only on the repeat that spans it', () => {
    const repeat = { kind: 'weekly', untilDate: '2026-10-31' } as const;
    const shifts = saveShifts({ ...OCTOBER_NIGHT, date: '2026-10-17', clockChangeBilling: 'worked', repeat });
    expect(shifts.map(shift => shift.payPence)).toEqual([80_000, 90_000, 80_000]);
  });

  it('drops mileage from a repeat that is the second shift at the practice that day', () => {
    const data = createTestAccount({ shifts: [createTestShift({ date: '2027-01-18', start: '14:00', end: '18:00' })] });
    expect(saveShifts({ repeat: nextWeek }, data).map(shift => shift.mileagePence)).toEqual([900, 0]);
  });

  it('restores mileage to a repeat of a second shift that is alone on its day', () => {
    const data = createTestAccount({ shifts: [createTestShift({ date: '2027-01-11', claimMileage: true })] });
    const shifts = saveShifts({ claimMileage: false, repeat: nextWeek }, data);
    expect(shifts.map(shift => shift.mileagePence)).toEqual([0, 900]);
  });
});
