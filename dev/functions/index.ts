// The entry that the Functions emulator runs. `startBackend` bundles it and sets its environment.
import { setEntitlement } from '@locumfolio/backend/src/accounts/setEntitlement';
import { createSmtpMailer } from '@locumfolio/backend/src/adapters/createSmtpMailer';
import { createFunctions } from '@locumfolio/backend/src/createFunctions';
import { parseRequest, requireUserId } from '@locumfolio/backend/src/requests';
import { FUNCTIONS_REGION, profileSchema } from '@locumfolio/domain';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { readPortOffset } from '../emulatorEnvironment';
import { DEV_HOST, getPorts } from '../ports';
import { createFileObjectStore } from './createFileObjectStore';

const app = initializeApp();

export const { requestSignInCode, verifySignInCode, deleteAccount, getDeletionStatus, uploadReceipt, downloadReceipt } =
  createFunctions({
    app,
    mailer: createSmtpMailer(() => ({
      url: `smtp://${DEV_HOST}:${getPorts(readPortOffset()).smtp}`,
      from: 'Locumfolio <hello@locumfolio.example>',
    })),
    objectStore: createFileObjectStore(process.env.LOCUMFOLIO_OBJECT_DIRECTORY ?? 'objects'),
    getSignInSecret: () => 'development-secret',
    // Every local caller has the same IP address.
    rateLimits: { codeRequestsPerIp: 100_000, verificationsPerIp: 100_000 },
  });

/** Stands in for a store's purchase notification. */
export const grantDevEntitlement = onCall({ region: FUNCTIONS_REGION }, async request => {
  const { entitlement } = parseRequest(profileSchema.pick({ entitlement: true }), request);
  await setEntitlement(getFirestore(app), requireUserId(request), entitlement);
});
