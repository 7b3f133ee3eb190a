import type { Practice } from '../records/practice';
import type { Shift } from '../records/shift';
import { createTestAccount, createTestContext, createTestPractice, createTestShift } from '../testing';
import { createDraftShifts, type DraftShiftInput } from './defaults';
import { previewShift, shiftFormSchema } from './shiftForm';
import {
  convertShiftToFormValues,
  createShiftFormValues,
  duplicateShiftFormValues,
  listTimePresets,
} from './shiftFormValues';

const DATE = '2027-01-11';

function createValues(history: Partial<Shift>[] = [], practiceOverrides: Partial<Practice> = {}) {
  const practice = createTestPractice(practiceOverrides);
  const data = createTestAccount({ practices: [practice], shifts: history.map(createTestShift) });
  return createShiftFormValues(data, DATE, practice);
}

describe('createShiftFormValues', () => {
  it('takes the rate and twice the distance from the practice', () => {
    expect(createValues()).toMatchObject({ rateType: 'hourly', ratePence: '100.00', roundTripMiles: '20' });
  });

  it('bills miles without claiming them for tax at a new practice', () => {
    expect(createValues()).toMatchObject({ claimMileage: true, claimTaxMileage: false });
  });

  it('starts per session at a practice with only a session rate', () => {
    expect(createValues([], { hourlyRatePence: null })).toMatchObject({ rateType: 'session', ratePence: '425.00' });
  });

  it('takes the last rate charged when the practice has none', () => {
    expect(createValues([{ ratePence: 9500 }], { hourlyRatePence: null }).ratePence).toBe('95.00');
  });

  it('takes the most frequent times with their break and rate type', () => {
    const usual = { start: '08:30', end: '12:30', breakMinutes: 15, rateType: 'session' } as const;
    const values = createValues([usual, { ...usual, date: '2027-01-05' }, { date: '2027-01-06' }]);
    expect(values).toMatchObject({ ...usual, breakMinutes: '15', ratePence: '425.00' });
  });

  it('ignores drafts when finding the usual times', () => {
    expect(createValues([{ start: '07:00', status: 'draft' }]).start).toBe('09:00');
  });

  it('repeats the mileage claims of the last visit', () => {
    expect(createValues([{ claimTaxMileage: true }])).toMatchObject({ claimMileage: false, claimTaxMileage: true });
  });

  it('bills mileage after a day whose second shift had none', () => {
    expect(createValues([{ claimMileage: true }, { start: '14:00', end: '18:00' }]).claimMileage).toBe(true);
  });

  it('claims no mileage for a second shift at the practice on one day', () => {
    const values = createValues([{ date: DATE, claimMileage: true, claimTaxMileage: true }]);
    expect(values).toMatchObject({ claimMileage: false, claimTaxMileage: false });
  });

  it('does not count a cancelled shift as the first of the day', () => {
    expect(createValues([{ date: DATE, claimMileage: true, cancelled: true }]).claimMileage).toBe(true);
  });
});

describe('form values of a saved shift', () => {
  it('gives a draft without a rate the current rate of its practice', () => {
    const draft = createTestShift({ status: 'draft', ratePence: 0 });
    expect(convertShiftToFormValues(createTestAccount({ shifts: [draft] }), draft).ratePence).toBe('100.00');
  });

  it('recovers the clock-change answer', () => {
    const shift = createTestShift({ date: '2026-10-24', start: '22:00', end: '06:00', clockChangeMinutes: 60 });
    expect(convertShiftToFormValues(createTestAccount({ shifts: [shift] }), shift).clockChangeBilling).toBe('worked');
  });

  it('duplicates onto the same day without mileage', () => {
    const shift = createTestShift({ claimMileage: true });
    expect(duplicateShiftFormValues(createTestAccount({ shifts: [shift] }), shift, shift.date).claimMileage).toBe(
      false,
    );
  });
});

describe('listTimePresets', () => {
  it('puts the usual times first, in place of a similar standard preset', () => {
    const presets = listTimePresets(
      createTestAccount({ shifts: [createTestShift({ end: '13:30' })] }),
      createTestPractice().id,
    );
    expect(presets.map(preset => preset.label)).toEqual(['Usual 09:00–13:30', 'Afternoon', 'All day']);
  });
});

describe('shiftFormSchema', () => {
  it('accepts a rate typed with a pound sign and a separator', () => {
    expect(shiftFormSchema.parse({ ...createValues(), ratePence: '£1,250.5' }).ratePence).toBe(125_050);
  });

  it.each([
    ['ratePence', ''],
    ['ratePence', '-5'],
    ['breakMinutes', '1.5'],
    ['breakMinutes', '240'],
    ['end', '09:00'],
    ['date', ''],
    ['roundTripMiles', 'ten'],
  ])('reports %s of "%s" on that field', (field, text) => {
    const { error } = shiftFormSchema.safeParse({ ...createValues(), [field]: text });
    expect(error?.issues.map(issue => issue.path)).toEqual([[field]]);
  });
});

describe('previewShift', () => {
  it('adds pay, mileage and extras', () => {
    const extras = [{ description: 'Home visit', kind: 'fee' as const, amountPence: '35' }];
    expect(previewShift({ ...createValues(), extras })).toEqual({
      workedMinutes: 240,
      payPence: 40_000,
      mileagePence: 900,
      extrasPence: 3500,
      totalPence: 44_400,
    });
  });

  it('returns null for a shift of zero length', () => {
    expect(previewShift({ ...createValues(), end: '09:00' })).toBeNull();
  });
});

describe('createDraftShifts', () => {
  function createDrafts(...inputs: Partial<DraftShiftInput>[]) {
    const defaults = { practice: createTestPractice(), date: DATE, start: '09:00', end: '12:00', notes: '' };
    return createDraftShifts(
      createTestAccount(),
      inputs.map((input, index) => ({ ...defaults, id: `draft-${index}`, calendarEventId: null, ...input })),
      createTestContext(),
    );
  }

  it('prices a draft from its practice', () => {
    expect(createDrafts({})).toMatchObject([{ id: 'draft-0', status: 'draft', payPence: 30_000, mileagePence: 900 }]);
  });

  it('gives mileage only to the first draft at a practice on one day', () => {
    const drafts = createDrafts({}, { start: '14:00', end: '17:00' }, { date: '2027-01-12' });
    expect(drafts.map(draft => draft.mileagePence)).toEqual([900, 0, 900]);
  });

  it('leaves the rate at 0 when the practice has none', () => {
    const practice = createTestPractice({ hourlyRatePence: null, sessionRatePence: null });
    expect(createDrafts({ practice })).toMatchObject([{ ratePence: 0, payPence: 0 }]);
  });
});
