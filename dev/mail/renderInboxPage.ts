import { escape } from 'es-toolkit';
import type { InboxMessage } from './inboxClient';

function renderMessage({ to, subject, text, receivedAt }: InboxMessage): string {
  return `<article>
    <small>${new Date(receivedAt).toLocaleTimeString('en-GB')} · to ${escape(to.join(', '))}</small>
    <h2>${escape(subject)}</h2>
    <p>${escape(text)}</p>
  </article>`;
}

export function renderInboxPage(messages: readonly InboxMessage[]): string {
  return `<!doctype html>
<html lang="en-GB">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta http-equiv="refresh" content="5" />
  <title>Locumfolio development inbox</title>
  <style>
    :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
    main { max-width: 640px; margin: 32px auto; padding: 0 16px; }
    article { margin: 16px 0; padding: 16px 20px; border: 1px solid GrayText; border-radius: 16px; }
    h2 { margin: 4px 0; font-size: 20px; }
    p { margin: 0; white-space: pre-line; }
  </style>
  <main>
    <h1>Development inbox</h1>
    ${messages.map(renderMessage).join('') || '<p>No mail yet. Ask for a sign-in code in the app and it appears here.</p>'}
  </main>
</html>`;
}
