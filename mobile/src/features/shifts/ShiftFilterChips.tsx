import {
  formatCount,
  listDraftShifts,
  listPracticesByName,
  SHIFT_STATUSES,
  type Practice,
  type ShiftStatus,
} from '@locumfolio/domain';
import { useState } from 'react';
import { useAppNavigation } from '../../navigation';
import { useRecords } from '../../store';
import { Button, Chip, ChipRow, OptionSheet } from '../../ui';
import { createPracticeOption } from '../practices/PracticePickerSheet';
import { SHIFT_STATUS_PILLS } from './shiftLabels';

const ALL_PRACTICES_OPTION = { value: undefined, label: 'All practices' };
const ANY_STATUS_OPTION = { value: undefined, label: 'Any status' };
const STATUS_OPTIONS = SHIFT_STATUSES.map(status => ({ value: status, label: SHIFT_STATUS_PILLS[status].label }));

interface Props {
  practice: Practice | undefined;
  status: ShiftStatus | undefined;
  onChange: (filter: { practiceId?: string; status?: ShiftStatus }) => void;
}

export function ShiftFilterChips({ practice, status, onChange }: Props) {
  const navigation = useAppNavigation();
  const practices = useRecords(data => listPracticesByName(data.practices));
  const draftCount = useRecords(data => listDraftShifts(data.shifts).length);
  const [openSheet, setOpenSheet] = useState<'practice' | 'status' | null>(null);
  return (
    <>
      <ChipRow>
        <Chip
          opensPicker
          label={practice?.name ?? ALL_PRACTICES_OPTION.label}
          isSelected={practice !== undefined}
          onPress={() => setOpenSheet('practice')}
        />
        <Chip
          opensPicker
          label={status ? SHIFT_STATUS_PILLS[status].label : ANY_STATUS_OPTION.label}
          isSelected={status !== undefined}
          onPress={() => setOpenSheet('status')}
        />
        {draftCount > 0 && (
          <Button
            variant="text"
            size="small"
            label={formatCount(draftCount, 'draft')}
            accessibilityLabel={`Review ${formatCount(draftCount, 'draft')}`}
            onPress={() => navigation.navigate('DraftShifts')}
          />
        )}
      </ChipRow>
      {openSheet === 'practice' && (
        <OptionSheet<string | undefined>
          title="Filter by practice"
          options={[ALL_PRACTICES_OPTION, ...practices.map(createPracticeOption)]}
          value={practice?.id}
          onChange={practiceId => onChange({ practiceId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'status' && (
        <OptionSheet<ShiftStatus | undefined>
          title="Filter by status"
          options={[ANY_STATUS_OPTION, ...STATUS_OPTIONS]}
          value={status}
          onChange={nextStatus => onChange({ status: nextStatus })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
