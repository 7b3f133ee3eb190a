import { createTestShift, TEST_USER_ID } from '@locumfolio/domain/testing';
import { createMemoryLocalStore } from '@locumfolio/sync/testing';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import * as financeTotals from '../../packages/domain/src/finance/totals';
import { BackendError } from './services/BackendError';
import { pressButton, pressControl, renderApp, typeText, waitForTabTransition } from './testing';

describe('navigation', () => {
  it.each(['Shifts', 'Practices', 'Invoices', 'Finance'])('opens the %s tab', async name => {
    await renderApp();
    await pressControl('tab', name);
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  it('keeps the view of a tab while another tab is open', async () => {
    await renderApp({ path: '/shifts?view=calendar', records: { shifts: [createTestShift()] } });
    await pressControl('tab', 'Practices');
    await pressControl('tab', 'Shifts');
    expect(await screen.findByRole('radio', { name: 'Calendar' })).toBeChecked();
  });

  it('opens the screen of the notification that launched the app', async () => {
    await renderApp({ services: { notifications: { getLaunchPath: async () => '/settings' } } });
    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('returns to the tabs from a deep link', async () => {
    await renderApp({ path: '/settings' });
    await pressButton('Back');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('keeps an open form when a notification opens the same screen for another record', async () => {
    const shift = createTestShift();
    const onOpen = jest.fn(() => () => {});
    await renderApp({ path: '/shift', records: { shifts: [shift] }, services: { notifications: { onOpen } } });
    await typeText('Notes', 'Room 4');
    await act(async () => onOpen.mock.lastCall[0](`/shift/${shift.id}`));
    await screen.findByRole('heading', { name: 'Edit shift' });
    await pressButton('Close');
    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Room 4');
  });

  it('does not reopen the launch link at the next sign-in', async () => {
    const app = await renderApp({ path: '/settings' });
    const { id, email } = app.getData().profile;
    await act(async () => app.setSession(null));
    await act(async () => app.setSession({ userId: id, email }));
    await waitForTabTransition();
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('loads a lazy screen', async () => {
    await renderApp({ path: '/exports' });
    expect(await screen.findByRole('heading', { name: /Export/ })).toBeOnTheScreen();
  });
});

describe('screen readers', () => {
  it('announces a field error', async () => {
    await renderApp({ path: '/edit-practice' });
    await pressButton('Save practice');
    const error = await screen.findByRole('alert');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(error.props.children);
  });
});

describe('session', () => {
  it('keeps the local records when the auth session is lost', async () => {
    const app = await renderApp({ records: { shifts: [createTestShift()] } });
    await act(async () => app.setSession(null));
    expect((await app.localStore.readAll()).shifts).toHaveLength(1);
  });

  describe('when the session has ended because the account was deleted', () => {
    async function endSession({ isServerReachable }: { isServerReachable: boolean }) {
      const app = await renderApp({ records: { shifts: [createTestShift()] } });
      await app.services.receiptFiles.writeReceipt(TEST_USER_ID, 'receipt.jpg', new Uint8Array(1));
      if (!isServerReachable) {
        jest.mocked(app.services.auth.isAccountDeleted).mockRejectedValueOnce(new BackendError('unreachable', ''));
      }
      app.server.deleteAccount();
      await act(async () => app.setSession(null));
      return app;
    }

    it('erases the local records and receipts', async () => {
      const app = await endSession({ isServerReachable: true });
      expect((await app.localStore.readAll()).shifts).toEqual([]);
      expect(await app.services.receiptFiles.readReceipt(TEST_USER_ID, 'receipt.jpg')).toBeNull();
    });

    it('keeps the local records while the server cannot confirm it', async () => {
      const app = await endSession({ isServerReachable: false });
      expect((await app.localStore.readAll()).shifts).toHaveLength(1);
    });

    it('asks the server again on reconnecting', async () => {
      const app = await endSession({ isServerReachable: false });
      await act(async () => app.reconnect());
      expect((await app.localStore.readAll()).shifts).toEqual([]);
    });
  });
});

describe('recovery', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('opens the account on a retry after the local store failed to open', async () => {
    const openLocalStore = jest
      .fn()
      .mockRejectedValueOnce(new Error('Disk full'))
      .mockResolvedValue(createMemoryLocalStore());
    await renderApp({ services: { openLocalStore } });
    await pressButton('Try again');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('keeps the records through a rendering error', async () => {
    await renderApp({ records: { shifts: [createTestShift()] } });
    const calculateSpy = jest.spyOn(financeTotals, 'calculateFinanceTotals').mockImplementation(() => {
      throw new Error('Rendering failed');
    });
    await pressControl('tab', 'Finance');
    calculateSpy.mockRestore();
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: /^Earned £400\.00/ })).toBeOnTheScreen();
  });
});
