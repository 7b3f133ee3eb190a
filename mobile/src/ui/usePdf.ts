import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';

interface PdfState {
  /** Null until the PDF of the current `html` is ready, so an outdated document is never shared. */
  bytes: Uint8Array | null;
  hasFailed: boolean;
  retry: () => void;
}

/** Creates the PDF of `html`, and again whenever it changes. Creates nothing while `html` is null. */
export function usePdf(html: string | null): PdfState {
  const { pdf } = useServices();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState<{ html: string; bytes: Uint8Array | null } | null>(null);

  useEffect(() => {
    if (html === null) return;
    let isCurrent = true;
    const storeResult = (bytes: Uint8Array | null) => {
      if (isCurrent) setResult({ html, bytes });
    };
    pdf.createPdf(html).then(storeResult, () => storeResult(null));
    return () => {
      isCurrent = false;
    };
  }, [pdf, html, attemptIndex]);

  const currentResult = result?.html === html ? result : null;
  return {
    bytes: currentResult?.bytes ?? null,
    hasFailed: currentResult?.bytes === null,
    retry() {
      setResult(null);
      setAttemptIndex(index => index + 1);
    },
  };
}
