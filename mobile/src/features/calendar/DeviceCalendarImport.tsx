import { CALENDAR_RANGE_DAYS } from '@locumfolio/domain';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { Linking } from 'react-native';
import type { CalendarService } from '../../services/types';
import { usePermission } from '../../services/usePermission';
import { Button, EmptyState, LoadingState } from '../../ui';
import { CalendarEventsPage } from './CalendarEventsPage';
import { CalendarSourcePage } from './CalendarSourcePage';
import type { CalendarFileState } from './useCalendarFile';
import { useDeviceEvents } from './useDeviceEvents';

export function DeviceCalendarImport({
  calendar,
  fileState,
}: {
  calendar: CalendarService;
  fileState: CalendarFileState;
}) {
  const { permission, requestPermission } = usePermission(calendar);
  const { events, hasFailed, loadEvents } = useDeviceEvents(calendar, permission === 'granted');

  if (events && events.length > 0)
    return <CalendarEventsPage sourceName="Calendars on this phone" events={events} fileState={fileState} />;

  function renderState() {
    const fileButton = <Button label="Use an .ics file" variant="text" onPress={fileState.pickFile} />;
    if (permission === 'undetermined') {
      return (
        <EmptyState
          icon={CalendarArrowDown}
          title="Turn events into shifts"
          message={`Locumfolio lists your events for ${CALENDAR_RANGE_DAYS} days either side of today. It saves only the ones you select, and never changes your calendar.`}
        >
          <Button label="Continue" onPress={requestPermission} />
          {fileButton}
        </EmptyState>
      );
    }
    if (permission === 'denied' || permission === 'blocked') {
      return (
        <EmptyState
          icon={CalendarOff}
          tone="warning"
          title="Calendar access is off"
          message="Locumfolio needs to read your calendar to list its events. Allow calendar access in your phone’s settings, then come back here."
        >
          <Button label="Open Settings" onPress={() => Linking.openSettings()} />
          {permission === 'denied' && <Button label="Ask me again" variant="secondary" onPress={requestPermission} />}
          {fileButton}
        </EmptyState>
      );
    }
    if (hasFailed) {
      return (
        <EmptyState
          icon={CalendarOff}
          tone="danger"
          title="Couldn’t read your calendar"
          message="Nothing has been imported."
        >
          <Button label="Try again" onPress={loadEvents} />
          {fileButton}
        </EmptyState>
      );
    }
    if (!events) return <LoadingState label="Reading your calendar…" />;
    return (
      <EmptyState
        icon={CalendarSearch}
        tone="neutral"
        title="No events to import"
        message={`The calendars on this phone have no events within ${CALENDAR_RANGE_DAYS} days of today.`}
      >
        <Button label="Look again" variant="secondary" onPress={loadEvents} />
        {fileButton}
      </EmptyState>
    );
  }

  return <CalendarSourcePage fileErrorMessage={fileState.errorMessage}>{renderState()}</CalendarSourcePage>;
}
