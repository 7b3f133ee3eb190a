import { planNotifications, type AccountData } from '@locumfolio/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import type { ScheduledNotification } from '../../services/types';
import { useAccount, useAccountData, useToday } from '../../store';
import { getTargetPath } from './getTargetPath';

/** Lets a saved form close before the work, and before any permission prompt. Also merges a burst of edits. */
const RECONCILE_DELAY_MS = 600;
const PERMISSION_REQUESTED_KEY = 'hasRequestedNotificationPermission';

function createSchedule(data: AccountData, now: number): ScheduledNotification[] {
  return planNotifications(data, now).map(({ target, ...content }) => ({ ...content, path: getTargetPath(target) }));
}

/** Keeps the phone's pending notifications equal to the plan, after each edit, sync, new day and return to the app. */
export function useNotificationSchedule(): void {
  const { notifications, clock } = useServices();
  const { engine } = useAccount();
  const data = useAccountData();
  const today = useToday();

  useEffect(() => {
    if (!notifications) return;
    let isCurrent = true;

    /** Asks once per device, when there is first something to notify about. Settings can ask again. */
    const requestPermissionOnce = async () => {
      if (engine.getSnapshot().deviceValues[PERMISSION_REQUESTED_KEY]) return;
      if ((await notifications.getPermission()) !== 'undetermined' || !isCurrent) return;
      await engine.setDeviceValue(PERMISSION_REQUESTED_KEY, true);
      await notifications.requestPermission();
    };

    const reconcileSchedule = async () => {
      const schedule = createSchedule(data, clock.now());
      // iOS can refuse to schedule until the permission is granted, so the request comes first.
      if (schedule.length > 0) await requestPermissionOnce();
      if (isCurrent) await notifications.replaceSchedule(schedule);
    };

    // The next edit, or the next return to the app, repeats a failed attempt.
    const startReconciling = () =>
      void reconcileSchedule().catch(error => console.warn('Scheduling notifications failed', error));

    const timer = setTimeout(startReconciling, RECONCILE_DELAY_MS);
    // Timers stop in the background, and the permission may have changed by the time the user returns.
    const subscription = AppState.addEventListener('change', startReconciling);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, data, engine, notifications, today]);
}
