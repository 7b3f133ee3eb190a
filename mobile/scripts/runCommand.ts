import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const MOBILE_DIRECTORY = join(__dirname, '..');

/** Runs `command` in the app's directory and returns its stdout. A failure prints the output and ends the script. */
export function runCommand(command: string, args: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(command, args, { cwd: MOBILE_DIRECTORY, encoding: 'utf8' });
  if (status === 0) return stdout;
  console.error(`${command} ${args.join(' ')} failed:\n${error?.message ?? stdout + stderr}`);
  process.exit(1);
}
