import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ObjectStore } from '@locumfolio/backend/src/context';

/** Stands in for Cloud Storage, whose emulator needs a separate download. */
export function createFileObjectStore(rootDirectory: string): ObjectStore {
  return {
    async writeObject(directory, name, bytes) {
      await mkdir(join(rootDirectory, directory), { recursive: true });
      await writeFile(join(rootDirectory, directory, name), bytes);
    },
    async readObject(directory, name) {
      const path = join(rootDirectory, directory, name);
      return existsSync(path) ? await readFile(path) : null;
    },
    deleteObject: (directory, name) => rm(join(rootDirectory, directory, name), { force: true }),
    deleteDirectory: directory => rm(join(rootDirectory, directory), { recursive: true, force: true }),
    async listNames(directory) {
      const path = join(rootDirectory, directory);
      return existsSync(path) ? await readdir(path) : [];
    },
  };
}
