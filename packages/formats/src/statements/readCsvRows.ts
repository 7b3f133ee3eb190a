import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { maxBy, sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { parseAmountCell } from './amountCells';
import { isEvidentDate } from './dateCells';
import { isHeaderRow } from './headerNames';
import { assertRowCount, assertStatementSize, MAX_PREAMBLE_ROW_COUNT } from './limits';
import { StatementError } from './StatementError';
import type { StatementRow } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
const DOWNLOAD_ADVICE = 'Download the statement from your bank as a CSV file instead.';

/** Matched against the start of the decoded text, where each byte that is not UTF-8 has become U+FFFD. */
const OTHER_FORMATS: [signature: RegExp, message: string][] = [
  [/^%PDF/, `This is a PDF. ${DOWNLOAD_ADVICE}`],
  [
    /^PK\p{Cc}\p{Cc}|^\uFFFD{2}\p{Cc}\u0871/u,
    'This is a workbook or a ZIP file. Open it and save the statement as CSV.',
  ],
  [/^\uFFFDPNG|^\uFFFD{3}|^.{4}ftyp/s, `This is a picture. ${DOWNLOAD_ADVICE}`],
  [/^\s*(OFXHEADER|!Type:|!Account|<\?OFX|<OFX)/i, `This is an OFX or QIF file. ${DOWNLOAD_ADVICE}`],
  [/^\s*<[?!a-z]/i, 'This is a web page or an XML workbook. Open it in a spreadsheet and save it as CSV.'],
  [/^.?\0/s, 'This isn’t a text file that we can read. Open it in a spreadsheet and save it as CSV UTF-8.'],
  [/^\s*$/, `This file is empty. ${DOWNLOAD_ADVICE}`],
];

function scoreRow(cells: string[]): number {
  if (isHeaderRow(cells)) return 3;
  return cells.some(isEvidentDate) ? 1 + Number(cells.some(parseAmountCell)) : 0;
}

/** Papa Parse guesses from cell counts, which a preamble or decimal commas mislead, so this looks for transactions. */
function findDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scoreDelimiter = (delimiter: string) =>
    sumBy(Papa.parse<string[]>(sample, { delimiter }).data, cells => scoreRow(cells.map(cell => cell.trim())));
  return maxBy(DELIMITERS, scoreDelimiter) ?? ',';
}

/** Returns the file's non-blank rows with trimmed cells. Throws `StatementError`. */
export function readCsvRows(bytes: Uint8Array): StatementRow[] {
  assertStatementSize(bytes.length);
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  const otherFormat = OTHER_FORMATS.find(([signature]) => signature.test(text));
  if (otherFormat) throw new StatementError(otherFormat[1]);

  const delimiter = findDelimiter(text);
  // Papa Parse honours a quotation mark only directly after the delimiter.
  const unpaddedText = text.replace(new RegExp(`([${delimiter}\n]) +"`, 'g'), '$1"');
  const rows: StatementRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(unpaddedText, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }) => {
      rowNumber += 1;
      // An unmatched quotation mark joins the following rows to this one, which would lose them silently.
      if (errors.length > 0 && data.some(cell => cell.includes('\n'))) {
        throw new StatementError(
          `Row ${rowNumber} has a quotation mark that is never closed. Remove it and try again.`,
        );
      }
      const cells = data.map(cell => cell.trim());
      if (cells.some(Boolean)) rows.push({ rowNumber, cells });
      assertRowCount(rows.length - MAX_PREAMBLE_ROW_COUNT);
    },
  });
  return rows;
}
