import { createInitialRecords, SCHEMA_VERSION } from '@locumfolio/domain';
import { range } from 'es-toolkit';
import { createTestBackend, EMAIL, matchRefusal, type TestBackend } from '../testing/createTestBackend';
import { DEFAULT_RATE_LIMITS } from './rateLimits';
import { SIGN_IN_CODE_COLLECTION } from './signInCodes';

jest.mock('firebase-functions/logger');

let backend: TestBackend;
beforeEach(() => {
  backend = createTestBackend();
});
afterEach(() => backend.dispose());

const MINUTE_MS = 60_000;
const TOKEN_RESPONSE = { customToken: expect.any(String) };

const verifyCode = (code: string, email = EMAIL) => backend.callFunction('verifySignInCode', { email, code });
const getWrongCode = (code: string, distance = 1) => String((Number(code) + distance) % 1e6).padStart(6, '0');

async function submitIncorrectCodes(code: string, guessCount: number) {
  for (let index = 0; index < guessCount; index += 1) await verifyCode(getWrongCode(code)).catch(() => null);
}

describe('requestSignInCode', () => {
  it('e-mails a six-digit code to the trimmed, lower-case address', async () => {
    await backend.callFunction('requestSignInCode', { email: ' Amara@Example.com ' });
    expect(backend.sentMessages).toMatchObject([{ to: EMAIL, text: expect.stringMatching(/\n\d{6}\n/) }]);
  });

  it('stores neither the code nor the address', async () => {
    await backend.requestCode();
    const { docs } = await backend.firestore.collection(SIGN_IN_CODE_COLLECTION).get();
    const hmac = expect.stringMatching(/^[0-9a-f]{64}$/);
    expect(docs.map(document => [document.id, document.data()])).toEqual([
      [hmac, { codeHmac: hmac, attemptCount: 0, expiresAt: backend.clock.now + 10 * MINUTE_MS }],
    ]);
  });

  it('creates no account', async () => {
    await backend.requestCode();
    expect((await backend.auth.listUsers()).users).toEqual([]);
  });

  it.each(['amara', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 42])(
    'refuses the address %j',
    async email => {
      await expect(backend.callFunction('requestSignInCode', { email })).rejects.toMatchObject({
        code: 'invalid-argument',
      });
    },
  );

  it('tells the user when the mail server rejects the message', async () => {
    backend.rejectedAddresses.add(EMAIL);
    await expect(backend.requestCode()).rejects.toMatchObject(matchRefusal('couldn’t send an e-mail'));
  });
});

