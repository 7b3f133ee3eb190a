import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { applyEmulatorEnvironment } from '@locumfolio/dev/emulatorEnvironment';
import { createFileObjectStore } from '@locumfolio/dev/functions/createFileObjectStore';
import type { BackendApi } from '@locumfolio/domain';
import { TEST_NOW } from '@locumfolio/domain/testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import type { ScheduledEvent } from 'firebase-functions/scheduler';
import { getAccountDocuments } from '../accounts/accountDocuments';
import type { MailMessage } from '../context';
import { createFunctions } from '../createFunctions';

export const EMAIL = 'amara@example.com';
export const JPEG_BASE64 = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]).toString('base64');

interface Caller {
  userId?: string;
  forwardedFor?: string;
}

export type TestBackend = ReturnType<typeof createTestBackend>;

/** Runs the functions' handlers in this process, against an empty emulator project, with a clock that tests move. */
export function createTestBackend() {
  applyEmulatorEnvironment();
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  const objectDirectory = mkdtempSync(join(tmpdir(), 'locumfolio-objects-'));
  const objectStore = createFileObjectStore(objectDirectory);
  const clock = { now: TEST_NOW };
  const sentMessages: MailMessage[] = [];
  const rejectedAddresses = new Set<string>();
  const mailer = {
    async sendMessage(message: MailMessage) {
      if (rejectedAddresses.has(message.to)) throw new Error('550 Mailbox unavailable');
      sentMessages.push(message);
    },
  };
  const functions = createFunctions({
    app,
    mailer,
    objectStore,
    getSignInSecret: () => 'secret',
    getNow: () => clock.now,
  });

  function callFunction<Name extends keyof BackendApi>(name: Name, data: unknown, caller: Caller = {}) {
    const rawRequest = { header: () => caller.forwardedFor ?? '192.0.2.1' };
    const request = { data, rawRequest, auth: caller.userId && { uid: caller.userId } } as unknown as CallableRequest;
    return functions[name].run(request) as Promise<BackendApi[Name]['response']>;
  }

  async function requestCode(email = EMAIL): Promise<string> {
    await callFunction('requestSignInCode', { email });
    return sentMessages.pop()!.subject.slice(0, 6);
  }

  return {
    projectId,
    auth: getAuth(app),
    firestore,
    objectStore,
    clock,
    sentMessages,
    rejectedAddresses,
    callFunction,
    requestCode,
    getDocuments: (userId: string) => getAccountDocuments(firestore, userId),
    /** Resolves with the uid in the custom token. */
    async signIn(email = EMAIL): Promise<string> {
      const { customToken } = await callFunction('verifySignInCode', { email, code: await requestCode(email) });
      return JSON.parse(Buffer.from(customToken.split('.')[1]!, 'base64url').toString()).uid;
    },
    uploadReceipt: (userId: string, receiptPath = 'receipt.jpg') =>
      callFunction('uploadReceipt', { receiptPath, jpegBase64: JPEG_BASE64 }, { userId }),
    runDailyMaintenance: async () => functions.dailyMaintenance.run({} as ScheduledEvent),
    async dispose() {
      await firestore.terminate();
      await deleteApp(app);
      await rm(objectDirectory, { recursive: true });
    },
  };
}

/** Matches the error of a refusal whose message to the user contains `text`. */
export function matchRefusal(text: string) {
  return { details: { userMessage: expect.stringContaining(text) } };
}
