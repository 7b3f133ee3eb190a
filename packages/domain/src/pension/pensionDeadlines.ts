import { addDays, formatDate, formatMonth, type IsoDate, type IsoMonth } from '../core/dates';
import { formatPence } from '../core/money';
import { compareStrings } from '../core/text';
import { listUnpaidInvoices } from '../invoices/invoiceLists';
import { listInvoiceableShifts } from '../invoices/readyToInvoice';
import type { AccountData } from '../records/accountData';
import { getFormA } from './formA';
import { getAmountToPayPence, listFormBs, type FormB } from './formB';
import { indexSubmittedRows } from './pendingRows';
import { getOldestPensionableDate, getTenWeekDeadline } from './pensionDates';
import { usesLocumForms } from './pensionRates';

/** Long enough to invoice, be paid and submit. */
const TEN_WEEK_NOTICE_DAYS = 28;
/** Puts the reminder on the 1st, when the month's payments are complete. */
const FORM_B_NOTICE_DAYS = 6;

export type PensionDeadlineTarget =
  | { kind: 'formB'; month: IsoMonth }
  | { kind: 'invoice'; invoiceId: string }
  | { kind: 'newInvoice'; practiceId: string };

/** `title` and `detail` name dates and not day counts, so they stay true in a notification scheduled ahead. */
interface PensionDeadline {
  id: string;
  title: string;
  detail: string;
  /** The last day to act. It can be in the past. */
  date: IsoDate;
  /** The day to notify the user. */
  reminderDate: IsoDate;
  /** True when the deadline belongs in To do. */
  needsAttention: boolean;
  target: PensionDeadlineTarget;
}

function createTenWeekDeadline(
  firstDateWorked: IsoDate,
  today: IsoDate,
  content: Pick<PensionDeadline, 'id' | 'detail' | 'target'>,
): PensionDeadline {
  const date = getTenWeekDeadline(firstDateWorked);
  const reminderDate = addDays(date, -TEN_WEEK_NOTICE_DAYS);
  const title = `10-week pension limit ${date < today ? 'passed' : 'on'} ${formatDate(date, 'dayMonth')}`;
  return { ...content, title, date, reminderDate, needsAttention: reminderDate <= today };
}

function createFormBDeadline(formB: FormB): PensionDeadline {
  const dueDateText = formatDate(formB.dueDate, 'dayMonth');
  const monthName = formatMonth(formB.month, 'longMonth');
  const hasOnlyAdjustments = formB.rows.every(row => row.isAdjustment);
  const openDetail = hasOnlyAdjustments ? 'To adjust an earlier form' : `For payments received in ${monthName}`;
  const isOpen = formB.status === 'open';
  return {
    id: `form-b-${formB.month}`,
    title: isOpen ? `Pension Form B due ${dueDateText}` : `Pension payment due ${dueDateText}`,
    detail: isOpen ? openDetail : `${formatPence(getAmountToPayPence(formB))} for your ${monthName} Form B`,
    date: formB.dueDate,
    reminderDate: addDays(formB.dueDate, -FORM_B_NOTICE_DAYS),
    needsAttention: true,
    target: { kind: 'formB', month: formB.month },
  };
}

/** Returns the deadline of an open form whose oldest work passes ten weeks before the form's own due date. */
function listEarlySubmissionDeadlines(formB: FormB, today: IsoDate): PensionDeadline[] {
  const oldestPensionableDate = getOldestPensionableDate(today);
  const [oldestRow] = formB.rows
    .filter(row => row.pensionablePayPence > 0 && row.lastDateWorked >= oldestPensionableDate)
    .sort((left, right) => compareStrings(left.firstDateWorked, right.firstDateWorked));
  if (!oldestRow || getTenWeekDeadline(oldestRow.firstDateWorked) >= formB.dueDate) return [];
  return [
    createTenWeekDeadline(oldestRow.firstDateWorked, today, {
      id: `ten-week-form-b-${formB.month}`,
      detail: `Submit your ${formatMonth(formB.month, 'longMonth')} Form B early to pension ${oldestRow.invoiceNumber}`,
      target: { kind: 'formB', month: formB.month },
    }),
  ];
}

function listUnpaidInvoiceDeadlines(data: AccountData, today: IsoDate): PensionDeadline[] {
  const oldestPensionableDate = getOldestPensionableDate(today);
  const submittedRowsByInvoiceId = indexSubmittedRows(data);
  return listUnpaidInvoices(data.invoices).flatMap(invoice => {
    if (submittedRowsByInvoiceId.has(invoice.id)) return [];
    const formA = getFormA(data, invoice);
    if (!formA || formA.lastDateWorked < oldestPensionableDate) return [];
    return createTenWeekDeadline(formA.firstDateWorked, today, {
      id: `ten-week-invoice-${invoice.id}`,
      detail: `${invoice.number} to ${invoice.snapshot.practice.name} is not ${invoice.status === 'draft' ? 'sent' : 'paid'} yet`,
      target: { kind: 'invoice', invoiceId: invoice.id },
    });
  });
}

function listUninvoicedWorkDeadlines(data: AccountData, today: IsoDate): PensionDeadline[] {
  const oldestPensionableDate = getOldestPensionableDate(today);
  const firstDateByPracticeId = new Map<string, IsoDate>();
  for (const { cancelled, date, practiceId } of listInvoiceableShifts(data.shifts)) {
    if (cancelled || date < oldestPensionableDate || firstDateByPracticeId.has(practiceId)) continue;
    firstDateByPracticeId.set(practiceId, date);
  }
  return [...firstDateByPracticeId].flatMap(([practiceId, firstDate]) => {
    const practice = data.practices.get(practiceId);
    if (!practice?.pensionable) return [];
    return createTenWeekDeadline(firstDate, today, {
      id: `ten-week-practice-${practiceId}`,
      detail: `Invoice ${practice.name} for your work from ${formatDate(firstDate, 'dayMonth')}`,
      target: { kind: 'newInvoice', practiceId },
    });
  });
}

/** Returns every deadline that the user can still act on, earliest first. */
export function listPensionDeadlines(data: AccountData, today: IsoDate): PensionDeadline[] {
  if (!data.profile.pensionEnabled) return [];
  const formBs = listFormBs(data);
  const openFormBs = formBs.filter(formB => formB.status === 'open');
  const unpaidFormBs = formBs.filter(formB => formB.status === 'submitted' && getAmountToPayPence(formB) > 0);
  return [
    ...[...openFormBs, ...unpaidFormBs].map(createFormBDeadline),
    ...openFormBs.flatMap(formB => listEarlySubmissionDeadlines(formB, today)),
    ...listUnpaidInvoiceDeadlines(data, today),
    ...(usesLocumForms(data.profile.nation) ? listUninvoicedWorkDeadlines(data, today) : []),
  ].sort((left, right) => compareStrings(left.date, right.date));
}
