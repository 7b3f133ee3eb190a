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
import type { CalendarEvent } from './calendarEvent';
import { importCalendarEvents } from './importCalendarEvents';
import { listCalendarImportRows, type CalendarEventChoice } from './importRows';

const OTHER_PRACTICE = createTestPractice({ id: 'other', name: 'St Anne’s Medical Centre', address: 'York YO1 7HH' });
const practices = [createTestPractice(), OTHER_PRACTICE];
const account = createTestAccount({ practices });

function createEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  const date = overrides.date ?? '2027-01-12';
  return {
    id: `series@${date}`,
    title: 'Fernhollow Surgery',
    location: '',
    date,
    startTime: '09:00',
    endTime: '13:00',
    isAllDay: false,
    ...overrides,
  };
}

function listRows(data: AccountData, events: CalendarEvent[], choice?: CalendarEventChoice) {
  return listCalendarImportRows(data, events, new Map(choice ? [[events[0]!.id, choice]] : []));
}

function importEvents(data: AccountData, events: CalendarEvent[], choice?: CalendarEventChoice) {
  return applyAction(importCalendarEvents, data, { rows: listRows(data, events, choice) });
}

describe('practice suggestions', () => {
  it.each([
    [{ title: 'FERNHOLLOW SURGERY am' }, TEST_PRACTICE_ID],
    [{ title: 'Duty doctor, Fernhollow' }, TEST_PRACTICE_ID],
    [{ title: 'st annes pm' }, 'other'],
    [{ title: 'Locum', location: "St Anne's Medical Centre, York" }, 'other'],
    [{ title: 'Locum', location: '2 Minster Yard, yo17hh' }, 'other'],
    [{ title: 'Dental surgery' }, undefined],
    [{ title: 'Fernhollow or St Annes' }, undefined],
  ])('maps %j to %s', (fields, expectedPracticeId) => {
    expect(listRows(account, [createEvent(fields)])[0]?.practice?.id).toBe(expectedPracticeId);
  });

  it('does not suggest an archived practice', () => {
    const data = createTestAccount({ practices: [createTestPractice({ archived: true })] });
    expect(listRows(data, [createEvent()])[0]?.practice).toBeNull();
  });

  it('extends a choice to other events with the same title', () => {
    const events = [createEvent({ title: 'Hub' }), createEvent({ title: 'Hub', date: '2027-01-19' })];
    expect(listRows(account, events, { practiceId: 'other' })[1]?.practice).toBe(OTHER_PRACTICE);
  });

  it('remembers the choice from an earlier import', () => {
    const { data } = importEvents(account, [createEvent({ title: 'Hub' })], { practiceId: 'other' });
    expect(listRows(data, [createEvent({ title: 'hub', date: '2027-02-02' })])[0]?.practice).toBe(OTHER_PRACTICE);
  });
});

describe('existing shifts', () => {
  it('marks an imported occurrence as linked, and not the rest of its series', () => {
    const { data } = importEvents(account, [createEvent()]);
    const rows = listRows(data, [createEvent(), createEvent({ date: '2027-01-19' })]);
    expect(rows.map(row => row.existingShift)).toEqual(['linked', null]);
  });

  it('marks an event with a shift’s practice, date and start as a duplicate', () => {
    const data = createTestAccount({ shifts: [createTestShift({ date: '2027-01-12', start: '09:00' })] });
    expect(listRows(data, [createEvent()])[0]?.existingShift).toBe('duplicate');
  });
});

describe('times', () => {
  it('proposes the practice’s usual times for an all-day event', () => {
    const data = createTestAccount({ shifts: [createTestShift({ start: '08:30', end: '18:00' })] });
    const [row] = listRows(data, [createEvent({ isAllDay: true, startTime: null, endTime: null })]);
    expect(row).toMatchObject({ needsTimes: true, start: '08:30', end: '18:00' });
  });

  it('asks for times when an event has no length', () => {
    expect(listRows(account, [createEvent({ endTime: '09:00' })])[0]?.needsTimes).toBe(true);
  });
});

describe('importCalendarEvents', () => {
  it('creates a draft at the practice’s rate', () => {
    const { data } = importEvents(account, [createEvent()]);
    expect([...data.shifts.values()]).toMatchObject([
      { status: 'draft', date: '2027-01-12', payPence: 40_000, calendarEventId: 'series@2027-01-12' },
    ]);
  });

  it('gives an occurrence the same shift id on every device', () => {
    const listIds = () => [...importEvents(account, [createEvent()]).data.shifts.keys()];
    expect(listIds()).toEqual(listIds());
  });

  it('creates nothing when the import is repeated', () => {
    const { data } = importEvents(account, [createEvent()]);
    expect(importEvents(data, [createEvent()]).value).toEqual({ createdCount: 0, duplicateCount: 1 });
  });

  it('creates one shift for an event that is in two calendars', () => {
    expect(importEvents(account, [createEvent(), createEvent({ id: 'copy' })]).value).toEqual({
      createdCount: 1,
      duplicateCount: 1,
    });
  });

  it('names the event that has no practice', () => {
    expect(() => importEvents(account, [createEvent({ title: 'Hub' })])).toThrow(
      'Choose a practice for the event on Tue 12 Jan.',
    );
  });

  it('rejects equal start and end times', () => {
    const event = createEvent({ isAllDay: true, startTime: null, endTime: null });
    expect(() => importEvents(account, [event], { times: { start: '09:00', end: '09:00' } })).toThrow('must differ');
  });

  it('counts drafts towards the free plan’s monthly limit', () => {
    const data = createTestAccount({ profile: createTestProfile({ entitlement: 'free' }) });
    const events = Array.from({ length: 11 }, (_, index) => createEvent({ date: `2027-01-${11 + index}` }));
    const result = runAction(importCalendarEvents, data, { rows: listRows(data, events) }, createTestContext());
    expect(result).toMatchObject({ ok: false, error: { limit: 'shiftsPerMonth' } });
  });
});
