import { range } from 'es-toolkit';
import { isBlankAmountCell, parseAmountCell } from './amountCells';
import { isEvidentDate } from './dateCells';
import { getCell, getFilledLength, getSampleRows } from './readStatementTable';
import type { StatementTable } from './types';

export function countExtraCells(table: StatementTable, cells: readonly string[]): number {
  return Math.max(0, getFilledLength(cells) - table.columnCount, cells.length - table.usualCellCount);
}

function isText(cell: string): boolean {
  return !isBlankAmountCell(cell) && !parseAmountCell(cell) && !isEvidentDate(cell);
}

/** True when two adjacent cells may be `1,234.50` or `12,50` without quotation marks. */
function hasSplitNumber(cells: readonly string[]): boolean {
  return cells.some(
    (cell, column) => /^\W*\d{1,3}$/.test(cell) && /^(\d{3}(\.\d\d?)?|\d\d?)$/.test(getCell(cells, column + 1)),
  );
}

/**
 * Some banks do not quote a description that contains a comma, which shifts the cells after it.
 * Returns a function that rejoins such a description, and gives null for a row that it cannot align safely.
 */
export function createCellAligner(
  table: StatementTable,
  descriptionColumn: number | null,
): (cells: string[]) => string[] | null {
  const alignedRows = getSampleRows(table.rows).filter(
    cells => countExtraCells(table, cells) === 0 && cells.some(parseAmountCell),
  );
  const numericColumns = range(table.columnCount).filter(column => {
    const values = alignedRows.map(cells => getCell(cells, column)).filter(Boolean);
    return values.length > 0 && !values.some(isText);
  });

  function joinDescription(cells: string[], column: number, extraCount: number): string[] | null {
    const parts = cells.slice(column, column + extraCount + 1);
    const joinedCells = [...cells.slice(0, column), parts.join(', '), ...cells.slice(column + parts.length)];
    const isAligned = parts.every(isText) && !numericColumns.some(index => isText(getCell(joinedCells, index)));
    return isAligned ? joinedCells : null;
  }

  return cells => {
    const extraCount = countExtraCells(table, cells);
    if (extraCount === 0) return cells;
    if (hasSplitNumber(cells)) return null;
    return (descriptionColumn === null ? null : joinDescription(cells, descriptionColumn, extraCount)) ?? cells;
  };
}
