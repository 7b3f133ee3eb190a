import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, resolve, sep } from 'node:path';

const DEV_SOURCE_PATTERN = /^(dev|e2e)\/|(^|\/)testing\/|\.test\.[jt]sx?$/;

function isDevSource(repositoryPath: string): boolean {
  const workspacePath = repositoryPath.replace(/^(.*\/)?node_modules\/@locumfolio\//, '');
  return !workspacePath.includes('node_modules/') && DEV_SOURCE_PATTERN.test(workspacePath);
}

/**
 * Returns the dev and test files that went into the bundles in `outputDirectory`, as paths from `repositoryRoot`.
 * Throws when there is no source map, because an empty result would then prove nothing.
 */
export function findDevSources(outputDirectory: string, repositoryRoot: string): string[] {
  const fileNames = existsSync(outputDirectory)
    ? readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    : [];
  const mapPaths = fileNames.filter(name => name.endsWith('js.map')).map(name => join(outputDirectory, name));
  if (mapPaths.length === 0) throw new Error(`${outputDirectory} has no source map. Run its production build first.`);

  return mapPaths
    .flatMap(mapPath => {
      const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
      return sources.map(source => relative(repositoryRoot, resolve(dirname(mapPath), source)).replaceAll(sep, '/'));
    })
    .filter(isDevSource);
}
