import { formatDate, formatPence, SIGN_IN_CODE_LIFETIME_MINUTES, type Invoice } from '@locumfolio/domain';
import { escape } from 'es-toolkit';
import type { MailMessage } from './context';

interface EmailContent {
  subject: string;
  introduction: string;
  /** The one value that the reader is looking for, printed large. */
  highlight: string;
  footnote: string;
}

/** Mail clients ignore style sheets, so the styles are inline. */
function createEmail(to: string, { subject, introduction, highlight, footnote }: EmailContent): MailMessage {
  const html = `<div style="max-width:440px;margin:0 auto;padding:32px 24px;font:16px/1.5 Helvetica,Arial,sans-serif;color:#0F172A">
  <p style="margin:0 0 24px;font-size:20px;font-weight:bold;color:#0B7A75">Locumfolio</p>
  <p>${escape(introduction)}</p>
  <p style="padding:20px;border-radius:16px;background:#E3F6F5;font-size:32px;font-weight:bold;letter-spacing:2px;text-align:center">${escape(highlight)}</p>
  <p style="font-size:14px;color:#566579">${escape(footnote)}</p>
</div>`;
  return { to, subject, html, text: [introduction, highlight, footnote].join('\n\n') };
}

export function createSignInEmail(to: string, code: string): MailMessage {
  return createEmail(to, {
    subject: `${code} is your Locumfolio sign-in code`,
    introduction: 'Your Locumfolio sign-in code is:',
    highlight: code,
    footnote: `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone. If you didn’t ask for it, you can ignore this e-mail.`,
  });
}

export function createOverdueEmail(to: string, invoice: Invoice, balancePence: number): MailMessage {
  const practiceName = invoice.snapshot.practice.name;
  return createEmail(to, {
    subject: `Invoice ${invoice.number} to ${practiceName} is overdue`,
    introduction: `Invoice ${invoice.number} to ${practiceName} was due on ${formatDate(invoice.dueDate, 'longDayMonthYear')}. Still to be paid:`,
    highlight: formatPence(balancePence),
    footnote:
      'Open Locumfolio to chase the practice or record the payment. We haven’t contacted the practice. You can turn these e-mails off under Settings, Notifications.',
  });
}
