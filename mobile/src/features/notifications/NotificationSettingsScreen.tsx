import { setNotificationPref, SHIFT_REMINDER_TIME, type NotificationKind } from '@locumfolio/domain';
import { useServices } from '../../services/ServicesContext';
import { useDispatch, useRecords } from '../../store';
import { Notice, Page, RowGroup, SwitchRow } from '../../ui';
import { PermissionNotice } from './PermissionNotice';
import { UpcomingNotifications } from './UpcomingNotifications';

function PrefSwitch({ kind, label, hint }: { kind: NotificationKind; label: string; hint: string }) {
  const dispatch = useDispatch();
  const value = useRecords(data => data.prefs[kind]);
  return (
    <SwitchRow
      label={label}
      hint={hint}
      value={value}
      onChange={isEnabled => dispatch(setNotificationPref, { kind, isEnabled })}
    />
  );
}

export function NotificationSettingsScreen() {
  const { notifications } = useServices();
  const isPensionEnabled = useRecords(data => data.profile.pensionEnabled);
  const email = useRecords(data => data.profile.email);

  return (
    <Page title="Notifications">
      {notifications && <PermissionNotice notifications={notifications} />}
      <RowGroup>
        <PrefSwitch
          kind="shiftReminder"
          label="Shift reminders"
          hint={`At ${SHIFT_REMINDER_TIME} the evening before each shift`}
        />
        <PrefSwitch
          kind="overdueInvoice"
          label="Overdue invoices"
          hint="Once, the day after the due date, on your phone and by e-mail"
        />
        {isPensionEnabled && (
          <PrefSwitch kind="pensionDeadline" label="Pension deadlines" hint="Ahead of Form B and the 10-week limit" />
        )}
      </RowGroup>
      {notifications ? (
        <UpcomingNotifications />
      ) : (
        <Notice
          title="Reminders appear on your phone"
          message={`These choices sync to the Locumfolio phone app. This browser shows no notifications, but overdue notices are still e-mailed to ${email} while they’re on.`}
        />
      )}
    </Page>
  );
}
