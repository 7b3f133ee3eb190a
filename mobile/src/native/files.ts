import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

/** react-native-fs moves bytes as base64 text. Slices keep each string small, however large the file. */
const WRITE_SLICE_BYTES = 512 * 1024;

/** react-native-fs strips `file://` but does not decode the rest. Android's `content://` URIs pass through. */
function convertUriToPath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

export async function readBytes(pathOrUri: string): Promise<Uint8Array> {
  return fromBase64(await RNFS.readFile(convertUriToPath(pathOrUri), 'base64'));
}

export async function appendBytes(path: string, bytes: Uint8Array): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += WRITE_SLICE_BYTES) {
    await RNFS.appendFile(path, toBase64(bytes.subarray(offset, offset + WRITE_SLICE_BYTES)), 'base64');
  }
}

export async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  await RNFS.writeFile(path, '', 'base64');
  await appendBytes(path, bytes);
}

/** Deletes a file, or a directory with its contents, if it exists. */
export async function deletePath(pathOrUri: string): Promise<void> {
  const path = convertUriToPath(pathOrUri);
  if (await RNFS.exists(path)) await RNFS.unlink(path);
}

/** Reads a temporary file that a library created, then deletes it. */
export async function consumeFile(pathOrUri: string): Promise<Uint8Array> {
  try {
    return await readBytes(pathOrUri);
  } finally {
    await deletePath(pathOrUri);
  }
}

/** Returns a private directory that, unlike the cache, the system never purges. */
export function getAccountDirectory(userId: string, name: 'database' | 'receipts'): string {
  const rootDirectory = Platform.OS === 'ios' ? RNFS.LibraryDirectoryPath : RNFS.DocumentDirectoryPath;
  return `${rootDirectory}/accounts/${userId}/${name}`;
}

/** Creates `path` and excludes it from iCloud backups. The manifest does the same on Android. */
export function createDirectory(path: string): Promise<void> {
  return RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}
