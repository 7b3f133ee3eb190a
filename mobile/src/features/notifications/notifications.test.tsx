import type { NotificationTarget } from '@locumfolio/domain';
import { createTestInvoice, createTestProfile, createTestShift } from '@locumfolio/domain/testing';
import { getStateFromPath } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { createSignedInLinking } from '../../navigation/linking';
import { pressButton, pressControl, renderApp } from '../../testing';
import { getTargetPath } from './getTargetPath';

type TestApp = Awaited<ReturnType<typeof renderApp>>;

const SETTINGS_PATH = '/settings/notifications';
const TOMORROWS_SHIFT = createTestShift({ id: 'shift-1', date: '2027-01-11' });

function expectScheduledPaths(app: TestApp, expectedPaths: string[]) {
  const mockReplaceSchedule = jest.mocked(app.services.notifications!.replaceSchedule);
  return waitFor(() => expect(mockReplaceSchedule.mock.lastCall?.[0].map(({ path }) => path)).toEqual(expectedPaths));
}

function returnToApp() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach(listener => listener('active')));
}

beforeEach(() => jest.clearAllMocks());

describe('the schedule', () => {
  it("holds the account's reminders and notices", async () => {
    const app = await renderApp({ records: { shifts: [TOMORROWS_SHIFT], invoices: [createTestInvoice({ id: 'a' })] } });

    await expectScheduledPaths(app, ['/shift/shift-1', '/invoice/a']);
  });

  it('drops shift reminders when they are turned off', async () => {
    const app = await renderApp({ records: { shifts: [TOMORROWS_SHIFT] }, path: SETTINGS_PATH });
    await expectScheduledPaths(app, ['/shift/shift-1']);

    await pressControl('switch', 'Shift reminders');

    await expectScheduledPaths(app, []);
  });

  it('drops the reminder of a shift that another device cancelled', async () => {
    const app = await renderApp({ records: { shifts: [TOMORROWS_SHIFT] } });
    await expectScheduledPaths(app, ['/shift/shift-1']);

    app.server.writeAsAdmin([{ kind: 'shifts', record: { ...TOMORROWS_SHIFT, cancelled: true, updatedAt: 1 } }]);
    await returnToApp();

    await expectScheduledPaths(app, []);
  });

  it.each<[NotificationTarget, string, object]>([
    [{ kind: 'shift', shiftId: 'a' }, 'ShiftEditor', { shiftId: 'a' }],
    [{ kind: 'invoice', invoiceId: 'a' }, 'InvoiceDetail', { invoiceId: 'a' }],
    [{ kind: 'formB', month: '2027-01' }, 'FormB', { month: '2027-01' }],
    [{ kind: 'newInvoice', practiceId: 'a' }, 'NewInvoice', { practiceId: 'a' }],
  ])('links %j to %s', (target, name, params) => {
    const state = getStateFromPath(getTargetPath(target), createSignedInLinking(null).config);

    expect(state?.routes.at(-1)).toMatchObject({ name, params });
  });
});

describe('the permission', () => {
  const undetermined = { notifications: { getPermission: async () => 'undetermined' as const } };

  it('is not requested while there is nothing to notify about', async () => {
    const app = await renderApp({ services: undetermined });
    await expectScheduledPaths(app, []);

    expect(app.services.notifications?.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested only once for an upcoming shift', async () => {
    const app = await renderApp({ records: { shifts: [TOMORROWS_SHIFT] }, services: undetermined });
    await expectScheduledPaths(app, ['/shift/shift-1']);
    await returnToApp();

    expect(app.services.notifications?.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('can be granted from the settings screen', async () => {
    await renderApp({ path: SETTINGS_PATH, services: undetermined });
    await pressButton('Allow notifications');

    expect(screen.queryByRole('button', { name: 'Allow notifications' })).toBeNull();
  });

  it("links to the phone's settings once denied", async () => {
    await renderApp({ path: SETTINGS_PATH, services: { notifications: { getPermission: async () => 'blocked' } } });
    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it("is read again on return from the phone's settings", async () => {
    const getPermission = jest.fn().mockResolvedValue('blocked');
    await renderApp({ path: SETTINGS_PATH, services: { notifications: { getPermission } } });
    await screen.findByText('Notifications are turned off');

    getPermission.mockResolvedValue('granted');
    await returnToApp();

    expect(screen.queryByText('Notifications are turned off')).toBeNull();
  });
});

describe('the settings screen', () => {
  it('saves a toggle', async () => {
    const app = await renderApp({ path: SETTINGS_PATH });
    await pressControl('switch', 'Overdue invoices');

    expect(app.getData().prefs).toMatchObject({ overdueInvoice: false, shiftReminder: true });
  });

  it.each([
    { pensionEnabled: true, expectedCount: 3 },
    { pensionEnabled: false, expectedCount: 2 },
  ])('has $expectedCount toggles when pensionEnabled is $pensionEnabled', async ({ pensionEnabled, expectedCount }) => {
    await renderApp({ path: SETTINGS_PATH, records: { profile: createTestProfile({ pensionEnabled }) } });

    expect(screen.getAllByRole('switch')).toHaveLength(expectedCount);
  });

  it('shows when the next reminder is due', async () => {
    await renderApp({ path: SETTINGS_PATH, records: { shifts: [TOMORROWS_SHIFT] } });

    expect(screen.getByText('Sun 10 Jan at 19:00')).toBeOnTheScreen();
  });

  it('says where reminders appear when the platform has no notifications', async () => {
    await renderApp({ path: SETTINGS_PATH, services: { notifications: null } });

    expect(screen.getByText('Reminders appear on your phone')).toBeOnTheScreen();
  });
});
