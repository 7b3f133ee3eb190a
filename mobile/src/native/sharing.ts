import { createFileName } from '@locumfolio/formats';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share, { Social, type ShareOptions } from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type { FileContent, ShareOutcome, SharingService } from '../services/types';
import { appendBytes, createDirectory, deletePath, writeBytes } from './files';

/** Android's file provider serves only the cache. Files stay after sharing, as the receiving app may read them later. */
const SHARE_DIRECTORY = `${RNFS.CachesDirectoryPath}/share`;
const MAIL_UNAVAILABLE_ERROR_CODE = 'com.rnshare';

/** iOS names an attachment after its percent-encoded URL, so only characters that need no encoding are kept. */
function sanitizeFileName(name: string): string {
  const extensionIndex = name.lastIndexOf('.');
  return createFileName(name.slice(0, extensionIndex), name.slice(extensionIndex + 1));
}

/** Writes the file in a directory of its own, so that equal names never collide, and returns its path. */
async function writeShareFile({ name, bytes }: Pick<FileContent, 'name' | 'bytes'>): Promise<string> {
  const directory = `${SHARE_DIRECTORY}/${createUuid()}`;
  const path = `${directory}/${sanitizeFileName(name)}`;
  await createDirectory(directory);
  await writeBytes(path, bytes);
  return path;
}

async function writeShareFiles(files: readonly FileContent[]): Promise<string[]> {
  const paths = await Promise.all(files.map(writeShareFile));
  return paths.map(path => `file://${path}`);
}

/** `urls` makes Android send SEND_MULTIPLE, which fewer apps accept, and an empty `urls` throws there. */
function createFileOptions(urls: string[], mimeType: string | undefined) {
  if (urls.length === 0) return {};
  return urls.length === 1 ? { url: urls[0], type: mimeType } : { urls };
}

async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

/** Resolves with null when Apple Mail has no account. */
async function openAppleMail(options: ShareOptions): Promise<ShareOutcome | null> {
  try {
    const { success } = await Share.shareSingle({ ...options, social: Social.Email });
    return success ? 'shared' : 'cancelled';
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === MAIL_UNAVAILABLE_ERROR_CODE) return null;
    throw error;
  }
}

export const sharing: SharingService = {
  async shareFiles(files) {
    return openShareSheet(createFileOptions(await writeShareFiles(files), files[0]?.mimeType));
  },

  async composeEmail({ to, subject, body, attachments }) {
    const fileOptions = createFileOptions(await writeShareFiles(attachments), attachments[0]?.mimeType);
    const options = { ...fileOptions, subject, message: body, ...(to ? { email: to } : {}) };
    // Android's share sheet passes the recipient to any mail app. On iOS only Apple Mail's composer takes one.
    const mailOutcome = Platform.OS === 'ios' && to ? await openAppleMail(options) : null;
    return mailOutcome ?? openShareSheet(options);
  },

  async createFileWriter(name, mimeType) {
    const path = await writeShareFile({ name, bytes: new Uint8Array() });
    return {
      appendBytes: bytes => appendBytes(path, bytes),
      shareFile: () => openShareSheet({ url: `file://${path}`, type: mimeType }),
    };
  },

  clearCache: () => deletePath(SHARE_DIRECTORY),
};
