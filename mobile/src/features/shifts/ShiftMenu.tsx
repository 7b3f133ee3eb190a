import { canCancelShift, deleteShift, isShiftReadOnly, undoDeleteShift, type Shift } from '@locumfolio/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAppNavigation } from '../../navigation';
import { useDispatch } from '../../store';
import { MenuButton, useFeedback } from '../../ui';
import { CancelShiftSheet } from './CancelShiftSheet';

interface Props {
  shift: Shift;
  hasUnsavedChanges?: boolean;
  /** Called once the shift has been deleted or cancelled. */
  onDone: () => void;
}

export function ShiftMenu({ shift, hasUnsavedChanges = false, onDone }: Props) {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const [isCancelling, setIsCancelling] = useState(false);

  async function deleteWithUndo() {
    const result = await dispatch(deleteShift, { shiftId: shift.id });
    if (!result.ok) return;
    const undoDeletion = () => dispatch(undoDeleteShift, { shift: result.value });
    showToast({ message: 'Shift deleted', action: { label: 'Undo', onPress: undoDeletion } });
    onDone();
  }

  return (
    <>
      <MenuButton
        title="Shift"
        items={[
          {
            label: 'Duplicate',
            description: 'Start a new shift from this one',
            icon: Copy,
            onPress: () => navigation.replace('ShiftEditor', { duplicateOfId: shift.id }),
          },
          canCancelShift(shift) && {
            label: shift.cancelled ? 'Change cancellation fee' : 'Cancel shift',
            description: shift.cancelled ? undefined : 'Keep it in your diary, with or without a fee',
            icon: CalendarX,
            onPress: () => setIsCancelling(true),
          },
          !isShiftReadOnly(shift) && {
            label: 'Delete shift',
            icon: Trash,
            isDestructive: true,
            onPress: deleteWithUndo,
          },
        ]}
      />
      {isCancelling && (
        <CancelShiftSheet
          shift={shift}
          hasUnsavedChanges={hasUnsavedChanges}
          onCancelled={onDone}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
