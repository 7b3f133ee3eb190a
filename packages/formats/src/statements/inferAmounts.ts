import { maxBy, range } from 'es-toolkit';
import { hasForeignCurrency, parseAmountCell } from './amountCells';
import { listColumnsByRole, type HeaderRole } from './headerNames';
import { inferSpendingSign, type SignInference } from './inferSpendingSign';
import { parseDirectionCell } from './keywords';
import { getCell } from './readStatementTable';
import { listAmountsPence, listBalanceChanges } from './runningBalance';
import { StatementError } from './StatementError';
import { isMostly, listFilledCells, type TableSample } from './tableSample';
import type { ColumnMapping, MappingQuestion } from './types';

type AmountMapping = Pick<
  ColumnMapping,
  'amountColumn' | 'moneyInColumn' | 'directionColumn' | 'balanceColumn' | 'spendingSign' | 'questions'
>;

const DEFAULTS = { moneyInColumn: null, directionColumn: null, balanceColumn: null, spendingSign: 'negative' } as const;

function findNamedColumn(sample: TableSample, role: HeaderRole): number | null {
  const columns = listColumnsByRole(sample.header, role).filter(column => {
    const cells = listFilledCells(sample, column);
    return cells.some(parseAmountCell) || (cells.length === 0 && role !== 'amount');
  });
  return columns.find(column => !hasForeignCurrency(getCell(sample.header ?? [], column))) ?? columns[0] ?? null;
}

