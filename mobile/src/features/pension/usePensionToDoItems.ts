import { listPensionDeadlines, type PensionDeadlineTarget } from '@locumfolio/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import { useMemo } from 'react';
import { useAppNavigation, useRecordNavigation } from '../../navigation';
import { useAccountData, useToday } from '../../store';
import type { ToDoItem } from '../home/ToDoItem';

export function usePensionToDoItems(): ToDoItem[] {
  const data = useAccountData();
  const today = useToday();
  const navigation = useAppNavigation();
  const { openInvoice } = useRecordNavigation();
  const deadlines = useMemo(() => listPensionDeadlines(data, today), [data, today]);

  function openTarget(target: PensionDeadlineTarget) {
    if (target.kind === 'formB') navigation.navigate('FormB', { month: target.month });
    else if (target.kind === 'invoice') openInvoice(target.invoiceId);
    else navigation.navigate('NewInvoice', { practiceId: target.practiceId });
  }

  return deadlines
    .filter(deadline => deadline.needsAttention)
    .map(({ id, title, detail, date, target }) => ({
      key: id,
      icon: Landmark,
      tone: date < today ? 'danger' : 'warning',
      title,
      detail,
      onPress: () => openTarget(target),
    }));
}
