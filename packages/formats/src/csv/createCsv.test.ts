import fc from 'fast-check';
import Papa from 'papaparse';
import { createCsv, type CsvCell } from './createCsv';

function createSingleCellCsv(cell: CsvCell): string {
  return createCsv([{ header: 'Value', getCell: () => cell }], [null]);
}

function roundTripCell(cell: CsvCell): string | undefined {
  return Papa.parse<string[]>(createSingleCellCsv(cell), { delimiter: ',', newline: '\r\n' }).data[1]?.[0];
}

describe('createCsv', () => {
  it('starts with a byte order mark and ends each line with CRLF', () => {
    expect(createSingleCellCsv('Café £5')).toBe('\uFEFFValue\r\nCafé £5\r\n');
  });

  it('writes the header of an empty table', () => {
    expect(createCsv([{ header: 'Value', getCell: () => null }], [])).toBe('\uFEFFValue\r\n');
  });

  it('writes pence as pounds without grouping', () => {
    expect(roundTripCell({ pence: 125_050 })).toBe('1250.50');
  });

  it('keeps a negative amount numeric', () => {
    expect(roundTripCell({ pence: -20_000 })).toBe('-200.00');
  });

  it.each(['=1+1', '+44 113', '-2+3', '@SUM(A1)', '\t=1', ' =1', '=1\n+1', '-1\n=2'])('writes %j as text', text => {
    expect(roundTripCell(text)).toBe(`'${text}`);
  });

  it('preserves commas, quotes and line breaks', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'é', ',', '"', '\n', ' ') }).map(text => `x${text}`);
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(roundTripCell(text)).toBe(text);
      }),
      { seed: 1 },
    );
  });
});
