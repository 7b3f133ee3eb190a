import { lightPalette } from '@locumfolio/theme';
import notifee, {
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { difference, Mutex } from 'es-toolkit';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications, type NotificationsResponse } from 'react-native-permissions';
import { v5 as createNameBasedUuid } from 'uuid';
import type { NotificationService, PermissionStatus, ScheduledNotification } from '../services/types';

const CHANNEL = { id: 'reminders', name: 'Reminders', importance: AndroidImportance.DEFAULT, sound: 'default' };
const FIRST_ANDROID_VERSION_WITH_PROMPT = 33;

/** notifee reports "not asked yet" and "refused for good" alike on Android, so react-native-permissions is asked. */
function convertPermission({ status }: NotificationsResponse): PermissionStatus {
  if (status === 'granted' || status === 'limited') return 'granted';
  const canPrompt = Platform.OS !== 'android' || Platform.Version >= FIRST_ANDROID_VERSION_WITH_PROMPT;
  return status === 'denied' && canPrompt ? 'undetermined' : 'blocked';
}

/** Derived from the whole content, so that comparing ids finds every changed notification. */
function getTriggerId({ id, timestamp, title, body, path }: ScheduledNotification): string {
  return createNameBasedUuid(JSON.stringify([id, timestamp, title, body, path]), createNameBasedUuid.URL);
}

async function createTrigger(notification: ScheduledNotification): Promise<void> {
  const { timestamp, title, body, path } = notification;
  // notifee rejects a timestamp that has passed since the schedule was planned.
  if (timestamp <= Date.now()) return;
  const android = {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    color: lightPalette.primary,
    pressAction: { id: 'default' },
  };
  await notifee.createTriggerNotification(
    { id: getTriggerId(notification), title, body, data: { path }, android, ios: { sound: 'default' } },
    { type: TriggerType.TIMESTAMP, timestamp },
  );
}

async function reconcileTriggers(notifications: readonly ScheduledNotification[]): Promise<void> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  // Cancelled first, because Android refuses more than 50 pending triggers.
  const staleIds = difference(pendingIds, notifications.map(getTriggerId));
  if (staleIds.length > 0) await notifee.cancelTriggerNotifications(staleIds);

  const newNotifications = notifications.filter(notification => !pendingIds.includes(getTriggerId(notification)));
  if (newNotifications.length > 0) await notifee.createChannel(CHANNEL);
  for (const notification of newNotifications) await createTrigger(notification);
}

/** Call while the entry module loads: Android starts JavaScript without the UI to deliver background events. */
export function createNotificationService(): NotificationService {
  const scheduleMutex = new Mutex();
  const listeners = new Set<(path: string) => void>();
  const openedIds = new Set<string | undefined>();
  let unopenedNotification: Notification | undefined;

  /** The tap that launches the app arrives both as an event and as the initial notification, and opens once. */
  function claimPath(notification: Notification | undefined): string | null {
    const path = notification?.data?.path;
    if (typeof path !== 'string' || openedIds.has(notification?.id)) return null;
    openedIds.add(notification?.id);
    return path;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type !== EventType.PRESS) return;
    if (listeners.size === 0) {
      unopenedNotification = detail.notification;
      return;
    }
    const path = claimPath(detail.notification);
    if (path) for (const listener of listeners) listener(path);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return {
    getPermission: async () => convertPermission(await checkNotifications()),

    async requestPermission() {
      const permission = convertPermission(await requestNotifications(['alert', 'sound']));
      return permission === 'undetermined' ? 'denied' : permission;
    },

    async replaceSchedule(notifications) {
      await scheduleMutex.acquire();
      try {
        await reconcileTriggers(notifications);
      } finally {
        scheduleMutex.release();
      }
    },

    async getLaunchPath() {
      const initialNotification = await notifee.getInitialNotification();
      return claimPath(unopenedNotification) ?? claimPath(initialNotification?.notification);
    },

    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
