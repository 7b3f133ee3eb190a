import { receiptPathSchema } from '@locumfolio/domain';
import RNFS from 'react-native-fs';
import type { ReceiptFiles } from '../services/types';
import { createDirectory, deletePath, getAccountDirectory, readBytes, writeBytes } from './files';

function getFilePath(userId: string, receiptPath: string): string {
  return `${getAccountDirectory(userId, 'receipts')}/${receiptPathSchema.parse(receiptPath)}`;
}

export const receiptFiles: ReceiptFiles = {
  async writeReceipt(userId, receiptPath, jpegBytes) {
    const filePath = getFilePath(userId, receiptPath);
    // Written under another name first, so that an interrupted write is never uploaded as a whole image.
    const partialFilePath = `${filePath}.partial`;
    await createDirectory(getAccountDirectory(userId, 'receipts'));
    await writeBytes(partialFilePath, jpegBytes);
    await deletePath(filePath);
    await RNFS.moveFile(partialFilePath, filePath);
  },

  async readReceipt(userId, receiptPath) {
    const filePath = getFilePath(userId, receiptPath);
    return (await RNFS.exists(filePath)) ? readBytes(filePath) : null;
  },

  deleteReceipts: userId => deletePath(getAccountDirectory(userId, 'receipts')),
};
