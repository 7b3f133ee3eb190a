import { StatementError } from './StatementError';

const MAX_BYTE_COUNT = 20 * 1024 * 1024;
const MAX_ROW_COUNT = 100_000;
const ADVICE = 'Download a shorter date range from your bank.';

/** The header must be within this many rows of the start. */
export const MAX_PREAMBLE_ROW_COUNT = 50;

export function assertStatementSize(byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) throw new StatementError(`This file is over 20 MB. ${ADVICE}`);
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw new StatementError(`This file has over 100,000 rows. ${ADVICE}`);
}
