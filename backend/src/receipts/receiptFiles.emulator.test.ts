import { createTestBackend, JPEG_BASE64, matchRefusal, type TestBackend } from '../testing/createTestBackend';
import { MAX_RECEIPT_BYTES } from './receiptFiles';

let backend: TestBackend;
let userId: string;

beforeEach(async () => {
  backend = createTestBackend();
  userId = await backend.signIn();
});
afterEach(() => backend.dispose());

const uploadBytes = (bytes: Buffer) =>
  backend.callFunction(
    'uploadReceipt',
    { receiptPath: 'receipt.jpg', jpegBase64: bytes.toString('base64') },
    { userId },
  );
const createJpeg = (byteCount: number) => Buffer.alloc(byteCount, JPEG_BASE64, 'base64');
const downloadAs = (callerId: string) =>
  backend.callFunction('downloadReceipt', { receiptPath: 'receipt.jpg' }, { userId: callerId });

it('returns the bytes that were uploaded', async () => {
  await backend.uploadReceipt(userId);
  expect(await downloadAs(userId)).toEqual({ jpegBase64: JPEG_BASE64 });
});

it('does not return another user’s receipt of the same name', async () => {
  await backend.uploadReceipt(userId);
  expect(await downloadAs(await backend.signIn('ben@example.com'))).toEqual({ jpegBase64: null });
});

it('accepts an image of the maximum size', async () => {
  await expect(uploadBytes(createJpeg(MAX_RECEIPT_BYTES))).resolves.toBeUndefined();
});

it('refuses an image over the maximum size', async () => {
  await expect(uploadBytes(createJpeg(MAX_RECEIPT_BYTES + 1))).rejects.toMatchObject(matchRefusal('too large'));
});

it('refuses a file that is not a JPEG', async () => {
  await expect(uploadBytes(Buffer.from('%PDF-1.7'))).rejects.toMatchObject(matchRefusal('isn’t a photo'));
});

describe.each(['uploadReceipt', 'downloadReceipt'] as const)('%s', name => {
  const request = { receiptPath: 'receipt.jpg', jpegBase64: JPEG_BASE64 };

  it.each(['../receipt.jpg', 'nested/receipt.jpg', 'receipt.html'])('refuses the path %s', async receiptPath => {
    await expect(backend.callFunction(name, { ...request, receiptPath }, { userId })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  it('refuses a signed-out caller', async () => {
    await expect(backend.callFunction(name, request)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('refuses a deleted user', async () => {
    await backend.callFunction('deleteAccount', null, { userId });
    await expect(backend.callFunction(name, request, { userId })).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
