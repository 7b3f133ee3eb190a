import { readFile } from 'node:fs/promises';
import { createTestExpense, createTestPractice, createTestShift } from '@locumfolio/domain/testing';
import type { Download } from '@playwright/test';
import { downloadFile, expect, expectAccessible, getButton, readCsvRows, readPdfText, test } from './support';

const RECORDS = {
  practices: [createTestPractice({ practiceCode: 'B86001' })],
  shifts: [
    createTestShift({
      rateType: 'session',
      ratePence: 100_000,
      payPence: 100_000,
      claimMileage: true,
      claimTaxMileage: true,
      roundTripMiles: 40,
      mileageRatePence: 50,
      mileagePence: 2_000,
    }),
  ],
  expenses: [
    createTestExpense({ category: 'travel', travelType: 'parking', amountPence: 480 }),
    createTestExpense({ category: 'travel', travelType: 'fuel', amountPence: 6_000 }),
  ],
};

test('a pensioned invoice reaches its Form B and the tax year’s figures', async ({ page, openAccount }) => {
  await openAccount(RECORDS);

  await test.step('turn the pension on', async () => {
    await page.goto('/settings/pension');
    await page.getByRole('switch', { name: 'NHS pension' }).click();
    await page.getByLabel('Membership number').fill('12345678');
    await page.getByRole('checkbox', { name: /Fernhollow Surgery/ }).click();
    await expectAccessible(page);
    await getButton(page, 'Save settings').click();
    await expect(page.getByText('Pension settings saved')).toBeVisible();
  });

  await test.step('download the invoice with its Form A', async () => {
    await page.goto('/new-invoice');
    await getButton(page, 'Preview invoice').click();
    await getButton(page, 'Save invoice').click();
    await expect(page.getByRole('heading', { name: 'INV-0001', exact: true })).toBeVisible();

    const downloads: Download[] = [];
    page.on('download', download => downloads.push(download));
    await getButton(page, 'Download').click();
    await expect.poll(() => downloads.length).toBe(2);
    const texts = await Promise.all(
      downloads.map(async download => readPdfText(await readFile(await download.path()))),
    );
    expect(texts).toContainEqual(expect.stringContaining('Total due £1,149.42'));
    expect(texts).toContainEqual(expect.stringMatching(/Form A worksheet.*B86001.*£900\.00.*£129\.42/s));
  });

  await test.step('find Form B in To do once the invoice is paid', async () => {
    await getButton(page, 'Mark paid').click();
    await getButton(page, 'Confirm payment').click();
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Home' }).click();
    await getButton(page, /^Pension Form B due 7 Feb/).click();
    await expect(page.getByLabel('Payment reference')).toHaveValue('12345678LOCJAN27');
    await expectAccessible(page);

    const text = readPdfText((await downloadFile(getButton(page, 'Share worksheet'))).bytes);
    expect(text).toContain('Your contribution at 12.5% £112.50');
    expect(text).toContain('Amount to pay £241.92');
  });

  await test.step('submit and pay it', async () => {
    await getButton(page, 'Mark submitted').click();
    await expect(page.getByText('January isn’t over yet')).toBeVisible();
    await getButton(page, 'Mark submitted').click();
    await getButton(page, 'Mark paid').click();
    await getButton(page, 'Save payment').click();
    await expect(page.getByText('January 2027 · paid 10 Jan')).toBeVisible();
  });

  await test.step('read the tax year', async () => {
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Finance' }).click();
    await getButton(page, /^Tax 2026\/27/).click();
    const taxScreen = page.getByRole('main').filter({ hasText: 'Self Assessment' });
    await expect(taxScreen).toContainText(/Money received.*?£1,149\.42/);
    // 40 miles at 55p and £4.80 of parking; the fuel is left out.
    await expect(taxScreen).toContainText('Profit£1,122.62');
    await expect(taxScreen).toContainText('Total pension paid£241.92');
    await expectAccessible(page);

    const rows = readCsvRows((await downloadFile(getButton(page, 'Export MTD figures'))).bytes);
    expect(rows.at(-1)).toMatchObject({
      periodEndDate: '2027-04-05',
      turnover: '1149.42',
      carVanTravelExpenses: '26.80',
    });
  });
});
