import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { calendar } from './calendar';

jest.mock('react-native-calendar-events', () => ({
  checkPermissions: jest.fn(),
  requestPermissions: jest.fn(),
  fetchAllEvents: jest.fn(),
}));

const mockLibrary = jest.mocked(CalendarEvents);
const JULY = { start: '2027-07-01', end: '2027-07-31' };

function listEvents(...events: { startDate: string; endDate: string; allDay?: boolean }[]) {
  mockLibrary.fetchAllEvents.mockResolvedValue(events.map(event => ({ id: '7', title: 'Fernhollow', ...event })));
  return calendar.listEvents(JULY);
}

describe('permission', () => {
  it.each([
    ['authorized', 'granted'],
    ['undetermined', 'undetermined'],
    ['restricted', 'blocked'],
    ['denied', Platform.OS === 'ios' ? 'blocked' : 'denied'],
  ] as const)('reports %s as %s', async (libraryStatus, expectedStatus) => {
    mockLibrary.checkPermissions.mockResolvedValue(libraryStatus);

    expect(await calendar.getPermission()).toBe(expectedStatus);
  });

  it('requests read-only access', async () => {
    await calendar.requestPermission();

    expect(mockLibrary.requestPermissions).toHaveBeenLastCalledWith(true);
  });

  it('recognises a permanent denial of the request', async () => {
    mockLibrary.requestPermissions.mockResolvedValue('denied');
    mockLibrary.checkPermissions.mockResolvedValue('restricted');

    expect(await calendar.requestPermission()).toBe('blocked');
  });
});

describe('listEvents', () => {
  it('queries whole UK days', async () => {
    await listEvents();

    expect(mockLibrary.fetchAllEvents).toHaveBeenLastCalledWith('2027-06-30T23:00:00.000Z', '2027-07-31T23:00:00.000Z');
  });

  it('converts an overnight event to UK summer time', async () => {
    const events = await listEvents({ startDate: '2027-07-05T23:30:00.000Z', endDate: '2027-07-06T07:00:00.000Z' });

    expect(events).toMatchObject([{ date: '2027-07-06', startTime: '00:30', endTime: '08:00', isAllDay: false }]);
  });

  it('gives each occurrence of a series its own id', async () => {
    const events = await listEvents(
      { startDate: '2027-07-05T08:00:00.000Z', endDate: '2027-07-05T12:00:00.000Z' },
      { startDate: '2027-07-12T08:00:00.000Z', endDate: '2027-07-12T12:00:00.000Z' },
    );

    expect(events.map(event => event.id)).toEqual(['7/2027-07-05T09:00', '7/2027-07-12T09:00']);
  });

  it("reads an all-day event's date from the platform's midnight", async () => {
    const startDate = (Platform.OS === 'ios' ? new Date(2027, 6, 5) : new Date('2027-07-05')).toISOString();

    const events = await listEvents({ startDate, endDate: startDate, allDay: true });

    expect(events).toMatchObject([{ date: '2027-07-05', startTime: null, endTime: null, isAllDay: true }]);
  });

  it('gives no times to an event that lasts over a day', async () => {
    const events = await listEvents({ startDate: '2027-07-05T08:00:00.000Z', endDate: '2027-07-07T16:00:00.000Z' });

    expect(events).toMatchObject([{ date: '2027-07-05', startTime: null, isAllDay: true }]);
  });

  it('omits an event that starts before the range', async () => {
    expect(await listEvents({ startDate: '2027-06-30T21:00:00.000Z', endDate: '2027-07-01T05:00:00.000Z' })).toEqual(
      [],
    );
  });

  it('rejects when the calendar cannot be read', async () => {
    mockLibrary.fetchAllEvents.mockRejectedValue(new Error('unauthorized to access calendar'));

    await expect(calendar.listEvents(JULY)).rejects.toThrow('unauthorized');
  });
});
