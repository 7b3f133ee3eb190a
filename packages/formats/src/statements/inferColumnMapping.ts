import { difference, maxBy, range, sumBy, uniq } from 'es-toolkit';
import { hasForeignCurrency, parseAmountCell } from './amountCells';
import { isDateInAnyOrder } from './dateCells';
import { listColumnsByRole, type HeaderRole } from './headerNames';
import { inferAmountMapping } from './inferAmounts';
import { inferDateColumn, inferDateOrder } from './inferDates';
import { parseUnsettledStatus } from './keywords';
import { getCell } from './readStatementTable';
import { createSample, isMostly, listFilledCells, type TableSample } from './tableSample';
import type { ColumnMapping, StatementTable } from './types';

/** Returns the column with the most text among its distinct values, which a repeated type or holder's name lacks. */
function findMostVariedTextColumn(sample: TableSample): number | null {
  const listWords = (column: number) =>
    listFilledCells(sample, column).filter(
      cell => /[a-z]{2}/i.test(cell) && !isDateInAnyOrder(cell) && !parseAmountCell(cell),
    );
  const textColumns = difference(range(sample.columnCount), listColumnsByRole(sample.header, 'type')).filter(
    column => listWords(column).length > 0,
  );
  const countLetters = (cell: string) => cell.replace(/\S*\d\S*|\s/g, '').length;
  return maxBy(textColumns, column => sumBy(uniq(listWords(column)), countLetters)) ?? null;
}

/** Names decide wherever they can: the import hash needs every export of one account to give the same description. */
function inferTextColumns(sample: TableSample) {
  const listColumns = (role: HeaderRole) => listColumnsByRole(sample.header, role);
  const [namedColumn, secondNamedColumn] = [...listColumns('counterparty'), ...listColumns('description')];
  const descriptionColumn = namedColumn ?? findMostVariedTextColumn(sample) ?? listColumns('type')[0] ?? null;
  const referenceColumn = listColumns('reference').find(column => column !== descriptionColumn) ?? secondNamedColumn;
  return { descriptionColumn, payerColumn: listColumns('payer')[0] ?? null, referenceColumn: referenceColumn ?? null };
}

function findStatusColumn(sample: TableSample, descriptionColumn: number | null): number | null {
  const hasStatus = (column: number) =>
    column !== descriptionColumn && listFilledCells(sample, column).some(parseUnsettledStatus);
  return listColumnsByRole(sample.header, 'status')[0] ?? range(sample.columnCount).find(hasStatus) ?? null;
}

/** Returns the column that gives the currency of `amountColumn`, as opposed to that of a purchase made abroad. */
function findCurrencyColumn(sample: TableSample, amountColumn: number): number | null {
  if (sample.header) {
    const isSterlingColumn = /bill|gbp|sterling|£/i.test(getCell(sample.header, amountColumn));
    return isSterlingColumn ? null : (listColumnsByRole(sample.header, 'currency')[0] ?? null);
  }
  const isCurrencyCode = (cell: string) => cell === 'GBP' || (cell.length === 3 && hasForeignCurrency(cell));
  return (
    [amountColumn + 1, amountColumn - 1].find(column => isMostly(listFilledCells(sample, column), isCurrencyCode)) ??
    null
  );
}

/** Infers the layout from the header's names and the cells' content. Throws `StatementError`. */
export function inferColumnMapping(table: StatementTable): ColumnMapping {
  const dateColumn = inferDateColumn(table);
  const { dateOrder, certainty } = inferDateOrder(table, dateColumn);
  const sample = createSample(table, dateColumn);
  const amountMapping = inferAmountMapping(sample);
  const textColumns = inferTextColumns(sample);
  return {
    dateColumn,
    dateOrder,
    ...textColumns,
    ...amountMapping,
    statusColumn: findStatusColumn(sample, textColumns.descriptionColumn),
    currencyColumn: findCurrencyColumn(sample, amountMapping.amountColumn),
    questions: certainty === 'doubtful' ? [...amountMapping.questions, 'dateOrder'] : amountMapping.questions,
  };
}
