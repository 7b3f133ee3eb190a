import { createTestShift } from '@locumfolio/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackendError } from '../../services/BackendError';
import { pressButton, renderApp, typeText } from '../../testing';
import type { ServiceOverrides } from '../../testing/createTestServices';

const EMAIL = 'amara@example.com';
const TIMEOUT = new BackendError('timeout', 'This is taking too long.');
const OFFLINE_SERVICES: ServiceOverrides = {
  connectivity: {
    onChange(listener) {
      listener(false);
      return () => {};
    },
  },
};

const rejectWith = (error: BackendError) => jest.fn().mockRejectedValue(error);
const renderSignIn = (services?: ServiceOverrides) => renderApp({ isSignedIn: false, services });

async function requestCode(services?: ServiceOverrides, email = EMAIL) {
  const app = await renderSignIn(services);
  await typeText('E-mail address', email);
  await pressButton('Send me a code');
  return app;
}

describe('the e-mail step', () => {
  it('requests a code for the trimmed, lower-case address', async () => {
    const app = await requestCode({}, ' Amara@Example.com ');
    expect(app.services.auth.requestSignInCode).toHaveBeenCalledWith(EMAIL);
  });

  it('explains an invalid address', async () => {
    await requestCode({}, 'amara');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter an e-mail address, like name@example.com');
  });

  it('shows the reason for a refusal and keeps the address', async () => {
    await requestCode({ auth: { requestSignInCode: rejectWith(new BackendError('refused', 'Too many attempts.')) } });
    expect(screen.getByRole('alert')).toHaveTextContent('Too many attempts.');
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  it('continues when Try again succeeds after a timeout', async () => {
    await requestCode({ auth: { requestSignInCode: jest.fn().mockRejectedValueOnce(TIMEOUT) } });
    await pressButton('Try again');
    expect(screen.getByRole('heading', { name: 'Check your e-mail' })).toBeOnTheScreen();
  });

  it('shows progress while the request is pending', async () => {
    await requestCode({ auth: { requestSignInCode: () => new Promise(() => {}) } });
    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeBusy();
  });

  it('ignores the return key while the request is pending', async () => {
    const requestSignInCode = jest.fn(() => new Promise<void>(() => {}));
    await requestCode({ auth: { requestSignInCode } });
    await act(async () => void fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing'));
    expect(requestSignInCode).toHaveBeenCalledTimes(1);
  });

  it('says when the device is offline', async () => {
    await renderSignIn(OFFLINE_SERVICES);
    expect(screen.getByRole('alert')).toHaveTextContent(/Connect to the internet to sign in/);
  });

  it('links to the privacy page', async () => {
    await renderSignIn();
    await pressButton(/^Privacy/);
    expect(await screen.findByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  const enterCode = (text: string) => typeText('Six-digit code', text);
  const LOCKED_SERVICES = {
    auth: { verifySignInCode: rejectWith(new BackendError('refused', 'This code is locked.')) },
  };

  it('signs in on the sixth digit', async () => {
    await requestCode();
    await enterCode('012345');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('takes the code from pasted text', async () => {
    const app = await requestCode();
    await enterCode('012345 is your Locumfolio sign-in code');
    expect(app.services.auth.verifySignInCode).toHaveBeenCalledWith(EMAIL, '012345');
  });

  it('spends no try on an incomplete code', async () => {
    const app = await requestCode();
    await enterCode('01234');
    await pressButton('Sign in');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter the 6-digit code from the e-mail');
    expect(app.services.auth.verifySignInCode).not.toHaveBeenCalled();
  });

  it('shows the reason for a refusal and clears the code', async () => {
    await requestCode(LOCKED_SERVICES);
    await enterCode('012345');
    expect(screen.getByRole('alert')).toHaveTextContent('This code is locked.');
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('retries the same code after a timeout', async () => {
    const verifySignInCode = rejectWith(TIMEOUT);
    await requestCode({ auth: { verifySignInCode } });
    await enterCode('012345');
    await pressButton('Try again');
    expect(verifySignInCode).toHaveBeenNthCalledWith(2, EMAIL, '012345');
  });

  it('sends a new code at once after a refusal', async () => {
    const app = await requestCode(LOCKED_SERVICES);
    await enterCode('012345');
    await pressButton('Send a new code');
    expect(app.services.auth.requestSignInCode).toHaveBeenCalledTimes(2);
  });

  it('disables resending at first', async () => {
    await requestCode();
    expect(screen.getByRole('button', { name: 'New code in 30 s' })).toBeDisabled();
  });

  it('enables resending once the clock has moved 30 seconds', async () => {
    let now = 0;
    await requestCode({ clock: { now: () => now } });
    now = 30_000;
    expect(await screen.findByRole('button', { name: 'Send a new code' }, { timeout: 20_000 })).toBeEnabled();
  });

  it('returns to the address as it was entered', async () => {
    await requestCode();
    await pressButton('Change address');
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });
});

describe('account deletion', () => {
  const renderDeletion = (services?: ServiceOverrides) =>
    renderApp({ path: '/settings/delete-account', records: { shifts: [createTestShift()] }, services });

  async function confirmDeletion(confirmation: string) {
    await typeText('Type DELETE to confirm', confirmation);
    await pressButton('Delete my account');
  }

  it('counts what will be erased', async () => {
    await renderDeletion();
    expect(await screen.findByText('1 shift')).toBeOnTheScreen();
  });

  it('offers the export', async () => {
    await renderDeletion();
    await pressButton(/Export everything first/);
    expect(await screen.findByRole('heading', { name: /^Export/ })).toBeOnTheScreen();
  });

  it('deletes nothing without the typed confirmation', async () => {
    const app = await renderDeletion();
    await confirmDeletion('yes');
    expect(app.services.auth.deleteAccount).not.toHaveBeenCalled();
  });

  it('erases the device and returns to sign-in', async () => {
    const app = await renderDeletion();
    await confirmDeletion('delete ');
    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
    expect((await app.localStore.readAll()).shifts ?? []).toEqual([]);
  });

  it('keeps the device’s records and offers a retry when the request fails', async () => {
    const app = await renderDeletion({ auth: { deleteAccount: rejectWith(TIMEOUT) } });
    await confirmDeletion('DELETE');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(app.getData().shifts.size).toBe(1);
  });
});
