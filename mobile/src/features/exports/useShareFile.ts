import { CSV_MIME_TYPE, PDF_MIME_TYPE } from '@locumfolio/formats';
import { useServices } from '../../services/ServicesContext';
import { useFeedback } from '../../ui';

/** Returns functions that share one generated file and report any failure to the user. */
export function useShareFile() {
  const { pdf, sharing } = useServices();
  const { showToast } = useFeedback();

  async function shareFile(name: string, mimeType: string, bytes: Uint8Array | Promise<Uint8Array>) {
    try {
      const outcome = await sharing.shareFiles([{ name, mimeType, bytes: await bytes }]);
      if (outcome === 'shared') showToast({ message: 'File exported' });
    } catch {
      showToast({ message: 'Couldn’t share the file. Try again.', tone: 'danger' });
    }
  }

  return {
    sharePdf: (name: string, html: string) => shareFile(name, PDF_MIME_TYPE, pdf.createPdf(html)),
    shareCsv: (name: string, text: string) => shareFile(name, CSV_MIME_TYPE, new TextEncoder().encode(text)),
  };
}
