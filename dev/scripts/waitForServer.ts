import { delay } from 'es-toolkit';
import { SetupError } from './prerequisites';
import type { ManagedProcess } from './processes';

const START_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 250;

/** Polls `isReady`, counting a rejection as not ready. Throws `failureMessage` on a timeout or if `server` exits. */
export async function waitForServer(
  server: ManagedProcess,
  isReady: () => Promise<boolean>,
  failureMessage: string,
): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (server.isRunning() && Date.now() < deadline) {
    if (await isReady().catch(() => false)) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new SetupError(failureMessage);
}
