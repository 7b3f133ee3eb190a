import {
  countDaysOverdue,
  formatCount,
  formatPence,
  formatShortDate,
  getInvoiceBalancePence,
  getInvoiceDisplayStatus,
  isInvoicePartPaid,
  type Invoice,
  type IsoDate,
} from '@locumfolio/domain';

/** Says in a few words where an invoice stands: `due 3 Feb`, `6 days late`, `paid 6 Jan`. */
export function describeInvoiceState(invoice: Invoice, today: IsoDate): string {
  switch (getInvoiceDisplayStatus(invoice, today)) {
    case 'draft':
      return 'not sent yet';
    case 'sent':
      return invoice.dueDate === today ? 'due today' : `due ${formatShortDate(invoice.dueDate, today)}`;
    case 'overdue':
      return `${formatCount(countDaysOverdue(invoice, today), 'day')} late`;
    case 'paid':
      return `paid ${formatShortDate(invoice.paidDate ?? today, today)}`;
    case 'void':
      return invoice.replacedByInvoiceId === null ? `issued ${formatShortDate(invoice.issueDate, today)}` : 'reissued';
  }
}

/** Returns `£250.00 left to pay` for a part-paid invoice, and null for any other. */
export function describeRemainingBalance(invoice: Invoice): string | null {
  return isInvoicePartPaid(invoice) ? `${formatPence(getInvoiceBalancePence(invoice))} left to pay` : null;
}

export function joinDetails(...details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns a row's `subtitle` and `value`. In a narrow row the amount goes under the title, leaving that its width. */
export function arrangeRowText(details: string, amountPence: number, isNarrow: boolean) {
  const amount = formatPence(amountPence);
  return isNarrow ? { subtitle: `${amount}\n${details}` } : { subtitle: details, value: amount };
}
