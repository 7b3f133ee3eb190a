import { parseAmountCell } from './amountCells';
import { getCell } from './readStatementTable';

function readBalancePence(cells: readonly string[], column: number): number | null {
  const balance = parseAmountCell(getCell(cells, column));
  if (!balance) return null;
  return balance.direction === 'debit' ? -Math.abs(balance.pence) : balance.pence;
}

/**
 * Returns, per row, the change in the running balance if it equals the row's amount in size, and otherwise null.
 * The file may be in either date order: the one that explains more rows is used.
 */
export function listBalanceChanges(
  rows: readonly string[][],
  amountsPence: readonly (number | null)[],
  balanceColumn: number,
): (number | null)[] {
  const balances = rows.map(cells => readBalancePence(cells, balanceColumn));
  const listChanges = (previousRowOffset: number) =>
    balances.map((balance, index) => {
      const previousBalance = balances[index + previousRowOffset] ?? null;
      const amountPence = amountsPence[index];
      if (balance === null || previousBalance === null || !amountPence) return null;
      return Math.abs(balance - previousBalance) === Math.abs(amountPence) ? balance - previousBalance : null;
    });
  const oldestFirst = listChanges(-1);
  const newestFirst = listChanges(1);
  return newestFirst.filter(Boolean).length > oldestFirst.filter(Boolean).length ? newestFirst : oldestFirst;
}

export function listAmountsPence(rows: readonly string[][], column: number): (number | null)[] {
  return rows.map(cells => parseAmountCell(getCell(cells, column))?.pence ?? null);
}
