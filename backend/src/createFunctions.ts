import { FUNCTIONS_REGION, signInRequestSchema, signInVerificationSchema, type BackendApi } from '@locumfolio/domain';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { deleteAccount, deletionStatusRequestSchema, isAccountDeleted } from './accounts/deleteAccount';
import type { BackendContext, Mailer, ObjectStore, RateLimits } from './context';
import { runDailyMaintenance } from './maintenance/runDailyMaintenance';
import { downloadReceipt, receiptDownloadSchema, receiptUploadSchema, uploadReceipt } from './receipts/receiptFiles';
import { getCallerIp, parseRequest, requireUserId } from './requests';
import { DEFAULT_RATE_LIMITS } from './signIn/rateLimits';
import { requestSignInCode, verifySignInCode } from './signIn/signInCodes';

interface FunctionsOptions {
  app: App;
  mailer: Mailer;
  objectStore: ObjectStore;
  getSignInSecret: () => string;
  /** The Secret Manager secrets that `mailer` and `getSignInSecret` read. */
  secrets?: CallableOptions['secrets'];
  rateLimits?: Partial<RateLimits>;
  getNow?: () => number;
}

type Callables = { [Name in keyof BackendApi]: CallableFunction<unknown, Promise<BackendApi[Name]['response']>> };

/** `maxInstances` caps what a flood of requests can cost. */
const RUNTIME_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 10, memory: '512MiB' } as const;

export function createFunctions({ app, secrets = [], rateLimits, getNow = Date.now, ...services }: FunctionsOptions) {
  const context: BackendContext = {
    ...services,
    auth: getAuth(app),
    firestore: getFirestore(app),
    rateLimits: { ...DEFAULT_RATE_LIMITS, ...rateLimits },
    getNow,
  };

  const callables: Callables = {
    requestSignInCode: onCall({ ...RUNTIME_OPTIONS, secrets }, async request => {
      const { email } = parseRequest(signInRequestSchema, request);
      await requestSignInCode(context, email, getCallerIp(request));
    }),
    verifySignInCode: onCall({ ...RUNTIME_OPTIONS, secrets }, async request => {
      const credentials = parseRequest(signInVerificationSchema, request);
      return { customToken: await verifySignInCode(context, credentials, getCallerIp(request)) };
    }),
    deleteAccount: onCall({ ...RUNTIME_OPTIONS, timeoutSeconds: 540 }, async request => {
      await deleteAccount(context, requireUserId(request));
    }),
    // It requires no sign-in, because a deleted user cannot get an ID token.
    getDeletionStatus: onCall(RUNTIME_OPTIONS, async request => {
      const { userId } = parseRequest(deletionStatusRequestSchema, request);
      return { isDeleted: await isAccountDeleted(context, userId) };
    }),
    uploadReceipt: onCall(RUNTIME_OPTIONS, async request => {
      await uploadReceipt(context, requireUserId(request), parseRequest(receiptUploadSchema, request));
    }),
    downloadReceipt: onCall(RUNTIME_OPTIONS, async request => {
      const { receiptPath } = parseRequest(receiptDownloadSchema, request);
      return { jpegBase64: await downloadReceipt(context, requireUserId(request), receiptPath) };
    }),
  };

  const dailyMaintenance = onSchedule(
    { ...RUNTIME_OPTIONS, secrets, schedule: '0 9 * * *', timeZone: 'Europe/London', timeoutSeconds: 1800 },
    () => runDailyMaintenance(context),
  );

  return { ...callables, dailyMaintenance };
}
