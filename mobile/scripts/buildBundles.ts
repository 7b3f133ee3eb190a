// Builds the production iOS and Android bundles and compiles them to Hermes bytecode, as Xcode and Gradle do.
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { MOBILE_DIRECTORY, runCommand } from './runCommand';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const hermescPath = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc',
);

async function buildBundle(platform: 'ios' | 'android'): Promise<void> {
  const outputDirectory = join(MOBILE_DIRECTORY, 'dist', platform);
  const bundlePath = join(outputDirectory, 'index.js');
  const bytecodePath = join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  await runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}

// Hermes uses one core, and so does Metro on a two-core machine.
void Promise.all([buildBundle('ios'), buildBundle('android')]);
