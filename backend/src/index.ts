// The production entry. The Firebase CLI deploys each export as a function.
import { initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';
import { defineSecret } from 'firebase-functions/params';
import { createCloudObjectStore } from './adapters/createCloudObjectStore';
import { createSmtpMailer } from './adapters/createSmtpMailer';
import { createFunctions } from './createFunctions';

const signInSecret = defineSecret('SIGN_IN_SECRET');
const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineSecret('MAIL_FROM');
const app = initializeApp();

export const {
  requestSignInCode,
  verifySignInCode,
  deleteAccount,
  getDeletionStatus,
  uploadReceipt,
  downloadReceipt,
  dailyMaintenance,
} = createFunctions({
  app,
  mailer: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
  objectStore: createCloudObjectStore(getStorage(app)),
  getSignInSecret: () => signInSecret.value(),
  secrets: [signInSecret, smtpUrl, mailFrom],
});
