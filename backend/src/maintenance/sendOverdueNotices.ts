import { convertToUkTime, getInvoiceBalancePence, invoiceSchema, isInvoiceOverdue } from '@locumfolio/domain';
import { getAccountDocuments } from '../accounts/accountDocuments';
import type { BackendContext } from '../context';
import { createOverdueEmail } from '../emails';

/** E-mails the user, never the practice, once for each of their overdue invoices. */
export async function sendOverdueNotices(context: BackendContext, userId: string): Promise<void> {
  const documents = getAccountDocuments(context.firestore, userId);
  if (!(await documents.prefs.get()).data()?.overdueInvoice) return;
  const profile = (await documents.profile.get()).data();
  if (!profile) return;

  const today = convertToUkTime(context.getNow()).date;
  const sentInvoices = await documents.invoices.where('status', '==', 'sent').get();
  for (const document of sentInvoices.docs) {
    // The rules cannot check list items. The app ignores an invoice that fails the schema, and so does this.
    const invoice = invoiceSchema.safeParse(document.data()).data;
    if (!invoice || invoice.deleted || !isInvoiceOverdue(invoice, today)) continue;
    const notice = documents.overdueNotices.doc(invoice.id);
    if ((await notice.get()).exists) continue;

    // Recorded after sending, so that the next run retries a failed delivery.
    await context.mailer.sendMessage(createOverdueEmail(profile.email, invoice, getInvoiceBalancePence(invoice)));
    await notice.set({ sentAt: context.getNow() });
  }
}
