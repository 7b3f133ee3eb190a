import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { check, request } from 'react-native-permissions';
import { imagePicker } from './imagePicker';
import { memoryFileSystem } from './testing/memoryFileSystem';

jest.mock('react-native-fs', () => require('./testing/memoryFileSystem').memoryFileSystem);
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

const mockResize = ImageResizer.createResizedImage as jest.Mock;
const RESIZED_BYTES = Uint8Array.of(0xff, 0xd8);

beforeEach(() => {
  memoryFileSystem.reset();
  memoryFileSystem.files.set('/tmp/photo.heic', Buffer.from('original'));
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: 'file:///tmp/photo.heic' }] });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///tmp/photo.heic' }] });
  mockResize.mockImplementation(async () => {
    memoryFileSystem.files.set('/cache/resized.jpg', Buffer.from(RESIZED_BYTES));
    return { path: '/cache/resized.jpg' };
  });
});

it.each(['camera', 'library'] as const)('returns the resized JPEG from the %s', async source => {
  expect(await imagePicker.pickImage(source)).toEqual({ status: 'picked', jpegBytes: RESIZED_BYTES });
});

it('scales down to 1600 px and keeps no metadata', async () => {
  await imagePicker.pickImage('library');

  const [, width, height, format, , , , keepMeta, options] = mockResize.mock.lastCall;
  expect({ width, height, format, keepMeta, ...options }).toEqual({
    width: 1600,
    height: 1600,
    format: 'JPEG',
    keepMeta: false,
    mode: 'contain',
    onlyScaleDown: true,
  });
});

it('deletes both temporary files', async () => {
  await imagePicker.pickImage('camera');

  expect([...memoryFileSystem.files.keys()]).toEqual([]);
});

it('reports a cancellation', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
});

it.each(['permission', 'camera_unavailable'] as const)('reports the error code %s as a denial', async errorCode => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode });

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
});

it('needs the camera permission on iOS only', async () => {
  jest.mocked(request).mockResolvedValue('blocked');

  expect((await imagePicker.pickImage('camera')).status).toBe(Platform.OS === 'ios' ? 'denied' : 'picked');
});

it('offers the camera before its permission is requested', async () => {
  jest.mocked(check).mockResolvedValue('denied');

  expect(await imagePicker.isCameraAvailable()).toBe(true);
});

it('stops offering the camera on iOS once its permission is refused', async () => {
  jest.mocked(check).mockResolvedValue('blocked');

  expect(await imagePicker.isCameraAvailable()).toBe(Platform.OS !== 'ios');
});

it("rejects with the picker's reason when it fails", async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(imagePicker.pickImage('library')).rejects.toThrow('Unsupported file type');
});

it('deletes the original when resizing fails', async () => {
  mockResize.mockRejectedValue(new Error('Unable to load source image'));

  await expect(imagePicker.pickImage('library')).rejects.toThrow('Unable to load source image');
  expect([...memoryFileSystem.files.keys()]).toEqual([]);
});
