import 'fake-indexeddb/auto';
import { receiptFiles } from './receiptFiles';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);

describe('receiptFiles', () => {
  it('reads the bytes that were written', async () => {
    await receiptFiles.writeReceipt('writer', 'a.jpg', JPEG_BYTES);

    expect([...(await receiptFiles.readReceipt('writer', 'a.jpg'))!]).toEqual([...JPEG_BYTES]);
  });

  it("does not return another user's receipt", async () => {
    await receiptFiles.writeReceipt('owner', 'a.jpg', JPEG_BYTES);

    expect(await receiptFiles.readReceipt('stranger', 'a.jpg')).toBeNull();
  });

  it('clears the receipts of one user only', async () => {
    await receiptFiles.writeReceipt('user-1', 'a.jpg', JPEG_BYTES);
    await receiptFiles.writeReceipt('user-10', 'a.jpg', JPEG_BYTES);

    await receiptFiles.deleteReceipts('user-1');

    expect(await receiptFiles.readReceipt('user-1', 'a.jpg')).toBeNull();
    expect(await receiptFiles.readReceipt('user-10', 'a.jpg')).not.toBeNull();
  });
});
