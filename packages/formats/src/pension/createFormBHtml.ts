import {
  EARLIER_YEAR_WORK_NOTE,
  formatDate,
  formatMonth,
  formatPence,
  formatTaxYear,
  getPensionYear,
  hasEarlierYearWork,
  listFormBLines,
  type FormB,
  type FormBRow,
  type Profile,
} from '@locumfolio/domain';
import { createDocumentHtml, createFileName, type DocumentColumn } from '../documents';
import { convertAmountLines, createIssuerGroup, WORKSHEET_NOTICE } from './documentParts';

const COLUMNS: DocumentColumn[] = [
  { label: 'Code', widthPercent: 10 },
  { label: 'Practice', widthPercent: 24 },
  { label: 'First day', widthPercent: 13 },
  { label: 'Last day', widthPercent: 13 },
  { label: 'Date paid', widthPercent: 13 },
  { label: 'Pensionable pay', widthPercent: 14, align: 'right' },
  { label: 'Employer share', widthPercent: 13, align: 'right' },
];

function formatRow(row: FormBRow): string[] {
  return [
    row.practiceCode,
    `${row.practiceName}\n${row.invoiceNumber}${row.isAdjustment ? ' (adjustment)' : ''}`,
    ...[row.firstDateWorked, row.lastDateWorked, row.paidDate].map(date => formatDate(date, 'numeric')),
    formatPence(row.pensionablePayPence),
    formatPence(row.employerContributionPence),
  ];
}

export function createFormBFileName(formB: FormB): string {
  return createFileName(`Form B ${formB.month}`, 'pdf');
}

export function createFormBHtml(profile: Profile, formB: FormB): string {
  const pensionYearText = formatTaxYear(getPensionYear(formB.month));
  return createDocumentHtml({
    title: 'Form B worksheet',
    subtitleLines: [
      'NHS Pension Scheme, GP locum',
      `Payments received in ${formatMonth(formB.month)}`,
      profile.pensionMembershipNumber && `Membership number ${profile.pensionMembershipNumber}`,
    ],
    issuer: createIssuerGroup(profile),
    pageLabel: `Form B worksheet ${formatMonth(formB.month)}`,
    blocks: [
      { kind: 'table', columns: COLUMNS, rows: formB.rows.map(formatRow) },
      { kind: 'totals', rows: convertAmountLines(listFormBLines(formB)) },
      {
        kind: 'note',
        heading: `Form and payment due by ${formatDate(formB.dueDate, 'longDayMonthYear')}`,
        lines: [
          `Payment reference: ${formB.paymentReference}`,
          `Pensionable pay in ${pensionYearText}, including this month: ${formatPence(formB.cumulativePensionablePayPence)}`,
          formB.submittedDate ? `Submitted on ${formatDate(formB.submittedDate)}` : '',
          formB.paidDate ? `Paid on ${formatDate(formB.paidDate)}` : '',
        ],
      },
      { kind: 'smallPrint', lines: [hasEarlierYearWork(formB) ? EARLIER_YEAR_WORK_NOTE : '', WORKSHEET_NOTICE] },
    ],
  });
}
