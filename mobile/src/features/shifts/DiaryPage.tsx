import { filterShifts, SHIFT_STATUSES, type IsoDate, type Shift } from '@locumfolio/domain';
import { spacing } from '@locumfolio/theme';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useAppNavigation, type TabParams } from '../../navigation';
import { useRecords, useToday } from '../../store';
import {
  Button,
  EmptyState,
  IconButton,
  SearchField,
  SearchToggle,
  SegmentedControl,
  Stack,
  TabPage,
  useIsWide,
  usePageGutter,
} from '../../ui';
import { DiaryMenu } from './DiaryMenu';
import { ShiftCalendar } from './ShiftCalendar';
import { ShiftFilterChips } from './ShiftFilterChips';
import { ShiftList } from './ShiftList';
import { useAddedShiftListener } from './useAddedShiftListener';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'calendar', label: 'Calendar' },
] as const;

export function DiaryPage({ params }: { params: TabParams['Shifts'] }) {
  const navigation = useAppNavigation();
  const tabNavigation = useNavigation<BottomTabNavigationProp<TabParams, 'Shifts'>>();
  const isWide = useIsWide();
  const gutter = usePageGutter();
  const today = useToday();
  const shifts = useRecords(data => data.shifts);
  const practices = useRecords(data => data.practices);
  const [selectedDate, setSelectedDate] = useState(today);
  // Null while a phone's search field is closed.
  const [typedQuery, setTypedQuery] = useState<string | null>(null);

  const query = typedQuery?.trim() ?? '';
  const practice = practices.get(params?.practiceId ?? '');
  const practiceId = practice?.id;
  const status = SHIFT_STATUSES.find(candidate => candidate === params?.status);
  const view = !isWide && params?.view === 'calendar' ? 'calendar' : 'list';
  const filteredShifts = useMemo(
    () => filterShifts({ shifts, practices }, { practiceId, status, query }),
    [shifts, practices, practiceId, status, query],
  );

  // The list opens near today, and after a save, near the new shift until the filter changes.
  const filterKey = `${practiceId} ${status} ${query}`;
  const [addition, setAddition] = useState<{ shift: Shift; filterKey: string }>();
  const addedShift = addition?.filterKey === filterKey ? addition.shift : undefined;
  useAddedShiftListener(shift => {
    setAddition({ shift, filterKey });
    setSelectedDate(shift.date);
  });

  function addShift(date?: IsoDate) {
    navigation.navigate('ShiftEditor', { date, practiceId });
  }

  function toggleSearch() {
    if (typedQuery === null) tabNavigation.setParams({ view: undefined });
    setTypedQuery(typedQuery === null ? '' : null);
  }

  function clearFilters() {
    setTypedQuery(null);
    tabNavigation.setParams({ practiceId: undefined, status: undefined });
  }

  const calendar = (
    <ShiftCalendar
      shifts={filteredShifts}
      isFiltered={filteredShifts.length < shifts.size}
      selectedDate={selectedDate}
      onSelectDate={setSelectedDate}
      onAddShift={addShift}
    />
  );
  const actions = (
    <>
      {!isWide && <SearchToggle isOpen={typedQuery !== null} onPress={toggleSearch} />}
      <DiaryMenu />
      <IconButton
        icon={Plus}
        label="Add shift"
        variant="primary"
        onPress={() => addShift(view === 'calendar' ? selectedDate : undefined)}
      />
    </>
  );

  return (
    <TabPage title="Shifts" scroll={false} actions={actions} detail={calendar}>
      <Stack
        style={{ paddingHorizontal: gutter, paddingTop: spacing.xs, paddingBottom: view === 'list' ? 0 : spacing.sm }}
      >
        {isWide || typedQuery !== null ? (
          <SearchField label="Search shifts" value={typedQuery ?? ''} onChange={setTypedQuery} autoFocus={!isWide} />
        ) : (
          <SegmentedControl<typeof view>
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={nextView => tabNavigation.setParams({ view: nextView })}
          />
        )}
        <ShiftFilterChips practice={practice} status={status} onChange={filter => tabNavigation.setParams(filter)} />
      </Stack>
      {view === 'calendar' ? (
        calendar
      ) : (
        <ShiftList
          key={filterKey}
          shifts={filteredShifts}
          scrollTarget={{ key: addedShift?.id ?? '', date: addedShift?.date ?? today }}
          emptyState={
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title="No matching shifts"
              message="Search by practice, month, note or extra, or change the filters."
            >
              <Button label="Show all shifts" variant="secondary" onPress={clearFilters} />
            </EmptyState>
          }
        />
      )}
    </TabPage>
  );
}
