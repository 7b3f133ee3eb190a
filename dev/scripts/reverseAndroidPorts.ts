// Forwards the emulators' ports from the connected Android device, so that it reaches them on its own loopback.
import { execFileSync } from 'node:child_process';
import { getPorts } from '../ports';

const { auth, firestore, functions } = getPorts();

for (const port of [auth, firestore, functions]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], { stdio: 'inherit' });
}
