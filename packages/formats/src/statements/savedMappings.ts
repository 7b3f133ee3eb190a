import { normalizeHeaderName } from './headerNames';
import { inferDateOrder } from './inferDates';
import type { ColumnMapping, StatementTable } from './types';

/**
 * Identifies a layout for remembering its mapping. It includes the inferred sign of spending, because one bank's
 * current account and credit card can share a header and use opposite signs.
 */
export function getLayoutKey(table: StatementTable, inferredMapping: ColumnMapping): string {
  const { dateColumn, amountColumn, spendingSign } = inferredMapping;
  const columns = table.header?.slice(0, table.columnCount).map(normalizeHeaderName);
  return [...(columns ?? [table.columnCount, dateColumn, amountColumn]), spendingSign].join('|');
}

/** Applies the mapping saved for this layout, except for a date order that this file disproves. */
export function applySavedMapping(table: StatementTable, savedMapping: ColumnMapping): ColumnMapping {
  const { dateOrder, certainty } = inferDateOrder(table, savedMapping.dateColumn);
  return {
    ...savedMapping,
    dateOrder: certainty === 'proved' ? dateOrder : savedMapping.dateOrder,
    questions: certainty === 'doubtful' ? ['dateOrder'] : [],
  };
}
