import { addDays, type ChangeSet } from '@locumfolio/domain';
import {
  createTestInvoice,
  createTestPayment,
  createTestPractice,
  createTestProfile,
  createTestShift,
} from '@locumfolio/domain/testing';
import { createInvoiceHtml } from '@locumfolio/formats';
import type { Page } from '@playwright/test';
import { downloadFile, expect, expectAccessible, getButton, readPdfText, test } from './support';

/** Creates INV-0001 from all of the only practice's shifts, and leaves its detail open. */
async function createInvoice(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await getButton(page, 'New invoice').click();
  await getButton(page, 'Preview invoice').click();
  await getButton(page, 'Save invoice').click();
  await expect(page.getByRole('heading', { name: 'INV-0001', exact: true })).toBeVisible();
}

/** Collects the URLs of `mailto:` links, so that no mail app opens. */
function interceptMailtoLinks(page: Page) {
  return page.evaluateHandle(() => {
    const urls: string[] = [];
    HTMLAnchorElement.prototype.click = function (this: HTMLAnchorElement) {
      if (this.protocol === 'mailto:') urls.push(this.href);
      else HTMLElement.prototype.click.call(this);
    };
    return urls;
  });
}

test('a 60-line invoice downloads with every line, on numbered pages', async ({ page, openAccount }) => {
  const shifts = Array.from({ length: 30 }, (_, index) =>
    createTestShift({ date: addDays('2026-12-01', index), claimMileage: true, mileagePence: 900 }),
  );
  await openAccount({ shifts, practices: [createTestPractice({ name: 'St Mary’s <Health> & Café' })] });
  await createInvoice(page);
  await expect(page.getByRole('img', { name: 'Invoice INV-0001, 3 pages' })).toBeVisible();

  const file = await downloadFile(getButton(page, 'Download'));
  const text = readPdfText(file.bytes);
  expect(file.name).toBe('INV-0001-St-Marys-Health-Cafe.pdf');
  expect(text).toContain('St Mary’s <Health> & Café');
  expect(text.match(/£400\.00|£9\.00/g)).toHaveLength(60);
  expect(text.match(/Page \d of \d/g)).toEqual(['Page 1 of 3', 'Page 2 of 3', 'Page 3 of 3']);
  expect(text).toContain('Total due £12,270.00');
});

test('the phone’s HTML prints on exactly the pages that it numbers', async ({ page }) => {
  const { snapshot, ...fields } = createTestInvoice();
  const lines = Array.from({ length: 60 }, (_, index) => ({
    ...snapshot.lines[0]!,
    shiftId: `shift-${index}`,
    description: 'Home visit and medication review. '.repeat((index % 5) + 1),
  }));
  await page.setContent(createInvoiceHtml({ ...fields, snapshot: { ...snapshot, lines } }));

  const pages = readPdfText(await page.pdf({ preferCSSPageSize: true }))
    .trimEnd()
    .split('\f');
  expect(pages.length).toBeGreaterThan(1);
  expect(pages).toEqual(pages.map((_, index) => expect.stringContaining(`Page ${index + 1} of ${pages.length}`)));
});

test('the selection survives adding the missing bank details', async ({ page, openAccount }) => {
  const records: ChangeSet = {
    profile: createTestProfile({ payee: '', sortCode: '', accountNumber: '' }),
    shifts: [createTestShift(), createTestShift({ date: '2027-01-05' })],
  };
  await openAccount(records);
  await page.goto('/new-invoice');
  await page.getByRole('checkbox', { name: /Tue 5 Jan/ }).click();
  await expectAccessible(page);

  await getButton(page, 'Add bank details').click();
  await page.getByRole('textbox', { name: /Payee|Name on/ }).fill('A Okafor');
  await page.getByLabel('Sort code').fill('12 34 56');
  await page.getByLabel('Account number').fill('12345678');
  await getButton(page, /^Save/).click();

  await expect(page.getByText('Some details are missing')).toBeHidden();
  await expect(page.getByRole('checkbox', { name: /Mon 4 Jan/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /Tue 5 Jan/ })).not.toBeChecked();
});

test('a paid invoice is corrected and reissued with its payment @wide', async ({ page, openAccount }) => {
  const shift = createTestShift({ status: 'paid', invoiceId: 'invoice-1' });
  const payment = createTestPayment();
  const paidFields = { status: 'paid' as const, paidDate: payment.date, payments: [payment] };
  await openAccount({
    shifts: [shift],
    invoices: [createTestInvoice({ id: 'invoice-1', shiftIds: [shift.id], ...paidFields })],
  });
  await page.goto('/invoices');
  await getButton(page, /INV-0001/).click();
  await expect(page.getByRole('heading', { name: 'INV-0001', exact: true })).toBeVisible();

  await getButton(page, 'More').click();
  await getButton(page, /^Void and reissue/).click();
  await getButton(page, /^Correct Mon 4 Jan/).click();
  await page.getByRole('textbox', { name: 'Rate' }).fill('110');
  await getButton(page, 'Use these details').click();
  await getButton(page, 'Preview invoice').click();
  await getButton(page, 'Void and reissue').click();

  await expect(page.getByRole('heading', { name: 'INV-0002', exact: true })).toBeVisible();
  await expect(page.getByText('£40.00 left to pay', { exact: true })).toBeVisible();
  await expectAccessible(page);
  const text = readPdfText((await downloadFile(getButton(page, 'Download'))).bytes);
  expect(text).toContain('4 h at £110.00 £440.00');
});

test('Send downloads the PDF and fills in an e-mail to the practice', async ({ page, openAccount }) => {
  await openAccount({
    practices: [createTestPractice({ contactEmail: 'manager@example.com' })],
    shifts: [createTestShift()],
  });
  await createInvoice(page);
  const mailtoUrls = await interceptMailtoLinks(page);

  const pdf = await downloadFile(getButton(page, 'Send'));

  await expect(page.getByRole('heading', { name: 'Mark INV-0001 as sent?' })).toBeVisible();
  expect(pdf.name).toBe('INV-0001-Fernhollow-Surgery.pdf');
  expect(await mailtoUrls.jsonValue()).toEqual([
    expect.stringMatching(/^mailto:manager@example\.com\?subject=Invoice%20INV-0001.*&body=.*400\.00/),
  ]);
});

test('one payment across two debts leaves the balance outstanding', async ({ page, openAccount }) => {
  const dates = { issueDate: '2026-11-01', sentDate: '2026-11-01', dueDate: '2026-12-01' };
  await openAccount({ invoices: [createTestInvoice(dates), createTestInvoice({ number: 'INV-0002' })] });
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await getButton(page, /^Owed to you/).click();
  await expect(page.getByRole('heading', { name: '31–60 days late' })).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Record a payment').click();
  await page.getByRole('checkbox', { name: /INV-0002/ }).click();
  await page.getByLabel('Amount').fill('650');
  await getButton(page, 'Save payment').click();

  await expect(page.getByText('Outstanding on 1 invoice')).toBeVisible();
  await expect(getButton(page, /INV-0002.*£150\.00/)).toBeVisible();
});
