import { rmSync } from 'node:fs';
import { mkdir, mkdtemp, open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bundleFunctions } from '@locumfolio/backend/scripts/bundleFunctions';
import { FUNCTIONS_REGION } from '@locumfolio/domain';
import { omit } from 'es-toolkit';
import { applyEmulatorEnvironment } from '../emulatorEnvironment';
import { startMailServer } from '../mail/startMailServer';
import { DEV_HOST, DEV_PROJECT_ID, getPorts, type Ports } from '../ports';
import { assertCommandsInstalled, assertPortsFree } from './prerequisites';
import { REPOSITORY_ROOT, startProcess } from './processes';
import { waitForServer } from './waitForServer';

interface BackendOptions {
  portOffset: number;
  /** An absolute path that data is loaded from, and saved to on stopping. Without it the backend starts empty. */
  dataDirectory?: string;
}

interface Backend {
  logPath: string;
  exited: Promise<number>;
  stop: () => Promise<unknown>;
}

function createFirebaseConfig(ports: Ports) {
  const getAddress = (name: keyof Ports) => ({ host: DEV_HOST, port: ports[name] });
  return {
    firestore: { rules: join(REPOSITORY_ROOT, 'backend/firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      auth: getAddress('auth'),
      firestore: { ...getAddress('firestore'), websocketPort: ports.firestoreWebsocket },
      functions: getAddress('functions'),
      eventarc: getAddress('eventarc'),
      tasks: getAddress('tasks'),
      hub: getAddress('hub'),
      logging: getAddress('logging'),
      ui: { enabled: false },
      // Test files isolate their data under project ids of their own.
      singleProjectMode: false,
    },
  };
}

/** Writes a Firebase project that runs the dev functions entry on `ports`. */
async function writeFirebaseProject(directory: string, ports: Ports): Promise<void> {
  await rm(directory, { recursive: true, force: true });
  await bundleFunctions(join(REPOSITORY_ROOT, 'dev/functions/index.ts'), join(directory, 'functions'));
  await writeFile(join(directory, 'firebase.json'), JSON.stringify(createFirebaseConfig(ports), null, 2));
}

/** A loaded callable answers an empty request with 400. Asking also starts its worker before the first sign-in. */
async function isFunctionLoaded(ports: Ports, name: string): Promise<boolean> {
  const response = await fetch(`http://${DEV_HOST}:${ports.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: null }),
  });
  return response.status === 400;
}

/** Starts the Auth, Firestore and Functions emulators and the mail server, and points `process.env` at them. */
export async function startBackend({ portOffset, dataDirectory }: BackendOptions): Promise<Backend> {
  const ports = getPorts(portOffset);
  assertCommandsInstalled();
  await assertPortsFree(omit(ports, ['web', 'metro']));

  console.log('Starting the Firebase emulators, which takes about half a minute…');
  const projectDirectory = join(REPOSITORY_ROOT, 'dev/.cache', `backend-${portOffset}`);
  await writeFirebaseProject(projectDirectory, ports);
  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', DEV_PROJECT_ID];
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
    args.push('--import', join(dataDirectory, 'emulators'), '--export-on-exit');
  }

  const mailServer = await startMailServer(ports);
  const logPath = join(projectDirectory, 'emulators.log');
  const logFile = await open(logPath, 'w');
  // The CLI finds the emulators to export through a file in TMPDIR, which a second backend would overwrite.
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'locumfolio-'));
  const emulators = startProcess('firebase', args, {
    directory: projectDirectory,
    stdio: ['ignore', logFile.fd, logFile.fd],
    environment: {
      LOCUMFOLIO_PORT_OFFSET: String(portOffset),
      LOCUMFOLIO_OBJECT_DIRECTORY: join(dataDirectory ?? projectDirectory, 'objects'),
      METADATA_SERVER_DETECTION: 'none',
      TMPDIR: temporaryDirectory,
      // By default the CLI lists the functions through a server on a random port of every network interface.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  await logFile.close();
  const exited = emulators.exited.finally(() => {
    mailServer.stop();
    rmSync(temporaryDirectory, { recursive: true, force: true });
  });

  for (const name of ['requestSignInCode', 'verifySignInCode']) {
    await waitForServer(emulators, () => isFunctionLoaded(ports, name), `The emulators did not start: see ${logPath}`);
  }
  applyEmulatorEnvironment(portOffset);
  return { logPath, exited, stop: emulators.stop };
}
