import { createInvoicePension, type ChangeSet } from '@locumfolio/domain';
import {
  createTestAccount,
  createTestExpense,
  createTestInvoice,
  createTestPayment,
  createTestPractice,
  createTestProfile,
  createTestShift,
  TEST_TODAY,
} from '@locumfolio/domain/testing';
import { strFromU8, strToU8, unzipSync } from 'fflate';
import { listArchiveEntries } from './archiveEntries';
import { MISSING_RECEIPTS_PATH, writeArchive, type ArchiveOptions } from './writeArchive';

const JANUARY = { start: '2027-01-01', end: '2027-01-31' };
const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);
const EXPENSE_WITH_RECEIPT = createTestExpense({ id: 'expense1', receiptPath: 'a.jpg' });

function listPaths(records: ChangeSet, range = JANUARY): string[] {
  return listArchiveEntries(createTestAccount(records), range, TEST_TODAY).map(entry => entry.path);
}

async function writeTestArchive(records: ChangeSet, options: Partial<ArchiveOptions> = {}) {
  const chunks: Uint8Array[] = [];
  const result = await writeArchive(listArchiveEntries(createTestAccount(records), JANUARY, TEST_TODAY), {
    createPdf: async html => strToU8(html),
    loadReceipt: async () => JPEG_BYTES,
    appendBytes: async bytes => void chunks.push(bytes),
    onProgress: () => {},
    signal: { aborted: false },
    ...options,
  });
  return { result, readFiles: () => unzipSync(Buffer.concat(chunks)) };
}

describe('listArchiveEntries', () => {
  it('lists the summary, spreadsheets, tax files, invoices and receipts', () => {
    expect(listPaths({ invoices: [createTestInvoice()], expenses: [EXPENSE_WITH_RECEIPT] })).toEqual([
      'Summary.pdf',
      'Shifts.csv',
      'Expenses.csv',
      'Invoices.csv',
      'Payments.csv',
      'Practices.csv',
      'Tax-year-2026-27/Tax-year-summary.pdf',
      'Tax-year-2026-27/Mileage-log.csv',
      'Tax-year-2026-27/Making-Tax-Digital.csv',
      'Invoices/INV-0001-Fernhollow-Surgery.pdf',
      'Receipts/2027-01-07-Stationery-expense1.jpg',
    ]);
  });

  it('adds the pension summary once a pensioned invoice is paid', () => {
    const profile = createTestProfile({ pensionEnabled: true });
    const pension = createInvoicePension({ profile, practice: createTestPractice(), feePence: 40_000 });
    const invoice = createTestInvoice({ status: 'paid', paidDate: TEST_TODAY, payments: [createTestPayment()] });

    expect(listPaths({ profile, invoices: [{ ...invoice, snapshot: { ...invoice.snapshot, pension } }] })).toContain(
      'Tax-year-2026-27/Pension-summary.csv',
    );
  });

  it('has no tax files for the years before the first record', () => {
    const paths = listPaths({ shifts: [createTestShift({ date: '2026-01-05' })] }, { ...JANUARY, start: '2000-01-01' });

    expect(paths.filter(path => path.endsWith('Mileage-log.csv'))).toEqual([
      'Tax-year-2025-26/Mileage-log.csv',
      'Tax-year-2026-27/Mileage-log.csv',
    ]);
  });

  it('keeps void invoices apart', () => {
    expect(listPaths({ invoices: [createTestInvoice({ status: 'void' })] })).toContain(
      'Invoices/Void/INV-0001-Fernhollow-Surgery.pdf',
    );
  });

  it('numbers invoices whose file names would be equal', () => {
    const invoices = ['A-1', 'a/1'].map(number => createTestInvoice({ number }));

    expect(listPaths({ invoices }).slice(-2)).toEqual([
      'Invoices/A-1-Fernhollow-Surgery.pdf',
      'Invoices/a-1-Fernhollow-Surgery_2.pdf',
    ]);
  });
});

describe('writeArchive', () => {
  it('writes a ZIP file that holds exactly the listed entries', async () => {
    const records = { invoices: [createTestInvoice()], expenses: [EXPENSE_WITH_RECEIPT] };

    const { readFiles } = await writeTestArchive(records);

    expect(Object.keys(readFiles())).toEqual(listPaths(records));
  });

  it('stores a receipt unchanged', async () => {
    const { readFiles } = await writeTestArchive({ expenses: [EXPENSE_WITH_RECEIPT] });

    expect([...readFiles()['Receipts/2027-01-07-Stationery-expense1.jpg']!]).toEqual([...JPEG_BYTES]);
  });

  it('lists a receipt that cannot be obtained, in the archive and in the result', async () => {
    const { result, readFiles } = await writeTestArchive(
      { expenses: [EXPENSE_WITH_RECEIPT] },
      { loadReceipt: async () => null },
    );

    expect(result).toEqual({ status: 'written', expensesMissingReceipts: [EXPENSE_WITH_RECEIPT] });
    expect(strFromU8(readFiles()[MISSING_RECEIPTS_PATH]!)).toContain('2027-01-07,Stationery,4.80');
  });

  it('hands over each file before it loads the next', async () => {
    const events: string[] = [];
    const expenses = ['a.jpg', 'b.jpg'].map(receiptPath => createTestExpense({ receiptPath }));

    await writeTestArchive(
      { expenses },
      {
        loadReceipt: async () => {
          events.push('load');
          return JPEG_BYTES;
        },
        appendBytes: async () => void events.push('append'),
      },
    );

    expect(events.join(' ')).toMatch(/load (append )+load/);
  });

  it('stops at the next entry once it is aborted', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const { result } = await writeTestArchive({}, { signal: controller.signal, onProgress });

    expect(result).toEqual({ status: 'aborted' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it('rejects when a PDF cannot be created', async () => {
    const createPdf = () => Promise.reject(new Error('Out of memory'));

    await expect(writeTestArchive({}, { createPdf })).rejects.toThrow('Out of memory');
  });
});
