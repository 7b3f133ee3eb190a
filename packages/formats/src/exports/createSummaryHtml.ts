import {
  calculateEarnedByPractice,
  calculateEarnings,
  calculateFinanceTotals,
  calculateMonthlyTotals,
  calculateOutstandingTotal,
  calculatePaidTotal,
  calculateSpentByCategory,
  EXPENSE_CATEGORY_LABELS,
  formatDate,
  formatDateRange,
  formatMonthSegment,
  formatPence,
  type AccountData,
  type BreakdownItem,
  type DateRange,
  type FinanceTotals,
  type IsoDate,
} from '@locumfolio/domain';
import { createDocumentHtml, type DocumentBlock } from '../documents';
import { createIssuerGroup } from '../pension/documentParts';

function formatTotals({ earnedPence, spentPence, keptPence }: FinanceTotals): string[] {
  return [earnedPence, spentPence, keptPence].map(formatPence);
}

function createMonthsBlock(data: AccountData, range: DateRange): DocumentBlock {
  const activeMonths = calculateMonthlyTotals(data, range).filter(month => month.earnedPence + month.spentPence > 0);
  return {
    kind: 'table',
    heading: 'By month',
    columns: [
      { label: 'Month', widthPercent: 40 },
      ...['Earned', 'Spent', 'Kept'].map(label => ({ label, widthPercent: 20, align: 'right' as const })),
    ],
    rows: activeMonths.map(month => [formatMonthSegment(month.range), ...formatTotals(month)]),
    totalRow: ['Total', ...formatTotals(calculateFinanceTotals(data, range))],
  };
}

function createBreakdownBlock<Key extends string>(
  labels: { heading: string; key: string; count: string; amount: string },
  items: readonly BreakdownItem<Key>[],
  getName: (key: Key) => string,
): DocumentBlock {
  return {
    kind: 'table',
    heading: labels.heading,
    columns: [
      { label: labels.key, widthPercent: 60 },
      { label: labels.count, widthPercent: 20, align: 'right' },
      { label: labels.amount, widthPercent: 20, align: 'right' },
    ],
    rows: items.map(item => [getName(item.key), String(item.recordCount), formatPence(item.amountPence)]),
  };
}

/** Takes every figure from the functions behind the Finance and Home screens, so the PDF and the screens agree. */
export function createSummaryHtml(data: AccountData, range: DateRange, today: IsoDate): string {
  const totals = calculateFinanceTotals(data, range);
  const { unworkedPence } = calculateEarnings(data.shifts, range, today);
  const blocks: DocumentBlock[] = [
    {
      kind: 'fields',
      heading: 'Totals',
      rows: [
        { label: 'Earned', value: formatPence(totals.earnedPence) },
        { label: 'Spent', value: formatPence(totals.spentPence) },
        { label: 'Kept', value: formatPence(totals.keptPence), isEmphasized: true },
      ],
    },
    {
      kind: 'fields',
      heading: 'Invoices',
      rows: [
        { label: 'Paid in this period', value: formatPence(calculatePaidTotal(data.invoices, range).totalPence) },
        {
          label: `Outstanding on ${formatDate(today)}`,
          value: formatPence(calculateOutstandingTotal(data.invoices).totalPence),
        },
      ],
    },
    createMonthsBlock(data, range),
    createBreakdownBlock(
      { heading: 'By practice', key: 'Practice', count: 'Shifts', amount: 'Earned' },
      calculateEarnedByPractice(data.shifts, range),
      practiceId => data.practices.get(practiceId)?.name ?? 'Deleted practice',
    ),
    createBreakdownBlock(
      { heading: 'By category', key: 'Category', count: 'Expenses', amount: 'Spent' },
      calculateSpentByCategory(data.expenses, range),
      category => EXPENSE_CATEGORY_LABELS[category],
    ),
    {
      kind: 'smallPrint',
      lines: [
        'Earned counts each shift on its date, whether or not it has been paid. Paid counts money on the day it arrived.',
        unworkedPence > 0
          ? `Earned includes ${formatPence(unworkedPence)} for shifts that are still to be worked.`
          : '',
        'Kept is before tax and pension. For Self Assessment figures, use the tax-year summary.',
      ],
    },
  ];
  return createDocumentHtml({
    title: 'Summary',
    subtitleLines: [formatDateRange(range), `Prepared ${formatDate(today)}`],
    issuer: createIssuerGroup(data.profile),
    pageLabel: `Summary, ${formatDateRange(range)}`,
    blocks: blocks.filter(block => block.kind !== 'table' || block.rows.length > 0),
  });
}
