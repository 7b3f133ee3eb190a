import {
  formatAddressLine,
  getShiftTimestamps,
  listShiftsByDate,
  type AccountData,
  type Shift,
} from '@locumfolio/domain';
import { strToU8 } from 'fflate';
import ICAL from 'ical.js';

function getEventStatus(shift: Shift): string {
  if (shift.cancelled) return 'CANCELLED';
  return shift.status === 'draft' ? 'TENTATIVE' : 'CONFIRMED';
}

// Times are written in UTC, which every calendar reads alike and which needs no VTIMEZONE.
function createUtcTime(timestamp: number): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(timestamp), true);
}

function createEvent(shift: Shift, practices: AccountData['practices']): ICAL.Component {
  const practice = practices.get(shift.practiceId);
  const { startTimestamp, endTimestamp } = getShiftTimestamps(shift);
  const event = new ICAL.Component('vevent');
  // A stable UID lets a calendar update its events when the diary is imported again.
  event.addPropertyWithValue('uid', `${shift.id}@locumfolio.uk`);
  event.addPropertyWithValue('dtstamp', createUtcTime(shift.updatedAt));
  event.addPropertyWithValue('dtstart', createUtcTime(startTimestamp));
  event.addPropertyWithValue('dtend', createUtcTime(endTimestamp));
  event.addPropertyWithValue('summary', practice?.name ?? 'Locum shift');
  event.addPropertyWithValue('status', getEventStatus(shift));
  if (practice?.address) event.addPropertyWithValue('location', formatAddressLine(practice.address));
  // ical.js escapes line feeds but not carriage returns.
  if (shift.notes) event.addPropertyWithValue('description', shift.notes.replace(/\r\n?/g, '\n'));
  return event;
}

/** Writes every shift as a UTF-8 iCalendar file. Amounts are left out, because calendars are often shared. */
export function createDiaryIcs({ shifts, practices }: Pick<AccountData, 'shifts' | 'practices'>): Uint8Array {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Locumfolio//Diary//EN');
  for (const shift of listShiftsByDate(shifts)) calendar.addSubcomponent(createEvent(shift, practices));
  return strToU8(`${calendar.toString()}\r\n`);
}
