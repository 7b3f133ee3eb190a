import type { Storage } from 'firebase-admin/storage';
import { createCloudObjectStore } from './createCloudObjectStore';

function createStore(bucket: object) {
  return createCloudObjectStore({ bucket: () => bucket } as unknown as Storage);
}

function createStoreWithDownloadError(code: number) {
  const error = Object.assign(new Error(`HTTP ${code}`), { code });
  return createStore({ file: () => ({ download: () => Promise.reject(error) }) });
}

it('reads a missing file as null', async () => {
  expect(await createStoreWithDownloadError(404).readObject('directory', 'a.jpg')).toBeNull();
});

it('does not report a failed read as a missing file', async () => {
  await expect(createStoreWithDownloadError(503).readObject('directory', 'a.jpg')).rejects.toThrow('HTTP 503');
});

it('lists names without their directory', async () => {
  const store = createStore({ getFiles: async () => [[{ name: 'users/1/receipts/a.jpg' }]] });
  expect(await store.listNames('users/1/receipts')).toEqual(['a.jpg']);
});

it('deletes by a prefix that cannot match a sibling directory', async () => {
  const deleteFiles = jest.fn();
  await createStore({ deleteFiles }).deleteDirectory('users/1');
  expect(deleteFiles).toHaveBeenCalledWith({ prefix: 'users/1/' });
});
