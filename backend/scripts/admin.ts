// Operator commands. They act on the project named by GCLOUD_PROJECT, with Application Default Credentials.
import { emailInput, profileSchema } from '@locumfolio/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { finishRestore } from '../src/accounts/finishRestore';
import { setEntitlement } from '../src/accounts/setEntitlement';

const USAGE = `Usage: GCLOUD_PROJECT=PROJECT_ID npm run admin -w @locumfolio/backend -- COMMAND
  set-entitlement EMAIL pro|free
  finish-restore`;

const commandSchema = z.union([
  z.tuple([z.literal('set-entitlement'), emailInput, profileSchema.shape.entitlement]),
  z.tuple([z.literal('finish-restore')]),
]);

async function runCommand(): Promise<string> {
  const projectId = process.env.GCLOUD_PROJECT;
  const command = commandSchema.safeParse(process.argv.slice(2)).data;
  if (!projectId || !command) throw new Error(USAGE);
  initializeApp({ projectId });

  if (command[0] === 'finish-restore') {
    const { accountCount, deletedCount } = await finishRestore(getAuth(), getFirestore());
    return `Renewed the epoch of ${accountCount} accounts, and marked ${deletedCount} as deleted again.`;
  }
  const [, email, entitlement] = command;
  const { uid } = await getAuth().getUserByEmail(email);
  await setEntitlement(getFirestore(), uid, entitlement);
  return `The entitlement of ${email} is now ${entitlement}.`;
}

runCommand().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
