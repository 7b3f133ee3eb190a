import { v5 as createUuidV5 } from 'uuid';
import { acceptChanges, rejectAction, type Action } from '../actions/action';
import { formatDate } from '../core/dates';
import { TEXT_LIMITS } from '../records/fields';
import { createDraftShifts, type DraftShiftInput } from '../shifts/defaults';
import { createShiftKey, findImportRowProblem, indexExistingShifts, type CalendarImportRow } from './importRows';

/** Changing this value changes the id of every imported shift. */
const SHIFT_ID_NAMESPACE = 'c1f4a9d2-6b3e-4f58-8a17-93d0e5b7c264';

/** The id is a function of the occurrence, so the same import on two devices gives one shift. */
function createImportedShiftId(calendarEventId: string): string {
  return createUuidV5(calendarEventId, SHIFT_ID_NAMESPACE);
}

export interface CalendarImportResult {
  createdCount: number;
  duplicateCount: number;
}

/** Creates a draft shift for each row that neither the diary nor an earlier row already covers. */
export const importCalendarEvents: Action<{ rows: readonly CalendarImportRow[] }, CalendarImportResult> = (
  data,
  { rows },
  context,
) => {
  const existing = indexExistingShifts(data.shifts);
  const eventIds = new Set(existing.eventIds);
  const shiftKeys = new Set(existing.shiftKeys);
  const inputs: DraftShiftInput[] = [];

  for (const row of rows) {
    const { event, start, end } = row;
    const practice = data.practices.get(row.practice?.id ?? '') ?? null;
    const problem = findImportRowProblem({ ...row, practice });
    if (problem || !practice)
      return rejectAction(`${problem} for the event on ${formatDate(event.date, 'weekdayDayMonth')}.`);

    const shiftKey = createShiftKey(practice.id, event.date, start);
    if (eventIds.has(event.id) || shiftKeys.has(shiftKey)) continue;
    eventIds.add(event.id);
    shiftKeys.add(shiftKey);
    const notes = event.title.slice(0, TEXT_LIMITS.notes);
    inputs.push({
      id: createImportedShiftId(event.id),
      practice,
      date: event.date,
      start,
      end,
      calendarEventId: event.id,
      notes,
    });
  }

  return acceptChanges(
    { shifts: createDraftShifts(data, inputs, context) },
    { createdCount: inputs.length, duplicateCount: rows.length - inputs.length },
  );
};
