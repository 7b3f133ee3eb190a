import {
  formatDate,
  formatPence,
  getFormA,
  getTenWeekDeadline,
  type AccountData,
  type Invoice,
} from '@locumfolio/domain';
import { createDocumentHtml, createFileName } from '../documents';
import { createIssuerGroup, WORKSHEET_NOTICE } from './documentParts';

export function createFormAFileName(invoice: Invoice): string {
  return createFileName(`Form A ${invoice.number}`, 'pdf');
}

/** Returns null for an invoice that has no Form A. Values that are not known yet are left blank to write in. */
export function createFormAHtml(data: AccountData, invoice: Invoice): string | null {
  const formA = getFormA(data, invoice);
  if (!formA) return null;
  const { issuer, practice } = invoice.snapshot;
  return createDocumentHtml({
    title: 'Form A worksheet',
    subtitleLines: ['NHS Pension Scheme, GP locum', `Invoice ${invoice.number}`],
    issuer: createIssuerGroup(issuer),
    pageLabel: `Form A worksheet ${invoice.number}`,
    blocks: [
      {
        kind: 'details',
        groups: [
          { heading: 'Practice', lines: [practice.name, practice.address] },
          { heading: 'Dates worked', lines: [formA.datesWorked.map(date => formatDate(date)).join(', ')] },
        ],
      },
      {
        kind: 'fields',
        heading: 'Details',
        rows: [
          { label: 'Membership number', value: formA.membershipNumber },
          { label: 'Practice code', value: formA.practiceCode },
          { label: 'First day worked', value: formatDate(formA.firstDateWorked) },
          { label: 'Last day worked', value: formatDate(formA.lastDateWorked) },
          { label: 'Date paid', value: invoice.paidDate ? formatDate(invoice.paidDate) : '' },
        ],
      },
      {
        kind: 'fields',
        heading: 'Pay',
        rows: [
          { label: 'Fee, without mileage or expenses', value: formatPence(formA.feePence) },
          {
            label: `Pensionable pay, ${formA.pensionablePercent}% of the fee`,
            value: formatPence(formA.pensionablePayPence),
          },
          {
            label: `Employer contribution at ${formA.employerRatePercent}%`,
            value: formatPence(formA.employerContributionPence),
            isEmphasized: true,
          },
        ],
      },
      {
        kind: 'note',
        heading: `To be submitted by ${formatDate(getTenWeekDeadline(formA.firstDateWorked), 'longDayMonthYear')}`,
        lines: [
          'Work more than 10 weeks old cannot be pensioned. The employer contribution is included in the invoice’s total.',
        ],
      },
      { kind: 'smallPrint', lines: [WORKSHEET_NOTICE] },
    ],
  });
}
