import 'fake-indexeddb/auto';
import { receiptFiles } from './receiptFiles';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);

describe('receiptFiles', () => {
  it('reads the bytes that were written', async () => {
    await receiptFiles.write('writer', 'a.jpg', JPEG_BYTES);

    expect([...(await receiptFiles.read('writer', 'a.jpg'))!]).toEqual([...JPEG_BYTES]);
  });

  it("does not return another user's receipt", async () => {
    await receiptFiles.write('owner', 'a.jpg', JPEG_BYTES);

    expect(await receiptFiles.read('stranger', 'a.jpg')).toBeNull();
  });

  it('clears the receipts of one user only', async () => {
    await receiptFiles.write('user-1', 'a.jpg', JPEG_BYTES);
    await receiptFiles.write('user-10', 'a.jpg', JPEG_BYTES);

    await receiptFiles.clear('user-1');

    expect(await receiptFiles.read('user-1', 'a.jpg')).toBeNull();
    expect(await receiptFiles.read('user-10', 'a.jpg')).not.toBeNull();
  });
});
