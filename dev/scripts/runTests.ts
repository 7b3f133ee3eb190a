// npm test                              every Jest project, then Playwright
// npm test -- e2e [arguments]           Playwright, with its arguments
// npm test -- PROJECT [arguments]       one Jest project (node, ios, android or emulator), with Jest's arguments
// npm test -- [arguments]               every Jest project, with Jest's arguments, such as a path
import { readPortOffset } from '../emulatorEnvironment';
import { runScript, startProcess } from './processes';
import { startBackend } from './startBackend';

/** Not 0, so that tests run beside `npm run dev`. An offset must not give a port that `fetch` blocks, such as 10080. */
const DEFAULT_PORT_OFFSET = 3000;
const PROJECTS_WITHOUT_BACKEND = ['node', 'ios', 'android'];
const JEST_PROJECTS = [...PROJECTS_WITHOUT_BACKEND, 'emulator'];

function selectCommands(args: string[]): string[][] {
  const [part, ...partArgs] = args;
  const playwrightCommand = ['playwright', 'test', '--config', 'e2e/playwright.config.ts'];
  if (part === undefined) return [['jest'], playwrightCommand];
  if (part === 'e2e') return [[...playwrightCommand, ...partArgs]];
  if (JEST_PROJECTS.includes(part)) return [['jest', ...partArgs, '--selectProjects', part]];
  return [['jest', ...args]];
}

async function runTests(): Promise<number> {
  const args = process.argv.slice(2);
  if (!PROJECTS_WITHOUT_BACKEND.includes(args[0] ?? '')) {
    await startBackend({ portOffset: readPortOffset(DEFAULT_PORT_OFFSET) });
  }

  const failedCommands: string[] = [];
  for (const command of selectCommands(args)) {
    if ((await startProcess('npx', command).exited) !== 0) failedCommands.push(command.join(' '));
  }
  if (failedCommands.length === 0) return 0;
  console.error(`\nFailed: ${failedCommands.join('; ')}`);
  return 1;
}

void runScript(runTests);
