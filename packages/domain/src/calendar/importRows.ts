import type { IsoDate } from '../core/dates';
import { timeInput } from '../core/inputFields';
import { memoizeByReference } from '../core/memoizeByReference';
import type { WallTime } from '../core/times';
import type { AccountData } from '../records/accountData';
import type { Practice } from '../records/practice';
import { listUsualPatterns } from '../shifts/defaults';
import type { TimeRange } from '../shifts/duration';
import type { CalendarEvent } from './calendarEvent';
import { createPracticeSuggester, normalizeEventText } from './practiceSuggestions';

const DEFAULT_TIMES: TimeRange = { start: '09:00', end: '17:00' };

/** What the user has set for one event. */
export interface CalendarEventChoice {
  practiceId?: string;
  times?: TimeRange;
}

export interface CalendarImportRow extends TimeRange {
  event: CalendarEvent;
  practice: Practice | null;
  /** True when the event has no usable times, so `start` and `end` are a proposal for the user to edit. */
  needsTimes: boolean;
  /** `linked`: a shift came from this occurrence. `duplicate`: a shift has the same practice, date and start. */
  existingShift: 'linked' | 'duplicate' | null;
}

/** Event ids differ between devices and files, so this key also identifies a shift. */
export function createShiftKey(practiceId: string, date: IsoDate, start: WallTime): string {
  return `${practiceId} ${date} ${start}`;
}

export const indexExistingShifts = memoizeByReference((shifts: AccountData['shifts']) => ({
  eventIds: new Set([...shifts.values()].map(shift => shift.calendarEventId)),
  shiftKeys: new Set([...shifts.values()].map(shift => createShiftKey(shift.practiceId, shift.date, shift.start))),
}));

function getEventTimes({ startTime, endTime }: CalendarEvent): TimeRange | null {
  return startTime && endTime && startTime !== endTime ? { start: startTime, end: endTime } : null;
}

/** Combines `events` with the user's `choices`, keyed by event id. A chosen practice is suggested for the same title. */
export function listCalendarImportRows(
  data: AccountData,
  events: readonly CalendarEvent[],
  choices: ReadonlyMap<string, CalendarEventChoice>,
): CalendarImportRow[] {
  const getChosenPractice = (event: CalendarEvent) => data.practices.get(choices.get(event.id)?.practiceId ?? '');
  const practiceByTitle = new Map(
    events.flatMap(event => {
      const practice = getChosenPractice(event);
      return practice ? [[normalizeEventText(event.title), practice] as const] : [];
    }),
  );
  const suggestPractice = createPracticeSuggester(data, practiceByTitle);
  const { eventIds, shiftKeys } = indexExistingShifts(data.shifts);

  return events.map(event => {
    const practice = getChosenPractice(event) ?? suggestPractice(event);
    const eventTimes = getEventTimes(event);
    const proposeTimes = () => {
      const { start, end } = (practice && listUsualPatterns(data, practice.id)[0]) ?? DEFAULT_TIMES;
      return { start: event.startTime ?? start, end };
    };
    const times = eventTimes ?? choices.get(event.id)?.times ?? proposeTimes();
    const isDuplicate = practice !== null && shiftKeys.has(createShiftKey(practice.id, event.date, times.start));
    const duplicateStatus = isDuplicate ? 'duplicate' : null;
    return {
      ...times,
      event,
      practice,
      needsTimes: !eventTimes,
      existingShift: eventIds.has(event.id) ? 'linked' : duplicateStatus,
    };
  });
}

/** Returns what the user must fix before `row` can become a shift, or null. */
export function findImportRowProblem({ practice, start, end }: CalendarImportRow): string | null {
  if (!practice) return 'Choose a practice';
  if (!timeInput.safeParse(start).success || !timeInput.safeParse(end).success) return 'Enter a start and an end time';
  return start === end ? 'The end time must differ from the start' : null;
}
