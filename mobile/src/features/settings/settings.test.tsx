import { createTestProfile } from '@locumfolio/domain/testing';
import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, typeText, waitForTabTransition } from '../../testing';
import { createSignOutConfirmation } from './createSignOutConfirmation';

const NEW_PROFILE = createTestProfile({
  name: '',
  regNumber: '',
  address: '',
  payee: '',
  sortCode: '',
  accountNumber: '',
});

describe('profile setup', () => {
  it('saves the details and opens Home without asking for bank details', async () => {
    const app = await renderApp({ records: { profile: NEW_PROFILE } });
    await typeText('Your name', 'Dr Zoë Ng');
    await typeText('Next invoice number', '42');
    await pressButton('Get started');
    await waitForTabTransition();

    expect(await screen.findByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
    expect(app.getData().profile).toMatchObject({ name: 'Dr Zoë Ng', nextInvoiceNumber: 42, mileagePence: 45 });
  });

  it('requires a name', async () => {
    await renderApp({ records: { profile: NEW_PROFILE } });
    await pressButton('Get started');

    expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
  });

  it('previews the next invoice number while it is typed', async () => {
    await renderApp({ records: { profile: NEW_PROFILE } });
    await typeText('Invoice prefix', 'ZN/');
    await typeText('Next invoice number', '42');

    expect(screen.getByText('Your next invoice will be ZN/0042.')).toBeOnTheScreen();
  });
});

describe('a profile form', () => {
  it('shows saved bank details in Settings', async () => {
    await renderApp({ path: '/settings' });
    await pressButton(/Bank details/);
    await typeText('Sort code', '65 43 21');
    await pressButton('Save bank details');

    expect(await screen.findByText('65-43-21 · account ending 5678')).toBeOnTheScreen();
  });

  it('shows an error beside a short account number', async () => {
    await renderApp({ path: '/settings/bank' });
    await typeText('Account number', '1234');
    await pressButton('Save bank details');

    expect(await screen.findByText(/Enter an 8-digit account number/)).toBeOnTheScreen();
  });

  it('keeps the input when the save fails', async () => {
    const app = await renderApp({ path: '/settings/profile' });
    app.localStore.isFailing = true;
    await typeText('Your name', 'Dr Zoë Ng');
    await pressButton('Save details');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Dr Zoë Ng');
    expect(app.getData().profile.name).toBe('Dr Amara Okafor');
  });

  it('asks before discarding an edit', async () => {
    await renderApp({ path: '/settings/profile' });
    await typeText('Your name', 'Dr Zoë Ng');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('does not revert a field that another device changed while it was open', async () => {
    const app = await renderApp({ path: '/settings/invoicing' });
    await typeText('Mileage rate', '55');
    await app.pullRecord({ kind: 'profile', record: { ...app.getData().profile, nextInvoiceNumber: 9 } });

    await pressButton('Save settings');

    expect(app.getData().profile).toMatchObject({ mileagePence: 55, nextInvoiceNumber: 9 });
  });
});

describe('signing out', () => {
  it('returns to sign-in once it is confirmed', async () => {
    await renderApp({ path: '/settings' });
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('counts the changes that have not synced', async () => {
    const app = await renderApp({ path: '/settings' });
    app.server.isReachable = false;
    await pressButton(/Your details/);
    await typeText('Your name', 'Dr Zoë Ng');
    await pressButton('Save details');
    await pressButton('Sign out');

    expect(await screen.findByText(/• 1 unsynced change/)).toBeOnTheScreen();
    expect(app.services.auth.signOut).not.toHaveBeenCalled();
  });

  it('lists waiting receipts and conflicts as losses too', () => {
    const { message } = createSignOutConfirmation({ changeCount: 0, uploadCount: 2, conflictCount: 1 });

    expect(message.match(/^•.*/gm)).toEqual(['• 2 receipts waiting to upload', '• 1 unresolved conflict']);
  });
});

describe('the privacy page', () => {
  it('opens when signed out', async () => {
    await renderApp({ isSignedIn: false, path: '/privacy' });

    expect(await screen.findByRole('heading', { name: 'Your records are yours' })).toBeOnTheScreen();
  });
});