/** Whole numbers without a sign are usually references, so they count only when no other column holds amounts. */
function listMoneyColumns(sample: TableSample): number[] {
  const namedBalanceColumns = listColumnsByRole(sample.header, 'balance');
  const numericColumns = range(sample.columnCount).filter(
    column =>
      column !== sample.dateColumn &&
      !namedBalanceColumns.includes(column) &&
      isMostly(listFilledCells(sample, column), parseAmountCell),
  );
  const isIntegerColumn = (column: number) => {
    const cells = listFilledCells(sample, column);
    return cells.length === sample.rows.length && cells.every(cell => /^'?\d+$/.test(cell));
  };
  return numericColumns.every(isIntegerColumn)
    ? numericColumns
    : numericColumns.filter(column => !isIntegerColumn(column));
}

function countBalanceChanges(sample: TableSample, amountsPence: (number | null)[], balanceColumn: number): number {
  return listBalanceChanges(sample.rows, amountsPence, balanceColumn).filter(Boolean).length;
}

function findBalanceColumn(
  sample: TableSample,
  amountsPence: (number | null)[],
  amountColumns: number[],
): number | null {
  const isRunningBalance = (column: number) =>
    !amountColumns.includes(column) && countBalanceChanges(sample, amountsPence, column) * 2 >= sample.rows.length;
  return findNamedColumn(sample, 'balance') ?? listMoneyColumns(sample).find(isRunningBalance) ?? null;
}

/** Returns null when the running balance shows that the amounts already include their fees. */
function findFeeColumn(sample: TableSample, amountColumn: number): number | null {
  const feeColumn = findNamedColumn(sample, 'fee');
  const balanceColumn = findNamedColumn(sample, 'balance');
  if (feeColumn === null || balanceColumn === null) return feeColumn;
  const fees = listAmountsPence(sample.rows, feeColumn);
  const changes = listBalanceChanges(sample.rows, listAmountsPence(sample.rows, amountColumn), balanceColumn);
  return changes.some((change, index) => change !== null && change < 0 && fees[index]) ? null : feeColumn;
}

function listDirectionQuestions({ isCertain }: SignInference): MappingQuestion[] {
  return isCertain ? [] : ['direction'];
}

/** Returns what gives amounts without a sign their direction, or null if nothing does. */
function mapUnsignedAmounts(
  sample: TableSample,
  amountColumn: number,
  balanceColumn: number | null,
): Partial<AmountMapping> | null {
  const markers = listFilledCells(sample, amountColumn).map(cell => parseAmountCell(cell)?.direction);
  // Where only one direction is marked, the unmarked amounts go the other way.
  if (markers.includes('debit')) return { spendingSign: 'negative' };
  if (markers.includes('credit')) return { spendingSign: 'positive' };

  const listDirections = (column: number) =>
    listFilledCells(sample, column).flatMap(cell => parseDirectionCell(cell) ?? []);
  const directionColumn = maxBy(
    range(sample.columnCount).filter(column => isMostly(listFilledCells(sample, column), parseDirectionCell)),
    column => listDirections(column).length,
  );
  if (directionColumn !== undefined) {
    return {
      directionColumn,
      spendingSign: listDirections(directionColumn).includes('debit') ? 'negative' : 'positive',
    };
  }

  if (balanceColumn === null) return null;
  const changes = listBalanceChanges(sample.rows, listAmountsPence(sample.rows, amountColumn), balanceColumn);
  const signs = changes.map(change => Math.sign(change ?? 0));
  if (!signs.includes(1) || !signs.includes(-1)) return null;
  // A balance that mostly rises is either an account of income or a card's debt.
  const { spendingSign } = inferSpendingSign(sample.rows, changes, null);
  return { balanceColumn, spendingSign, questions: spendingSign === 'negative' ? [] : ['direction'] };
}

function mapSingleColumn(sample: TableSample, amountColumn: number): AmountMapping {
  const mapping = { ...DEFAULTS, amountColumn, questions: [] };
  const amountsPence = listAmountsPence(sample.rows, amountColumn);
  const balanceColumn = findBalanceColumn(sample, amountsPence, [amountColumn]);

  const isUnsigned = !amountsPence.some(pence => pence !== null && pence < 0);
  const unsignedMapping = isUnsigned ? mapUnsignedAmounts(sample, amountColumn, balanceColumn) : null;
  if (unsignedMapping) return { ...mapping, ...unsignedMapping };

  const inference = inferSpendingSign(sample.rows, amountsPence, balanceColumn);
  return { ...mapping, spendingSign: inference.spendingSign, questions: listDirectionQuestions(inference) };
}

/** Maps two unnamed columns of which each row fills one. Returns null if they are not such a pair. */
function mapColumnPair(sample: TableSample, left: number, right: number): AmountMapping | null {
  const leftAmounts = listAmountsPence(sample.rows, left);
  const rightAmounts = listAmountsPence(sample.rows, right);
  if (leftAmounts.some((pence, index) => pence && rightAmounts[index])) return null;

  const amountsPence = leftAmounts.map((pence, index) => Math.abs(rightAmounts[index] ?? 0) - Math.abs(pence ?? 0));
  const inference = inferSpendingSign(
    sample.rows,
    amountsPence,
    findBalanceColumn(sample, amountsPence, [left, right]),
  );
  const [amountColumn, moneyInColumn] = inference.spendingSign === 'negative' ? [left, right] : [right, left];
  return { ...DEFAULTS, amountColumn, moneyInColumn, questions: listDirectionQuestions(inference) };
}

function mapUnnamedColumns(sample: TableSample): AmountMapping {
  const columns = listMoneyColumns(sample);
  const [firstColumn] = columns;
  if (firstColumn === undefined) {
    throw new StatementError('We found no amounts. Each transaction needs an amount in pounds, like -12.50.');
  }
  for (const column of columns.filter(left => columns.includes(left + 1))) {
    const pairMapping = mapColumnPair(sample, column, column + 1);
    if (pairMapping) return pairMapping;
  }

  const columnWithBalance = columns.find(
    column => findBalanceColumn(sample, listAmountsPence(sample.rows, column), [column]) !== null,
  );
  const mapping = mapSingleColumn(sample, columnWithBalance ?? firstColumn);
  const isAmbiguous = columns.length > 1 && columnWithBalance === undefined;
  return isAmbiguous ? { ...mapping, questions: ['amountColumn', ...mapping.questions] } : mapping;
}

function mapAmountColumns(sample: TableSample): AmountMapping {
  const moneyOutColumn = findNamedColumn(sample, 'moneyOut');
  const moneyInColumn = findNamedColumn(sample, 'moneyIn');
  if (moneyOutColumn !== null && moneyInColumn !== null) {
    return { ...DEFAULTS, amountColumn: moneyOutColumn, moneyInColumn, questions: [] };
  }
  const amountColumn = findNamedColumn(sample, 'amount');
  return amountColumn === null ? mapUnnamedColumns(sample) : mapSingleColumn(sample, amountColumn);
}

/** Finds the amounts, and what tells debits from credits. Throws `StatementError` when there are none. */
export function inferAmountMapping(sample: TableSample): AmountMapping & Pick<ColumnMapping, 'feeColumn'> {
  const mapping = mapAmountColumns(sample);
  return { ...mapping, feeColumn: findFeeColumn(sample, mapping.amountColumn) };
}
