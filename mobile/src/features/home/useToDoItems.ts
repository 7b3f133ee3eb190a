import {
  countDaysOverdue,
  formatCount,
  formatPence,
  getInvoiceBalancePence,
  getInvoicePracticeName,
  getReadyToInvoice,
  listDraftShifts,
  listOverdueInvoices,
  listUnsentInvoices,
  sumInvoiceBalancesPence,
  type AccountData,
  type Invoice,
  type IsoDate,
} from '@locumfolio/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Send from 'lucide-react-native/icons/send';
import { useAppNavigation, useRecordNavigation } from '../../navigation';
import { useAccountData, useToday } from '../../store';
import { usePensionToDoItems } from '../pension/usePensionToDoItems';
import { useSyncToDoItems } from '../sync/useSyncToDoItems';
import type { ToDoItem } from './ToDoItem';

/** Beyond this many, invoices of one kind share a single row. */
const MAX_INVOICE_ROWS = 3;

type Navigation = ReturnType<typeof useRecordNavigation> & Pick<ReturnType<typeof useAppNavigation>, 'navigate'>;

function describeInvoice(data: AccountData, invoice: Invoice): string {
  return `${getInvoicePracticeName(data.practices, invoice)} · ${formatPence(getInvoiceBalancePence(invoice))}`;
}

function describeInvoices(invoices: readonly Invoice[]): string {
  return `${formatPence(sumInvoiceBalancesPence(invoices))} in total`;
}

function listOverdueItems(data: AccountData, today: IsoDate, { navigate, openInvoice }: Navigation): ToDoItem[] {
  const invoices = listOverdueInvoices(data.invoices, today);
  const appearance = { icon: ClockAlert, tone: 'danger' } as const;
  if (invoices.length > MAX_INVOICE_ROWS) {
    return [
      {
        ...appearance,
        key: 'overdue',
        title: `${invoices.length} invoices are overdue`,
        detail: describeInvoices(invoices),
        onPress: () => navigate('Debts'),
      },
    ];
  }
  return invoices.map(invoice => ({
    ...appearance,
    key: invoice.id,
    title: `${invoice.number} is ${formatCount(countDaysOverdue(invoice, today), 'day')} overdue`,
    detail: describeInvoice(data, invoice),
    onPress: () => openInvoice(invoice.id),
  }));
}

function listUnsentItems(data: AccountData, { openTab, openInvoice }: Navigation): ToDoItem[] {
  const invoices = listUnsentInvoices(data.invoices);
  const appearance = { icon: Send, tone: 'info' } as const;
  if (invoices.length > MAX_INVOICE_ROWS) {
    return [
      {
        ...appearance,
        key: 'unsent',
        title: `${invoices.length} invoices to send`,
        detail: describeInvoices(invoices),
        onPress: () => openTab({ screen: 'Invoices', params: { filter: 'draft' } }),
      },
    ];
  }
  return invoices.map(invoice => ({
    ...appearance,
    key: invoice.id,
    title: `Send ${invoice.number}`,
    detail: describeInvoice(data, invoice),
    onPress: () => openInvoice(invoice.id),
  }));
}

function listWorkItems(data: AccountData, today: IsoDate, { navigate }: Navigation): ToDoItem[] {
  const { groups, shiftCount, totalPence } = getReadyToInvoice(data, today);
  const draftCount = listDraftShifts(data.shifts).length;
  const items: ToDoItem[] = [];
  if (shiftCount > 0) {
    items.push({
      key: 'ready',
      icon: FilePlus,
      tone: 'primary',
      title: `${formatPence(totalPence)} ready to invoice`,
      detail: `${formatCount(shiftCount, 'shift')} at ${formatCount(groups.length, 'practice')}`,
      onPress: () => navigate('InvoiceAll'),
    });
  }
  if (draftCount > 0) {
    items.push({
      key: 'drafts',
      icon: CalendarClock,
      tone: 'neutral',
      title: `${formatCount(draftCount, 'draft shift')} to confirm`,
      detail: 'Drafts don’t count towards your totals',
      onPress: () => navigate('DraftShifts'),
    });
  }
  return items;
}

/** Lists what needs the user's attention, most urgent kind first. */
export function useToDoItems(): ToDoItem[] {
  const data = useAccountData();
  const today = useToday();
  const navigation = { ...useAppNavigation(), ...useRecordNavigation() };
  return [
    ...useSyncToDoItems(),
    ...listOverdueItems(data, today, navigation),
    ...listUnsentItems(data, navigation),
    ...listWorkItems(data, today, navigation),
    ...usePensionToDoItems(),
  ];
}
