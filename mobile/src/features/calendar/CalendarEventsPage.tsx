import {
  CALENDAR_RANGE_DAYS,
  createSearchMatcher,
  formatCount,
  importCalendarEvents,
  type CalendarEvent,
  type CalendarImportResult,
  type CalendarImportRow,
} from '@locumfolio/domain';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useAppNavigation, useDiscardGuard } from '../../navigation';
import { useDispatch, useToday } from '../../store';
import {
  Button,
  CardSegment,
  EmptyState,
  IconButton,
  List,
  Page,
  Row,
  SearchField,
  SegmentedControl,
  Stack,
  Text,
  useFeedback,
} from '../../ui';
import { PracticePickerSheet } from '../practices/PracticePickerSheet';
import { useAddPractice } from '../practices/useAddPractice';
import { CalendarEventRow } from './CalendarEventRow';
import { CALENDAR_IMPORT_TITLE, FileErrorNotice } from './CalendarSourcePage';
import type { CalendarFileState } from './useCalendarFile';
import { useEventSelection } from './useEventSelection';

const PERIOD_OPTIONS = [
  { value: 'next', label: `Next ${CALENDAR_RANGE_DAYS} days` },
  { value: 'previous', label: `Last ${CALENDAR_RANGE_DAYS} days` },
];

interface Props {
  sourceName: string;
  /** In date order. */
  events: readonly CalendarEvent[];
  fileState: CalendarFileState;
}

function describeResult({ createdCount, duplicateCount }: CalendarImportResult): string {
  const createdText = `${formatCount(createdCount, 'draft shift')} added`;
  return duplicateCount > 0 ? `${createdText}, ${duplicateCount} already in your diary` : createdText;
}

export function CalendarEventsPage({ sourceName, events, fileState }: Props) {
  const today = useToday();
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const { rows, checkedIds, checkedRows, setChecked, updateChoice } = useEventSelection(events);
  const leaveScreen = useDiscardGuard(checkedRows.length > 0);
  const [period, setPeriod] = useState(events.some(event => event.date >= today) ? 'next' : 'previous');
  const [query, setQuery] = useState('');
  const [hasTriedImport, setHasTriedImport] = useState(false);
  // The row outlives the sheet, because adding a practice closes the sheet before the practice exists.
  const [picker, setPicker] = useState<{ row: CalendarImportRow; isOpen: boolean } | null>(null);

  function selectPractice(practice: { id: string }) {
    if (picker) updateChoice(picker.row.event.id, { practiceId: practice.id });
  }
  const addPractice = useAddPractice(selectPractice);

  const matchesQuery = createSearchMatcher(query);
  const searchedRows = rows.filter(({ event }) => matchesQuery(`${event.title} ${event.location}`));
  const visibleRows =
    period === 'next'
      ? searchedRows.filter(row => row.event.date >= today)
      : searchedRows.filter(row => row.event.date < today).reverse();
  const matchedIds = visibleRows.filter(row => row.practice && !row.existingShift).map(row => row.event.id);
  const areAllMatchesChecked = matchedIds.every(eventId => checkedIds.has(eventId));

  async function importEvents() {
    setHasTriedImport(true);
    const result = await dispatch(importCalendarEvents, { rows: checkedRows });
    if (!result.ok) return;
    showToast({ message: describeResult(result.value) });
    if (result.value.createdCount > 0) leaveScreen(() => navigation.replace('DraftShifts'));
  }

  const header = (
    <>
      <FileErrorNotice message={fileState.errorMessage} />
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      <SearchField label="Search events" value={query} onChange={setQuery} />
      <Row gap="sm">
        <Stack fill>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {formatCount(visibleRows.length, 'event')} · {sourceName}
          </Text>
        </Stack>
        {matchedIds.length > 0 && (
          <Button
            label={`${areAllMatchesChecked ? 'Deselect' : 'Select'} ${formatCount(matchedIds.length, 'match', 'matches')}`}
            variant="secondary"
            size="small"
            onPress={() => setChecked(matchedIds, !areAllMatchesChecked)}
          />
        )}
      </Row>
    </>
  );

  return (
    <Page
      title={CALENDAR_IMPORT_TITLE}
      leading="close"
      scroll={false}
      action={
        checkedRows.length === 0 && (
          <IconButton icon={FileUp} label="Choose an .ics file" onPress={fileState.pickFile} />
        )
      }
      footer={
        <Button
          label={
            checkedRows.length === 0
              ? 'Select the events that are work'
              : `Add ${formatCount(checkedRows.length, 'draft shift')}`
          }
          disabled={checkedRows.length === 0}
          onPress={importEvents}
        />
      }
    >
      <List
        header={header}
        data={visibleRows}
        keyExtractor={row => row.event.id}
        emptyState={
          <EmptyState
            icon={CalendarSearch}
            tone="neutral"
            title="No events here"
            message={query ? 'Try another search, or the other period.' : 'Try the other period.'}
          />
        }
        renderItem={({ item: row, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === visibleRows.length - 1}>
            <CalendarEventRow
              row={row}
              isChecked={checkedIds.has(row.event.id)}
              showsProblem={hasTriedImport}
              onCheck={isChecked => setChecked([row.event.id], isChecked)}
              onPickPractice={() => setPicker({ row, isOpen: true })}
              onChangeTimes={times => updateChoice(row.event.id, { times })}
            />
          </CardSegment>
        )}
      />
      {picker?.isOpen && (
        <PracticePickerSheet
          selectedId={picker.row.practice?.id}
          onSelect={selectPractice}
          onAdd={addPractice}
          onClose={() => setPicker({ ...picker, isOpen: false })}
        />
      )}
    </Page>
  );
}
