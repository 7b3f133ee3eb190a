// A document is plain data. Every string is plain text: it is escaped, and a newline starts a new line.

export interface TextGroup {
  heading: string;
  /** Blank lines are left out. */
  lines: readonly string[];
}

export interface DocumentColumn {
  label: string;
  /** A table's columns add up to 100. */
  widthPercent: number;
  align?: 'left' | 'right';
}

export interface LabelledValue {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

/** Only a `table` splits across pages, and it repeats its column labels on each. */
export type DocumentBlock =
  | { kind: 'details'; groups: readonly TextGroup[] }
  | {
      kind: 'table';
      heading?: string;
      columns: readonly DocumentColumn[];
      rows: readonly (readonly string[])[];
      totalRow?: readonly string[];
    }
  /** Label and value rows across the whole page. */
  | { kind: 'fields'; heading?: string; rows: readonly LabelledValue[] }
  /** Label and value rows on the right, under a table's amounts. */
  | { kind: 'totals'; rows: readonly LabelledValue[] }
  /** A tinted box. */
  | ({ kind: 'note' } & TextGroup)
  | { kind: 'smallPrint'; lines: readonly string[] };

export interface PrintDocument {
  title: string;
  subtitleLines: readonly string[];
  /** Printed at the top right. */
  issuer: TextGroup;
  /** Identifies the document beside each page number, when it has several pages. */
  pageLabel: string;
  blocks: readonly DocumentBlock[];
}
