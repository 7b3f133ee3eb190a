// One test per acceptance check. Check 9 needs a device calendar, so it is in CalendarImportScreen.test.tsx.
import { addDays } from '@locumfolio/domain';
import { createTestExpense, createTestInvoice, createTestProfile, createTestShift } from '@locumfolio/domain/testing';
import type { Page } from '@playwright/test';
import {
  chooseFile,
  clickButton,
  createUniqueEmail,
  downloadFile,
  expect,
  getButton,
  readPdfText,
  signIn,
  test,
} from './support';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

async function fillFields(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values))
    await page.getByRole('textbox', { name, exact: true }).fill(value);
}

function getShiftRows(page: Page, status: string) {
  return page.getByRole('button', { name: new RegExp(`Fernhollow Surgery.*${status}`) });
}

async function createInvoice(page: Page) {
  await openTab(page, 'Invoices');
  await clickButton(page, 'New invoice');
  await clickButton(page, 'Preview invoice');
  await clickButton(page, 'Save invoice');
  await expect(page.getByRole('heading', { name: 'INV-0042', exact: true })).toBeVisible();
}

function createRecordsForInvoice42() {
  return {
    profile: createTestProfile({ nextInvoiceNumber: 42 }),
    shifts: [createTestShift(), createTestShift({ date: '2027-01-05' })],
  };
}

async function importStatement(page: Page, csvText: string) {
  await clickButton(page, 'Import statement');
  await chooseFile(getButton(page, 'Choose file'), {
    name: 'statement.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csvText),
  });
  await clickButton(page, 'Continue');
}

async function setUpNewAccount(page: Page, email: string) {
  await signIn(page, email);
  await fillFields(page, {
    'Your name': 'Dr Sam Reid',
    'Billing address': '2 Oak Way, York',
    'Next invoice number': '42',
  });
  await clickButton(page, 'Get started');
  await clickButton(page, /^Add a practice/);
  await fillFields(page, {
    Name: 'Fernhollow Surgery',
    Address: '1 Fern Lane, Otley',
    'Hourly rate': '100',
    'One-way distance': '10',
  });
  await clickButton(page, 'Save practice');
}

test('acceptance 1: an hourly shift pays £400.00 with £9.00 mileage @wide', async ({ page }) => {
  await setUpNewAccount(page, createUniqueEmail());
  await clickButton(page, 'Add shift');
  await fillFields(page, { 'Start time': '09:00', 'End time': '13:30', Break: '30' });
  await expect(page.getByRole('switch', { name: 'Mileage', exact: true })).toBeChecked();
  await expect(page.getByText('Pay £400.00 · Mileage £9.00')).toBeVisible();
  await clickButton(page, 'Save shift');
  await expect(page.getByRole('button', { name: /^Earned £409\.00/ })).toBeVisible();
});

test('acceptance 2: an overnight shift pays £640.00', async ({ page, openAccount }) => {
  await openAccount();
  await clickButton(page, 'Add shift');
  await fillFields(page, { 'Start time': '22:00', 'End time': '06:00', Break: '0', Rate: '80' });
  await expect(page.getByText(/^Pay £640\.00/)).toBeVisible();
});

test('acceptance 3: a zero-length shift cannot be saved', async ({ page, openAccount }) => {
  await openAccount();
  await clickButton(page, 'Add shift');
  await fillFields(page, { 'Start time': '09:00', 'End time': '09:00' });
  await clickButton(page, 'Save shift');
  await expect(page.getByText('The end time must be different from the start time').first()).toBeVisible();
  await clickButton(page, 'Close');
  await clickButton(page, 'Discard');
  await openTab(page, 'Shifts');
  await expect(page.getByText('No shifts yet')).toBeVisible();
});

test('acceptance 4: an invoice takes INV-0042 and moves the counter to 43 @wide', async ({ page, openAccount }) => {
  await openAccount(createRecordsForInvoice42());
  await createInvoice(page);
  await page.goto('/shifts');
  await expect(getShiftRows(page, 'Invoiced')).toHaveCount(2);
  await page.goto('/settings/invoicing');
  await expect(page.getByLabel('Next invoice number')).toHaveValue('43');
});

test('acceptance 5: voiding returns the shifts to logged and keeps INV-0042 listed @wide', async ({
  page,
  openAccount,
}) => {
  await openAccount(createRecordsForInvoice42());
  await createInvoice(page);
  await clickButton(page, 'More');
  await clickButton(page, /^Void(?! and)/);
  await clickButton(page, 'Void invoice');
  await expect(page.getByRole('status').getByText(/void/i)).toBeVisible();
  await page.goto('/invoices');
  await expect(page.getByRole('button', { name: /INV-0042.*Void/ })).toBeVisible();
  await openTab(page, 'Shifts');
  await expect(getShiftRows(page, 'Logged')).toHaveCount(2);
});

