import {
  formatDate,
  formatPence,
  formatSortCode,
  getInvoiceBalancePence,
  getInvoicePaidPence,
  isInvoiceOverdue,
  type Invoice,
  type IsoDate,
} from '@locumfolio/domain';

export interface InvoiceMessage {
  subject: string;
  body: string;
}

function formatLongDate(date: IsoDate): string {
  return formatDate(date, 'longDayMonthYear');
}

function describeWorkDates({ snapshot: { lines } }: Invoice): string {
  const dates = lines.map(line => formatLongDate(line.date));
  return dates[0] === dates.at(-1) ? `on ${dates[0]}` : `from ${dates[0]} to ${dates.at(-1)}`;
}

function describeBalance(invoice: Invoice): string {
  const paidPence = getInvoicePaidPence(invoice);
  const balance = formatPence(getInvoiceBalancePence(invoice));
  if (invoice.status === 'paid') return 'It has been paid in full, thank you.';
  return paidPence > 0 ? `I have received ${formatPence(paidPence)}, thank you, which leaves ${balance} to pay.` : '';
}

function describeBankDetails({ number, status, snapshot: { bank } }: Invoice): string {
  if (status === 'paid') return '';
  return [
    `Payee: ${bank.payee}`,
    `Sort code: ${formatSortCode(bank.sortCode)}`,
    `Account number: ${bank.accountNumber}`,
    `Reference: ${number}`,
  ].join('\n');
}

function createMessage(invoice: Invoice, subject: string, paragraphs: readonly string[]): InvoiceMessage {
  const signature = `Kind regards,\n${invoice.snapshot.issuer.name}`;
  return {
    // A line break in a name would start a new mail header.
    subject: subject.replace(/\s+/g, ' '),
    body: ['Hello,', ...paragraphs, describeBankDetails(invoice), signature].filter(Boolean).join('\n\n'),
  };
}

/** Returns the e-mail that carries the invoice. `replacedNumber` is the number of the void invoice that it corrects. */
export function createInvoiceMessage(
  invoice: Invoice,
  { hasFormA = false, replacedNumber }: { hasFormA?: boolean; replacedNumber?: string } = {},
): InvoiceMessage {
  const { issuer, practice } = invoice.snapshot;
  const dueClause = invoice.status === 'paid' ? '' : `, due by ${formatLongDate(invoice.dueDate)}`;
  return createMessage(invoice, `Invoice ${invoice.number} from ${issuer.name}`, [
    `Please find attached invoice ${invoice.number} for my work at ${practice.name} ${describeWorkDates(invoice)}. The total is ${formatPence(invoice.totalPence)}${dueClause}.`,
    replacedNumber === undefined ? '' : `It replaces ${replacedNumber}, which is now void.`,
    describeBalance(invoice),
    hasFormA ? 'The figures for my NHS pension Locum Form A are attached too.' : '',
  ]);
}

export function createReminderMessage(invoice: Invoice, today: IsoDate): InvoiceMessage {
  const isOverdue = isInvoiceOverdue(invoice, today);
  const dueDate = formatLongDate(invoice.dueDate);
  const subject = `Reminder: invoice ${invoice.number} from ${invoice.snapshot.issuer.name}`;
  return createMessage(invoice, isOverdue ? `${subject} is overdue` : subject, [
    `This is a reminder that invoice ${invoice.number} for ${formatPence(invoice.totalPence)}, for my work ${describeWorkDates(invoice)}, ${isOverdue ? 'was' : 'is'} due on ${dueDate}. A copy is attached.`,
    describeBalance(invoice),
    'Could you let me know when it will be paid? If you have just paid it, thank you, and please ignore this message.',
  ]);
}
