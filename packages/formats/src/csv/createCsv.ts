import { formatPenceAsDecimal } from '@locumfolio/domain';
import Papa from 'papaparse';

export const CSV_MIME_TYPE = 'text/csv';

/** Without it, Excel reads the file as Windows-1252 and garbles `£` and accents. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
/** Matches text that a spreadsheet would evaluate. A plain negative number is a value, so it does not match. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@]|[\t\r])/;

/** `{ pence }` is written as a decimal number of pounds, and null as an empty cell. */
export type CsvCell = string | number | { pence: number } | null;

interface CsvColumn<Row> {
  header: string;
  getCell(row: Row): CsvCell;
}

function formatCell(cell: CsvCell): string | number | null {
  return typeof cell === 'object' && cell !== null ? formatPenceAsDecimal(cell.pence) : cell;
}

/** Returns the text of a CSV file that Excel opens correctly and in which no cell is read as a formula. */
export function createCsv<Row>(columns: readonly CsvColumn<Row>[], rows: readonly Row[]): string {
  const headerRow = columns.map(column => column.header);
  const dataRows = rows.map(row => columns.map(column => formatCell(column.getCell(row))));
  const text = Papa.unparse([headerRow, ...dataRows], { escapeFormulae: FORMULA_PATTERN, newline: LINE_BREAK });
  return `${BYTE_ORDER_MARK}${text}${LINE_BREAK}`;
}
