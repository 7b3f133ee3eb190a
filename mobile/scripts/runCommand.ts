import { execFile } from 'node:child_process';
import { join } from 'node:path';

export const MOBILE_DIRECTORY = join(__dirname, '..');

/** Runs `command` in the app's directory and resolves with its stdout. A failure rejects with all of its output. */
export function runCommand(command: string, args: string[]): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(command, args, { cwd: MOBILE_DIRECTORY, maxBuffer: Infinity }, (error, stdout) => {
      // The message already holds the command line and stderr.
      if (error) reject(new Error(`${error.message}\n${stdout}`));
      else resolve(stdout);
    });
  });
}
