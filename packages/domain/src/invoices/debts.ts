import { addDays, type IsoDate } from '../core/dates';
import type { AccountData } from '../records/accountData';
import type { Invoice } from '../records/invoice';
import { listUnpaidInvoices } from './invoiceLists';
import { sumInvoiceBalancesPence } from './invoiceStatus';

const DEBT_AGE_BANDS = [
  { age: 'over60Days', minDaysOverdue: 61 },
  { age: 'upTo60Days', minDaysOverdue: 31 },
  { age: 'upTo30Days', minDaysOverdue: 1 },
] as const;

export type DebtAge = (typeof DEBT_AGE_BANDS)[number]['age'] | 'notDue';

export interface DebtGroup {
  age: DebtAge;
  invoices: Invoice[];
  totalPence: number;
}

function listSentInvoices(invoices: AccountData['invoices']): Invoice[] {
  return listUnpaidInvoices(invoices).filter(invoice => invoice.status === 'sent');
}

/** Totals the unpaid balance of all sent invoices, whatever their month. */
export function calculateOutstandingTotal(invoices: AccountData['invoices']): {
  totalPence: number;
  invoiceCount: number;
} {
  const sentInvoices = listSentInvoices(invoices);
  return { totalPence: sumInvoiceBalancesPence(sentInvoices), invoiceCount: sentInvoices.length };
}

/** Groups the sent invoices by days past their due date, oldest band first. Empty bands are included. */
export function groupDebtsByAge(invoices: AccountData['invoices'], today: IsoDate): DebtGroup[] {
  const bands = DEBT_AGE_BANDS.map(({ age, minDaysOverdue }) => ({
    age,
    lastDueDate: addDays(today, -minDaysOverdue),
  }));
  const getAge = (invoice: Invoice): DebtAge =>
    bands.find(band => invoice.dueDate <= band.lastDueDate)?.age ?? 'notDue';
  const sentInvoices = listSentInvoices(invoices);
  return [...bands.map(band => band.age), 'notDue' as const].map(age => {
    const bandInvoices = sentInvoices.filter(invoice => getAge(invoice) === age);
    return { age, invoices: bandInvoices, totalPence: sumInvoiceBalancesPence(bandInvoices) };
  });
}
