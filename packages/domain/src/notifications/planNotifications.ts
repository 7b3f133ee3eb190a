import { addDays, formatDate, type IsoDate } from '../core/dates';
import { formatPence } from '../core/money';
import { convertFromUkTime, convertToUkTime } from '../core/times';
import { getInvoicePracticeName, listUnpaidInvoices } from '../invoices/invoiceLists';
import { getInvoiceBalancePence } from '../invoices/invoiceStatus';
import { listPensionDeadlines, type PensionDeadlineTarget } from '../pension';
import type { AccountData } from '../records/accountData';
import { formatTimeRange, listShiftsFromDate } from '../shifts';

/** Android allows 50 pending notifications and iOS 64. Later ones are planned as earlier ones pass. */
export const MAX_PLANNED_NOTIFICATIONS = 48;
export const SHIFT_REMINDER_TIME = '19:00';
const NOTICE_TIME = '09:00';

export type NotificationTarget = PensionDeadlineTarget | { kind: 'shift'; shiftId: string };

interface PlannedNotification {
  id: string;
  /** Epoch milliseconds. */
  timestamp: number;
  title: string;
  body: string;
  /** The record that a tap opens. */
  target: NotificationTarget;
}

function planShiftReminders({ shifts, practices }: AccountData, now: number): PlannedNotification[] {
  const { date: today, time } = convertToUkTime(now);
  const firstShiftDate = addDays(today, time < SHIFT_REMINDER_TIME ? 1 : 2);
  return listShiftsFromDate(shifts, firstShiftDate)
    .filter(shift => !shift.cancelled)
    .slice(0, MAX_PLANNED_NOTIFICATIONS)
    .map(shift => ({
      id: `shift-${shift.id}`,
      timestamp: convertFromUkTime(addDays(shift.date, -1), SHIFT_REMINDER_TIME),
      title: `Tomorrow: ${practices.get(shift.practiceId)?.name ?? 'your shift'}`,
      body: `${formatDate(shift.date, 'longWeekdayDayMonth')}, ${formatTimeRange(shift)}`,
      target: { kind: 'shift', shiftId: shift.id },
    }));
}

function planOverdueNotices({ invoices, practices }: AccountData): PlannedNotification[] {
  return listUnpaidInvoices(invoices)
    .filter(invoice => invoice.status === 'sent')
    .map(invoice => {
      const balance = formatPence(getInvoiceBalancePence(invoice));
      const practiceName = getInvoicePracticeName(practices, invoice);
      return {
        id: `overdue-${invoice.id}`,
        timestamp: convertFromUkTime(addDays(invoice.dueDate, 1), NOTICE_TIME),
        title: `${invoice.number} is overdue`,
        body: `${balance} from ${practiceName} was due on ${formatDate(invoice.dueDate, 'dayMonth')}.`,
        target: { kind: 'invoice', invoiceId: invoice.id },
      };
    });
}

/** Each deadline has an early notice, and another on its last day. */
function planPensionNotices(data: AccountData, today: IsoDate): PlannedNotification[] {
  return listPensionDeadlines(data, today).flatMap(({ id, title, detail, target, reminderDate, date }) =>
    [reminderDate, date].map(noticeDate => ({
      id: `pension-${id}-${noticeDate}`,
      timestamp: convertFromUkTime(noticeDate, NOTICE_TIME),
      title,
      body: detail,
      target,
    })),
  );
}

/** Returns the notifications that should be pending at `now`, earliest first. Times are UK time on every device. */
export function planNotifications(data: AccountData, now: number): PlannedNotification[] {
  const { prefs } = data;
  return [
    ...(prefs.shiftReminder ? planShiftReminders(data, now) : []),
    ...(prefs.overdueInvoice ? planOverdueNotices(data) : []),
    ...(prefs.pensionDeadline ? planPensionNotices(data, convertToUkTime(now).date) : []),
  ]
    .filter(notification => notification.timestamp > now)
    .sort((left, right) => left.timestamp - right.timestamp)
    .slice(0, MAX_PLANNED_NOTIFICATIONS);
}
