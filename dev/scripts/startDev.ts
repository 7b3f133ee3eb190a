import { join } from 'node:path';
import { pick } from 'es-toolkit';
import { readPortOffset } from '../emulatorEnvironment';
import { DEV_HOST, getPorts } from '../ports';
import { DEMO_EMAIL } from '../seed/samples';
import { seedDemoAccount } from '../seed/seedDemoAccount';
import { assertPortsFree } from './prerequisites';
import { REPOSITORY_ROOT, runScript, startProcess } from './processes';
import { startBackend } from './startBackend';
import { waitForServer } from './waitForServer';

async function isServing(url: string): Promise<boolean> {
  return (await fetch(url)).ok;
}

async function startDev(): Promise<number> {
  const portOffset = readPortOffset();
  const ports = getPorts(portOffset);
  const getUrl = (port: number) => `http://${DEV_HOST}:${port}`;
  await assertPortsFree(pick(ports, ['web', 'metro']));

  const backend = await startBackend({ portOffset, dataDirectory: join(REPOSITORY_ROOT, 'dev/.data') });
  await seedDemoAccount();

  const vite = startProcess('npx', ['vite', '--config', 'dev/web/vite.config.ts', '--logLevel', 'warn'], {
    environment: { VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
  });
  const metro = startProcess('npm', [
    'start',
    '--silent',
    '-w',
    '@locumfolio/mobile',
    '--',
    '--port',
    `${ports.metro}`,
  ]);
  await waitForServer(vite, () => isServing(getUrl(ports.web)), 'Vite did not start.');
  await waitForServer(metro, () => isServing(`${getUrl(ports.metro)}/status`), 'Metro did not start.');

  console.log(`
Locumfolio is running. Ctrl-C saves the data and stops everything.

  Web app     ${getUrl(ports.web)}
  Inbox       ${getUrl(ports.inbox)}  (sign-in codes arrive here)
  Demo login  ${DEMO_EMAIL}  (any other address gets an empty account)
  Metro       ${getUrl(ports.metro)}  (then: npm run ios, or npm run android)
  Auth        ${getUrl(ports.auth)}
  Firestore   ${getUrl(ports.firestore)}
  Functions   ${getUrl(ports.functions)}
  Server log  ${backend.logPath}
`);
  return Promise.race([backend.exited, vite.exited, metro.exited]);
}

void runScript(startDev);
