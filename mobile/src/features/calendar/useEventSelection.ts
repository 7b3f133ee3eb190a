import { listCalendarImportRows, type CalendarEvent, type CalendarEventChoice } from '@locumfolio/domain';
import { useMemo, useState } from 'react';
import { useAccountData } from '../../store';

/** Holds which events are checked, and the practice and times chosen for each. */
export function useEventSelection(events: readonly CalendarEvent[]) {
  const data = useAccountData();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const [choices, setChoices] = useState<ReadonlyMap<string, CalendarEventChoice>>(new Map());
  const rows = useMemo(() => listCalendarImportRows(data, events, choices), [data, events, choices]);

  function setChecked(eventIds: readonly string[], isChecked: boolean) {
    const nextIds = new Set(checkedIds);
    for (const eventId of eventIds) {
      if (isChecked) nextIds.add(eventId);
      else nextIds.delete(eventId);
    }
    setCheckedIds(nextIds);
  }

  function updateChoice(eventId: string, choice: CalendarEventChoice) {
    setChoices(current => new Map(current).set(eventId, { ...current.get(eventId), ...choice }));
  }

  return { rows, checkedIds, checkedRows: rows.filter(row => checkedIds.has(row.event.id)), setChecked, updateChoice };
}
