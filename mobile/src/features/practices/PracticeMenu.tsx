import {
  archivePractice,
  deletePractice,
  isPracticeInUse,
  restorePractice,
  undoDeletePractice,
  type Practice,
} from '@locumfolio/domain';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useAccountData, useDispatch } from '../../store';
import { MenuButton, useFeedback } from '../../ui';

export function PracticeMenu({ practice, onDeleted }: { practice: Practice; onDeleted?: () => void }) {
  const data = useAccountData();
  const dispatch = useDispatch();
  const { showToast, requestConfirmation } = useFeedback();
  const input = { practiceId: practice.id };

  async function handleRestore() {
    const result = await dispatch(restorePractice, input);
    if (result.ok) showToast({ message: 'Practice restored' });
  }

  async function handleArchive() {
    const result = await dispatch(archivePractice, input);
    if (result.ok) showToast({ message: 'Practice archived', action: { label: 'Undo', onPress: handleRestore } });
  }

  async function offerArchiving() {
    const isConfirmed = await requestConfirmation({
      title: 'This practice can’t be deleted',
      message: `${practice.name} has shifts or invoices. Archive it to keep those records and stop it being offered for new shifts.`,
      confirmLabel: 'Archive practice',
    });
    if (isConfirmed) await handleArchive();
  }

  async function deleteWithUndo() {
    const result = await dispatch(deletePractice, input);
    if (!result.ok) return;
    const undoDeletion = () => dispatch(undoDeletePractice, { practice: result.value });
    showToast({ message: 'Practice deleted', action: { label: 'Undo', onPress: undoDeletion } });
    onDeleted?.();
  }

  const isInUse = isPracticeInUse(data, practice.id);
  return (
    <MenuButton
      title={practice.name}
      items={[
        practice.archived
          ? {
              label: 'Restore',
              description: 'Offer it for new shifts again',
              icon: ArchiveRestore,
              onPress: handleRestore,
            }
          : {
              label: 'Archive',
              description: 'Keep its records, and hide it from new shifts',
              icon: Archive,
              onPress: handleArchive,
            },
        !(isInUse && practice.archived) && {
          label: 'Delete practice',
          icon: Trash,
          isDestructive: true,
          onPress: isInUse ? offerArchiving : deleteWithUndo,
        },
      ]}
    />
  );
}
