import {
  EXPENSE_CATEGORY_LABELS,
  getEmployerContributionPence,
  getInvoiceBalancePence,
  getInvoiceDisplayStatus,
  getInvoicePracticeName,
  getWorkedMinutes,
  listExportExpenses,
  listExportInvoices,
  listExportPayments,
  listExportShifts,
  listPracticesByName,
  sumEarnedPence,
  TRAVEL_TYPE_LABELS,
  type AccountData,
  type DateRange,
  type Expense,
  type Invoice,
  type IsoDate,
  type Practice,
  type ReceivedPayment,
  type Shift,
  type ShiftExtra,
} from '@locumfolio/domain';
import { capitalize, groupBy, sumBy } from 'es-toolkit';
import { createCsv, type CsvCell } from '../csv';
import { createFileName } from '../documents';

/** Drafts and cancelled shifts earn none of their stored amounts, so those cells are 0 and each row adds up. */
function createWorkedAmountCell(shift: Shift, pence: number): CsvCell {
  return { pence: shift.status === 'draft' || shift.cancelled ? 0 : pence };
}

function createExtrasCell(shift: Shift, kind: ShiftExtra['kind']): CsvCell {
  const extras = shift.extras.filter(extra => extra.kind === kind);
  return createWorkedAmountCell(
    shift,
    sumBy(extras, extra => extra.amountPence),
  );
}

/** The Earned column adds up to Earned on the Finance screen. */
export function createShiftsCsv(data: AccountData, range: DateRange): string {
  return createCsv<Shift>(
    [
      { header: 'Date', getCell: shift => shift.date },
      { header: 'Practice', getCell: shift => data.practices.get(shift.practiceId)?.name ?? null },
      { header: 'Start', getCell: shift => shift.start },
      { header: 'End', getCell: shift => shift.end },
      { header: 'Break (min)', getCell: shift => shift.breakMinutes },
      { header: 'Worked (min)', getCell: shift => (shift.cancelled ? 0 : getWorkedMinutes(shift)) },
      { header: 'Rate type', getCell: shift => capitalize(shift.rateType) },
      { header: 'Rate (£)', getCell: shift => ({ pence: shift.ratePence }) },
      { header: 'Miles billed', getCell: shift => (shift.claimMileage && !shift.cancelled ? shift.roundTripMiles : 0) },
      { header: 'Pay (£)', getCell: shift => createWorkedAmountCell(shift, shift.payPence) },
      { header: 'Mileage (£)', getCell: shift => createWorkedAmountCell(shift, shift.mileagePence) },
      { header: 'Extra fees (£)', getCell: shift => createExtrasCell(shift, 'fee') },
      { header: 'Reimbursed (£)', getCell: shift => createExtrasCell(shift, 'expense') },
      { header: 'Cancellation fee (£)', getCell: shift => ({ pence: shift.cancelled ? sumEarnedPence([shift]) : 0 }) },
      { header: 'Earned (£)', getCell: shift => ({ pence: sumEarnedPence([shift]) }) },
      { header: 'Status', getCell: shift => capitalize(shift.status) },
      { header: 'Cancelled', getCell: shift => (shift.cancelled ? 'Yes' : 'No') },
      { header: 'Invoice', getCell: shift => data.invoices.get(shift.invoiceId ?? '')?.number ?? null },
      { header: 'Extras', getCell: shift => shift.extras.map(extra => extra.description).join('; ') },
      { header: 'Notes', getCell: shift => shift.notes },
    ],
    listExportShifts(data, range),
  );
}

/** The end of the id tells apart two expenses with the same date and description. */
export function createReceiptFileName({ date, description, id }: Expense): string {
  return createFileName(`${date} ${description.slice(0, 40)} ${id.slice(-8)}`, 'jpg');
}

