import { countBy, isEqual, maxBy } from 'es-toolkit';
import { parseAmountCell } from './amountCells';
import { isEvidentDate } from './dateCells';
import { isHeaderRow, normalizeHeaderName } from './headerNames';
import { assertRowCount, MAX_PREAMBLE_ROW_COUNT } from './limits';
import { readCsvRows } from './readCsvRows';
import { StatementError } from './StatementError';
import type { StatementRow, StatementTable } from './types';

const SAMPLE_ROW_COUNT = 500;

/** Inference reads only these rows, so its cost does not grow with the file. */
export function getSampleRows(rows: readonly StatementRow[]): string[][] {
  return rows.slice(0, SAMPLE_ROW_COUNT).map(row => row.cells);
}

export function getCell(cells: readonly string[], column: number | null): string {
  return column === null ? '' : (cells[column] ?? '');
}

/** Returns the row's length without its trailing blank cells. */
export function getFilledLength(cells: readonly string[]): number {
  let length = cells.length;
  while (cells[length - 1] === '') length -= 1;
  return length;
}

/** A tie gives the smaller value. */
function findMode(values: number[]): number {
  const counts = Object.entries(countBy(values, value => value));
  return Number(maxBy(counts, ([, count]) => count)?.[0] ?? 0);
}

function isTransactionRow(cells: readonly string[]): boolean {
  return cells.some(isEvidentDate) && cells.some(parseAmountCell);
}

/** Returns -1 when there is no header. One with unknown names is the row of text just above the first transaction. */
function findHeaderIndex(rows: readonly StatementRow[]): number {
  const topRows = rows.slice(0, MAX_PREAMBLE_ROW_COUNT).map(row => row.cells);
  // An account summary above the table may have a header of its own, with fewer columns.
  const knownHeader = maxBy(topRows.filter(isHeaderRow), getFilledLength);
  if (knownHeader) return topRows.indexOf(knownHeader);

  const transactionIndex = topRows.findIndex(isTransactionRow);
  const names = topRows[transactionIndex - 1]?.filter(Boolean) ?? [];
  const isText = names.every(name => !isEvidentDate(name) && !parseAmountCell(name));
  const valueCount = topRows[transactionIndex]?.filter(Boolean).length ?? Infinity;
  return isText && names.length >= valueCount ? transactionIndex - 1 : -1;
}

function isDifferentHeader(cells: string[], header: string[] | null): boolean {
  const listNames = (row: string[]) => row.slice(0, getFilledLength(row)).map(normalizeHeaderName);
  return header !== null && isHeaderRow(cells) && !isEqual(listNames(cells), listNames(header));
}

/** Counts the named columns, any unnamed ones that most rows fill, and a last one that holds only CR or DR markers. */
function countColumns(header: readonly string[], rows: readonly string[][]): number {
  const usualFilledLength = findMode(rows.map(getFilledLength));
  const columnCount = Math.max(getFilledLength(header), Math.min(header.length, usualFilledLength));
  const nextCells = rows.map(cells => getCell(cells, columnCount)).filter(Boolean);
  const isMarkerColumn = nextCells.length > 0 && nextCells.every(cell => /^(CR|DR)$/i.test(cell));
  return isMarkerColumn ? columnCount + 1 : columnCount;
}

/** Finds the table of transactions in a CSV file. Throws `StatementError`. */
export function readStatementTable(bytes: Uint8Array): StatementTable {
  const fileRows = readCsvRows(bytes);
  const headerIndex = findHeaderIndex(fileRows);
  const header = fileRows[headerIndex]?.cells ?? null;
  const nextHeaderIndex = fileRows.findIndex(
    (row, index) => index > headerIndex && isDifferentHeader(row.cells, header),
  );
  const endIndex = nextHeaderIndex < 0 ? fileRows.length : nextHeaderIndex;
  const rows = fileRows.slice(headerIndex + 1, endIndex);
  assertRowCount(rows.length);
  if (rows.length === 0) throw new StatementError('This file has no transactions. Check the date range at your bank.');

  const sampleRows = getSampleRows(rows);
  const transactionRows = sampleRows.some(isTransactionRow) ? sampleRows.filter(isTransactionRow) : sampleRows;
  const usualCellCount = findMode(transactionRows.map(cells => cells.length));
  const columnCount = header ? countColumns(header, transactionRows) : usualCellCount;
  return {
    header,
    columnCount,
    usualCellCount: Math.max(usualCellCount, columnCount),
    rows,
    outsideRows: [...fileRows.slice(0, Math.max(headerIndex, 0)), ...fileRows.slice(endIndex)],
  };
}
