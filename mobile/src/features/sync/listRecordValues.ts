import {
  EXPENSE_CATEGORY_LABELS,
  formatDate,
  formatDuration,
  formatPence,
  formatSortCode,
  formatTaxYear,
  formatTimeRange,
  getShiftTotalPence,
  NATION_LABELS,
  TRAVEL_TYPE_LABELS,
  type AccountData,
  type Expense,
  type PensionSubmission,
  type Practice,
  type Profile,
  type Shift,
} from '@locumfolio/domain';
import type { KindedRecord } from '@locumfolio/sync';
import { getPracticeName } from './describeRecord';

/** A record's values in the user's words, by field name. `key` tells apart values whose text is the same. */
type RecordValues = Record<string, [label: string, text: string | null, key?: string | null]>;

const formatSwitch = (isOn: boolean) => (isOn ? 'Yes' : 'No');
const formatOptionalPence = (amountPence: number | null) => (amountPence === null ? null : formatPence(amountPence));

function listProfileValues(profile: Profile): RecordValues {
  const taxInputs = profile.taxInputs.map(
    ({ taxYear, otherIncomePence, taxDeductedPence }) =>
      `${formatTaxYear(taxYear)}: ${formatPence(otherIncomePence)}, tax paid ${formatPence(taxDeductedPence)}`,
  );
  return {
    name: ['Name', profile.name],
    regNumber: ['Registration number', profile.regNumber],
    address: ['Address', profile.address],
    payee: ['Payee', profile.payee],
    sortCode: ['Sort code', formatSortCode(profile.sortCode)],
    accountNumber: ['Account number', profile.accountNumber],
    invoicePrefix: ['Invoice prefix', profile.invoicePrefix],
    nextInvoiceNumber: ['Next invoice number', String(profile.nextInvoiceNumber)],
    mileagePence: ['Mileage rate', `${profile.mileagePence}p a mile`],
    nation: ['Nation', NATION_LABELS[profile.nation]],
    pensionEnabled: ['NHS pension', formatSwitch(profile.pensionEnabled)],
    pensionMembershipNumber: ['Membership number', profile.pensionMembershipNumber],
    pensionTierPercent: ['Contribution rate', `${profile.pensionTierPercent}%`],
    taxInputs: ['Other income', taxInputs.join('\n')],
  };
}

function listPracticeValues(practice: Practice): RecordValues {
  return {
    name: ['Name', practice.name],
    address: ['Address', practice.address],
    contactEmail: ['E-mail', practice.contactEmail],
    hourlyRatePence: ['Hourly rate', formatOptionalPence(practice.hourlyRatePence)],
    sessionRatePence: ['Session rate', formatOptionalPence(practice.sessionRatePence)],
    oneWayMiles: ['Miles one way', String(practice.oneWayMiles)],
    paymentTermsDays: ['Days to pay', practice.paymentTermsDays?.toString() ?? null],
    billingAddress: ['Billing address', practice.billingAddress],
    purchaseOrderReference: ['Purchase order', practice.purchaseOrderReference],
    practiceCode: ['Practice code', practice.practiceCode],
    pensionable: ['Pensionable', formatSwitch(practice.pensionable)],
    archived: ['Archived', formatSwitch(practice.archived)],
  };
}

function listShiftValues(data: AccountData, shift: Shift): RecordValues {
  const extras = shift.extras.map(extra => `${extra.description} ${formatPence(extra.amountPence)}`);
  return {
    practiceId: ['Practice', getPracticeName(data, shift.practiceId), shift.practiceId],
    date: ['Date', formatDate(shift.date)],
    start: ['Time', formatTimeRange(shift)],
    breakMinutes: ['Break', formatDuration(shift.breakMinutes)],
    ratePence: ['Rate', `${formatPence(shift.ratePence)} ${shift.rateType === 'hourly' ? 'an hour' : 'a session'}`],
    roundTripMiles: ['Miles', `${shift.roundTripMiles} at ${shift.mileageRatePence}p`],
    claimMileage: ['Mileage billed', formatSwitch(shift.claimMileage)],
    claimTaxMileage: ['Mileage claimed for tax', formatSwitch(shift.claimTaxMileage)],
    extras: ['Extras', extras.join('\n')],
    cancelled: ['Cancelled', formatSwitch(shift.cancelled)],
    status: ['Draft', formatSwitch(shift.status === 'draft')],
    payPence: ['Total', formatPence(getShiftTotalPence(shift))],
    notes: ['Notes', shift.notes],
  };
}

function listExpenseValues(expense: Expense): RecordValues {
  return {
    date: ['Date', formatDate(expense.date)],
    amountPence: ['Amount', formatPence(expense.amountPence)],
    category: ['Category', EXPENSE_CATEGORY_LABELS[expense.category]],
    travelType: ['Type of travel', expense.travelType && TRAVEL_TYPE_LABELS[expense.travelType]],
    description: ['Description', expense.description],
    receiptPath: ['Receipt', expense.receiptPath && 'Its own photo', expense.receiptPath],
  };
}

function listSubmissionValues(submission: PensionSubmission): RecordValues {
  return {
    rows: ['Invoices', submission.rows.map(row => row.invoiceNumber).join(', ')],
    employeeContributionPence: ['Your contribution', formatPence(submission.employeeContributionPence)],
    additionalContributionsPence: ['Additional contributions', formatPence(submission.additionalContributionsPence)],
    paymentReference: ['Payment reference', submission.paymentReference],
    submittedDate: ['Submitted', formatDate(submission.submittedDate)],
    paidDate: ['Paid', submission.paidDate && formatDate(submission.paidDate)],
  };
}

export function listRecordValues(data: AccountData, { kind, record }: KindedRecord): RecordValues {
  switch (kind) {
    case 'profile':
      return listProfileValues(record);
    case 'prefs':
      return {
        shiftReminder: ['Shift reminders', formatSwitch(record.shiftReminder)],
        overdueInvoice: ['Overdue invoices', formatSwitch(record.overdueInvoice)],
        pensionDeadline: ['Pension deadlines', formatSwitch(record.pensionDeadline)],
      };
    case 'practices':
      return listPracticeValues(record);
    case 'shifts':
      return listShiftValues(data, record);
    case 'invoices':
      return { dueDate: ['Due date', formatDate(record.dueDate)] };
    case 'expenses':
      return listExpenseValues(record);
    case 'pensionSubmissions':
      return listSubmissionValues(record);
  }
}
