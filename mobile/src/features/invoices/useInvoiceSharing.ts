import { markInvoiceShared, type Invoice } from '@locumfolio/domain';
import {
  createFormAFileName,
  createFormAHtml,
  createInvoiceFileName,
  createInvoiceHtml,
  PDF_MIME_TYPE,
  type InvoiceMessage,
} from '@locumfolio/formats';
import { useMemo } from 'react';
import { useServices } from '../../services/ServicesContext';
import type { FileContent, SharingService } from '../../services/types';
import { useAccountData, useDispatch } from '../../store';
import { useFeedback, usePdf } from '../../ui';

type SendOutcome = Awaited<ReturnType<SharingService['composeEmail']>>;

const ATTACH_INVOICE_MESSAGE = 'The PDF is in your downloads: attach it to your message before you send it.';
const ATTACH_BOTH_MESSAGE =
  'The invoice and its Form A are in your downloads: attach both to your message before you send it.';

/** Prepares an invoice's PDF, and shares or e-mails it together with its Form A worksheet, if it has one. */
export function useInvoiceSharing(invoice: Invoice) {
  const services = useServices();
  const data = useAccountData();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const html = useMemo(() => createInvoiceHtml(invoice), [invoice]);
  const formAHtml = useMemo(() => createFormAHtml(data, invoice), [data, invoice]);
  const pdf = usePdf(html);
  const recipient = data.practices.get(invoice.practiceId)?.contactEmail ?? null;

  async function createFiles(): Promise<FileContent[]> {
    const bytes = pdf.bytes ?? (await services.pdf.createPdf(html));
    const invoiceFile = { name: createInvoiceFileName(invoice), mimeType: PDF_MIME_TYPE, bytes };
    if (formAHtml === null) return [invoiceFile];
    const formABytes = await services.pdf.createPdf(formAHtml);
    return [invoiceFile, { name: createFormAFileName(invoice), mimeType: PDF_MIME_TYPE, bytes: formABytes }];
  }

  /** A failure is shown to the user, and resolves as `cancelled`. */
  async function deliverFiles(sendFiles: (files: FileContent[]) => Promise<SendOutcome>): Promise<SendOutcome> {
    try {
      const outcome = await sendFiles(await createFiles());
      if (outcome !== 'cancelled') await dispatch(markInvoiceShared, { invoiceId: invoice.id });
      return outcome;
    } catch {
      showToast({ message: `Couldn’t share ${invoice.number}. Try again.`, tone: 'danger' });
      return 'cancelled';
    }
  }

  return {
    pdf,
    recipient,
    hasFormA: formAHtml !== null,
    /** What to tell the user after an `attachmentsDownloaded` outcome. */
    attachmentMessage: formAHtml === null ? ATTACH_INVOICE_MESSAGE : ATTACH_BOTH_MESSAGE,
    shareInvoice: () => deliverFiles(files => services.sharing.shareFiles(files)),
    emailInvoice: (message: InvoiceMessage) =>
      deliverFiles(attachments => services.sharing.composeEmail({ ...message, to: recipient, attachments })),
  };
}
