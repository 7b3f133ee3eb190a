import { TEXT_LIMITS, type StatementTransaction } from '@locumfolio/domain';
import { memoize } from 'es-toolkit';
import { createCellAligner } from './alignCells';
import { createAmountReader } from './amountReader';
import { parseDateCell } from './dateCells';
import { isBalanceDescription, isSummaryRow, parseUnsettledStatus } from './keywords';
import { getCell } from './readStatementTable';
import type {
  ColumnMapping,
  Direction,
  SkippedRow,
  SkipReason,
  StatementRow,
  StatementRows,
  StatementTable,
} from './types';

type RowReading = { direction: Direction; transaction: StatementTransaction } | SkipReason;

/** Removes control characters, padding and the apostrophes that stop a spreadsheet from converting a value. */
function cleanText(text: string): string {
  const cleanedText = text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/^'(.*?)'?$/, '$1')
    .trim();
  if (cleanedText.length <= TEXT_LIMITS.description) return cleanedText;
  // The cut must not leave half of a surrogate pair, which no store accepts.
  return cleanedText.slice(0, TEXT_LIMITS.description).replace(/[\uD800-\uDBFF]$/, '');
}

function createSkippedRow({ rowNumber, cells }: StatementRow, reason: SkipReason): SkippedRow {
  return { rowNumber, reason, text: cleanText(cells.filter(Boolean).join(', ').replaceAll('\uFFFD', '')) };
}

function describeCredit(cells: string[], mapping: ColumnMapping): string {
  const payer = getCell(cells, mapping.payerColumn) || getCell(cells, mapping.descriptionColumn);
  const reference = cleanText(getCell(cells, mapping.referenceColumn));
  return cleanText(payer.toLowerCase().includes(reference.toLowerCase()) ? payer : `${payer} ${reference}`);
}

export function listOutsideRows(table: StatementTable): SkippedRow[] {
  return table.outsideRows.map(row => createSkippedRow(row, 'outsideTable'));
}

/** Returns a function that reads a slice of the table's rows, so that a screen can read a long file in batches. */
export function createRowReader(
  table: StatementTable,
  mapping: ColumnMapping,
): (startIndex: number, endIndex: number) => StatementRows {
  const alignCells = createCellAligner(table, mapping.descriptionColumn);
  const readAmount = createAmountReader(table, mapping);
  const parseDate = memoize((cell: string) => parseDateCell(cell, mapping.dateOrder));

  function readRow(row: StatementRow, rowIndex: number): RowReading {
    const cells = alignCells(row.cells);
    if (!cells) return 'extraCells';
    const dateCell = getCell(cells, mapping.dateColumn);
    const unsettledStatus = parseUnsettledStatus(getCell(cells, mapping.statusColumn));
    if (unsettledStatus) return unsettledStatus;
    const date = parseDate(dateCell);
    if (!date) return parseUnsettledStatus(dateCell) ?? (isSummaryRow(cells) ? 'balance' : 'noDate');
    const description = cleanText(getCell(cells, mapping.descriptionColumn) || getCell(cells, mapping.referenceColumn));
    if (isBalanceDescription(description)) return 'balance';

    const amount = readAmount(cells, rowIndex);
    if (typeof amount === 'string') return amount;
    const { direction, amountPence } = amount;
    return {
      direction,
      transaction: {
        date,
        amountPence,
        description: direction === 'debit' ? description : describeCredit(cells, mapping),
      },
    };
  }

  return (startIndex, endIndex) => {
    const result: StatementRows = { debits: [], credits: [], skippedRows: [] };
    table.rows.slice(startIndex, endIndex).forEach((row, offset) => {
      const reading = readRow(row, startIndex + offset);
      if (typeof reading === 'string') result.skippedRows.push(createSkippedRow(row, reading));
      else (reading.direction === 'debit' ? result.debits : result.credits).push(reading.transaction);
    });
    return result;
  };
}
