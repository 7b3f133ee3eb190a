import { readPortOffset } from '@locumfolio/dev/emulatorEnvironment';
import { readSignInCode } from '@locumfolio/dev/mail/inboxClient';
import { createTestPractice } from '@locumfolio/domain/testing';
import type { Page } from '@playwright/test';
import { getAccountDocuments } from '@locumfolio/backend/src/accounts/accountDocuments';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createAccount, createUniqueEmail, expect, expectAccessible, signIn, test } from './support';

async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByLabel('E-mail address').fill(email);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
  return readSignInCode(email, readPortOffset());
}

function listLocalDatabases(page: Page, userId: string): Promise<unknown[]> {
  return page.evaluate(async id => (await indexedDB.databases()).filter(({ name }) => name?.includes(id)), userId);
}

test('a new address signs in by keyboard alone and reaches profile setup', { tag: '@wide' }, async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Sign in or sign up' })).toBeVisible();
  await expectAccessible(page);

  const code = await requestCode(page, createUniqueEmail());
  await page.keyboard.type(code.slice(0, 5));
  await expectAccessible(page);
  await page.keyboard.type(code.slice(5));

  await expect(page.getByRole('heading', { name: /^Welcome/ })).toBeVisible();
});

test('five wrong tries lock the code, and a new code signs in', async ({ page }) => {
  const email = createUniqueEmail();
  await page.goto('/');
  const wrongCode = (await requestCode(page, email)) === '000000' ? '111111' : '000000';

  for (const message of ['4 tries left', '3 tries left', '2 tries left', '1 try left', 'this code is locked']) {
    await page.getByLabel('Six-digit code').fill(wrongCode);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(page.getByLabel('Six-digit code')).toBeEmpty();
  }
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('New code sent')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await readSignInCode(email, readPortOffset()));

  await expect(page.getByRole('heading', { name: /^Welcome/ })).toBeVisible();
});

test('a request made offline is explained, and succeeds on retrying', async ({ page, context }) => {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(createUniqueEmail());
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('You’re offline');

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
});

test('the next user of a browser sees nothing of the one who signed out', async ({ page, openAccount }) => {
  const firstUser = await openAccount({ practices: [createTestPractice({ name: 'First User Surgery' })] });
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await page.getByRole('dialog', { name: 'Sign out?' }).getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();

  await signIn(page, (await createAccount()).email);
  await page.getByRole('tab', { name: 'Practices' }).click();

  await expect(page.getByRole('button', { name: /Fernhollow Surgery/ })).toBeVisible();
  await expect(page.getByText('First User Surgery')).toHaveCount(0);
  expect(await listLocalDatabases(page, firstUser.userId)).toEqual([]);
});

test('a second browser with an unsynced edit cannot bring a deleted account back', async ({
  page,
  openAccount,
  openSecondBrowser,
}) => {
  const { email, userId } = await openAccount();
  const otherPage = await openSecondBrowser(email);
  await otherPage.goto('/settings/bank');
  await otherPage.getByLabel('Sort code').fill('65 43 21');
  await otherPage.context().setOffline(true);
  await otherPage.getByRole('button', { name: 'Save bank details' }).click();
  await expect(otherPage.getByText('Bank details saved')).toBeVisible();
  expect(await listLocalDatabases(otherPage, userId)).toHaveLength(1);

  await page.goto('/settings/delete-account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await otherPage.context().setOffline(false);

  await expect(otherPage.getByLabel('E-mail address')).toBeVisible();
  expect(await listLocalDatabases(otherPage, userId)).toEqual([]);
  expect((await getAccountDocuments(getFirestore(), userId).profile.get()).exists).toBe(false);
});

test('a browser that was closed while its account was deleted erases its copy when it next opens', async ({
  page,
  openAccount,
}) => {
  const { userId } = await openAccount();
  expect(await listLocalDatabases(page, userId)).toHaveLength(1);
  await page.goto('about:blank');
  await getAccountDocuments(getFirestore(), userId).head.update({ deletedAt: Date.now() });
  await getAuth().deleteUser(userId);

  await page.goto('/');

  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect.poll(() => listLocalDatabases(page, userId)).toEqual([]);
});
