import {
  FIRST_MTD_TAX_YEAR,
  formatTaxYear,
  getExportPresetRange,
  listExportExpenses,
  listExportInvoices,
  listFormBs,
  listTaxYearsInRange,
  type AccountData,
  type DateRange,
  type Expense,
  type IsoDate,
} from '@locumfolio/domain';
import { intersection } from 'es-toolkit';
import { createInvoiceFileName, createInvoiceHtml } from '../invoices';
import { createMileageLogCsv, createMtdCsv, createPensionSummaryCsv, createTaxYearSummaryHtml } from '../pension';
import { createSummaryHtml } from './createSummaryHtml';
import {
  createExpensesCsv,
  createInvoicesCsv,
  createPaymentsCsv,
  createPracticesCsv,
  createReceiptFileName,
  createShiftsCsv,
} from './recordCsvs';

/** One file of the archive. Its content is created only when it is written, so one file is in memory at a time. */
export type ArchiveEntry = { path: string } & (
  | { kind: 'csv'; createCsv: () => string }
  | { kind: 'pdf'; createHtml: () => string }
  | { kind: 'receipt'; receiptPath: string; expense: Expense }
);

function listTaxYearEntries(data: AccountData, taxYear: number, today: IsoDate): ArchiveEntry[] {
  const directory = `Tax-year-${formatTaxYear(taxYear).replace('/', '-')}`;
  const entries: ArchiveEntry[] = [
    {
      path: `${directory}/Tax-year-summary.pdf`,
      kind: 'pdf',
      createHtml: () => createTaxYearSummaryHtml(data, taxYear, today),
    },
    { path: `${directory}/Mileage-log.csv`, kind: 'csv', createCsv: () => createMileageLogCsv(data, taxYear, today) },
  ];
  if (listFormBs(data).length > 0) {
    entries.push({
      path: `${directory}/Pension-summary.csv`,
      kind: 'csv',
      createCsv: () => createPensionSummaryCsv(data, taxYear),
    });
  }
  if (taxYear >= FIRST_MTD_TAX_YEAR) {
    entries.push({
      path: `${directory}/Making-Tax-Digital.csv`,
      kind: 'csv',
      createCsv: () => createMtdCsv(data, taxYear, today),
    });
  }
  return entries;
}

function listInvoiceEntries(data: AccountData, range: DateRange): ArchiveEntry[] {
  return listExportInvoices(data, range).map(invoice => ({
    path: `Invoices/${invoice.status === 'void' ? 'Void/' : ''}${createInvoiceFileName(invoice)}`,
    kind: 'pdf',
    createHtml: () => createInvoiceHtml(invoice),
  }));
}

function listReceiptEntries(data: AccountData, range: DateRange): ArchiveEntry[] {
  return listExportExpenses(data, range).flatMap(expense => {
    const { receiptPath } = expense;
    if (receiptPath === null) return [];
    return { path: `Receipts/${createReceiptFileName(expense)}`, kind: 'receipt', receiptPath, expense };
  });
}

/** Invoices `A/1` and `A-1` get one file name, and most file systems ignore case, so repeated paths are numbered. */
function makePathsUnique(entries: readonly ArchiveEntry[]): ArchiveEntry[] {
  const countsByPath = new Map<string, number>();
  return entries.map(entry => {
    const count = (countsByPath.get(entry.path.toLowerCase()) ?? 0) + 1;
    countsByPath.set(entry.path.toLowerCase(), count);
    return count === 1 ? entry : { ...entry, path: entry.path.replace(/\.\w+$/, `_${count}$&`) };
  });
}

/** Lists every file of the archive for `range`. Tax files cover the whole of each tax year that it overlaps. */
export function listArchiveEntries(data: AccountData, range: DateRange, today: IsoDate): ArchiveEntry[] {
  const recordedTaxYears = listTaxYearsInRange(getExportPresetRange('allTime', data, today));
  const taxYears = intersection(listTaxYearsInRange(range), recordedTaxYears);
  return makePathsUnique([
    { path: 'Summary.pdf', kind: 'pdf', createHtml: () => createSummaryHtml(data, range, today) },
    { path: 'Shifts.csv', kind: 'csv', createCsv: () => createShiftsCsv(data, range) },
    { path: 'Expenses.csv', kind: 'csv', createCsv: () => createExpensesCsv(data, range) },
    { path: 'Invoices.csv', kind: 'csv', createCsv: () => createInvoicesCsv(data, range, today) },
    { path: 'Payments.csv', kind: 'csv', createCsv: () => createPaymentsCsv(data, range) },
    { path: 'Practices.csv', kind: 'csv', createCsv: () => createPracticesCsv(data) },
    ...taxYears.flatMap(taxYear => listTaxYearEntries(data, taxYear, today)),
    ...listInvoiceEntries(data, range),
    ...listReceiptEntries(data, range),
  ]);
}