/** The Amount column adds up to Spent on the Finance screen. */
export function createExpensesCsv(data: AccountData, range: DateRange): string {
  return createCsv<Expense>(
    [
      { header: 'Date', getCell: expense => expense.date },
      { header: 'Description', getCell: expense => expense.description },
      { header: 'Category', getCell: expense => EXPENSE_CATEGORY_LABELS[expense.category] },
      { header: 'Travel type', getCell: ({ travelType }) => travelType && TRAVEL_TYPE_LABELS[travelType] },
      { header: 'Amount (£)', getCell: expense => ({ pence: expense.amountPence }) },
      { header: 'Source', getCell: expense => capitalize(expense.source) },
      { header: 'Receipt', getCell: expense => expense.receiptPath && createReceiptFileName(expense) },
    ],
    listExportExpenses(data, range),
  );
}

/** A void invoice charges nothing, so its amounts are 0 and a column's sum counts no reissued work twice. */
function createChargeCell(invoice: Invoice, pence: number): CsvCell {
  return { pence: invoice.status === 'void' ? 0 : pence };
}

/** The "Received in period" column adds up to Paid on the Home screen. */
export function createInvoicesCsv(data: AccountData, range: DateRange, today: IsoDate): string {
  const paymentsByInvoiceId = groupBy(listExportPayments(data, range), ({ invoice }) => invoice.id);
  const sumReceivedPence = ({ id }: Invoice) =>
    sumBy(paymentsByInvoiceId[id] ?? [], ({ payment }) => payment.amountPence);
  return createCsv<Invoice>(
    [
      { header: 'Number', getCell: invoice => invoice.number },
      { header: 'Practice', getCell: invoice => getInvoicePracticeName(data.practices, invoice) },
      { header: 'Issued', getCell: invoice => invoice.issueDate },
      { header: 'Due', getCell: invoice => invoice.dueDate },
      { header: 'Status', getCell: invoice => capitalize(getInvoiceDisplayStatus(invoice, today)) },
      { header: 'Fees (£)', getCell: invoice => createChargeCell(invoice, invoice.subtotalPence) },
      { header: 'Mileage (£)', getCell: invoice => createChargeCell(invoice, invoice.mileageTotalPence) },
      { header: 'Reimbursed (£)', getCell: invoice => createChargeCell(invoice, invoice.expensesTotalPence) },
      {
        header: 'Employer pension (£)',
        getCell: invoice => createChargeCell(invoice, getEmployerContributionPence(invoice)),
      },
      { header: 'Total (£)', getCell: invoice => createChargeCell(invoice, invoice.totalPence) },
      { header: 'Received in period (£)', getCell: invoice => ({ pence: sumReceivedPence(invoice) }) },
      { header: 'Balance (£)', getCell: invoice => ({ pence: getInvoiceBalancePence(invoice) }) },
      { header: 'Paid in full', getCell: invoice => invoice.paidDate },
    ],
    listExportInvoices(data, range),
  );
}

export function createPaymentsCsv(data: AccountData, range: DateRange): string {
  return createCsv<ReceivedPayment>(
    [
      { header: 'Date', getCell: ({ payment }) => payment.date },
      { header: 'Invoice', getCell: ({ invoice }) => invoice.number },
      { header: 'Practice', getCell: ({ invoice }) => getInvoicePracticeName(data.practices, invoice) },
      { header: 'Amount (£)', getCell: ({ payment }) => ({ pence: payment.amountPence }) },
    ],
    listExportPayments(data, range),
  );
}

function createRateCell(pence: number | null): CsvCell {
  return pence === null ? null : { pence };
}

export function createPracticesCsv(data: AccountData): string {
  return createCsv<Practice>(
    [
      { header: 'Name', getCell: practice => practice.name },
      { header: 'Address', getCell: practice => practice.address },
      { header: 'Billing address', getCell: practice => practice.billingAddress },
      { header: 'E-mail', getCell: practice => practice.contactEmail },
      { header: 'Practice code', getCell: practice => practice.practiceCode },
      { header: 'Hourly rate (£)', getCell: practice => createRateCell(practice.hourlyRatePence) },
      { header: 'Session rate (£)', getCell: practice => createRateCell(practice.sessionRatePence) },
      { header: 'Miles one way', getCell: practice => practice.oneWayMiles },
      { header: 'Archived', getCell: practice => (practice.archived ? 'Yes' : 'No') },
    ],
    listPracticesByName(data.practices),
  );
}
