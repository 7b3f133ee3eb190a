import type { ExpenseClassification, ImportCandidate, ImportRow } from '@locumfolio/domain';
import { useMemo, useState } from 'react';

/** Holds the user's ticks and categories. Rows start ticked, except those that may repeat a manual expense. */
export function useDebitSelection(candidates: readonly ImportCandidate[]) {
  const [initialUntickedRows] = useState(() => new Set(candidates.filter(row => row.matchingExpense)));
  const [untickedRows, setUntickedRows] = useState(initialUntickedRows);
  const [classifications, setClassifications] = useState(new Map<ImportCandidate, ExpenseClassification>());
  const tickedRows = useMemo(() => candidates.filter(row => !untickedRows.has(row)), [candidates, untickedRows]);

  function setTicked(rows: readonly ImportCandidate[], isTicked: boolean) {
    const nextRows = new Set(untickedRows);
    for (const row of rows) {
      if (isTicked) nextRows.delete(row);
      else nextRows.add(row);
    }
    setUntickedRows(nextRows);
  }

  function setClassification(rows: readonly ImportCandidate[], classification: ExpenseClassification) {
    const nextClassifications = new Map(classifications);
    for (const row of rows) nextClassifications.set(row, classification);
    setClassifications(nextClassifications);
  }

  return {
    tickedRows,
    isEdited: untickedRows !== initialUntickedRows || classifications.size > 0,
    isTicked: (row: ImportCandidate) => !untickedRows.has(row),
    getClassification: (row: ImportCandidate): ExpenseClassification => classifications.get(row) ?? row,
    listImportRows: (): ImportRow[] =>
      tickedRows.map(row => (classifications.has(row) ? { ...row, ...classifications.get(row) } : row)),
    setTicked,
    setClassification,
  };
}
