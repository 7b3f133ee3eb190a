import { CALENDAR_RANGE_DAYS } from '@locumfolio/domain';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import FileUp from 'lucide-react-native/icons/file-up';
import { useServices } from '../../services/ServicesContext';
import { Button, EmptyState, ListRow, RowGroup, SectionHeader } from '../../ui';
import { CalendarEventsPage } from './CalendarEventsPage';
import { CalendarSourcePage } from './CalendarSourcePage';
import { DeviceCalendarImport } from './DeviceCalendarImport';
import { useCalendarFile } from './useCalendarFile';

export function CalendarImportScreen() {
  const { calendar } = useServices();
  const fileState = useCalendarFile();
  const { file, errorMessage, pickFile } = fileState;

  if (file && file.events.length > 0) {
    return <CalendarEventsPage key={file.name} sourceName={file.name} events={file.events} fileState={fileState} />;
  }
  if (file) {
    return (
      <CalendarSourcePage fileErrorMessage={errorMessage}>
        <EmptyState
          icon={CalendarSearch}
          tone="neutral"
          title="No events to import"
          message={`${file.name} has no events within ${CALENDAR_RANGE_DAYS} days of today.`}
        >
          <Button label="Choose another file" icon={FileUp} onPress={pickFile} />
        </EmptyState>
      </CalendarSourcePage>
    );
  }
  if (calendar) return <DeviceCalendarImport calendar={calendar} fileState={fileState} />;

  return (
    <CalendarSourcePage fileErrorMessage={errorMessage}>
      <EmptyState
        icon={CalendarArrowDown}
        title="Turn events into shifts"
        message={`Choose a calendar file, then select the events that are work, up to ${CALENDAR_RANGE_DAYS} days either side of today. The file stays on this device.`}
      >
        <Button label="Choose an .ics file" icon={FileUp} onPress={pickFile} />
      </EmptyState>
      <SectionHeader title="Where to get the file" />
      <RowGroup>
        <ListRow title="Google Calendar" subtitle="Export from its settings, then unzip the download" />
        <ListRow title="Outlook or Apple Calendar" subtitle="Save or export your work calendar as .ics" />
        <ListRow title="A rota system" subtitle="Look for an iCal or calendar download" />
      </RowGroup>
    </CalendarSourcePage>
  );
}
