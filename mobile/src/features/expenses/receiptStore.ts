import { memoizeByReference, type AccountData } from '@locumfolio/domain';
import type { EngineSnapshot } from '@locumfolio/sync';
import type { Services } from '../../services/types';
import { useAccountState } from '../../store';
import type { Account } from '../../store/accountStore';

/** One device value per receipt, so that two browser tabs never overwrite each other's queue. */
const UPLOAD_KEY_PREFIX = 'receiptUpload:';

type UploadState = 'pending' | 'uploaded' | 'missing';

export function setUploadState(account: Account, receiptPath: string, state: UploadState): Promise<void> {
  return account.engine.setDeviceValue(UPLOAD_KEY_PREFIX + receiptPath, state);
}

function isUploadPending(deviceValues: EngineSnapshot['deviceValues'], receiptPath: string): boolean {
  return deviceValues[UPLOAD_KEY_PREFIX + receiptPath] === 'pending';
}

const listPendingPaths = memoizeByReference((deviceValues: EngineSnapshot['deviceValues']) =>
  Object.keys(deviceValues)
    .filter(key => key.startsWith(UPLOAD_KEY_PREFIX) && deviceValues[key] === 'pending')
    .map(key => key.slice(UPLOAD_KEY_PREFIX.length)),
);

const collectReceiptPaths = memoizeByReference(
  (expenses: AccountData['expenses']) => new Set([...expenses.values()].map(expense => expense.receiptPath)),
);

/** A receipt that no expense refers to is left out, and rejoins the queue if Undo brings its expense back. */
export function listPendingUploads({ data, deviceValues }: EngineSnapshot): string[] {
  return listPendingPaths(deviceValues).filter(path => data && collectReceiptPaths(data.expenses).has(path));
}

export function useIsUploadPending(receiptPath: string): boolean {
  return useAccountState(state => isUploadPending(state.deviceValues, receiptPath));
}

/** Call this before saving the expense, so that an expense never refers to a file that was not stored. */
export async function storeReceipt(
  { receiptFiles }: Services,
  account: Account,
  receiptPath: string,
  jpegBytes: Uint8Array,
): Promise<void> {
  await receiptFiles.writeReceipt(account.session.userId, receiptPath, jpegBytes);
  await setUploadState(account, receiptPath, 'pending');
}

/**
 * Reads a receipt from this device, or downloads and keeps it. Resolves with null when the device that took it has
 * not uploaded it yet. Rejects with `BackendError` when the server cannot be reached.
 */
export async function loadReceipt(
  { receiptFiles, receiptApi }: Pick<Services, 'receiptFiles' | 'receiptApi'>,
  userId: string,
  receiptPath: string,
): Promise<Uint8Array | null> {
  const storedBytes = await receiptFiles.readReceipt(userId, receiptPath);
  if (storedBytes) return storedBytes;
  const jpegBytes = await receiptApi.downloadReceipt(receiptPath);
  // The copy is only a cache, so a full disk must not hide the receipt.
  if (jpegBytes) await receiptFiles.writeReceipt(userId, receiptPath, jpegBytes).catch(() => undefined);
  return jpegBytes;
}
