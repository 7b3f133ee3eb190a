import type { EmailDraft } from '@locumfolio/mobile/src/services/types';

/** Follows RFC 6068. Every part is percent-encoded, so the user's text cannot add a header or a recipient. */
export function createMailtoUrl({ to, subject, body }: Omit<EmailDraft, 'attachments'>): string {
  const recipient = encodeURIComponent(to ?? '').replace('%40', '@');
  const encodedSubject = encodeURIComponent(subject.replace(/[\r\n]+/g, ' '));
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${encodedSubject}&body=${encodedBody}`;
}
