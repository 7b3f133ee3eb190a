import type { ChangeSet } from '@locumfolio/domain';
import { createTestPractice, createTestProfile, createTestShift } from '@locumfolio/domain/testing';
import type { Page } from '@playwright/test';
import { createAccount, expect, expectAccessible, getButton, signIn, test, waitForServiceWorker } from './support';

const OFFLINE_MESSAGE = 'Offline – changes will sync';
const PROPAGATION_LIMIT_MS = 15_000;

const TWO_PRACTICES: ChangeSet = {
  profile: createTestProfile({ nextInvoiceNumber: 42 }),
  practices: [createTestPractice(), createTestPractice({ id: 'practice-2', name: 'Tarnwick Medical' })],
  shifts: [createTestShift(), createTestShift({ practiceId: 'practice-2', date: '2027-01-05' })],
};

async function previewInvoice(page: Page, practiceName: RegExp) {
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await getButton(page, 'New invoice').click();
  await getButton(page, practiceName).click();
  await getButton(page, 'Preview invoice').click();
}

async function addPractice(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Practices' }).click();
  await getButton(page, 'Add practice').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await getButton(page, 'Save practice').click();
}

test('an edit reaches another open browser within 15 seconds', async ({ page, openAccount, openSecondBrowser }) => {
  const otherPage = await openSecondBrowser((await openAccount()).email);
  await otherPage.getByRole('tab', { name: 'Practices' }).click();
  await addPractice(page, 'Ossery Health Centre');
  await expect(getButton(otherPage, /Ossery Health Centre/)).toBeVisible({ timeout: PROPAGATION_LIMIT_MS });
});

test('signing in as another user shows nothing of the first', async ({ page, openAccount }) => {
  const firstAccount = await openAccount(TWO_PRACTICES);
  const secondAccount = await createAccount({ practices: [createTestPractice({ name: 'Ossery Health Centre' })] });
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await getButton(page, 'Sign out').click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await signIn(page, secondAccount.email);

  await page.getByRole('tab', { name: 'Practices' }).click();
  await expect(getButton(page, /Ossery Health Centre/)).toBeVisible();
  await expect(page.getByText(/Fernhollow|Tarnwick/)).toHaveCount(0);
  expect(JSON.stringify(await page.evaluate(() => indexedDB.databases()))).not.toContain(firstAccount.userId);
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  async function goOffline(page: Page) {
    await waitForServiceWorker(page);
    await page.context().setOffline(true);
    await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  }

  test('two browsers that each issue INV-0042 end with two numbers and a clear message', async ({
    page,
    openAccount,
    openSecondBrowser,
  }) => {
    const otherPage = await openSecondBrowser((await openAccount(TWO_PRACTICES)).email);
    for (const [devicePage, practiceName] of [
      [page, /Fernhollow/],
      [otherPage, /Tarnwick/],
    ] as const) {
      await goOffline(devicePage);
      await previewInvoice(devicePage, practiceName);
      await getButton(devicePage, 'Save invoice').click();
      await expect(devicePage.getByRole('heading', { name: 'INV-0042', exact: true })).toBeVisible();
      await getButton(devicePage, 'Mark sent').click();
      await expect(getButton(devicePage, 'Mark sent')).toBeHidden();
    }

    await page.context().setOffline(false);
    await page.goto('/settings/sync');
    await expect(page.getByText('Up to date')).toBeVisible();
    await otherPage.context().setOffline(false);
    await otherPage.goto('/');
    await getButton(otherPage, /Send Tarnwick Medical the corrected copy.*INV-0042 is now INV-0043/).click();
    await expect(otherPage.getByText(/Another device had already used INV-0042/)).toBeVisible();
    await expectAccessible(otherPage);

    await page.goto('/invoices');
    await expect(getButton(page, /Tarnwick Medical.*INV-0043/)).toBeVisible();
    await expect(getButton(page, /Fernhollow Surgery.*INV-0042/)).toBeVisible();
  });

  test('two tabs that save an invoice at the same moment issue different numbers', async ({ page, openAccount }) => {
    await openAccount(TWO_PRACTICES);
    await goOffline(page);
    const otherTab = await page.context().newPage();
    await otherTab.goto('/');
    await previewInvoice(page, /Fernhollow/);
    await previewInvoice(otherTab, /Tarnwick/);
    await Promise.all([page, otherTab].map(tab => getButton(tab, 'Save invoice').click()));

    for (const tab of [page, otherTab]) {
      await expect(tab.getByRole('heading', { name: /^INV-004[23]$/ })).toBeVisible();
      await getButton(tab, 'Back').click();
      await expect(getButton(tab, /INV-0042/)).toBeVisible();
      await expect(getButton(tab, /INV-0043/)).toBeVisible();
    }
  });
});
