import type { Expense } from '@locumfolio/domain';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { createCsv } from '../csv';
import type { ArchiveEntry } from './archiveEntries';

export const MISSING_RECEIPTS_PATH = 'Missing-receipts.csv';

export interface ArchiveOptions {
  createPdf: (html: string) => Promise<Uint8Array>;
  /** Resolves with null when the receipt cannot be obtained. */
  loadReceipt: (receiptPath: string) => Promise<Uint8Array | null>;
  /** Receives the archive's bytes in order. Each call settles before the next. */
  appendBytes: (bytes: Uint8Array) => Promise<void>;
  onProgress: (completedEntryCount: number) => void;
  signal: { readonly aborted: boolean };
}

type ArchiveResult = { status: 'aborted' } | { status: 'written'; expensesMissingReceipts: Expense[] };

function createMissingReceiptsCsv(expenses: readonly Expense[]): string {
  return createCsv<Expense>(
    [
      { header: 'Date', getCell: expense => expense.date },
      { header: 'Description', getCell: expense => expense.description },
      { header: 'Amount (£)', getCell: expense => ({ pence: expense.amountPence }) },
    ],
    expenses,
  );
}

function createZipWriter(appendBytes: ArchiveOptions['appendBytes']) {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) await appendBytes(chunk);
  }

  function writeFile(file: ZipDeflate | ZipPassThrough, bytes: Uint8Array) {
    zip.add(file);
    file.push(bytes, true);
    return flushChunks();
  }

  return {
    writeText: (path: string, text: string) => writeFile(new ZipDeflate(path), strToU8(text)),
    /** For PDFs and JPEGs, which are compressed already. */
    writeBytes: (path: string, bytes: Uint8Array) => writeFile(new ZipPassThrough(path), bytes),
    finishArchive() {
      zip.end();
      return flushChunks();
    },
  };
}

/** Streams `entries` as a ZIP file. Receipts that cannot be obtained are listed in the archive and in the result. */
export async function writeArchive(entries: readonly ArchiveEntry[], options: ArchiveOptions): Promise<ArchiveResult> {
  const writer = createZipWriter(options.appendBytes);
  const expensesMissingReceipts: Expense[] = [];

  async function writeEntry(entry: ArchiveEntry) {
    if (entry.kind === 'csv') return writer.writeText(entry.path, entry.createCsv());
    if (entry.kind === 'pdf') return writer.writeBytes(entry.path, await options.createPdf(entry.createHtml()));
    const receiptBytes = await options.loadReceipt(entry.receiptPath);
    if (receiptBytes) return writer.writeBytes(entry.path, receiptBytes);
    expensesMissingReceipts.push(entry.expense);
  }

  for (const [index, entry] of entries.entries()) {
    await writeEntry(entry);
    if (options.signal.aborted) return { status: 'aborted' };
    options.onProgress(index + 1);
  }
  if (expensesMissingReceipts.length > 0) {
    await writer.writeText(MISSING_RECEIPTS_PATH, createMissingReceiptsCsv(expensesMissingReceipts));
  }
  await writer.finishArchive();
  return { status: 'written', expensesMissingReceipts };
}
