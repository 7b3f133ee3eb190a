import { createTestInvoice, createTestShift } from '@locumfolio/domain/testing';
import { downloadFile, expect, readPdfText, test, waitForServiceWorker } from './support';

const INVOICE = createTestInvoice();

test.use({ serviceWorkers: 'allow' });

test.describe('with no network after one visit', () => {
  test.beforeEach(async ({ page, context, openAccount }) => {
    await openAccount({ shifts: [createTestShift()], invoices: [INVOICE] });
    await waitForServiceWorker(page);
    await context.setOffline(true);
  });

  test('an edit survives a reload, and syncs on reconnecting', async ({ page, context }) => {
    await page.goto('/settings/bank');
    await page.getByLabel('Sort code').fill('65 43 21');
    await page.getByRole('button', { name: 'Save bank details' }).click();
    await expect(page.getByText('Bank details saved')).toBeVisible();

    await page.goto('/settings');
    await expect(page.getByText('65-43-21 · account ending 5678')).toBeVisible();
    await expect(page.getByText('Offline – changes will sync').first()).toBeVisible();

    const pushResponse = page.waitForResponse(/documents:commit/);
    await context.setOffline(false);
    expect((await pushResponse).ok()).toBe(true);
  });

  test('the first PDF is created without a reload', async ({ page }) => {
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Exports/ }).click();

    const { bytes } = await downloadFile(page.getByRole('button', { name: /Summary PDF/ }));

    expect(readPdfText(bytes)).toContain('Earned £400.00');
  });

  test('an invoice opens from its URL with its preview', async ({ page }) => {
    await page.goto(`/invoice/${INVOICE.id}`);

    await expect(page.getByRole('img', { name: /INV-0001.*1 page/ }).locator('canvas')).toBeVisible();
  });
});

test('the manifest makes the app installable', async ({ page, context }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  const devTools = await context.newCDPSession(page);

  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');

  // Playwright's contexts are incognito, where Chromium installs nothing.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('a new version is offered, and takes over when it is accepted', async ({ page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  await page.getByLabel('E-mail address').waitFor();

  // The browser treats a worker from another URL as a new version.
  await page.evaluate(() => navigator.serviceWorker.register('/sw.js?version=2'));
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Update' }).click()]);

  expect(await page.evaluate(() => navigator.serviceWorker.controller?.scriptURL)).toContain('version=2');
});
