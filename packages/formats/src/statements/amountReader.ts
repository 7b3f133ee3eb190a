import { MAX_PENCE } from '@locumfolio/domain';
import { sumBy } from 'es-toolkit';
import { hasForeignCurrency, isBlankAmountCell, parseAmountCell, type CellAmount } from './amountCells';
import { parseDirectionCell } from './keywords';
import { getCell, getSampleRows } from './readStatementTable';
import { listAmountsPence, listBalanceChanges } from './runningBalance';
import type { ColumnMapping, Direction, SkipReason, StatementTable } from './types';

interface DirectedAmount {
  direction: Direction;
  amountPence: number;
}

type AmountReader = (cells: string[], rowIndex: number) => DirectedAmount | SkipReason;

const ZERO_AMOUNT: CellAmount = { pence: 0, direction: null, isForeign: false };

function readOptionalAmount(cells: string[], column: number | null): CellAmount | null {
  const cell = getCell(cells, column);
  return isBlankAmountCell(cell) ? ZERO_AMOUNT : parseAmountCell(cell);
}

function createDirectedAmount(amount: CellAmount, direction: Direction | null): DirectedAmount | SkipReason {
  if (amount.isForeign) return 'foreignCurrency';
  if (amount.pence === 0) return { direction: 'debit', amountPence: 0 };
  return direction ? { direction, amountPence: Math.abs(amount.pence) } : 'unknownDirection';
}

/** An amount against its column's usual sign is a reversal, so it goes the other way. */
function createColumnPairReader(table: StatementTable, moneyOutColumn: number, moneyInColumn: number): AmountReader {
  const isUsuallyNegative = (column: number) =>
    sumBy(listAmountsPence(getSampleRows(table.rows), column), pence => Math.sign(pence ?? 0)) < 0;
  const isMoneyOutNegative = isUsuallyNegative(moneyOutColumn);
  const isMoneyInNegative = isUsuallyNegative(moneyInColumn);

  return cells => {
    const moneyOut = readOptionalAmount(cells, moneyOutColumn);
    const moneyIn = readOptionalAmount(cells, moneyInColumn);
    if (!moneyOut || !moneyIn || (moneyOut === ZERO_AMOUNT && moneyIn === ZERO_AMOUNT)) return 'noAmount';
    if (moneyOut.pence !== 0 && moneyIn.pence !== 0) return 'unknownDirection';
    return moneyIn.pence === 0
      ? createDirectedAmount(
          moneyOut,
          moneyOut.direction ?? (moneyOut.pence < 0 === isMoneyOutNegative ? 'debit' : 'credit'),
        )
      : createDirectedAmount(
          moneyIn,
          moneyIn.direction ?? (moneyIn.pence < 0 === isMoneyInNegative ? 'credit' : 'debit'),
        );
  };
}

function createSingleColumnReader(table: StatementTable, mapping: ColumnMapping): AmountReader {
  const { amountColumn, directionColumn, balanceColumn, spendingSign } = mapping;
  const rows = balanceColumn === null ? [] : table.rows.map(row => row.cells);
  const balanceChanges = listBalanceChanges(rows, listAmountsPence(rows, amountColumn), balanceColumn ?? 0);

  function findDirection(amount: CellAmount, cells: string[], rowIndex: number): Direction | null {
    if (amount.direction) return amount.direction;
    const directionCell = getCell(cells, directionColumn);
    if (directionCell) return parseDirectionCell(directionCell);
    const signedPence = balanceColumn === null ? amount.pence : balanceChanges[rowIndex];
    if (!signedPence) return null;
    return signedPence < 0 === (spendingSign === 'negative') ? 'debit' : 'credit';
  }

  return (cells, rowIndex) => {
    const amount = parseAmountCell(getCell(cells, amountColumn));
    return amount ? createDirectedAmount(amount, findDirection(amount, cells, rowIndex)) : 'noAmount';
  };
}

/** Returns a function that reads a row's amount, with any fee added to a debit, or says why it cannot. */
export function createAmountReader(table: StatementTable, mapping: ColumnMapping): AmountReader {
  const readAmount =
    mapping.moneyInColumn === null
      ? createSingleColumnReader(table, mapping)
      : createColumnPairReader(table, mapping.amountColumn, mapping.moneyInColumn);
  const isForeignColumn = hasForeignCurrency(getCell(table.header ?? [], mapping.amountColumn));

  return (cells, rowIndex) => {
    const isSterlingRow = /^$|gbp|sterling|£|\uFFFD/i.test(getCell(cells, mapping.currencyColumn).normalize('NFKC'));
    if (isForeignColumn || !isSterlingRow) return 'foreignCurrency';
    const amount = readAmount(cells, rowIndex);
    if (typeof amount === 'string' || amount.direction === 'credit') return amount;

    const fee = readOptionalAmount(cells, mapping.feeColumn);
    const amountPence = amount.amountPence + Math.abs(fee?.pence ?? 0);
    if (!fee || amountPence > MAX_PENCE) return 'noAmount';
    return amountPence === 0 ? 'zeroAmount' : { direction: 'debit', amountPence };
  };
}
