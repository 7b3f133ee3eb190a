import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { DEV_HOST, type Ports } from '../ports';

/** A problem that the developer can fix from its one-line message, so it is printed without a stack trace. */
export class SetupError extends Error {}

const REQUIRED_COMMANDS = [
  { command: 'java', args: ['-version'], name: 'Java', installHint: 'install a JDK, version 17 or later' },
  {
    command: 'firebase',
    args: ['--version'],
    name: 'The Firebase CLI',
    installHint: 'run `npm install -g firebase-tools@14`',
  },
];

export function assertCommandsInstalled(): void {
  for (const { command, args, name, installHint } of REQUIRED_COMMANDS) {
    // The exit code is checked because macOS has a `java` stub that fails without a JDK.
    if (spawnSync(command, args).status !== 0) throw new SetupError(`${name} was not found on PATH: ${installHint}.`);
  }
}

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, DEV_HOST);
  try {
    await once(server, 'listening');
    await once(server.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

export async function assertPortsFree(ports: Partial<Ports>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortFree(port)) continue;
    throw new SetupError(
      `Port ${port} (${name}) is in use: stop the process that holds it, or set LOCUMFOLIO_PORT_OFFSET=1000 to move every port.`,
    );
  }
}