test('acceptance 6: marking £500 paid moves it from Outstanding to Paid @wide', async ({ page, openAccount }) => {
  await openAccount({
    invoices: [
      createTestInvoice({ totalPence: 50_000 }),
      createTestInvoice({ number: 'INV-0002', totalPence: 12_000 }),
    ],
  });
  await expect(page.getByRole('button', { name: /^Outstanding £620\.00/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Paid £0\.00/ })).toBeVisible();
  await openTab(page, 'Invoices');
  await clickButton(page, /INV-0001/);
  await clickButton(page, 'Mark paid');
  await clickButton(page, 'Confirm payment');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Outstanding £120\.00/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Paid £500\.00/ })).toBeVisible();
});

test('acceptance 7: importing a statement again imports nothing and reports the duplicates', async ({
  page,
  openAccount,
}) => {
  const csvText =
    'Date,Description,Amount\n05/01/2027,CAR PARK,-4.80\n05/01/2027,CAR PARK,-4.80\n06/01/2027,INDEMNITY,-215.20\n';
  await openAccount();
  await openTab(page, 'Finance');
  await importStatement(page, csvText);
  await clickButton(page, /^Import 3 expenses/);
  await expect(page.getByRole('heading', { name: '3 expenses imported' })).toBeVisible();
  await clickButton(page, 'Done');
  await importStatement(page, csvText);
  await expect(page.getByRole('heading', { name: '0 expenses imported' })).toBeVisible();
  await expect(page.getByText('3 duplicates').first()).toBeVisible();
});

test('acceptance 8: an expense added offline reaches another browser within a minute', async ({
  page,
  openAccount,
  openSecondBrowser,
}) => {
  const { email } = await openAccount();
  const otherPage = await openSecondBrowser(email);
  await openTab(otherPage, 'Finance');
  await page.context().setOffline(true);
  await openTab(page, 'Finance');
  await clickButton(page, 'Add expense');
  await fillFields(page, { Amount: '12.50', Description: 'Otoscope bulbs' });
  await clickButton(page, 'Save expense');
  await expect(page.getByText('Offline – changes will sync')).toBeVisible();
  await page.context().setOffline(false);
  await expect(otherPage.getByRole('button', { name: /Otoscope bulbs.*£12\.50/ })).toBeVisible({ timeout: 60_000 });
});

test('acceptance 10: the 11th free shift opens the paywall and saves after a purchase @wide', async ({
  page,
  openAccount,
}) => {
  const shifts = Array.from({ length: 10 }, (_, index) => createTestShift({ date: addDays('2027-01-15', index) }));
  await openAccount({ profile: createTestProfile({ entitlement: 'free' }), shifts });
  await clickButton(page, 'Add shift');
  await fillFields(page, { Rate: '125' });
  await clickButton(page, 'Save shift');
  await expect(page.getByRole('heading', { name: 'Locumfolio Pro' })).toBeVisible();
  await clickButton(page, 'Upgrade to Pro');
  await expect(page.getByRole('button', { name: /^Earned £4,500\.00/ })).toBeVisible();
});

test('acceptance 11: Kept shows −£200.00 in red', async ({ page, openAccount }) => {
  await openAccount({
    shifts: [createTestShift({ ratePence: 25_000, payPence: 100_000 })],
    expenses: [createTestExpense({ amountPence: 120_000 })],
  });
  await openTab(page, 'Finance');
  await expect(page.getByRole('group', { name: 'Kept −£200.00' }).getByText('−£200.00')).toHaveCSS(
    'color',
    'rgb(252, 165, 165)',
  );
});

test('a new user goes from sign-in to a paid invoice, and finds it in a second browser', async ({
  page,
  openSecondBrowser,
}) => {
  const email = createUniqueEmail();
  await setUpNewAccount(page, email);
  for (const date of ['2027-01-04', '2027-01-05']) {
    await clickButton(page, 'Add shift');
    await page.getByLabel('Date', { exact: true }).fill(date);
    await clickButton(page, 'Save shift');
  }
  await clickButton(page, /^Add your bank details/);
  await fillFields(page, { 'Payee name': 'S Reid', 'Sort code': '12 34 56', 'Account number': '12345678' });
  await clickButton(page, 'Save bank details');
  await createInvoice(page);

  const pdf = await downloadFile(page.getByRole('button', { name: 'Download' }));
  expect(readPdfText(pdf.bytes)).toContain('Total due £818.00');
  await clickButton(page, 'Mark sent');
  await clickButton(page, 'Mark paid');
  await clickButton(page, 'Confirm payment');

  const otherPage = await openSecondBrowser(email);
  await expect(otherPage.getByRole('button', { name: /^Paid £818\.00/ })).toBeVisible();
});
