import type { IsoDate } from '@locumfolio/domain';
import { maxBy, uniqBy } from 'es-toolkit';
import { parseDateCell } from './dateCells';
import { getCell, getSampleRows } from './readStatementTable';
import type { ColumnMapping, DateOrder, MappingQuestion, StatementTable } from './types';

const DATE_ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];

export function markQuestionAnswered(mapping: ColumnMapping, question: MappingQuestion): ColumnMapping {
  return { ...mapping, questions: mapping.questions.filter(openQuestion => openQuestion !== question) };
}

function readInEveryOrder(cell: string): { dateOrder: DateOrder; date: IsoDate }[] {
  const readings = DATE_ORDERS.flatMap(dateOrder => {
    const date = parseDateCell(cell, dateOrder);
    return date ? { dateOrder, date } : [];
  });
  return uniqBy(readings, reading => reading.date);
}

/** Returns the file's most ambiguous date, and what it means in each order that fits it. */
export function listDateReadings(table: StatementTable, dateColumn: number) {
  const cells = getSampleRows(table.rows).map(row => getCell(row, dateColumn));
  const cell = maxBy(cells, candidate => readInEveryOrder(candidate).length) ?? '';
  return { cell, readings: readInEveryOrder(cell) };
}

/** Returns the mapping under which debits and credits change places. */
export function reverseDirections(mapping: ColumnMapping): ColumnMapping {
  return mapping.moneyInColumn === null
    ? { ...mapping, spendingSign: mapping.spendingSign === 'negative' ? 'positive' : 'negative' }
    : { ...mapping, amountColumn: mapping.moneyInColumn, moneyInColumn: mapping.amountColumn };
}
