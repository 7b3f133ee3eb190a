import { countExtraCells } from './alignCells';
import { isBlankAmountCell } from './amountCells';
import { isDateInAnyOrder } from './dateCells';
import { isBalanceDescription } from './keywords';
import { getCell, getSampleRows } from './readStatementTable';
import type { StatementTable } from './types';

/** `rows` are sample rows that have a date. */
export interface TableSample extends Pick<StatementTable, 'header' | 'columnCount'> {
  rows: string[][];
  dateColumn: number;
}

export function createSample(table: StatementTable, dateColumn: number): TableSample {
  const datedRows = getSampleRows(table.rows).filter(cells => isDateInAnyOrder(getCell(cells, dateColumn)));
  const regularRows = datedRows.filter(
    cells => countExtraCells(table, cells) === 0 && !cells.some(isBalanceDescription),
  );
  const { header, columnCount } = table;
  return { header, columnCount, dateColumn, rows: regularRows.length > 0 ? regularRows : datedRows };
}

export function listFilledCells(sample: TableSample, column: number): string[] {
  return sample.rows.map(cells => getCell(cells, column)).filter(cell => !isBlankAmountCell(cell));
}

export function isMostly(cells: readonly string[], predicate: (cell: string) => unknown): boolean {
  return cells.filter(predicate).length * 2 > cells.length;
}
