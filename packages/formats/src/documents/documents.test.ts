import { range } from 'es-toolkit';
import { createDocumentHtml, createFileName, type DocumentBlock } from '.';

const COLUMNS = [
  { label: 'Date', widthPercent: 20 },
  { label: 'Work', widthPercent: 80 },
];

function renderPages(blocks: DocumentBlock[]): string[] {
  const issuer = { heading: 'Dr Amara Okafor', lines: [] };
  const html = createDocumentHtml({ title: 'Report', subtitleLines: [], issuer, pageLabel: 'Report 7', blocks });
  return html.split('page-break-before:always');
}

function createTable(rowCount: number, text = 'Clinic'): DocumentBlock {
  return { kind: 'table', columns: COLUMNS, rows: range(rowCount).map(index => [`Row ${index}`, text]) };
}

describe('createDocumentHtml', () => {
  it('escapes markup in text', () => {
    const [page] = renderPages([{ kind: 'note', heading: '<script>alert(1)</script>', lines: ['Smith & "Jones"'] }]);
    expect(page).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
    expect(page).toContain('Smith &amp; &quot;Jones&quot;');
  });

  it('prints each line of multi-line text separately', () => {
    const [page] = renderPages([{ kind: 'smallPrint', lines: ['4 Alder Row\r\n\r\nLeeds'] }]);
    expect(page).toMatch(/>4 Alder Row<\/div><div[^>]*>Leeds</);
  });

  it('prints no page number on a single page', () => {
    expect(renderPages([createTable(3)])).toEqual([expect.not.stringContaining('Page 1')]);
  });

  it('numbers each of several pages', () => {
    const pageNumbers = renderPages([createTable(70)]).map(page => /Report 7 · (Page \d of \d)/.exec(page)?.[1]);
    expect(pageNumbers).toEqual(['Page 1 of 3', 'Page 2 of 3', 'Page 3 of 3']);
  });

  it('repeats the column labels on each page', () => {
    expect(renderPages([createTable(70)]).map(page => page.match(/>Work</g)?.length)).toEqual([1, 1, 1]);
  });

  it('prints every row once, in order', () => {
    const html = renderPages([createTable(200)]).join('');
    expect(html.match(/Row \d+/g)).toEqual(range(200).map(index => `Row ${index}`));
  });

  it('puts fewer rows on a page when their text wraps', () => {
    const wrappedPageCount = renderPages([createTable(60, 'Home visit '.repeat(18))]).length;
    expect(wrappedPageCount).toBeGreaterThan(renderPages([createTable(60)]).length);
  });

  it('keeps a continuation row on the page of the row that it continues', () => {
    const rows = range(40).flatMap(index => [
      [`Row ${index}`, 'Clinic'],
      ['', 'Visit'],
      ['', 'Mileage'],
    ]);
    for (const page of renderPages([{ kind: 'table', columns: COLUMNS, rows }])) {
      expect(page.match(/Mileage/g)?.length).toBe(page.match(/Clinic/g)?.length);
    }
  });

  it('keeps the totals and the note on the page of the last row', () => {
    for (const rowCount of range(15, 35)) {
      const pages = renderPages([
        createTable(rowCount),
        { kind: 'totals', rows: [{ label: 'Total due', value: '£1.00' }] },
        { kind: 'note', heading: 'How to pay', lines: ['Bank transfer'] },
      ]);
      expect(pages.at(-1)).toContain(`Row ${rowCount - 1}`);
    }
  });

  it('never leaves a total row alone on a page', () => {
    for (const rowCount of range(15, 35)) {
      const rows = range(rowCount).map(index => [`Row ${index}`, 'Clinic']);
      const pages = renderPages([{ kind: 'table', columns: COLUMNS, rows, totalRow: ['Total', ''] }]);
      expect(pages.at(-1)).toContain(`Row ${rowCount - 1}`);
    }
  });
});

describe('createFileName', () => {
  it.each([
    ['INV-0042 St Mary’s Café', 'INV-0042-St-Marys-Cafe.pdf'],
    ['../../2027/0001\r\n', '2027-0001.pdf'],
    ['诊所', 'document.pdf'],
    ['x'.repeat(200), `${'x'.repeat(80)}.pdf`],
  ])('names %j safely', (text, expectedName) => {
    expect(createFileName(text, 'pdf')).toBe(expectedName);
  });
});