describe('verifySignInCode', () => {
  it('accepts a code just before its ten minutes end', async () => {
    const code = await backend.requestCode();
    backend.clock.now += 10 * MINUTE_MS - 1;
    await expect(verifyCode(code)).resolves.toEqual(TOKEN_RESPONSE);
  });

  it('refuses a code after ten minutes', async () => {
    const code = await backend.requestCode();
    backend.clock.now += 10 * MINUTE_MS;
    await expect(verifyCode(code)).rejects.toMatchObject(matchRefusal('expired'));
  });

  it('refuses a code that has been used', async () => {
    const code = await backend.requestCode();
    await verifyCode(code);
    await expect(verifyCode(code)).rejects.toMatchObject(matchRefusal('has been used'));
  });

  it('refuses a code that was sent to another address', async () => {
    const code = await backend.requestCode();
    await expect(verifyCode(code, 'ben@example.com')).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('says how many tries remain after a wrong code', async () => {
    const code = await backend.requestCode();
    await expect(verifyCode(getWrongCode(code))).rejects.toMatchObject(matchRefusal('4 tries left'));
  });

  it('accepts the right code on the fifth try', async () => {
    const code = await backend.requestCode();
    await submitIncorrectCodes(code, 4);
    await expect(verifyCode(code)).resolves.toEqual(TOKEN_RESPONSE);
  });

  it('refuses the right code after five wrong tries', async () => {
    const code = await backend.requestCode();
    await submitIncorrectCodes(code, 5);
    await expect(verifyCode(code)).rejects.toMatchObject(matchRefusal('locked'));
  });

  it('accepts a new code after the last one was locked', async () => {
    await submitIncorrectCodes(await backend.requestCode(), 5);
    await expect(verifyCode(await backend.requestCode())).resolves.toEqual(TOKEN_RESPONSE);
  });

  it('compares only five of 20 parallel guesses', async () => {
    const code = await backend.requestCode();
    const errors = await Promise.all(
      range(1, 21).map(distance => verifyCode(getWrongCode(code, distance)).catch(error => error)),
    );
    expect(errors.filter(error => error.message === 'The code does not match')).toHaveLength(5);
  });

  it('accepts a code once when it is sent twice in parallel', async () => {
    const code = await backend.requestCode();
    const results = await Promise.allSettled([verifyCode(code), verifyCode(code)]);
    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('accounts', () => {
  it('creates the profile, preferences and head at the first sign-in', async () => {
    const userId = await backend.signIn();
    const { profile, prefs, head } = backend.getDocuments(userId);
    const initialRecords = createInitialRecords(userId, EMAIL, backend.clock.now);
    expect((await backend.firestore.getAll(profile, prefs, head)).map(document => document.data())).toEqual([
      initialRecords.profile,
      initialRecords.prefs,
      { revision: 1, epoch: expect.any(String), schemaVersion: SCHEMA_VERSION, deletedAt: null },
    ]);
  });

  it('opens the same account, unchanged, at a later sign-in', async () => {
    await backend.getDocuments(await backend.signIn()).profile.update({ name: 'Dr Okafor' });
    const { profile } = backend.getDocuments(await backend.signIn());
    expect((await profile.get()).get('name')).toBe('Dr Okafor');
  });

  it('keeps the uid of a verified user whose documents are missing', async () => {
    const { uid } = await backend.auth.createUser({ email: EMAIL, emailVerified: true });
    await backend.signIn();
    expect((await backend.getDocuments(uid).profile.get()).get('email')).toBe(EMAIL);
  });

  it('does not open an account that claims the address unverified', async () => {
    const otherUserId = await backend.signIn('ben@example.com');
    await backend.auth.updateUser(otherUserId, { email: EMAIL, emailVerified: false });
    expect(await backend.signIn()).not.toBe(otherUserId);
  });

  it('does not adopt an auth record that was registered without a code', async () => {
    const unverifiedUser = await backend.auth.createUser({ email: EMAIL, password: 'password' });
    expect(await backend.signIn()).not.toBe(unverifiedUser.uid);
  });
});

describe('rate limits', () => {
  async function exhaustAddressLimit() {
    for (let index = 0; index < DEFAULT_RATE_LIMITS.codeRequestsPerAddress; index += 1) await backend.requestCode();
  }

  it('refuses a sixth code for one address, saying when to retry', async () => {
    await exhaustAddressLimit();
    backend.clock.now += 45 * MINUTE_MS;
    await expect(backend.requestCode()).rejects.toMatchObject(matchRefusal('Try again in 15 minutes'));
  });

  it('sends codes again in the next hour', async () => {
    await exhaustAddressLimit();
    backend.clock.now += 60 * MINUTE_MS;
    await expect(backend.requestCode()).resolves.toMatch(/\d{6}/);
  });

  it('does not count codes that led to a sign-in', async () => {
    for (let index = 0; index < DEFAULT_RATE_LIMITS.codeRequestsPerAddress; index += 1) await backend.signIn();
    await expect(backend.requestCode()).resolves.toMatch(/\d{6}/);
  });

  describe('once an IP address has used its code requests', () => {
    const requestFrom = (forwardedFor: string) =>
      backend.callFunction('requestSignInCode', { email: EMAIL }, { forwardedFor });
    beforeEach(async () => {
      for (const index of range(DEFAULT_RATE_LIMITS.codeRequestsPerIp))
        await backend.requestCode(`user${index}@example.com`);
    });

    it('refuses it whatever the caller put in X-Forwarded-For', async () => {
      await expect(requestFrom('192.0.2.99, 192.0.2.1')).rejects.toMatchObject({ code: 'resource-exhausted' });
    });

    it('still serves another IP address', async () => {
      await requestFrom('192.0.2.2');
      expect(backend.sentMessages).toHaveLength(1);
    });
  });

  it('refuses verifications from an IP address over its limit', async () => {
    await submitIncorrectCodes('000000', DEFAULT_RATE_LIMITS.verificationsPerIp);
    await expect(verifyCode(await backend.requestCode())).rejects.toMatchObject({ code: 'resource-exhausted' });
  });
});
