import { formatCount, formatPence, listPaymentsOnVoidInvoices } from '@locumfolio/domain';
import { partition } from 'es-toolkit';
import Banknote from 'lucide-react-native/icons/banknote';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Send from 'lucide-react-native/icons/send';
import { useMemo } from 'react';
import { useAppNavigation, useRecordNavigation } from '../../navigation';
import { useAccountData, useAccountState } from '../../store';
import type { ToDoItem } from '../home/ToDoItem';
import { describeConflict } from './describeConflict';

/** Lists what merges and refused pushes have left for the user to do. */
export function useSyncToDoItems(): ToDoItem[] {
  const data = useAccountData();
  const conflicts = useAccountState(state => state.conflicts);
  const flaggedCount = useAccountState(state => state.flaggedIds.size);
  const navigation = useAppNavigation();
  const { openInvoice } = useRecordNavigation();

  return useMemo(() => {
    const syncItem = { icon: CloudAlert, tone: 'warning', onPress: () => navigation.navigate('Sync') } as const;
    const items: ToDoItem[] = listPaymentsOnVoidInvoices(data.invoices).map(({ invoice, payment }) => ({
      key: `payment/${payment.id}`,
      icon: Banknote,
      tone: 'danger',
      title: `Move or remove a ${formatPence(payment.amountPence)} payment`,
      detail: `It’s on ${invoice.number}, which is void`,
      onPress: () => openInvoice(invoice.id),
    }));

    const descriptions = conflicts.map(conflict => ({ ...describeConflict(data, conflict), key: conflict.id }));
    const [tasks, notices] = partition(descriptions, ({ task }) => task !== undefined);
    for (const { key, task = '', title } of tasks) {
      items.push({ ...syncItem, key, icon: Send, tone: 'danger', title: task, detail: title });
    }
    if (notices[0]) {
      const title = `${formatCount(notices.length, 'change')} to review`;
      items.push({ ...syncItem, key: 'conflicts', title, detail: notices[0].title });
    }
    if (flaggedCount > 0) {
      const title = `${formatCount(flaggedCount, 'change')} not synced`;
      items.push({ ...syncItem, key: 'flagged', title, detail: 'Saved on this device only' });
    }
    return items;
  }, [conflicts, data, flaggedCount, navigation, openInvoice]);
}
