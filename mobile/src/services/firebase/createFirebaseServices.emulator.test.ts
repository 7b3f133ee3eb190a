import { randomUUID } from 'node:crypto';
import { connectEmulators, DEV_FIREBASE_OPTIONS } from '@locumfolio/dev/connectEmulators';
import { readPortOffset } from '@locumfolio/dev/emulatorEnvironment';
import { readSignInCode } from '@locumfolio/dev/mail/inboxClient';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import type { Session } from '../types';
import { createFirebaseClients, type FirebaseClients } from './createFirebaseClients';
import { createFirebaseServices } from './createFirebaseServices';

const portOffset = readPortOffset();
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);

let clients: FirebaseClients;
let services: ReturnType<typeof createFirebaseServices>;
let email: string;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
  clients = createFirebaseClients({
    options: DEV_FIREBASE_OPTIONS,
    authPersistence: inMemoryPersistence,
    appName: email,
  });
  connectEmulators(clients, { portOffset });
  services = createFirebaseServices(clients);
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await deleteApp(clients.app);
});

async function signIn() {
  await services.auth.requestSignInCode(email);
  await services.auth.verifySignInCode(email, await readSignInCode(email, portOffset));
}

const readSession = () => new Promise<Session | null>(resolve => services.auth.onSessionChange(resolve));

it('signs in with the code that arrives over SMTP', async () => {
  await signIn();
  expect(await readSession()).toEqual({ userId: expect.any(String), email });
});

it('ends the session on sign-out', async () => {
  await signIn();
  await services.auth.signOut();
  expect(await readSession()).toBeNull();
});

it('reports a refusal in the server’s words', async () => {
  await expect(services.auth.verifySignInCode(email, '012345')).rejects.toMatchObject({
    failure: 'refused',
    message: 'This code has expired or has been used. Ask for a new one.',
  });
});

it('reports a network failure as unreachable', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await expect(services.auth.requestSignInCode(email)).rejects.toMatchObject({ failure: 'unreachable' });
});

it('times out a sign-in request after 15 seconds', async () => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  const handleError = jest.fn();
  services.auth.requestSignInCode(email).catch(handleError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ failure: 'timeout' }));
});

it('downloads the receipt that it uploaded', async () => {
  await signIn();
  await services.receiptApi.uploadReceipt('receipt.jpg', JPEG_BYTES);
  expect(await services.receiptApi.downloadReceipt('receipt.jpg')).toEqual(JPEG_BYTES);
});

it('downloads a missing receipt as null', async () => {
  await signIn();
  expect(await services.receiptApi.downloadReceipt('receipt.jpg')).toBeNull();
});

it('is refused after account deletion, although its ID token is unexpired', async () => {
  await signIn();
  await services.auth.deleteAccount();
  await expect(services.receiptApi.uploadReceipt('receipt.jpg', JPEG_BYTES)).rejects.toMatchObject({
    failure: 'refused',
  });
});
