import {
  calculateTaxYearSummary,
  formatDate,
  formatPence,
  formatTaxYear,
  getTaxYearRange,
  listEstimateAssumptions,
  listEstimateWorking,
  listOptionalLine,
  listPensionPaidLines,
  listTravelLines,
  TAX_BOXES,
  TAX_FIELDS,
  type AccountData,
  type IsoDate,
  type TaxYearSummary,
} from '@locumfolio/domain';
import { createDocumentHtml, type DocumentBlock } from '../documents';
import { convertAmountLines, createIssuerGroup } from './documentParts';

function createBoxesBlock(summary: TaxYearSummary): DocumentBlock {
  return {
    kind: 'table',
    heading: 'Self Assessment',
    columns: [
      { label: 'Figure', widthPercent: 46 },
      { label: 'SA103F box', widthPercent: 16 },
      { label: 'SA103S box', widthPercent: 16 },
      { label: 'Amount', widthPercent: 22, align: 'right' },
    ],
    rows: TAX_FIELDS.map(field => {
      const { label, fullBox, shortBox } = TAX_BOXES[field];
      return [label, String(fullBox), String(shortBox), formatPence(summary.penceByField[field])];
    }),
    totalRow: [summary.profitPence < 0 ? 'Loss' : 'Profit', '', '', formatPence(summary.profitPence)],
  };
}

function listContributionsReceivedBlocks({ employerContributionsReceivedPence }: TaxYearSummary): DocumentBlock[] {
  const lines = listOptionalLine(
    'Employer pension contributions within money received',
    employerContributionsReceivedPence,
  );
  return lines.length === 0 ? [] : [{ kind: 'fields', rows: convertAmountLines(lines) }];
}

function createTravelBlock(summary: TaxYearSummary): DocumentBlock {
  return {
    kind: 'fields',
    heading: 'Car and travel',
    rows: convertAmountLines([
      ...listTravelLines(summary),
      ...listOptionalLine('Not counted: fuel and running costs', summary.excludedCarCostsPence),
      ...listOptionalLine('Not counted: travel with no type', summary.excludedUnclassifiedTravelPence),
    ]),
  };
}

export function createTaxYearSummaryHtml(data: AccountData, taxYear: number, today: IsoDate): string {
  const summary = calculateTaxYearSummary(data, taxYear, today);
  const { start, end } = getTaxYearRange(taxYear);
  const title = `Tax year ${formatTaxYear(taxYear)}`;
  const pensionBlock: DocumentBlock = {
    kind: 'fields',
    heading: 'NHS pension paid, not included in expenses',
    rows: convertAmountLines(listPensionPaidLines(summary.pensionPaid)),
  };
  return createDocumentHtml({
    title,
    subtitleLines: [`${formatDate(start)} to ${formatDate(end)}, cash basis`, `Prepared on ${formatDate(today)}`],
    issuer: createIssuerGroup(data.profile),
    pageLabel: title,
    blocks: [
      createBoxesBlock(summary),
      ...listContributionsReceivedBlocks(summary),
      createTravelBlock(summary),
      ...(summary.pensionPaid.totalPence === 0 ? [] : [pensionBlock]),
      { kind: 'fields', heading: 'Estimated tax', rows: convertAmountLines(listEstimateWorking(summary)) },
      {
        kind: 'smallPrint',
        lines: [
          ...listEstimateAssumptions(summary, data.profile),
          'Other expenses are registration, training, equipment and other costs. Confirm which box each belongs in.',
        ],
      },
    ],
  });
}
