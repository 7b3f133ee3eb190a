import { convertFromUkTime } from '@locumfolio/domain';
import { createTestPractice } from '@locumfolio/domain/testing';
import type { Page } from '@playwright/test';
import { chooseFile, downloadFile, expect, getButton, readCsvRows, readPdfText, test } from './support';

// One locum's January: 25 shifts at 8 practices. Each expected amount is a literal, worked out in the comment above it.

const ROTA = [
  // (4 h x £100 + 20 miles x 45p) x 4, the fourth being the usual shift added on the last day
  { name: 'Ashby Clinic', hourly: 10_000, miles: 10, day: 4, times: '09:00-13:30', break: 30, total: '£1,636.00' },
  // (4 h 10 min x £85 = £354.17, + 8.7 miles = £3.92) x 3
  { name: 'Birchwood Surgery', hourly: 8500, miles: 4.35, day: 4, times: '14:00-18:10', total: '£1,074.27' },
  // £425 x 3
  { name: 'Calder Medical', session: 42_500, miles: 0, day: 5, times: '09:00-13:00', total: '£1,275.00' },
  // (3 h 45 min x £92.50 = £346.88, + £5.40) x 3
  { name: 'Denholme Practice', hourly: 9250, miles: 6, day: 5, times: '14:00-17:45', total: '£1,056.84' },
  // (£380 + £11.25) x 3, + a £35 home visit
  { name: 'Eastgate Health', session: 38_000, miles: 12.5, day: 6, times: '09:00-13:00', total: '£1,208.75' },
  // (£440 + £1.80) x 2, + a £220 cancellation fee
  { name: 'Fernhollow Surgery', hourly: 11_000, miles: 2, day: 6, times: '14:00-18:00', total: '£1,103.60' },
  // (8 h x £80 + £13.50) x 3
  { name: 'Greenside Nights', hourly: 8000, miles: 15, day: 7, times: '22:00-06:00', total: '£1,960.50' },
  // 3 h x £95 x 3; reissued at £950.00 with one more hour
  { name: 'Holme Valley', hourly: 9500, miles: 0, day: 9, times: '09:00-12:00', total: '£855.00' },
];

const READY_TO_INVOICE = '£10,169.96';
// The above, + £95 for the corrected hour
const EARNED = '£10,264.96';
// £1,636.00 + £1,074.27 + £1,275.00 + £500.00
const PAID = '£4,485.27';
// £1,056.84 + £1,208.75 + £1,103.60 + £1,460.50 + £950.00
const OUTSTANDING = '£5,779.69';
const SPENT = '£500.00';
const KEPT = '£9,764.96';

const STATEMENT = `Date,Description,Money out,Money in
20/01/2027,TARNWICK INDEMNITY,495.20,
21/01/2027,LARCHGATE PARKING,4.80,
31/01/2027,ASHBY CLINIC,,1636.00
31/01/2027,BGC INV0002,,1074.27
31/01/2027,CALDER MEDICAL,,1275.00
`;

function formatJanuaryDate(day: number): string {
  return `2027-01-${String(day).padStart(2, '0')}`;
}

/** Counts the taps that the page itself receives while `runSteps` runs. */
async function countTaps(page: Page, runSteps: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), true);
    return state;
  });
  await runSteps();
  return counter.evaluate(state => state.tapCount);
}

async function addWeeklyShifts(page: Page, entry: (typeof ROTA)[number]): Promise<void> {
  const [start = '', end = ''] = entry.times.split('-');
  await getButton(page, 'Add shift').click();
  await getButton(page, new RegExp(`^${entry.name}`)).click();
  await page.getByLabel('Date', { exact: true }).fill(formatJanuaryDate(entry.day));
  await page.getByLabel('Start time').fill(start);
  await page.getByLabel('End time').fill(end);
  await page.getByLabel('Break').fill(String(entry.break ?? 0));
  await getButton(page, /^Repeat/).click();
  await page.getByRole('radio', { name: 'Every week' }).click();
  await page.getByLabel('Until').fill(formatJanuaryDate(entry.day + 14));
  await getButton(page, 'Save shift').click();
  await expect(getButton(page, 'Save shift')).toBeHidden();
}

