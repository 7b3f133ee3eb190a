import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import { DEV_HOST, type Ports } from '../ports';
import type { InboxMessage } from './inboxClient';
import { renderInboxPage } from './renderInboxPage';

async function parseMessage(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<InboxMessage> {
  const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return { to: session.envelope.rcptTo.map(recipient => recipient.address), subject, text, receivedAt: Date.now() };
}

/** Keeps all mail in memory and serves it as a page at `/` and as JSON at `/messages`, filtered by `?to=`. */
export async function startMailServer(ports: Ports): Promise<{ stop: () => void }> {
  const messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      parseMessage(stream, session).then(message => {
        messages.unshift(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.error(`SMTP server: ${error.message}`));

  const inboxServer = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', `http://${DEV_HOST}`);
    const recipient = searchParams.get('to')?.toLowerCase();
    const matchingMessages = messages.filter(message => !recipient || message.to.includes(recipient));
    if (pathname === '/messages') {
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(matchingMessages));
    } else {
      response.setHeader('Content-Type', 'text/html').end(renderInboxPage(matchingMessages));
    }
  });

  await once(smtpServer.listen(ports.smtp, DEV_HOST), 'listening');
  await once(inboxServer.listen(ports.inbox, DEV_HOST), 'listening');
  return {
    stop() {
      smtpServer.close();
      inboxServer.close().closeAllConnections();
    },
  };
}
