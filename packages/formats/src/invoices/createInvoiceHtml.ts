import {
  formatDate,
  formatPence,
  formatSortCode,
  getEmployerContributionPence,
  type Invoice,
  type InvoicePension,
} from '@locumfolio/domain';
import { createDocumentHtml, createFileName, type DocumentBlock, type LabelledValue } from '../documents';

function formatOptionalLine(label: string, value: string): string {
  return value === '' ? '' : `${label} ${value}`;
}

function createLinesBlock({ snapshot: { lines } }: Invoice): DocumentBlock {
  return {
    kind: 'table',
    columns: [
      { label: 'Date', widthPercent: 17 },
      { label: 'Work', widthPercent: 65 },
      { label: 'Amount', widthPercent: 18, align: 'right' },
    ],
    rows: lines.map((line, index) => [
      line.shiftId === lines[index - 1]?.shiftId ? '' : formatDate(line.date),
      line.kind === 'expense' ? `${line.description} (expense)` : line.description,
      formatPence(line.amountPence),
    ]),
  };
}

function listTotals(invoice: Invoice): LabelledValue[] {
  const additions = [
    { label: 'Mileage', amountPence: invoice.mileageTotalPence },
    { label: 'Expenses', amountPence: invoice.expensesTotalPence },
    { label: 'Employer pension contribution', amountPence: getEmployerContributionPence(invoice) },
  ].filter(({ amountPence }) => amountPence > 0);
  const parts = additions.length > 0 ? [{ label: 'Fees', amountPence: invoice.subtotalPence }, ...additions] : [];
  return [
    ...parts.map(({ label, amountPence }) => ({ label, value: formatPence(amountPence) })),
    { label: 'Total due', value: formatPence(invoice.totalPence), isEmphasized: true },
  ];
}

/** Shows the working apart from the totals, where pensionable pay would read as a further charge. */
function createPensionBlock(pension: InvoicePension): DocumentBlock {
  const pensionablePay = formatPence(pension.pensionablePayPence);
  const lines = [
    `Pensionable pay: ${pensionablePay} (${pension.pensionablePercent}% of ${formatPence(pension.feePence)} in fees for work)`,
    `Employer contribution: ${formatPence(pension.employerContributionPence)} (${pension.employerRatePercent}% of pensionable pay)`,
    formatOptionalLine('Membership number', pension.membershipNumber),
  ];
  return { kind: 'details', groups: [{ heading: 'NHS pension', lines }] };
}

/** Payments are not printed, so a copy made in later years matches the one that was sent. */
export function createInvoiceHtml(invoice: Invoice): string {
  const { issuer, practice, bank, pension } = invoice.snapshot;
  const purchaseOrderLine = formatOptionalLine('Purchase order', practice.purchaseOrderReference);
  return createDocumentHtml({
    title: invoice.status === 'void' ? 'Void invoice' : 'Invoice',
    subtitleLines: [invoice.number, `Issued ${formatDate(invoice.issueDate)} · Due ${formatDate(invoice.dueDate)}`],
    issuer: {
      heading: issuer.name,
      lines: [issuer.address, issuer.email, formatOptionalLine('Registration number', issuer.regNumber)],
    },
    pageLabel: `Invoice ${invoice.number}`,
    blocks: [
      {
        kind: 'details',
        groups: [{ heading: 'Bill to', lines: [practice.name, practice.address, purchaseOrderLine] }],
      },
      createLinesBlock(invoice),
      { kind: 'totals', rows: listTotals(invoice) },
      ...(pension && pension.employerContributionPence > 0 ? [createPensionBlock(pension)] : []),
      {
        kind: 'note',
        heading: 'How to pay',
        lines: [
          `Bank transfer to ${bank.payee} by ${formatDate(invoice.dueDate, 'longDayMonthYear')}`,
          `Sort code ${formatSortCode(bank.sortCode)} · Account number ${bank.accountNumber} · Reference ${invoice.number}`,
        ],
      },
    ],
  });
}

/** Formats as `INV-0042-Fernhollow-Surgery.pdf`. */
export function createInvoiceFileName(invoice: Invoice): string {
  return createFileName(`${invoice.number} ${invoice.snapshot.practice.name}`, 'pdf');
}
