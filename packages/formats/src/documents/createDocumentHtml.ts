import { lightPalette } from '@locumfolio/theme';
import { escape, sumBy, takeWhile } from 'es-toolkit';
import type { PrintDocument } from './documentTypes';
import { createBlockSection, createTextRow, createTitleSection, type Section } from './sections';
import { PAGE_MARGIN_POINTS, renderTable, type Row } from './tableRows';

export const PDF_MIME_TYPE = 'application/pdf';

/** Of the 762 points between the margins, the rest holds the page number and absorbs iOS's larger print scale. */
const PAGE_CAPACITY = 685;
const PAGE_NUMBER_SPACING = 8;

// The Content-Security-Policy stops scripts and requests in Android's WebView even if escaping were bypassed.
const HEAD = `<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>
@page { size: A4; margin: ${PAGE_MARGIN_POINTS}pt }
body { margin: 0; background: ${lightPalette.paper}; font-family: Roboto, "Helvetica Neue", Helvetica, Arial, sans-serif; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none }
table { border-collapse: collapse; table-layout: fixed }
td { box-sizing: border-box; vertical-align: top; overflow-wrap: break-word }
</style>`;

interface PageTable {
  spaceBefore: number;
  rows: Row[];
}

function sumHeights(rows: readonly Row[]): number {
  return sumBy(rows, row => row.height);
}

/** Returns the height of the leading `sections` that must share a page with the row group before them. */
function calculateKeptHeight(sections: readonly Section[]): number {
  const keptSections = takeWhile(sections, section => section.isKeptWithPrevious === true);
  return sumBy(keptSections, section => section.spaceBefore + sumHeights(section.rowGroups.flat()));
}

/** Assigns rows to pages here because iOS splits rows and prints a table's header only once. */
function paginateSections(sections: readonly Section[]): PageTable[][] {
  const pages: PageTable[][] = [];
  let page: PageTable[] = [];
  let usedHeight = 0;
  for (const [sectionIndex, { spaceBefore, heading, columnLabels, rowGroups }] of sections.entries()) {
    let table: PageTable | null = null;
    for (const [groupIndex, rows] of rowGroups.entries()) {
      const headingRows = heading && groupIndex === 0 ? [heading] : [];
      const labelRows = columnLabels ? [columnLabels] : [];
      const openingHeight = spaceBefore + sumHeights([...headingRows, ...labelRows]);
      const isLastGroup = groupIndex === rowGroups.length - 1;
      const keptHeight = isLastGroup ? calculateKeptHeight(sections.slice(sectionIndex + 1)) : 0;
      const requiredHeight = (table ? 0 : openingHeight) + sumHeights(rows) + keptHeight;
      if (page.length > 0 && usedHeight + requiredHeight > PAGE_CAPACITY) {
        pages.push(page);
        page = [];
        usedHeight = 0;
        table = null;
      }
      if (!table) {
        if (headingRows.length > 0) page.push({ spaceBefore, rows: headingRows });
        table = { spaceBefore: headingRows.length > 0 ? 0 : spaceBefore, rows: labelRows };
        page.push(table);
        usedHeight += openingHeight;
      }
      table.rows.push(...rows);
      usedHeight += sumHeights(rows);
    }
  }
  return [...pages, page];
}

/** Returns the A4 HTML that both the phone's WebView and the browser's pdfmake turn into a PDF. */
export function createDocumentHtml(document: PrintDocument): string {
  const pages = paginateSections([createTitleSection(document), ...document.blocks.map(createBlockSection)]);
  const body = pages.map((tables, pageIndex) => {
    const pageNumberRow = createTextRow(
      [`${document.pageLabel} · Page ${pageIndex + 1} of ${pages.length}`],
      'small',
      'right',
    );
    const content = [
      ...tables.map((table, tableIndex) => renderTable(table.rows, tableIndex === 0 ? 0 : table.spaceBefore)),
      pages.length > 1 ? renderTable([pageNumberRow], PAGE_NUMBER_SPACING) : '',
    ].join('');
    const pageBreak = ` style="page-break-before:always" data-pdfmake='{"pageBreak":"before"}'`;
    return `<div${pageIndex > 0 ? pageBreak : ''}>${content}</div>`;
  });
  const title = `<title>${escape(document.pageLabel)}</title>`;
  return `<!DOCTYPE html><html lang="en-GB"><head>${HEAD}${title}</head><body>${body.join('')}</body></html>`;
}
