import type { DocumentBlock, DocumentColumn, LabelledValue, PrintDocument, TextGroup } from './documentTypes';
import { createRow, type Cell, type Paragraph, type Row } from './tableRows';

const BLOCK_SPACING = 14;
const MAX_GROUP_ROW_COUNT = 5;

/** One HTML table, or one on each page that it spans. */
export interface Section {
  spaceBefore: number;
  /** A table of its own above the first rows. */
  heading?: Row;
  /** Repeated on each page. */
  columnLabels?: Row;
  /** A page can end only between two groups. */
  rowGroups: Row[][];
  /** Stays on the page of the preceding row group, so that a total or a note never starts a page. */
  isKeptWithPrevious?: boolean;
}

function createParagraphs(lines: readonly string[], style: Paragraph['style']): Paragraph[] {
  return lines.map(text => ({ text, style }));
}

function createGroupParagraphs({ heading, lines }: TextGroup): Paragraph[] {
  return [{ text: heading, style: 'strong' }, ...createParagraphs(lines, 'body')];
}

export function createTextRow(lines: readonly string[], style: Paragraph['style'], align?: Cell['align']): Row {
  return createRow([{ paragraphs: createParagraphs(lines, style), widthPercent: 100, align }]);
}

function createHeading(heading: string | undefined): Row | undefined {
  return heading === undefined ? undefined : createTextRow([heading], 'large');
}

function createTableRow(columns: readonly DocumentColumn[], texts: readonly string[], style: Paragraph['style']): Row {
  return createRow(
    columns.map(({ widthPercent, align }, index) => ({
      paragraphs: [{ text: texts[index] ?? '', style }],
      widthPercent,
      align,
      appearance: 'ruled',
    })),
  );
}

/** Keeps a row whose first cell is empty, such as a shift's mileage, on the page of the row that it continues. */
function groupContinuedRows(rows: readonly (readonly string[])[]): (readonly string[])[][] {
  const groups: (readonly string[])[][] = [];
  for (const row of rows) {
    const lastGroup = groups.at(-1);
    if (row[0] === '' && lastGroup && lastGroup.length < MAX_GROUP_ROW_COUNT) lastGroup.push(row);
    else groups.push([row]);
  }
  return groups;
}

function createValueCells(row: LabelledValue, labelWidthPercent: number, valueWidthPercent: number): Cell[] {
  const style = row.isEmphasized ? 'large' : 'body';
  return [
    { paragraphs: [{ text: row.label, style }], widthPercent: labelWidthPercent, appearance: 'ruled' },
    { paragraphs: [{ text: row.value, style }], widthPercent: valueWidthPercent, appearance: 'ruled', align: 'right' },
  ];
}

function createSingleRowSection(row: Row): Section {
  return { spaceBefore: BLOCK_SPACING, rowGroups: [[row]], isKeptWithPrevious: true };
}

export function createTitleSection({ title, subtitleLines, issuer }: PrintDocument): Section {
  const row = createRow([
    { paragraphs: [{ text: title, style: 'title' }, ...createParagraphs(subtitleLines, 'body')], widthPercent: 56 },
    { paragraphs: createGroupParagraphs(issuer), widthPercent: 44, align: 'right' },
  ]);
  return { spaceBefore: 0, rowGroups: [[row]] };
}

export function createBlockSection(block: DocumentBlock): Section {
  switch (block.kind) {
    case 'details': {
      const widthPercent = 100 / block.groups.length;
      const cells = block.groups.map(group => ({ paragraphs: createGroupParagraphs(group), widthPercent }));
      return createSingleRowSection(createRow(cells));
    }
    case 'table': {
      const { columns, rows, totalRow } = block;
      const rowGroups = groupContinuedRows(rows).map(group =>
        group.map(texts => createTableRow(columns, texts, 'body')),
      );
      const totalRows = totalRow ? [createTableRow(columns, totalRow, 'strong')] : [];
      const labels = columns.map(column => column.label);
      return {
        spaceBefore: BLOCK_SPACING,
        heading: createHeading(block.heading),
        columnLabels: createTableRow(columns, labels, 'label'),
        rowGroups: [...rowGroups.slice(0, -1), [...(rowGroups.at(-1) ?? []), ...totalRows]],
      };
    }
    case 'fields': {
      const rows = block.rows.map(row => createRow(createValueCells(row, 52, 48)));
      return { spaceBefore: BLOCK_SPACING, heading: createHeading(block.heading), rowGroups: [rows] };
    }
    case 'totals': {
      const indent: Cell = { paragraphs: [], widthPercent: 36 };
      return {
        spaceBefore: 0,
        rowGroups: [block.rows.map(row => createRow([indent, ...createValueCells(row, 42, 22)]))],
        isKeptWithPrevious: true,
      };
    }
    case 'note':
      return createSingleRowSection(
        createRow([{ paragraphs: createGroupParagraphs(block), widthPercent: 100, appearance: 'tinted' }]),
      );
    case 'smallPrint':
      return createSingleRowSection(createTextRow(block.lines, 'small'));
  }
}
