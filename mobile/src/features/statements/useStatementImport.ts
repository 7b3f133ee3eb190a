import { deleteExpenses, importExpenses, type Expense, type ImportRow } from '@locumfolio/domain';
import { StatementError, type ColumnMapping } from '@locumfolio/formats';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAccount, useDispatch } from '../../store';
import { useFeedback } from '../../ui';
import { runInBatches } from './runInBatches';
import { openStatementFile, reviewStatement, type StatementFile, type StatementReview } from './statementFile';

export interface ImportResult {
  importedIds: string[];
  duplicateCount: number;
  uncheckedCount: number;
  /** Checked rows that a failed save left out. */
  unsavedCount: number;
}

type ImportStep =
  | { name: 'chooseFile'; failureCause?: string }
  | { name: 'mapping'; file: StatementFile }
  | { name: 'review'; file: StatementFile; review: StatementReview }
  | { name: 'result'; file: StatementFile; review: StatementReview; result: ImportResult };

export interface ImportProgress {
  label: string;
  fraction: number;
}

const OPEN_FAILURE_CAUSE = 'The file couldn’t be opened. Save it to this device and try again.';

/** Holds the step of the import, and the operations that move between steps. */
export function useStatementImport() {
  const services = useServices();
  const { engine } = useAccount();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const getExpenses = () => engine.getSnapshot().data?.expenses ?? new Map<string, Expense>();
  const [step, setStep] = useState<ImportStep>({ name: 'chooseFile' });
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  const createProgressReporter = (label: string) => (fraction: number) => setProgress({ label, fraction });

  function showStep(nextStep: ImportStep) {
    setProgress(null);
    setStep(nextStep);
  }

  async function chooseFile() {
    try {
      const pickedFile = await services.filePicker.pickFile('statement');
      if (!pickedFile) return;
      showStep({ name: 'mapping', file: await openStatementFile(pickedFile, engine.getSnapshot().deviceValues) });
    } catch (error) {
      showStep({
        name: 'chooseFile',
        failureCause: error instanceof StatementError ? error.message : OPEN_FAILURE_CAUSE,
      });
    }
  }

  async function reviewFile(file: StatementFile) {
    const review = await reviewStatement(file, getExpenses(), createProgressReporter('Reading the statement'));
    if (review.candidates.length > 0) showStep({ name: 'review', file, review });
    else await importRows(file, review, []);
  }

  async function confirmMapping(file: StatementFile, mapping: ColumnMapping) {
    // If this write fails, the only effect is that the next file's columns are inferred again.
    await engine.setDeviceValue(file.savedMappingKey, mapping).catch(() => undefined);
    await reviewFile({ ...file, mapping });
  }

  async function importRows(file: StatementFile, review: StatementReview, rows: readonly ImportRow[]) {
    const result: ImportResult = {
      importedIds: [],
      duplicateCount: review.duplicateCount,
      uncheckedCount: review.candidates.length - rows.length,
      unsavedCount: rows.length,
    };
    async function importBatch(startIndex: number, endIndex: number) {
      const batch = rows.slice(startIndex, endIndex);
      const outcome = await dispatch(importExpenses, { rows: batch });
      if (!outcome.ok) return false;
      result.importedIds.push(...outcome.value.importedIds);
      result.duplicateCount += outcome.value.duplicateCount;
      result.unsavedCount -= batch.length;
      return true;
    }
    const isComplete = await runInBatches(rows.length, importBatch, createProgressReporter('Importing expenses'));
    // With nothing saved, the review stays open with the user's selection and categories.
    if (!isComplete && result.importedIds.length === 0) return setProgress(null);
    services.playHaptic(isComplete ? 'success' : 'error');
    showStep({ name: 'result', file, review, result });
  }

  async function undoImport(file: StatementFile, { importedIds }: ImportResult) {
    const deleteBatch = async (startIndex: number, endIndex: number) =>
      (await dispatch(deleteExpenses, { expenseIds: importedIds.slice(startIndex, endIndex) })).ok;
    const isComplete = await runInBatches(
      importedIds.length,
      deleteBatch,
      createProgressReporter('Undoing the import'),
    );
    if (!isComplete) return setProgress(null);
    showToast({ message: 'Import undone' });
    await reviewFile(file);
  }

  return { step, progress, showStep, chooseFile, confirmMapping, importRows, undoImport };
}
