import { convertToUkTime } from '@locumfolio/domain';
import { createWorkHistory } from './createWorkHistory';
import { DEMO_EMAIL } from './samples';
import { hasAccount, writeAccount } from './writeAccount';

export const DEMO_SIZE = { monthCount: 14, practiceCount: 6, shiftsPerMonth: 16, expensesPerMonth: 6 };

/** Creates the Pro demo account in the emulators, unless it exists. */
export async function seedDemoAccount(email = DEMO_EMAIL): Promise<void> {
  if (await hasAccount(email)) return;
  await writeAccount(email, initialRecords =>
    createWorkHistory(initialRecords, convertToUkTime(Date.now()).date, DEMO_SIZE),
  );
}
