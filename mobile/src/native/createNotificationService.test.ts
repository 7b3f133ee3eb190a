import notifee, { EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import type { NotificationService, ScheduledNotification } from '../services/types';
import { createNotificationService } from './createNotificationService';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const mockNotifee = jest.mocked(notifee);
const TAPPED_NOTIFICATION = { id: 'tapped', data: { path: '/invoice/1' } };
let pendingNotifications: Notification[];
let service: NotificationService;

function createNotification(title: string, timestamp = Date.UTC(2100, 0)): ScheduledNotification {
  return { id: 'shift-1', timestamp, title, body: '09:00–13:00', path: '/shift/1' };
}

function listPendingTitles() {
  return pendingNotifications.map(notification => notification.title);
}

function emitEvent(handlerName: 'onForegroundEvent' | 'onBackgroundEvent', type = EventType.PRESS) {
  return mockNotifee[handlerName].mock.lastCall?.[0]({ type, detail: { notification: TAPPED_NOTIFICATION } });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  pendingNotifications = [];
  mockNotifee.getInitialNotification.mockResolvedValue(null);
  mockNotifee.getTriggerNotificationIds.mockImplementation(async () => pendingNotifications.map(({ id }) => id!));
  mockNotifee.createTriggerNotification.mockImplementation(async notification => {
    pendingNotifications.push(notification);
    return notification.id!;
  });
  mockNotifee.cancelTriggerNotifications.mockImplementation(async ids => {
    pendingNotifications = pendingNotifications.filter(({ id }) => !ids?.includes(id!));
  });
  service = createNotificationService();
});

describe('permission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'blocked'],
  ] as const)('reports a check of %s as %s', async (status, expectedStatus) => {
    jest.mocked(checkNotifications).mockResolvedValue({ status, settings: {} });

    expect(await service.getPermission()).toBe(expectedStatus);
  });

  it.each(['granted', 'denied', 'blocked'] as const)('reports a request that ends as %s', async status => {
    jest.mocked(requestNotifications).mockResolvedValue({ status, settings: {} });

    expect(await service.requestPermission()).toBe(status);
  });

  it('reports a denial as blocked on Android 12, which has no prompt', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);
    jest.mocked(checkNotifications).mockResolvedValue({ status: 'denied', settings: {} });

    expect(await service.getPermission()).toBe(Platform.OS === 'android' ? 'blocked' : 'undetermined');
  });
});

describe('replaceSchedule', () => {
  it('schedules an inexact trigger that carries the path', async () => {
    await service.replaceSchedule([createNotification('Fernhollow')]);

    expect(mockNotifee.createTriggerNotification.mock.lastCall).toEqual([
      expect.objectContaining({ title: 'Fernhollow', data: { path: '/shift/1' } }),
      { type: 0, timestamp: Date.UTC(2100, 0) },
    ]);
  });

  it('leaves an unchanged notification alone', async () => {
    await service.replaceSchedule([createNotification('Fernhollow')]);
    await service.replaceSchedule([createNotification('Fernhollow')]);

    expect(mockNotifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  it('replaces a notification whose text changed', async () => {
    await service.replaceSchedule([createNotification('Fernhollow')]);
    await service.replaceSchedule([createNotification('Tarnwick')]);

    expect(listPendingTitles()).toEqual(['Tarnwick']);
  });

  it('ends with the later of two simultaneous schedules', async () => {
    await Promise.all([service.replaceSchedule([createNotification('Fernhollow')]), service.replaceSchedule([])]);

    expect(listPendingTitles()).toEqual([]);
  });

  it('skips a notification whose time has passed', async () => {
    await service.replaceSchedule([createNotification('Past', 0), createNotification('Future')]);

    expect(listPendingTitles()).toEqual(['Future']);
  });

  it('completes the schedule on the call after a failure', async () => {
    mockNotifee.createTriggerNotification.mockRejectedValueOnce(new Error('database is locked'));

    await expect(service.replaceSchedule([createNotification('Fernhollow')])).rejects.toThrow('database is locked');
    await service.replaceSchedule([createNotification('Fernhollow')]);
    expect(listPendingTitles()).toEqual(['Fernhollow']);
  });
});

describe('taps', () => {
  const listener = jest.fn();

  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)('reports a tap from %s', async handlerName => {
    service.onOpen(listener);
    await emitEvent(handlerName);

    expect(listener.mock.calls).toEqual([['/invoice/1']]);
  });

  it('ignores a dismissal', async () => {
    service.onOpen(listener);
    await emitEvent('onForegroundEvent', EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  it('has no launch path after an ordinary start', async () => {
    expect(await service.getLaunchPath()).toBeNull();
  });

  it('keeps a tap that arrives before navigation is ready', async () => {
    await emitEvent('onBackgroundEvent');

    expect(await service.getLaunchPath()).toBe('/invoice/1');
  });

  it('opens a launch tap once, although its event arrives too', async () => {
    const pressAction = { id: 'default' };
    mockNotifee.getInitialNotification.mockResolvedValue({ notification: TAPPED_NOTIFICATION, pressAction });
    service.onOpen(listener);

    expect(await service.getLaunchPath()).toBe('/invoice/1');
    await emitEvent('onForegroundEvent');
    expect(listener).not.toHaveBeenCalled();
  });
});
