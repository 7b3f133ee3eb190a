import { createTestShift, TEST_PRACTICE_ID } from '@locumfolio/domain/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { pressButton, renderApp } from '../../testing';

// The library's mock renders a sheet in place. These tests need its real portal, but not its native scroll view.
jest.mock('@gorhom/bottom-sheet', () => ({
  // Metro bundles this source. The CommonJS build that Jest would pick has worklets that capture all of react-native.
  ...jest.requireActual('@gorhom/bottom-sheet/src'),
  BottomSheetScrollView: require('react-native').ScrollView,
}));

// The library passes dependency arrays to Reanimated's hooks, which warn about each one on iOS and Android.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/** A new backdrop updates its state on the next animation frame, which would otherwise fall outside `act`. */
function waitForBackdrop() {
  return waitFor(() =>
    expect(screen.getByLabelText('Dismiss', { includeHiddenElements: true })).toHaveProp('pointerEvents', 'none'),
  );
}

async function openNationSheet() {
  const onOpen = jest.fn(() => () => {});
  await renderApp({ path: '/settings/pension', services: { notifications: { onOpen } } });
  await pressButton(/^Nation/);
  await screen.findByRole('radio', { name: 'Wales' });
  return { tapNotification: (path: string) => act(async () => onOpen.mock.lastCall[0](path)) };
}

function waitForSheetRemoval() {
  return waitFor(() => expect(screen.queryByRole('radio', { name: 'Wales' })).not.toBeOnTheScreen());
}

it('hides the screen beneath from screen readers', async () => {
  await openNationSheet();
  expect(screen.queryByRole('button', { name: 'Save settings' })).not.toBeOnTheScreen();
  await waitForBackdrop();
});

it('is removed when it closes before its opening animation has started', async () => {
  await openNationSheet();
  await waitForBackdrop();
  await pressButton('Close');
  await waitForSheetRemoval();
  expect(screen.getByRole('button', { name: 'Save settings' })).toBeOnTheScreen();
});

it('closes when a notification opens another screen', async () => {
  const { tapNotification } = await openNationSheet();
  await waitForBackdrop();
  await tapNotification('/privacy');
  await waitForSheetRemoval();
  expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
});

it('removes a toast that would cover it', async () => {
  await renderApp({ path: `/practice/${TEST_PRACTICE_ID}` });
  await pressButton('More');
  await waitForBackdrop();
  await pressButton(/^Archive/);
  await screen.findByText('Practice archived');
  await pressButton('More');
  expect(screen.queryByText('Practice archived')).not.toBeOnTheScreen();
  await waitForBackdrop();
});

it('opens a confirmation after the menu that requested it', async () => {
  await renderApp({ path: `/practice/${TEST_PRACTICE_ID}`, records: { shifts: [createTestShift()] } });
  await pressButton('More');
  await waitForBackdrop();
  await pressButton('Delete practice');
  expect(await screen.findByRole('button', { name: 'Archive practice' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete practice' })).not.toBeOnTheScreen();
  await waitForBackdrop();
});
