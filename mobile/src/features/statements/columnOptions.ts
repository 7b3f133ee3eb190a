import type { StatementTable } from '@locumfolio/formats';
import { range } from 'es-toolkit';
import type { Option } from '../../ui';

const EXAMPLE_ROW_COUNT = 50;
/** Keeps the picker usable for a file whose rows were all joined into one. */
const MAX_COLUMN_COUNT = 60;

export function getColumnName(table: StatementTable, column: number): string {
  return table.header?.[column] || `Column ${column + 1}`;
}

export function listColumnOptions(table: StatementTable): Option<number>[] {
  const exampleRows = table.rows.slice(0, EXAMPLE_ROW_COUNT);
  return range(Math.min(table.columnCount, MAX_COLUMN_COUNT)).map(column => ({
    value: column,
    label: getColumnName(table, column),
    description: exampleRows.map(row => row.cells[column]).find(Boolean) ?? 'Empty',
  }));
}
