import {
  createTestExpense,
  createTestInvoice,
  createTestPayment,
  createTestPractice,
  createTestShift,
} from '@locumfolio/domain/testing';
import { unzipSync } from 'fflate';
import { downloadFile, expect, expectAccessible, readCsvRows, readPdfText, test } from './support';

const PRACTICE_NAME = 'Tŷ Nguyễn <b>Surgery</b>';

const RECORDS = {
  practices: [createTestPractice({ name: PRACTICE_NAME })],
  shifts: [createTestShift({ payPence: 100_000, notes: '=SUM(A1), "late" finish' })],
  invoices: [createTestInvoice({ payments: [createTestPayment({ amountPence: 15_000 })] })],
  expenses: [createTestExpense({ amountPence: 120_000, description: 'Café indemnity', receiptPath: 'elsewhere.jpg' })],
};

test.beforeEach(async ({ page, openAccount }) => {
  await openAccount(RECORDS);
  await page.goto('/exports');
});

test(
  'the summary PDF shows the totals on the screen, with accents and minus signs intact',
  { tag: '@wide' },
  async ({ page }) => {
    await expect(page.getByText('−£200.00').last()).toBeVisible();
    await expectAccessible(page);

    const text = readPdfText((await downloadFile(page.getByRole('button', { name: /Summary PDF/ }))).bytes);

    expect(text).toContain('Total £1,000.00 £1,200.00 −£200.00');
    expect(text).toContain(`${PRACTICE_NAME} 1 £1,000.00`);
  },
);

test('a CSV is marked as UTF-8 and keeps typed text as text', async ({ page }) => {
  const { name, bytes } = await downloadFile(page.getByRole('button', { name: /Shifts CSV/ }));

  expect(name).toBe('Shifts-2026-04-06-to-2027-04-05.csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(readCsvRows(bytes)).toMatchObject([
    { Practice: PRACTICE_NAME, 'Earned (£)': '1000.00', Notes: `'=SUM(A1), "late" finish` },
  ]);
});

test('the ZIP holds real PDFs and accounts for a receipt that it could not include', async ({ page }) => {
  const files = unzipSync((await downloadFile(page.getByRole('button', { name: 'Export ZIP' }))).bytes);

  expect(readPdfText(files['Invoices/INV-0001-Fernhollow-Surgery.pdf']!)).toContain('Total due £400.00');
  expect(readPdfText(files['Tax-year-2026-27/Tax-year-summary.pdf']!)).toContain('£150.00');
  expect(readCsvRows(files['Missing-receipts.csv']!)).toMatchObject([{ Description: 'Café indemnity' }]);
  await expect(page.getByText('1 receipt couldn’t be included')).toBeVisible();
});
