import { createTestInvoice } from '@locumfolio/domain/testing';
import type { Locator } from '@playwright/test';
import { expect, getButton, test } from './support';

const MAX_TAB_PRESSES = 60;

/** Reaches `control` with the Tab key alone, then presses Enter. */
async function activateByKeyboard(control: Locator) {
  await control.waitFor();
  const hasFocus = () => control.evaluate(element => element === document.activeElement);
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES && !(await hasFocus()); pressCount++) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await control.page().keyboard.press('Enter');
}

test('a shift is logged, invoiced and paid by keyboard alone @wide', async ({ page, openAccount }) => {
  await openAccount();
  await activateByKeyboard(getButton(page, 'Add shift'));
  await activateByKeyboard(getButton(page, 'Save shift'));
  await activateByKeyboard(page.getByRole('tab', { name: 'Invoices' }));
  for (const name of ['New invoice', 'Preview invoice', 'Save invoice', 'Mark sent', 'Mark paid', 'Confirm payment']) {
    await activateByKeyboard(getButton(page, name));
  }
  await expect(page.getByText('£409.00 received').first()).toBeVisible();
});

test('the Tab key skips the tabs that are hidden', async ({ page, openAccount }) => {
  await openAccount();
  await page.getByRole('tab', { name: 'Finance' }).click();
  await page.getByRole('tab', { name: 'Shifts' }).click();
  await getButton(page, 'Import from calendar').focus();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeFocused();
});

test('browser Back returns to the previous tab', async ({ page, openAccount }) => {
  await openAccount();
  await page.getByRole('tab', { name: 'Shifts' }).click();
  await page.getByRole('tab', { name: 'Finance' }).click();
  await expect(page).toHaveURL(/finance/);
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Shifts' })).toHaveAttribute('aria-selected', 'true');
});

test('browser Back asks before discarding a form, and keeps its text', async ({ page, openAccount }) => {
  await openAccount();
  await getButton(page, 'Add shift').click();
  await page.getByLabel('Notes').fill('Bring smartcard');
  await page.goBack();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Notes')).toHaveValue('Bring smartcard');
  await expect(page).toHaveURL(/\/shift/);
});

test('a reload keeps the open invoice @wide', async ({ page, openAccount }) => {
  await openAccount({ invoices: [createTestInvoice(), createTestInvoice({ number: 'INV-0002' })] });
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await getButton(page, /INV-0001/).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'INV-0001', exact: true })).toBeVisible();
});

test('Escape closes only the top layer, and focus returns to its opener @wide', async ({ page, openAccount }) => {
  await openAccount();
  await activateByKeyboard(getButton(page, 'Add shift'));
  await activateByKeyboard(getButton(page, /^Repeat/));
  await page.keyboard.press('Escape');
  await expect(getButton(page, /^Repeat/)).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Add shift')).toBeFocused();
});

test('an unknown address opens Home', async ({ page, openAccount }) => {
  await openAccount();
  await page.goto('/no-such-page');
  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
});
