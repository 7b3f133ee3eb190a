import type { CalendarEvent, ChangeSet } from '@locumfolio/domain';
import { createTestShift } from '@locumfolio/domain/testing';
import { act, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import type { CalendarService } from '../../services/types';
import { pickTime, pressButton, pressControl, renderApp, typeText } from '../../testing';

const PATH = '/import-calendar';

function createEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  const date = overrides.date ?? '2027-01-12';
  return {
    id: `series/${date}`,
    title: 'Fernhollow AM',
    location: '',
    date,
    startTime: '09:00',
    endTime: '13:00',
    isAllDay: false,
    ...overrides,
  };
}

function renderCalendar(calendar: Partial<CalendarService>, records?: ChangeSet) {
  return renderApp({ path: PATH, records, services: { calendar } });
}

function renderEvents(events: CalendarEvent[], records?: ChangeSet) {
  return renderCalendar({ listEvents: async () => events }, records);
}

function renderFile(text: string, size = text.length) {
  const pickFile = async () => ({ name: 'rota.ics', size, readBytes: async () => new TextEncoder().encode(text) });
  return renderApp({ path: PATH, services: { calendar: null, filePicker: { pickFile } } });
}

describe('permission', () => {
  it('acceptance 9: explains a denied calendar permission and links to Settings', async () => {
    await renderCalendar({ getPermission: async () => 'undetermined', requestPermission: async () => 'blocked' });
    await pressButton('Continue');

    expect(screen.getByText(/needs to read your calendar/)).toBeOnTheScreen();
    await pressButton('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('lists events once a repeated request is granted', async () => {
    await renderCalendar({ getPermission: async () => 'denied', listEvents: async () => [createEvent()] });
    await pressButton('Ask me again');
    expect(await screen.findByRole('checkbox', { name: /Fernhollow AM/ })).toBeOnTheScreen();
  });

  it('lists events on return from Settings with the permission granted', async () => {
    const getPermission = jest.fn().mockResolvedValue('blocked');
    await renderCalendar({ getPermission, listEvents: async () => [createEvent()] });
    await screen.findByText('Calendar access is off');

    getPermission.mockResolvedValue('granted');
    const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    await act(async () => handleAppStateChange('active'));
    expect(await screen.findByRole('checkbox', { name: /Fernhollow AM/ })).toBeOnTheScreen();
  });
});

describe('device events', () => {
  it('asks for 60 days either side of today', async () => {
    const listEvents = jest.fn(async () => []);
    await renderCalendar({ listEvents });
    await screen.findByText('No events to import');
    expect(listEvents).toHaveBeenCalledWith({ start: '2026-11-11', end: '2027-03-11' });
  });

  it('can be read again after a failure', async () => {
    await renderCalendar({
      listEvents: jest.fn().mockRejectedValueOnce(new Error('Query failed')).mockResolvedValue([createEvent()]),
    });
    await pressButton('Try again');
    expect(await screen.findByRole('checkbox', { name: /Fernhollow AM/ })).toBeOnTheScreen();
  });

  it('greys out a linked occurrence and not the rest of its series', async () => {
    const shifts = [createTestShift({ calendarEventId: 'series/2027-01-12' })];
    await renderEvents([createEvent(), createEvent({ date: '2027-01-19' })], { shifts });
    expect(await screen.findByRole('checkbox', { name: /12 Jan/ })).toBeDisabled();
    expect(screen.getByRole('checkbox', { name: /19 Jan/ })).toBeEnabled();
  });

  it('creates drafts for the matched events only', async () => {
    const app = await renderEvents([createEvent(), createEvent({ title: 'Dentist', date: '2027-01-13' })]);
    await pressButton('Select 1 match');
    await pressButton('Add 1 draft shift');
    expect([...app.getData().shifts.values()]).toMatchObject([{ date: '2027-01-12', status: 'draft' }]);
  });

  it('keeps a checked event that a search hides', async () => {
    await renderEvents([createEvent()]);
    await pressControl('checkbox', /Fernhollow AM/);
    await typeText('Search events', 'dentist');
    expect(screen.getByRole('button', { name: 'Add 1 draft shift' })).toBeEnabled();
  });

  it('asks for a practice beside an event that has none', async () => {
    await renderEvents([createEvent({ title: 'Hub' })]);
    await pressControl('checkbox', /Hub/);
    await pressButton('Add 1 draft shift');
    expect(screen.getByText('Choose a practice')).toBeOnTheScreen();
  });

  it('imports a past event at the practice that the user picks', async () => {
    const app = await renderEvents([createEvent(), createEvent({ title: 'Hub', date: '2026-12-01' })]);
    await pressControl('radio', 'Last 60 days');
    await pressControl('checkbox', /Hub/);
    await pressButton('Choose practice');
    await pressControl('radio', /Fernhollow Surgery/);
    await pressButton('Add 1 draft shift');
    expect([...app.getData().shifts.values()]).toMatchObject([{ date: '2026-12-01', practiceId: 'practice-1' }]);
  });

  it('takes the times of an all-day event from the user', async () => {
    const app = await renderEvents([createEvent({ isAllDay: true, startTime: null, endTime: null })]);
    await pressControl('checkbox', /All day/);
    await pickTime('Start time on Tue 12 Jan', '08:15');
    await pickTime('End time on Tue 12 Jan', '18:30');
    await pressButton('Add 1 draft shift');
    expect([...app.getData().shifts.values()]).toMatchObject([{ start: '08:15', end: '18:30' }]);
  });
});

describe('a calendar file', () => {
  it('feeds the same list', async () => {
    await renderFile(
      'BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART:20270112T090000\nDURATION:PT4H\nRRULE:FREQ=WEEKLY\nSUMMARY:Hub\nEND:VEVENT\nEND:VCALENDAR',
    );
    await pressButton('Choose an .ics file');
    expect(await screen.findByRole('checkbox', { name: /Tue 19 Jan · 09:00–13:00/ })).toBeOnTheScreen();
  });

  it('is refused by its size before it is read', async () => {
    await renderFile('', 21 * 1024 * 1024);
    await pressButton('Choose an .ics file');
    expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  });
});
