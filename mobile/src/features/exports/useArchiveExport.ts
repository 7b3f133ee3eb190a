import type { DateRange, Expense } from '@locumfolio/domain';
import { listArchiveEntries, writeArchive } from '@locumfolio/formats';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAccount, useAccountData, useToday } from '../../store';
import { useFeedback } from '../../ui';
import { createExportFileName } from './createExportFileName';
import { createReceiptLoader } from './createReceiptLoader';

type ArchiveState =
  | { stage: 'idle' | 'failed' }
  | { stage: 'writing'; completedCount: number; fileCount: number }
  | { stage: 'incomplete'; expensesMissingReceipts: readonly Expense[] };

/** Writes and shares the ZIP of the records as they were when it started. Leaving the screen cancels it. */
export function useArchiveExport() {
  const services = useServices();
  const { userId } = useAccount().session;
  const data = useAccountData();
  const today = useToday();
  const { showToast } = useFeedback();
  const [state, setState] = useState<ArchiveState>({ stage: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportArchive(range: DateRange, signal: AbortSignal) {
    const entries = listArchiveEntries(data, range, today);
    const showProgress = (completedCount: number) =>
      setState({ stage: 'writing', completedCount, fileCount: entries.length });
    showProgress(0);

    const fileName = createExportFileName('Locumfolio', range, 'zip');
    const fileWriter = await services.sharing.createFileWriter(fileName, 'application/zip');
    const result = await writeArchive(entries, {
      createPdf: html => services.pdf.createPdf(html),
      loadReceipt: createReceiptLoader(services, userId),
      appendBytes: bytes => fileWriter.appendBytes(bytes),
      onProgress: showProgress,
      signal,
    });
    if (result.status === 'aborted') return;

    const { expensesMissingReceipts } = result;
    const isComplete = expensesMissingReceipts.length === 0;
    setState(isComplete ? { stage: 'idle' } : { stage: 'incomplete', expensesMissingReceipts });
    const outcome = await fileWriter.shareFile();
    if (outcome === 'shared' && isComplete) showToast({ message: 'ZIP exported' });
  }

  function startExport(range: DateRange) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    exportArchive(range, signal).catch((error: unknown) => {
      if (signal.aborted) return;
      console.error('Archive export failed', error);
      setState({ stage: 'failed' });
    });
  }

  function cancelExport() {
    controllerRef.current?.abort();
    setState({ stage: 'idle' });
  }

  return { state, startExport, cancelExport };
}
