import type { StatementTransaction } from '@locumfolio/domain';

export type Direction = 'debit' | 'credit';
export type SpendingSign = 'negative' | 'positive';
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** A part of the mapping that the file leaves in doubt. */
export type MappingQuestion = 'direction' | 'dateOrder' | 'amountColumn';

/** Columns are zero-based indexes. */
export interface ColumnMapping {
  dateColumn: number;
  dateOrder: DateOrder;
  descriptionColumn: number | null;
  /** Replaces `descriptionColumn` for credits, in a file that names both parties. */
  payerColumn: number | null;
  /** Stands in for a blank description, and is appended to a credit's because it may hold an invoice number. */
  referenceColumn: number | null;
  /** Holds every amount, or only money out when `moneyInColumn` is set. */
  amountColumn: number;
  /** The first of these four that is set tells debits from credits, unless the amount has a CR or DR suffix. */
  moneyInColumn: number | null;
  directionColumn: number | null;
  balanceColumn: number | null;
  spendingSign: SpendingSign;
  feeColumn: number | null;
  statusColumn: number | null;
  currencyColumn: number | null;
  /** The user must answer these before importing. Until then the fields above hold the likeliest reading. */
  questions: MappingQuestion[];
}

export interface StatementRow {
  /** One-based, as a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface StatementTable {
  /** Null when the file has no header. */
  header: string[] | null;
  columnCount: number;
  /** The usual length of a row, which may include blank cells after the last column. */
  usualCellCount: number;
  rows: StatementRow[];
  /** Rows above the header, and those of any later table that has other columns. */
  outsideRows: StatementRow[];
}

export type SkipReason =
  | 'outsideTable'
  | 'extraCells'
  | 'noDate'
  | 'balance'
  | 'pending'
  | 'reverted'
  | 'foreignCurrency'
  | 'noAmount'
  | 'zeroAmount'
  | 'unknownDirection';

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  text: string;
}

export interface StatementRows {
  debits: StatementTransaction[];
  credits: StatementTransaction[];
  skippedRows: SkippedRow[];
}

export interface ParsedStatement extends StatementRows {
  columnMapping: ColumnMapping;
}
