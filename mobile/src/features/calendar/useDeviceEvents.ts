import { compareCalendarEvents, getCalendarImportRange, type CalendarEvent } from '@locumfolio/domain';
import { uniqBy } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import type { CalendarService } from '../../services/types';
import { useToday } from '../../store';

/** Reads the device's events while `isEnabled`. `events` is null until the first read succeeds. */
export function useDeviceEvents(calendar: CalendarService, isEnabled: boolean) {
  const today = useToday();
  const [events, setEvents] = useState<CalendarEvent[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadEvents = useCallback(async () => {
    try {
      const deviceEvents = await calendar.listEvents(getCalendarImportRange(today));
      setEvents(uniqBy(deviceEvents, event => event.id).sort(compareCalendarEvents));
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }, [calendar, today]);

  useEffect(() => {
    if (isEnabled) void loadEvents();
  }, [isEnabled, loadEvents]);

  return { events, hasFailed, loadEvents };
}