async function openInvoice(page: Page, number: string): Promise<void> {
  await getButton(page, new RegExp(number)).click();
  await expect(page.getByRole('heading', { name: number, exact: true })).toBeVisible();
}

async function markSent(page: Page): Promise<void> {
  await getButton(page, 'Mark sent').click();
  await expect(getButton(page, 'Mark sent')).toBeHidden();
}

async function importStatement(page: Page): Promise<void> {
  await page.goto('/import-statement');
  await chooseFile(getButton(page, 'Choose file'), {
    name: 'january.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(STATEMENT),
  });
  await getButton(page, 'Continue').click();
}

async function downloadCsvRows(page: Page, title: string): Promise<Record<string, string>[]> {
  return readCsvRows((await downloadFile(getButton(page, new RegExp(`^${title}`)))).bytes);
}

function sumColumn(rows: Record<string, string>[], header: string): string {
  const totalPence = rows.reduce((total, row) => total + Math.round(Number(row[header]) * 100), 0);
  return (totalPence / 100).toLocaleString('en-GB', { style: 'currency', currency: 'GBP' });
}

test.use({ startTime: convertFromUkTime('2027-01-31', '18:00') });

test('a month of 25 shifts at 8 practices adds up everywhere', async ({ page, openAccount }) => {
  test.slow();
  const practices = ROTA.map(({ name, hourly, session, miles }, index) =>
    createTestPractice({
      id: `practice-${index + 1}`,
      name,
      colorIndex: index,
      hourlyRatePence: hourly ?? null,
      sessionRatePence: session ?? null,
      oneWayMiles: miles,
    }),
  );
  await openAccount({ practices });

  await test.step('log three weeks at each practice', async () => {
    for (const entry of ROTA) await addWeeklyShifts(page, entry);
  });

  await test.step('a usual shift takes 3 taps from Home', async () => {
    const tapCount = await countTaps(page, async () => {
      await getButton(page, 'Add shift').click();
      await getButton(page, /^Ashby Clinic/).click();
      await getButton(page, 'Save shift').click();
      await expect(page.getByText('Shift saved for Sun 31 Jan')).toBeVisible();
    });
    expect(tapCount).toBe(3);
  });

  await test.step('add a home visit, and cancel a shift with a fee', async () => {
    await page.getByRole('tab', { name: 'Shifts' }).click();
    await getButton(page, /^Wed 20 Jan, Eastgate Health/).click();
    await getButton(page, 'Add an extra').click();
    await page.getByRole('radio', { name: 'Home visit' }).click();
    await page.getByLabel('Amount').fill('35');
    await getButton(page, 'Add extra').click();
    await getButton(page, 'Save shift').click();

    await getButton(page, /^Wed 20 Jan, Fernhollow Surgery/).click();
    await expect(page.getByRole('heading', { name: 'Edit shift' })).toBeVisible();
    await getButton(page, 'More').click();
    await getButton(page, /^Cancel shift/).click();
    await page.getByRole('radio', { name: 'Half pay' }).click();
    await getButton(page, 'Mark as cancelled').click();
  });

  await test.step('Invoice all takes at most 3 taps from Home', async () => {
    await page.getByRole('tab', { name: 'Home' }).click();
    const tapCount = await countTaps(page, async () => {
      await getButton(page, new RegExp(`^${READY_TO_INVOICE} ready to invoice 25 shifts at 8 practices`)).click();
      await getButton(page, 'Create 8 invoices').click();
      await expect(page.getByText('8 invoices created')).toBeVisible();
    });
    expect(tapCount).toBeLessThanOrEqual(3);
  });

  await test.step('each PDF has its practice, number and total', async () => {
    for (const [index, { name, total }] of [...ROTA.entries()].reverse()) {
      const number = `INV-000${index + 1}`;
      await openInvoice(page, number);
      const text = readPdfText((await downloadFile(getButton(page, 'Download'))).bytes);
      expect(text).toContain(name);
      expect(text).toContain(`Reference ${number}`);
      expect(text).toContain(`Total due ${total}`);
      await markSent(page);
      await getButton(page, 'Back').click();
    }
  });

  await test.step('correct an invoice and reissue it', async () => {
    await page.getByRole('radio', { name: 'All', exact: true }).click();
    await openInvoice(page, 'INV-0008');
    await getButton(page, 'More').click();
    await getButton(page, /^Void and reissue/).click();
    await getButton(page, /^Correct Sat 16 Jan/).click();
    await page.getByLabel('End time').fill('13:00');
    await getButton(page, 'Use these details').click();
    await getButton(page, 'Preview invoice').click();
    await getButton(page, 'Void and reissue').click();
    await expect(page.getByRole('heading', { name: 'INV-0009', exact: true })).toBeVisible();
    expect(readPdfText((await downloadFile(getButton(page, 'Download'))).bytes)).toContain('Total due £950.00');
    await markSent(page);
  });

  await test.step('record a part payment and a full one', async () => {
    await page.goto('/record-payment?practiceId=practice-7');
    await page.getByLabel('Amount').fill('500');
    await getButton(page, 'Save payment').click();
    await expect(page.getByText('£500.00 recorded')).toBeVisible();

    await page.goto('/invoices');
    await getButton(page, 'Search').click();
    await page.getByRole('searchbox').fill('ashby');
    await openInvoice(page, 'INV-0001');
    await getButton(page, 'Mark paid').click();
    await getButton(page, 'Confirm payment').click();
    await expect(page.getByText('£1,636.00 received')).toBeVisible();
  });

  await test.step('the statement offers the two payments not yet recorded, once', async () => {
    const offers = page.getByRole('button', { name: /^Record payment for/ });
    await importStatement(page);
    await getButton(page, /^Import 2 expenses/).click();
    await expect(offers).toHaveCount(2);
    await getButton(page, 'Record payment for INV-0002').click();
    await getButton(page, 'Record payment for INV-0003').click();
    await expect(page.getByText('Payment recorded')).toHaveCount(2);

    await importStatement(page);
    await expect(page.getByText('2 duplicates')).toBeVisible();
    await expect(offers).toHaveCount(0);
  });

  await test.step('Home and Finance show the totals', async () => {
    await page.goto('/');
    for (const name of [`Earned ${EARNED}`, `Outstanding ${OUTSTANDING}`, `Paid ${PAID}`]) {
      await expect(page.getByRole('button', { name })).toBeVisible();
    }

    await page.getByRole('tab', { name: 'Finance' }).click();
    for (const name of [`Earned ${EARNED}`, `Spent ${SPENT}`, `Kept ${KEPT}`]) {
      await expect(page.getByRole('group', { name })).toBeVisible();
    }
  });

  await test.step('the exports show the same totals', async () => {
    await getButton(page, 'Exports').click();
    await page.getByRole('radio', { name: 'This month' }).click();
    const shiftRows = await downloadCsvRows(page, 'Shifts CSV');
    expect(shiftRows).toHaveLength(25);
    expect(sumColumn(shiftRows, 'Earned (£)')).toBe(EARNED);

    const invoiceRows = await downloadCsvRows(page, 'Invoices CSV');
    expect(sumColumn(invoiceRows, 'Total (£)')).toBe(EARNED);
    expect(sumColumn(invoiceRows, 'Received in period (£)')).toBe(PAID);
    expect(sumColumn(invoiceRows, 'Balance (£)')).toBe(OUTSTANDING);

    expect(sumColumn(await downloadCsvRows(page, 'Expenses CSV'), 'Amount (£)')).toBe(SPENT);
    const summary = await downloadFile(getButton(page, /^Summary PDF/));
    expect(readPdfText(summary.bytes)).toContain(`Total ${EARNED} ${SPENT} ${KEPT}`);
  });
});
