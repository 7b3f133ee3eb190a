import { inferColumnMapping } from './inferColumnMapping';
import { readStatementTable } from './readStatementTable';
import { createRowReader, listOutsideRows } from './rowReader';
import { isUnreadableReason, SKIP_REASON_LABELS } from './skipReasons';
import { StatementError } from './StatementError';
import type { ColumnMapping, ParsedStatement, StatementRows } from './types';

/** Returns why nothing could be read, or null if at least one row was understood. */
export function findUnreadableCause({ debits, credits, skippedRows }: StatementRows): string | null {
  const [firstRow] = skippedRows;
  const isAnyRowUnderstood =
    debits.length + credits.length > 0 || skippedRows.some(row => !isUnreadableReason(row.reason));
  if (isAnyRowUnderstood || !firstRow) return null;
  return `${SKIP_REASON_LABELS[firstRow.reason]} in row ${firstRow.rowNumber}: “${firstRow.text}”.`;
}

/**
 * Reads a CSV bank statement. The fields of `columnMapping` replace the inferred ones.
 * Every non-blank row but the header is a debit, a credit or a skipped row. Throws `StatementError`.
 */
export function parseStatement(bytes: Uint8Array, columnMapping?: Partial<ColumnMapping>): ParsedStatement {
  const table = readStatementTable(bytes);
  const mapping = { ...inferColumnMapping(table), ...columnMapping };
  const rows = createRowReader(table, mapping)(0, table.rows.length);
  const cause = findUnreadableCause(rows);
  if (cause) throw new StatementError(cause);
  return { ...rows, skippedRows: [...listOutsideRows(table), ...rows.skippedRows], columnMapping: mapping };
}
