import { sumBy } from 'es-toolkit';
import { addMonths, getMonth, type IsoDate, type IsoMonth } from '../core/dates';
import { compareStrings } from '../core/text';
import { convertToUkTime } from '../core/times';
import { isInvoicePartPaid } from '../invoices/invoiceStatus';
import type { Invoice } from '../records/invoice';
import type { FormBRow } from '../records/pensionSubmission';
import { getFormA, getFormAPension } from './formA';
import { memoizeByPensionRecords, type PensionRecords } from './pensionRecords';

interface MonthlyRow {
  month: IsoMonth;
  row: FormBRow;
}

/** Follows reissues from `invoiceId` to the invoice that now bills the same work. */
export function getCurrentInvoiceId(data: PensionRecords, invoiceId: string): string {
  const replacementId = data.invoices.get(invoiceId)?.replacedByInvoiceId;
  return replacementId && data.invoices.has(replacementId) ? getCurrentInvoiceId(data, replacementId) : invoiceId;
}

/** Returns the rows of submitted forms, oldest first, keyed by the id of the invoice that now bills their work. */
export const indexSubmittedRows = memoizeByPensionRecords((data): ReadonlyMap<string, MonthlyRow[]> => {
  const index = new Map<string, MonthlyRow[]>();
  const submissions = [...data.pensionSubmissions.values()].sort((left, right) =>
    compareStrings(left.month, right.month),
  );
  for (const { month, rows } of submissions) {
    for (const row of rows) {
      const invoiceId = getCurrentInvoiceId(data, row.invoiceId);
      index.set(invoiceId, [...(index.get(invoiceId) ?? []), { month, row }]);
    }
  }
  return index;
});

function isSettled(invoice: Invoice): invoice is Invoice & { paidDate: IsoDate } {
  return invoice.status === 'paid' && invoice.paidDate !== null;
}

function createSettledRow(data: PensionRecords, invoice: Invoice): FormBRow | null {
  if (!isSettled(invoice)) return null;
  const formA = getFormA(data, invoice);
  if (!formA) return null;
  return {
    invoiceId: invoice.id,
    invoiceNumber: invoice.number,
    practiceCode: formA.practiceCode,
    practiceName: invoice.snapshot.practice.name,
    firstDateWorked: formA.firstDateWorked,
    lastDateWorked: formA.lastDateWorked,
    paidDate: invoice.paidDate,
    isAdjustment: false,
    pensionablePayPence: formA.pensionablePayPence,
    employerContributionPence: formA.employerContributionPence,
  };
}

/** Returns the first unsubmitted month that follows `correctedMonth` and is not before the change to `invoice`. */
function getAdjustmentMonth(data: PensionRecords, invoice: Invoice, correctedMonth: IsoMonth): IsoMonth {
  const changeMonth = getMonth(convertToUkTime(invoice.updatedAt).date);
  let month = changeMonth > correctedMonth ? changeMonth : addMonths(correctedMonth, 1);
  while (data.pensionSubmissions.has(month)) month = addMonths(month, 1);
  return month;
}

function createFirstRow(data: PensionRecords, invoice: Invoice): MonthlyRow | null {
  const row = createSettledRow(data, invoice);
  if (!row) return null;
  const month = getMonth(row.paidDate);
  if (!data.pensionSubmissions.has(month)) return { month, row };
  return { month: getAdjustmentMonth(data, invoice, month), row: { ...row, isAdjustment: true } };
}

function createDifferenceRow(data: PensionRecords, invoice: Invoice, submittedRows: MonthlyRow[]): MonthlyRow | null {
  const lastSubmitted = submittedRows.at(-1);
  // A part-paid invoice, such as a reissue for a larger total, is corrected once, when it is settled.
  if (!lastSubmitted || isInvoicePartPaid(invoice)) return null;

  // Nearly every submitted invoice has no difference, so its row is built only after the amounts are compared.
  const settledPension = isSettled(invoice) ? getFormAPension(invoice) : null;
  const pensionablePayPence =
    (settledPension?.pensionablePayPence ?? 0) - sumBy(submittedRows, ({ row }) => row.pensionablePayPence);
  const employerContributionPence =
    (settledPension?.employerContributionPence ?? 0) - sumBy(submittedRows, ({ row }) => row.employerContributionPence);
  if (pensionablePayPence === 0 && employerContributionPence === 0) return null;

  const row = createSettledRow(data, invoice) ?? lastSubmitted.row;
  return {
    month: getAdjustmentMonth(data, invoice, lastSubmitted.month),
    row: { ...row, isAdjustment: true, pensionablePayPence, employerContributionPence },
  };
}

/**
 * Returns the rows that no submitted form holds yet. Each is what an invoice should contribute less what has been
 * submitted for it and the invoices that it replaced, so no amount appears on two forms.
 */
export function listPendingRows(data: PensionRecords): MonthlyRow[] {
  const submittedRowsByInvoiceId = indexSubmittedRows(data);
  return [...data.invoices.values()].flatMap(invoice => {
    const submittedRows = submittedRowsByInvoiceId.get(invoice.id);
    return (submittedRows ? createDifferenceRow(data, invoice, submittedRows) : createFirstRow(data, invoice)) ?? [];
  });
}
