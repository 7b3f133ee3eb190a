import type { Shift } from '../records/shift';
import { createTestAccount, createTestPractice, createTestShift } from '../testing';
import { formatStartsIn } from './duration';
import { describeClockChange } from './shiftForm';
import { getDateChanges, getPracticeChanges, getPresetChanges, getRateTypeChanges } from './shiftFormChanges';
import { convertShiftToFormValues, createShiftFormValues } from './shiftFormValues';

const practice = createTestPractice();
const ossery = createTestPractice({ id: 'ossery', hourlyRatePence: 9000, oneWayMiles: 4 });

function createState(history: Partial<Shift>[] = []) {
  const data = createTestAccount({ practices: [practice, ossery], shifts: history.map(createTestShift) });
  return { data, values: createShiftFormValues(data, '2027-01-11', practice) };
}

describe('getPracticeChanges', () => {
  const state = createState([{ practiceId: 'ossery', start: '08:00', end: '11:00' }]);

  it('takes the rate, distance and usual times of the new practice', () => {
    const changes = getPracticeChanges(state, ossery, { hasOwnTimes: false });
    expect(changes).toMatchObject({ ratePence: '90.00', roundTripMiles: '8', start: '08:00', end: '11:00' });
  });

  it('keeps the times and break that the user chose', () => {
    const values = { ...state.values, start: '10:00', breakMinutes: '20' };
    const changes = getPracticeChanges({ ...state, values }, ossery, { hasOwnTimes: true });
    expect({ ...values, ...changes }).toMatchObject({ start: '10:00', breakMinutes: '20' });
  });

  it('keeps the typed rate when the new practice has none', () => {
    const unpricedPractice = createTestPractice({ id: 'new', hourlyRatePence: null, sessionRatePence: null });
    expect(getPracticeChanges(state, unpricedPractice, { hasOwnTimes: false }).ratePence).toBe('100.00');
  });
});

describe('getDateChanges', () => {
  it('restores mileage on leaving a day that already has a shift at the practice', () => {
    expect(getDateChanges(createState([{ date: '2027-01-11', claimMileage: true }]), '2027-01-12').claimMileage).toBe(
      true,
    );
  });

  it('leaves mileage alone between two free days', () => {
    expect(getDateChanges(createState(), '2027-01-12')).toEqual({ date: '2027-01-12' });
  });

  it('leaves the mileage of a saved shift alone', () => {
    expect(getDateChanges({ ...createState([{}]), shift: createTestShift() }, '2027-01-04')).toEqual({
      date: '2027-01-04',
    });
  });
});

describe('getRateTypeChanges', () => {
  it('restores the rate of a saved shift on returning to its rate type', () => {
    const shift = createTestShift({ ratePence: 7500 });
    const data = createTestAccount({ shifts: [shift] });
    const values = { ...convertShiftToFormValues(data, shift), rateType: 'session' as const };
    expect(getRateTypeChanges({ data, values, shift }, 'hourly').ratePence).toBe('75.00');
  });
});

describe('getPresetChanges', () => {
  it('takes the break and rate last used with those times', () => {
    const afternoon = { start: '14:00', end: '18:00' };
    const state = createState([{}, {}, { ...afternoon, breakMinutes: 15, rateType: 'session' }]);
    expect(getPresetChanges(state, afternoon)).toEqual({
      ...afternoon,
      breakMinutes: '15',
      rateType: 'session',
      ratePence: '425.00',
    });
  });
});

describe('describeClockChange', () => {
  const night = { ...createState().values, date: '2027-03-20', start: '22:00', end: '06:00' };

  it('finds the repeat that spans a clock change', () => {
    expect(describeClockChange({ ...night, repeat: { kind: 'weekly', untilDate: '2027-04-03' } })).toEqual({
      date: '2027-03-27',
      rotaMinutes: 480,
      workedMinutes: 420,
    });
  });

  it('returns null for a half-typed time', () => {
    expect(describeClockChange({ ...night, date: '2027-03-27', end: '0' })).toBeNull();
  });
});

describe('formatStartsIn', () => {
  it.each([
    ['2027-01-09', '22:00', 'Now'],
    ['2027-01-10', '05:00', 'Now'],
    ['2027-01-10', '05:01', 'Today'],
    ['2027-01-11', '00:30', 'Tomorrow'],
    ['2027-01-13', '09:00', 'In 3 days'],
  ])('describes %s %s as "%s" at 05:00 on 10 January', (date, start, expectedText) => {
    expect(formatStartsIn({ date, start, end: '13:00' }, '2027-01-10', '05:00')).toBe(expectedText);
  });
});
