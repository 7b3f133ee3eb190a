import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pick } from 'es-toolkit';
import { build } from 'esbuild';
import { dependencies } from '../package.json';

/** Cloud Build installs these. Everything else is bundled, since it cannot install workspace packages. */
const EXTERNAL_DEPENDENCIES = pick(dependencies, ['firebase-admin', 'firebase-functions']);

/** Writes a deployable package for `entryPath` to `outputDirectory`. */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node22',
    external: Object.keys(EXTERNAL_DEPENDENCIES),
    sourcemap: true,
  });
  const manifest = {
    name: 'locumfolio-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: EXTERNAL_DEPENDENCIES,
  };
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
