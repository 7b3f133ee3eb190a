import { groupBy, sumBy } from 'es-toolkit';
import { formatMonth, getMonth, type IsoDate, type IsoMonth } from '../core/dates';
import { calculatePercentagePence } from '../core/money';
import { compareStrings } from '../core/text';
import { isInvoicePartPaid } from '../invoices/invoiceStatus';
import type { Invoice } from '../records/invoice';
import type { FormBRow } from '../records/pensionSubmission';
import type { Profile } from '../records/profile';
import { getFormA } from './formA';
import { listPendingRows } from './pendingRows';
import { getFormBDueDate, getOldestPensionableDate, getPensionYear } from './pensionDates';
import { memoizeByPensionRecords, type PensionRecords } from './pensionRecords';

interface FormBContent {
  month: IsoMonth;
  rows: FormBRow[];
  employeeRatePercent: number;
  employeeContributionPence: number;
  additionalContributionsPence: number;
  paymentReference: string;
  submittedDate: IsoDate | null;
  paidDate: IsoDate | null;
}

export type FormBStatus = 'open' | 'submitted' | 'paid';

export interface FormB extends FormBContent {
  status: FormBStatus;
  dueDate: IsoDate;
  pensionablePayPence: number;
  employerContributionPence: number;
  /** The pensionable pay on this form and the earlier forms of its pension year. */
  cumulativePensionablePayPence: number;
}

/** Formats as `12345678LOCJAN27`. */
function createPaymentReference(membershipNumber: string, month: IsoMonth): string {
  return `${membershipNumber}LOC${formatMonth(month, 'month').toUpperCase()}${month.slice(2, 4)}`;
}

function createOpenContent(profile: Profile, month: IsoMonth, rows: FormBRow[]): FormBContent {
  const payPence = sumBy(rows, row => row.pensionablePayPence);
  // Rounding the magnitude makes a reversal refund exactly what was paid.
  const contributionPence = calculatePercentagePence(Math.abs(payPence), profile.pensionTierPercent);
  return {
    month,
    rows: rows.sort(
      (left, right) =>
        compareStrings(left.paidDate, right.paidDate) || compareStrings(left.invoiceNumber, right.invoiceNumber),
    ),
    employeeRatePercent: profile.pensionTierPercent,
    employeeContributionPence: payPence < 0 ? 0 - contributionPence : contributionPence,
    additionalContributionsPence: 0,
    paymentReference: createPaymentReference(profile.pensionMembershipNumber, month),
    submittedDate: null,
    paidDate: null,
  };
}

function getStatus(content: FormBContent): FormBStatus {
  if (content.paidDate) return 'paid';
  return content.submittedDate ? 'submitted' : 'open';
}

/** Returns one Form B for each month that has rows or a submission, oldest first. */
export const listFormBs = memoizeByPensionRecords((data): readonly FormB[] => {
  const openContents = Object.entries(groupBy(listPendingRows(data), ({ month }) => month)).map(([month, items]) =>
    createOpenContent(
      data.profile,
      month,
      items.map(({ row }) => row),
    ),
  );
  const payPenceByPensionYear = new Map<number, number>();

  return [...data.pensionSubmissions.values(), ...openContents]
    .sort((left, right) => compareStrings(left.month, right.month))
    .map(content => {
      const pensionYear = getPensionYear(content.month);
      const pensionablePayPence = sumBy(content.rows, row => row.pensionablePayPence);
      const cumulativePensionablePayPence = (payPenceByPensionYear.get(pensionYear) ?? 0) + pensionablePayPence;
      payPenceByPensionYear.set(pensionYear, cumulativePensionablePayPence);
      return {
        ...content,
        status: getStatus(content),
        dueDate: getFormBDueDate(content.month),
        pensionablePayPence,
        employerContributionPence: sumBy(content.rows, row => row.employerContributionPence),
        cumulativePensionablePayPence,
      };
    });
});

export function findFormB(data: PensionRecords, month: IsoMonth): FormB | undefined {
  return listFormBs(data).find(formB => formB.month === month);
}

/** Negative when adjustments exceed the month's contributions. */
export function getAmountToPayPence(formB: FormB): number {
  return formB.employeeContributionPence + formB.additionalContributionsPence + formB.employerContributionPence;
}

export function isFormBOverdue(formB: FormB, today: IsoDate): boolean {
  return formB.status === 'open' && formB.dueDate < today;
}

/** Until its month is over, further payments can still join a form. */
export function isFormBMonthOver(formB: FormB, today: IsoDate): boolean {
  return formB.month < getMonth(today);
}

export function sumFormBs(formBs: readonly FormB[]) {
  return {
    pensionablePayPence: sumBy(formBs, formB => formB.pensionablePayPence),
    employeeContributionPence: sumBy(formBs, formB => formB.employeeContributionPence),
    additionalContributionsPence: sumBy(formBs, formB => formB.additionalContributionsPence),
    employerContributionPence: sumBy(formBs, formB => formB.employerContributionPence),
    totalPence: sumBy(formBs, getAmountToPayPence),
  };
}

export type FormBTotals = ReturnType<typeof sumFormBs>;

export const EARLIER_YEAR_WORK_NOTE =
  'Some of this work was done before 1 April, in an earlier pension year. It is listed here because of when it was paid. Check whether it needs that year’s form.';

/** True when `formB` has a row for work done before its own pension year, such as March work paid in May. */
export function hasEarlierYearWork(formB: FormB): boolean {
  return formB.rows.some(row => getPensionYear(row.firstDateWorked) < getPensionYear(formB.month));
}

/** Returns the pensioned invoices that have some money in, and join a Form B once the rest arrives. */
export function listPartPaidPensionInvoices(data: PensionRecords): Invoice[] {
  return [...data.invoices.values()].filter(invoice => isInvoicePartPaid(invoice) && getFormA(data, invoice));
}

/** Returns the rows of an open form that can no longer be submitted within ten weeks of their first day worked. */
export function listLateRows(formB: FormB, today: IsoDate): FormBRow[] {
  if (formB.status !== 'open') return [];
  const oldestPensionableDate = getOldestPensionableDate(today);
  return formB.rows.filter(row => row.pensionablePayPence > 0 && row.firstDateWorked < oldestPensionableDate);
}

/** The locum's own share: the tiered contribution and any additional contributions. */
export function getEmployeeSharePence(totals: FormBTotals): number {
  return totals.employeeContributionPence + totals.additionalContributionsPence;
}
