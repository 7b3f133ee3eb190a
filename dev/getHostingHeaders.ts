import { readFileSync } from 'node:fs';
import { DEV_HOST, type Ports } from './ports';

interface FirebaseJson {
  hosting: { headers: { source: string; headers: { key: string; value: string }[] }[] };
}

/** Returns the headers that Firebase Hosting sends with every path, with the emulators added to `connect-src`. */
export function getHostingHeaders(ports: Ports): Record<string, string> {
  const { hosting } = JSON.parse(readFileSync(new URL('../firebase.json', import.meta.url), 'utf8')) as FirebaseJson;
  const emulatorOrigins = [ports.auth, ports.firestore, ports.functions].map(port => `http://${DEV_HOST}:${port}`);
  return Object.fromEntries(
    hosting.headers
      .filter(rule => rule.source === '**')
      .flatMap(rule => rule.headers)
      .map(({ key, value }) => [key, value.replace('connect-src', ['connect-src', ...emulatorOrigins].join(' '))]),
  );
}
