import {
  createDebitReviewer,
  createImportHasher,
  type AccountData,
  type HashedTransaction,
  type ImportCandidate,
} from '@locumfolio/domain';
import {
  applySavedMapping,
  assertStatementSize,
  createRowReader,
  getLayoutKey,
  inferColumnMapping,
  listOutsideRows,
  readStatementTable,
  type ColumnMapping,
  type SkippedRow,
  type StatementTable,
} from '@locumfolio/formats';
import type { EngineSnapshot } from '@locumfolio/sync';
import { delay } from 'es-toolkit';
import type { PickedFile } from '../../services/types';
import { runInBatches } from './runInBatches';

export interface StatementFile {
  name: string;
  table: StatementTable;
  mapping: ColumnMapping;
  /** The device value that remembers the mapping of this file's layout. */
  savedMappingKey: string;
  hasSavedMapping: boolean;
}

/** Every row of a file, under one mapping. */
export interface StatementReview {
  candidates: ImportCandidate[];
  duplicateCount: number;
  credits: HashedTransaction[];
  skippedRows: SkippedRow[];
}

/** Rejects with `StatementError` when the file is not a statement. */
export async function openStatementFile(
  pickedFile: PickedFile,
  deviceValues: EngineSnapshot['deviceValues'],
): Promise<StatementFile> {
  assertStatementSize(pickedFile.size);
  const table = readStatementTable(await pickedFile.readBytes());
  await delay(0);
  const inferredMapping = inferColumnMapping(table);
  const savedMappingKey = `statementLayout:${getLayoutKey(table, inferredMapping)}`;
  // Only `useStatementImport` writes this key.
  const savedMapping = deviceValues[savedMappingKey] as ColumnMapping | undefined;
  const mapping = savedMapping ? applySavedMapping(table, savedMapping) : inferredMapping;
  return { name: pickedFile.name, table, mapping, savedMappingKey, hasSavedMapping: savedMapping !== undefined };
}

export async function reviewStatement(
  { table, mapping }: StatementFile,
  expenses: AccountData['expenses'],
  onProgress: (fraction: number) => void,
): Promise<StatementReview> {
  const readRows = createRowReader(table, mapping);
  const reviewDebits = createDebitReviewer(expenses);
  const createCreditHash = createImportHasher();
  const review: StatementReview = {
    candidates: [],
    duplicateCount: 0,
    credits: [],
    skippedRows: listOutsideRows(table),
  };

  function reviewBatch(startIndex: number, endIndex: number) {
    const { debits, credits, skippedRows } = readRows(startIndex, endIndex);
    const candidates = reviewDebits(debits);
    review.candidates.push(...candidates);
    review.duplicateCount += debits.length - candidates.length;
    review.credits.push(...credits.map(credit => ({ ...credit, importHash: createCreditHash(credit) })));
    review.skippedRows.push(...skippedRows);
    return true;
  }

  await runInBatches(table.rows.length, reviewBatch, onProgress);
  return review;
}
