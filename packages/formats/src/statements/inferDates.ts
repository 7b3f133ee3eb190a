import { countBy, minBy, range, sumBy } from 'es-toolkit';
import { isDateInAnyOrder, isEvidentDate, parseDateCell, splitNumericDate } from './dateCells';
import { listColumnsByRole } from './headerNames';
import { getCell, getSampleRows } from './readStatementTable';
import { StatementError } from './StatementError';
import type { DateOrder, StatementTable } from './types';

interface DateOrderInference {
  dateOrder: DateOrder;
  /** `assumed` is the day-first default. `doubtful` is a file with signs of another order, which the user must settle. */
  certainty: 'proved' | 'assumed' | 'doubtful';
}

const MIN_PATTERN_DATE_COUNT = 3;

function isSortCodeColumn(cells: readonly string[]): boolean {
  return new Set(cells).size === 1 && /^'?\d\d-\d\d-\d\d$/.test(cells[0] ?? '');
}

function createNoDatesError(table: StatementTable): StatementError {
  const [row] = table.rows;
  const cell = getCell(row?.cells ?? [], listColumnsByRole(table.header, 'date')[0] ?? null);
  const example = cell ? ` Row ${row?.rowNumber} has “${cell.slice(0, 40)}”.` : '';
  return new StatementError(`We found no dates.${example} Each transaction needs a full date, like 31/01/2027.`);
}

/** Returns the column of the transaction date. Without a telling name, it is the one with the earliest dates. */
export function inferDateColumn(table: StatementTable): number {
  const rows = getSampleRows(table.rows);
  const listCells = (column: number) => rows.map(cells => getCell(cells, column));
  const namedColumn = listColumnsByRole(table.header, 'date').find(column => listCells(column).some(isDateInAnyOrder));
  if (namedColumn !== undefined) return namedColumn;

  const dateCounts = range(table.columnCount).map(column => listCells(column).filter(isEvidentDate).length);
  const datedColumns = range(table.columnCount).filter(column => dateCounts[column]);
  const plausibleColumns = datedColumns.filter(column => !isSortCodeColumn(listCells(column)));
  const dateColumn = minBy(plausibleColumns.length > 0 ? plausibleColumns : datedColumns, column =>
    // A missing date counts as the latest possible one, so a sparse column loses.
    sumBy(listCells(column), cell => Date.parse(parseDateCell(cell, 'dayFirst') ?? '2100-01-01')),
  );
  if (dateColumn === undefined) throw createNoDatesError(table);
  return dateColumn;
}

/** Reads every row, because a single date can prove the order. */
export function inferDateOrder(table: StatementTable, dateColumn: number): DateOrderInference {
  const cells = new Set(table.rows.map(row => getCell(row.cells, dateColumn).split(/[ T]\d\d?:/)[0] ?? ''));
  const numericCells = [...cells].filter(splitNumericDate);
  const { dayFirst = 0, monthFirst = 0 } = countBy(numericCells, cell => {
    const isDayFirst = parseDateCell(cell, 'dayFirst') !== null;
    if (isDayFirst === (parseDateCell(cell, 'monthFirst') !== null)) return 'either';
    return isDayFirst ? 'dayFirst' : 'monthFirst';
  });
  const dateOrder = monthFirst > dayFirst ? 'monthFirst' : 'dayFirst';
  if (monthFirst > 0) return { dateOrder, certainty: dayFirst > 0 ? 'doubtful' : 'proved' };

  // Dates that all start with one number are more often one month or year than the same day of several months.
  const firstNumbers = new Set(numericCells.map(cell => splitNumericDate(cell)?.[0]));
  const hasFullYears = numericCells.every(cell => /\d{4}$/.test(cell));
  const isProved = dayFirst > 0 && hasFullYears;
  if (numericCells.length >= MIN_PATTERN_DATE_COUNT && firstNumbers.size === 1 && !isProved) {
    return { dateOrder, certainty: 'doubtful' };
  }
  return { dateOrder, certainty: dayFirst > 0 ? 'proved' : 'assumed' };
}
