import { posix } from 'node:path';
import type { Storage } from 'firebase-admin/storage';
import type { ObjectStore } from '../context';

function isNotFoundError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 404;
}

/** Stores files in the project's default Cloud Storage bucket. */
export function createCloudObjectStore(storage: Storage): ObjectStore {
  const getFile = (directory: string, name: string) => storage.bucket().file(`${directory}/${name}`);
  return {
    async writeObject(directory, name, bytes) {
      await getFile(directory, name).save(bytes, { resumable: false });
    },
    async readObject(directory, name) {
      try {
        const [bytes] = await getFile(directory, name).download();
        return bytes;
      } catch (error) {
        if (isNotFoundError(error)) return null;
        throw error;
      }
    },
    async deleteObject(directory, name) {
      await getFile(directory, name).delete({ ignoreNotFound: true });
    },
    async deleteDirectory(directory) {
      await storage.bucket().deleteFiles({ prefix: `${directory}/` });
    },
    async listNames(directory) {
      const [files] = await storage.bucket().getFiles({ prefix: `${directory}/` });
      return files.map(file => posix.basename(file.name));
    },
  };
}
