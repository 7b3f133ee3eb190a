import { spawn, type StdioOptions } from 'node:child_process';
import { constants } from 'node:os';
import { join } from 'node:path';
import { once } from 'es-toolkit';
import { SetupError } from './prerequisites';

export const REPOSITORY_ROOT = join(__dirname, '../..');

export interface ManagedProcess {
  /** Resolves with the exit code, which is 1 if the process was killed or could not start. */
  exited: Promise<number>;
  isRunning: () => boolean;
  /** Sends SIGINT once, and resolves when the process has exited. */
  stop: () => Promise<number>;
}

interface ProcessOptions {
  environment?: Record<string, string>;
  directory?: string;
  stdio?: StdioOptions;
}

const runningProcesses = new Set<ManagedProcess>();
let isShuttingDown = false;

async function stopAllProcesses(): Promise<void> {
  isShuttingDown = true;
  await Promise.all([...runningProcesses].map(managedProcess => managedProcess.stop()));
}

const registerShutdownHandlers = once(() => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void stopAllProcesses().then(() => process.exit(128 + constants.signals[signal])));
  }
  process.on('exit', () => void stopAllProcesses());
});

/**
 * Starts `command` in a process group of its own, which stops when this process does. Ctrl-C therefore reaches
 * it exactly once: on a second SIGINT the Firebase CLI skips saving its data and leaves Java running.
 */
export function startProcess(command: string, args: string[], options: ProcessOptions = {}): ManagedProcess {
  if (isShuttingDown) throw new SetupError('Interrupted.');
  registerShutdownHandlers();
  const { environment, directory = REPOSITORY_ROOT, stdio = ['ignore', 'inherit', 'inherit'] } = options;
  const child = spawn(command, args, {
    cwd: directory,
    env: { ...process.env, ...environment },
    stdio,
    detached: true,
  });

  const managedProcess: ManagedProcess = {
    exited: new Promise<number>(resolve => {
      child.on('error', () => resolve(1)).on('exit', exitCode => resolve(exitCode ?? 1));
    }).finally(() => runningProcesses.delete(managedProcess)),
    isRunning: () => runningProcesses.has(managedProcess),
    stop: once(() => {
      if (child.pid && managedProcess.isRunning()) process.kill(-child.pid, 'SIGINT');
      return managedProcess.exited;
    }),
  };
  runningProcesses.add(managedProcess);
  return managedProcess;
}

/** Runs a script's `runMain`, stops whatever it started, and exits with the code that it returned. */
export async function runScript(runMain: () => Promise<number>): Promise<never> {
  const exitCode = await runMain().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    return 1;
  });
  await stopAllProcesses();
  process.exit(exitCode);
}
