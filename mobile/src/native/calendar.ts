import {
  addDays,
  convertFromLocalDate,
  convertFromUkTime,
  convertToUkTime,
  isDateInRange,
  type IsoDate,
  type CalendarEvent,
} from '@locumfolio/domain';
import { Platform } from 'react-native';
import CalendarEvents, { type CalendarEventReadable } from 'react-native-calendar-events';
import type { CalendarService, PermissionStatus } from '../services/types';

const IS_READ_ONLY = true;
const DAY_MS = 86_400_000;

async function getPermission(): Promise<PermissionStatus> {
  const status = await CalendarEvents.checkPermissions(IS_READ_ONLY);
  if (status === 'authorized') return 'granted';
  if (status === 'undetermined') return 'undetermined';
  // iOS prompts only once. Android prompts again until the library reports `restricted`.
  return status === 'denied' && Platform.OS === 'android' ? 'denied' : 'blocked';
}

/** An all-day event starts at midnight UTC on Android, and at the device's midnight on iOS. */
function getAllDayDate(start: Date): IsoDate {
  return Platform.OS === 'android' ? start.toISOString().slice(0, 10) : convertFromLocalDate(start);
}

function convertEvent(event: CalendarEventReadable): CalendarEvent {
  const start = new Date(event.startDate);
  const end = new Date(event.endDate ?? event.startDate);
  const ukStart = convertToUkTime(start.getTime());
  const date = event.allDay ? getAllDayDate(start) : ukStart.date;
  // A start and an end time cannot express 24 hours or more, so the user enters the times of such an event.
  const isAllDay = event.allDay === true || end.getTime() - start.getTime() >= DAY_MS;
  return {
    id: `${event.id}/${isAllDay ? date : `${date}T${ukStart.time}`}`,
    title: event.title ?? '',
    location: event.location ?? '',
    date,
    startTime: isAllDay ? null : ukStart.time,
    endTime: isAllDay ? null : convertToUkTime(end.getTime()).time,
    isAllDay,
  };
}

function formatUkMidnight(date: IsoDate): string {
  return new Date(convertFromUkTime(date, '00:00')).toISOString();
}

export const calendar: CalendarService = {
  getPermission,

  async requestPermission() {
    await CalendarEvents.requestPermissions(IS_READ_ONLY);
    // The request reports only `denied`; the check tells a permanent denial apart.
    return getPermission();
  },

  async listEvents(range) {
    const events = await CalendarEvents.fetchAllEvents(
      formatUkMidnight(range.start),
      formatUkMidnight(addDays(range.end, 1)),
    );
    // The query also returns events that start earlier and overlap the range.
    return events.map(convertEvent).filter(event => isDateInRange(event.date, range));
  },
};
