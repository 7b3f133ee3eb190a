// Proves that no production bundle contains dev or test code. Run it after build:mobile, build:web and build:functions.
import { join } from 'node:path';
import { findDevSources } from './findDevSources';
import { REPOSITORY_ROOT } from './processes';

const OUTPUT_DIRECTORIES = ['mobile/dist/ios', 'mobile/dist/android', 'web/dist', 'backend/dist'];

for (const outputDirectory of OUTPUT_DIRECTORIES) {
  const devSources = findDevSources(join(REPOSITORY_ROOT, outputDirectory), REPOSITORY_ROOT);
  if (devSources.length === 0) {
    console.log(`${outputDirectory} contains no dev or test code.`);
  } else {
    console.error(`${outputDirectory} contains dev or test code:\n  ${devSources.join('\n  ')}`);
    process.exitCode = 1;
  }
}
