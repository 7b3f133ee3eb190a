import { randomUUID } from 'node:crypto';
import { applyEmulatorEnvironment, readPortOffset } from '@locumfolio/dev/emulatorEnvironment';
import { readSignInCode } from '@locumfolio/dev/mail/inboxClient';
import { writeAccount } from '@locumfolio/dev/seed/writeAccount';
import type { ChangeSet } from '@locumfolio/domain';
import { createTestAccount } from '@locumfolio/domain/testing';
import type { Page } from '@playwright/test';

export interface Account {
  userId: string;
  email: string;
}

export function createUniqueEmail(): string {
  return `locum-${randomUUID().slice(0, 8)}@example.com`;
}

/** Stores a new account on the emulators, with the defaults of `createTestAccount`: a Pro profile and one practice. */
export async function createAccount(records: ChangeSet = {}): Promise<Account> {
  applyEmulatorEnvironment();
  const email = createUniqueEmail();
  const userId = await writeAccount(email, () => createTestAccount(records));
  return { userId, email };
}

/** Signs in as a user does, with the e-mailed code, and waits for Home or, for a new address, profile setup. */
export async function signIn(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(email, readPortOffset()));
  await page.getByRole('heading', { name: /^Good (morning|afternoon|evening)|^Welcome/ }).waitFor();
}
