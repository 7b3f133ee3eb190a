import { lightPalette } from '@locumfolio/theme';
import { escape, sumBy } from 'es-toolkit';

// All sizes are in points. The markup is limited to what WebViews and html-to-pdfmake lay out alike.

export const PAGE_MARGIN_POINTS = 40;
const CONTENT_WIDTH = 595 - 2 * PAGE_MARGIN_POINTS;
const LINE_HEIGHT = 1.35;

/** The padding that pdfmake always applies. It reads any further space from a cell's margin, which WebViews ignore. */
const CELL_PADDING = { horizontal: 4, vertical: 2 };
const BORDER_WIDTH = 1;

const TEXT_STYLES = {
  title: { fontSize: 26, isBold: true, color: lightPalette.primary },
  large: { fontSize: 13, isBold: true, color: lightPalette.text },
  strong: { fontSize: 10, isBold: true, color: lightPalette.text },
  label: { fontSize: 9.5, isBold: true, color: lightPalette.primary },
  body: { fontSize: 10, isBold: false, color: lightPalette.text },
  small: { fontSize: 8.5, isBold: false, color: lightPalette.textSecondary },
};

export interface Paragraph {
  text: string;
  style: keyof typeof TEXT_STYLES;
}

export interface Cell {
  paragraphs: readonly Paragraph[];
  widthPercent: number;
  align?: 'left' | 'right';
  appearance?: 'plain' | 'ruled' | 'tinted';
}

export interface Row {
  html: string;
  /** An upper estimate, since fonts differ between platforms. */
  height: number;
}

const CELL_APPEARANCES = {
  plain: { css: '', horizontalInset: 0, verticalInset: 0 },
  ruled: { css: `border-bottom:1pt solid ${lightPalette.border};`, horizontalInset: 0, verticalInset: 1 },
  tinted: { css: `background-color:${lightPalette.primaryContainer};`, horizontalInset: 8, verticalInset: 8 },
};

function splitIntoLines(paragraphs: readonly Paragraph[]): Paragraph[] {
  return paragraphs
    .flatMap(({ text, style }) => text.split(/[\r\n]+/).map(line => ({ text: line.trim(), style })))
    .filter(line => line.text !== '');
}

/** Returns a generous width for `word` in ems, with the space after it. */
function estimateWordWidth(word: string): number {
  const narrowCount = word.replace(/[^a-ln-vx-z0-9.,:()£–-]/g, '').length;
  return narrowCount * 0.56 + (word.length - narrowCount) * 0.9 + 0.28;
}

function estimateTextHeight({ text, style }: Paragraph, availableWidth: number): number {
  const { fontSize } = TEXT_STYLES[style];
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(/\s+/)) {
    const wordWidth = estimateWordWidth(word) * fontSize;
    if (lineWidth > 0 && lineWidth + wordWidth > availableWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    // A word wider than the cell breaks wherever the line ends.
    lineCount += Math.floor((lineWidth + wordWidth) / availableWidth);
    lineWidth = (lineWidth + wordWidth) % availableWidth;
  }
  return lineCount * fontSize * LINE_HEIGHT;
}

function renderLine({ text, style }: Paragraph): string {
  const { fontSize, isBold, color } = TEXT_STYLES[style];
  const css = `font-size:${fontSize}pt;line-height:${LINE_HEIGHT};font-weight:${isBold ? 'bold' : 'normal'};color:${color}`;
  return `<div style="${css}">${escape(text)}</div>`;
}

function renderCell({ paragraphs, widthPercent, align = 'left', appearance = 'plain' }: Cell): Row {
  const { css, horizontalInset, verticalInset } = CELL_APPEARANCES[appearance];
  const lines = splitIntoLines(paragraphs);
  const availableWidth = (CONTENT_WIDTH * widthPercent) / 100 - 2 * (CELL_PADDING.horizontal + horizontalInset);
  const padding = `${CELL_PADDING.vertical + verticalInset}pt ${CELL_PADDING.horizontal + horizontalInset}pt`;
  const spacing = `padding:${padding};margin:${verticalInset}pt ${horizontalInset}pt`;
  const content = lines.map(renderLine).join('');
  return {
    html: `<td style="width:${widthPercent}%;${spacing};text-align:${align};border:0;${css}">${content}</td>`,
    height:
      sumBy(lines, line => estimateTextHeight(line, availableWidth)) +
      2 * (CELL_PADDING.vertical + verticalInset) +
      BORDER_WIDTH,
  };
}

export function createRow(cells: readonly Cell[]): Row {
  const renderedCells = cells.map(renderCell);
  return {
    html: `<tr>${renderedCells.map(cell => cell.html).join('')}</tr>`,
    height: Math.max(...renderedCells.map(cell => cell.height)),
  };
}

export function renderTable(rows: readonly Row[], spaceBefore: number): string {
  const body = rows.map(row => row.html).join('');
  return `<table style="width:100%;margin-top:${spaceBefore}pt;margin-bottom:0"><tbody>${body}</tbody></table>`;
}
