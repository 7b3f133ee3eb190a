import {
  confirmDraftShifts,
  findDraftRequirement,
  formatCount,
  formatDate,
  formatPence,
  formatTimeRange,
  getShiftTotalPence,
  listDraftShifts,
  sumShiftTotalsPence,
  type DraftRequirement,
  type Shift,
} from '@locumfolio/domain';
import { spacing } from '@locumfolio/theme';
import { xor } from 'es-toolkit';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation, useRecordNavigation } from '../../navigation';
import { useDispatch, useRecords } from '../../store';
import {
  Button,
  CardSegment,
  CheckboxRow,
  EmptyState,
  Icon,
  IconButton,
  List,
  ListRow,
  Page,
  Row,
  Stack,
  Text,
  useFeedback,
} from '../../ui';
import { useOpenShift } from './useOpenShift';

const REQUIREMENT_LABELS: Record<DraftRequirement, string> = {
  rate: 'Needs a rate',
  clockChangeBilling: 'The clocks change: choose the hours to bill',
};

function DraftRow({ draft, isChecked, onToggle }: { draft: Shift; isChecked: boolean; onToggle: () => void }) {
  const openShift = useOpenShift();
  const title = useRecords(data => data.practices.get(draft.practiceId)?.name ?? 'Unknown practice');
  const date = formatDate(draft.date, 'weekdayDayMonth');
  const times = `${date} · ${formatTimeRange(draft)}`;
  const requirement = findDraftRequirement(draft);
  if (requirement) {
    return (
      <ListRow
        title={title}
        subtitle={`${times}\n${REQUIREMENT_LABELS[requirement]}`}
        leading={<Icon icon={TriangleAlert} color="warning" size={24} />}
        onPress={() => openShift(draft)}
      />
    );
  }
  return (
    <Row gap="none" style={styles.row}>
      <Stack fill>
        <CheckboxRow
          title={title}
          subtitle={`${times}\n${formatPence(getShiftTotalPence(draft))}`}
          isChecked={isChecked}
          onChange={onToggle}
        />
      </Stack>
      <IconButton icon={Pencil} variant="plain" label={`Edit ${title}, ${date}`} onPress={() => openShift(draft)} />
    </Row>
  );
}

export function DraftShiftsScreen() {
  const navigation = useAppNavigation();
  const { openTab } = useRecordNavigation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const drafts = useRecords(data => listDraftShifts(data.shifts));
  const completeDrafts = useMemo(() => drafts.filter(draft => !findDraftRequirement(draft)), [drafts]);
  const [uncheckedIds, setUncheckedIds] = useState<ReadonlySet<string>>(new Set());
  const checkedDrafts = completeDrafts.filter(draft => !uncheckedIds.has(draft.id));
  const areAllChecked = checkedDrafts.length === completeDrafts.length;

  async function confirmDrafts() {
    const result = await dispatch(confirmDraftShifts, { shiftIds: checkedDrafts.map(draft => draft.id) });
    if (!result.ok) return;
    showToast({ message: `${formatCount(result.value, 'shift')} confirmed` });
    if (result.value === drafts.length) navigation.goBack();
  }

  if (drafts.length === 0) {
    return (
      <Page title="Draft shifts">
        <EmptyState
          icon={CalendarCheck}
          title="No drafts to confirm"
          message="Shifts that you import from a calendar wait here until you confirm them."
        >
          <Button label="See your shifts" onPress={() => openTab({ screen: 'Shifts' })} />
          <Button
            label="Import from calendar"
            variant="secondary"
            onPress={() => navigation.replace('CalendarImport')}
          />
        </EmptyState>
      </Page>
    );
  }

  const header = (
    <Row>
      <Text variant="caption" color="textSecondary" style={styles.introduction}>
        Drafts use each practice’s rates. They don’t count as earned until you confirm them.
      </Text>
      {completeDrafts.length > 1 && (
        <Button
          variant="text"
          size="small"
          label={areAllChecked ? 'Deselect all' : 'Select all'}
          onPress={() => setUncheckedIds(new Set(areAllChecked ? completeDrafts.map(draft => draft.id) : []))}
        />
      )}
    </Row>
  );
  const confirmLabel = `Confirm ${formatCount(checkedDrafts.length, 'shift')} · ${formatPence(sumShiftTotalsPence(checkedDrafts))}`;
  const footer = (
    <Button
      label={checkedDrafts.length > 0 ? confirmLabel : 'Confirm shifts'}
      disabled={checkedDrafts.length === 0}
      onPress={confirmDrafts}
    />
  );

  return (
    <Page title="Draft shifts" scroll={false} footer={footer}>
      <List
        header={header}
        data={drafts}
        keyExtractor={draft => draft.id}
        renderItem={({ item: draft, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === drafts.length - 1}>
            <DraftRow
              draft={draft}
              isChecked={!uncheckedIds.has(draft.id)}
              onToggle={() => setUncheckedIds(new Set(xor([...uncheckedIds], [draft.id])))}
            />
          </CardSegment>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  introduction: { flex: 1 },
});
