import { acceptChanges, type Action } from '../actions/action';

export type NotificationKind = 'shiftReminder' | 'overdueInvoice' | 'pensionDeadline';

export const setNotificationPref: Action<{ kind: NotificationKind; isEnabled: boolean }> = (data, input) =>
  acceptChanges({ prefs: { ...data.prefs, [input.kind]: input.isEnabled } });
