import { DEV_HOST, getPorts } from '../ports';

export interface InboxMessage {
  to: string[];
  subject: string;
  text: string;
  /** Epoch milliseconds. */
  receivedAt: number;
}

/** Returns the messages to `email`, newest first. */
async function listMessages(email: string, portOffset: number): Promise<InboxMessage[]> {
  const query = new URLSearchParams({ to: email }).toString();
  const response = await fetch(`http://${DEV_HOST}:${getPorts(portOffset).inbox}/messages?${query}`);
  return (await response.json()) as InboxMessage[];
}

/** `requestSignInCode` replies only after the message is delivered, so a caller that awaited it need not poll. */
export async function readSignInCode(email: string, portOffset: number): Promise<string> {
  const [newestMessage] = await listMessages(email, portOffset);
  const code = newestMessage?.subject.match(/^\d{6}/)?.[0];
  if (!code) throw new Error(`The newest message to ${email} has no sign-in code`);
  return code;
}
