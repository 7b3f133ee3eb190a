import { receiptFiles } from './receiptFiles';
import { memoryFileSystem } from './testing/memoryFileSystem';

jest.mock('react-native-fs', () => require('./testing/memoryFileSystem').memoryFileSystem);

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0x00, 0xff);

beforeEach(() => memoryFileSystem.reset());

it('reads back every byte of a receipt that spans several write slices', async () => {
  const bytes = Uint8Array.from({ length: 1_200_001 }, (_, index) => index % 251);
  await receiptFiles.writeReceipt('user-1', 'a.jpg', bytes);

  expect(Buffer.from(bytes).equals((await receiptFiles.readReceipt('user-1', 'a.jpg'))!)).toBe(true);
});

it('replaces an existing receipt', async () => {
  await receiptFiles.writeReceipt('user-1', 'a.jpg', Uint8Array.of(1));
  await receiptFiles.writeReceipt('user-1', 'a.jpg', JPEG_BYTES);

  expect(await receiptFiles.readReceipt('user-1', 'a.jpg')).toEqual(JPEG_BYTES);
});

it('leaves no readable receipt when the disk fills during a write', async () => {
  jest.spyOn(memoryFileSystem, 'appendFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(receiptFiles.writeReceipt('user-1', 'a.jpg', JPEG_BYTES)).rejects.toThrow('ENOSPC');
  expect(await receiptFiles.readReceipt('user-1', 'a.jpg')).toBeNull();
});

it("clears one account's receipts and keeps another's", async () => {
  await receiptFiles.writeReceipt('user-1', 'a.jpg', JPEG_BYTES);
  await receiptFiles.writeReceipt('user-2', 'a.jpg', JPEG_BYTES);
  await receiptFiles.deleteReceipts('user-1');

  expect(await receiptFiles.readReceipt('user-1', 'a.jpg')).toBeNull();
  expect(await receiptFiles.readReceipt('user-2', 'a.jpg')).toEqual(JPEG_BYTES);
});

it('clears an account that has no receipts', async () => {
  await expect(receiptFiles.deleteReceipts('user-1')).resolves.toBeUndefined();
});

it("refuses a path outside the account's directory", async () => {
  await expect(receiptFiles.readReceipt('user-1', '../../user-2/receipts/a.jpg')).rejects.toThrow('pattern');
});
