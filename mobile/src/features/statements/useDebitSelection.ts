import type { ExpenseClassification, ImportCandidate, ImportRow } from '@locumfolio/domain';
import { useMemo, useState } from 'react';

/** Holds the user's selection and categories. Rows start checked, except those that may repeat a manual expense. */
export function useDebitSelection(candidates: readonly ImportCandidate[]) {
  const [initialUncheckedRows] = useState(() => new Set(candidates.filter(row => row.matchingExpense)));
  const [uncheckedRows, setUncheckedRows] = useState(initialUncheckedRows);
  const [classifications, setClassifications] = useState(new Map<ImportCandidate, ExpenseClassification>());
  const checkedRows = useMemo(() => candidates.filter(row => !uncheckedRows.has(row)), [candidates, uncheckedRows]);

  function setChecked(rows: readonly ImportCandidate[], isChecked: boolean) {
    const nextRows = new Set(uncheckedRows);
    for (const row of rows) {
      if (isChecked) nextRows.delete(row);
      else nextRows.add(row);
    }
    setUncheckedRows(nextRows);
  }

  function setClassification(rows: readonly ImportCandidate[], classification: ExpenseClassification) {
    const nextClassifications = new Map(classifications);
    for (const row of rows) nextClassifications.set(row, classification);
    setClassifications(nextClassifications);
  }

  return {
    checkedRows,
    isEdited: uncheckedRows !== initialUncheckedRows || classifications.size > 0,
    isChecked: (row: ImportCandidate) => !uncheckedRows.has(row),
    getClassification: (row: ImportCandidate): ExpenseClassification => classifications.get(row) ?? row,
    listImportRows: (): ImportRow[] =>
      checkedRows.map(row => (classifications.has(row) ? { ...row, ...classifications.get(row) } : row)),
    setChecked,
    setClassification,
  };
}
