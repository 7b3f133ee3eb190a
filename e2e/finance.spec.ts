import path from 'node:path';
import { createTestExpense, createTestShift } from '@locumfolio/domain/testing';
import type { Page } from '@playwright/test';
import { chooseFile, expect, expectAccessible, test } from './support';

const FIXTURES_DIRECTORY = path.join(__dirname, '../packages/formats/src/statements/fixtures');

async function openFinance(page: Page) {
  await page.getByRole('tab', { name: 'Finance' }).click();
}

/** Drops a plain PNG of the given size on the page, as a file dragged from the desktop. */
async function dropImage(page: Page, size: { width: number; height: number }) {
  const dataTransfer = await page.evaluateHandle(async ({ width, height }) => {
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d');
    const transfer = new DataTransfer();
    transfer.items.add(new File([await canvas.convertToBlob()], 'receipt.png', { type: 'image/png' }));
    return transfer;
  }, size);
  await page.getByRole('button', { name: 'Choose photo' }).dispatchEvent('drop', { dataTransfer });
}

test('a chart bar can be selected with the keyboard', { tag: '@wide' }, async ({ page, openAccount }) => {
  await openAccount({ shifts: [createTestShift({ date: '2026-12-15' })], expenses: [createTestExpense()] });
  await openFinance(page);
  await page.getByRole('radio', { name: 'Tax year' }).click();

  await page.getByRole('radio', { name: /^December 2026: earned £400.00/ }).press('Space');

  await expect(page.getByText('Earned £400.00')).toBeVisible();
  await expectAccessible(page);
});

test('a receipt dropped offline reaches another device at 1600 px', async ({
  page,
  openAccount,
  openSecondBrowser,
}) => {
  const { email } = await openAccount();
  await openFinance(page);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Add expense' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('85');
  await page.getByRole('textbox', { name: 'Description' }).fill('Otoscope');
  await dropImage(page, { width: 2400, height: 3200 });
  await expect(page.getByRole('button', { name: 'View receipt' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save expense' }).click();
  await expect(page.getByRole('button', { name: /Otoscope/ })).toBeVisible();

  const upload = page.waitForResponse(response => response.url().endsWith('/uploadReceipt') && response.ok());
  await page.context().setOffline(false);
  await upload;

  const otherPage = await openSecondBrowser(email);
  await openFinance(otherPage);
  await otherPage.getByRole('button', { name: /Otoscope/ }).click();
  await otherPage.getByRole('button', { name: 'View receipt' }).click();
  await expect(otherPage.getByRole('img', { name: 'Photo of the receipt' })).toHaveJSProperty('naturalHeight', 1600);
});

test('a card statement is imported with its categories', async ({ page, openAccount }) => {
  await openAccount();
  await openFinance(page);
  await page.getByRole('button', { name: 'Import statement' }).click();
  await chooseFile(
    page.getByRole('button', { name: 'Choose file' }),
    path.join(FIXTURES_DIRECTORY, 'natwest-credit-card.csv'),
  );
  await expect(page.getByRole('button', { name: 'Spending is, Positive' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: /^Category of TARNWICK/ }).click();
  await page.getByRole('radio', { name: 'Indemnity' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import 6 expenses · £1,375.98' }).click();
  await expect(page.getByText('A balance or total')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('radio', { name: 'Tax year' }).click();
  await expect(page.getByRole('group', { name: 'Spent £1,375.98' })).toBeVisible();
  await expect(page.getByRole('button', { name: /TARNWICK INDEMNITY.*Indemnity · Imported/ })).toBeVisible();
});
