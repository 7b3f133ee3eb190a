import { createTestInvoice, createTestProfile, createTestShift } from '@locumfolio/domain/testing';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';

const FREE_PROFILE = createTestProfile({ entitlement: 'free' });

/** One shift a day from 11 January, so that none overlaps the one that `saveNewShift` adds. */
function createJanuaryShifts(count: number) {
  return Array.from({ length: count }, (_, index) => createTestShift({ date: `2027-01-${index + 11}` }));
}

async function saveNewShift(page: Page): Promise<void> {
  await page.goto('/shift?date=2027-01-05');
  await page.getByLabel('Notes').fill('Duty doctor');
  await page.getByRole('button', { name: 'Save shift' }).click();
}

async function purchaseWithOutcome(page: Page, outcome: string): Promise<void> {
  await page.getByRole('radio', { name: outcome }).click();
  await page.getByRole('button', { name: 'Upgrade to Pro' }).click();
}

test('the paywall explains each purchase that does not end in Pro', { tag: '@wide' }, async ({ page, openAccount }) => {
  await openAccount({ profile: FREE_PROFILE });
  await page.goto('/pro');

  await purchaseWithOutcome(page, 'cancelled');
  await expect(page.getByText('Purchase cancelled')).toBeVisible();
  await purchaseWithOutcome(page, 'failed');
  await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
  await purchaseWithOutcome(page, 'free');
  await expect(page.getByText('Pro isn’t active yet')).toBeVisible();
  await expectAccessible(page);
});

test('a cancelled purchase returns to the shift with its input intact', async ({ page, openAccount }) => {
  await openAccount({ profile: FREE_PROFILE, shifts: createJanuaryShifts(10) });
  await saveNewShift(page);

  await purchaseWithOutcome(page, 'cancelled');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await expect(page.getByText('The free plan covers 10 shifts a month')).toBeVisible();
  await expect(page.getByLabel('Notes')).toHaveValue('Duty doctor');
});

test('when Pro lapses, every record stays and only new ones are limited', async ({ page, openAccount }) => {
  const invoices = [1, 2, 3, 4].map(number => createTestInvoice({ number: `INV-000${number}` }));
  await openAccount({ shifts: createJanuaryShifts(12), invoices });
  await page.goto('/pro');

  await page.getByRole('button', { name: 'End Pro' }).click();
  await expect(page.getByRole('button', { name: 'Upgrade to Pro' })).toBeVisible();

  await page.goto('/settings');
  await expect(page.getByText('12 of 10')).toBeVisible();
  await page.goto('/invoices');
  await expect(page.getByRole('button', { name: /INV-000\d/ })).toHaveCount(4);
  await saveNewShift(page);
  await expect(page.getByRole('heading', { name: 'That’s more than 10 shifts in one month' })).toBeVisible();
});
