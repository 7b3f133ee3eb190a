import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { check, PERMISSIONS, request } from 'react-native-permissions';
import { RECEIPT_MAX_SIDE_PIXELS } from '../services/receiptImage';
import type { ImagePicker } from '../services/types';
import { consumeFile, deletePath } from './files';

const JPEG_QUALITY = 80;

/** The resizer applies the EXIF orientation to the pixels, and copies no metadata unless `keepMeta` is true. */
async function convertToReceiptJpeg(uri: string): Promise<Uint8Array> {
  const extraRotation = 0;
  const outputDirectory = null;
  const keepMeta = false;
  const resizedImage = await ImageResizer.createResizedImage(
    uri,
    RECEIPT_MAX_SIDE_PIXELS,
    RECEIPT_MAX_SIDE_PIXELS,
    'JPEG',
    JPEG_QUALITY,
    extraRotation,
    outputDirectory,
    keepMeta,
    { mode: 'contain', onlyScaleDown: true },
  );
  return consumeFile(resizedImage.path);
}

/**
 * On iOS the picker never checks the permission, and shows a black viewfinder once it is denied.
 * Android needs none, because the system camera app takes the photo.
 */
async function requestCameraAccess(): Promise<boolean> {
  return Platform.OS !== 'ios' || (await request(PERMISSIONS.IOS.CAMERA)) === 'granted';
}

export const imagePicker: ImagePicker = {
  async isCameraAvailable() {
    if (Platform.OS !== 'ios') return true;
    // To react-native-permissions, `denied` means not requested yet.
    return ['granted', 'denied'].includes(await check(PERMISSIONS.IOS.CAMERA));
  },

  async pickImage(source) {
    if (source === 'camera' && !(await requestCameraAccess())) return { status: 'denied' };

    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker({ mediaType: 'photo' });
    if (didCancel) return { status: 'cancelled' };
    if (errorCode === 'permission' || errorCode === 'camera_unavailable') return { status: 'denied' };
    const uri = assets?.[0]?.uri;
    if (!uri) throw new Error(`The image picker returned no asset: ${errorMessage ?? errorCode}`);

    try {
      return { status: 'picked', jpegBytes: await convertToReceiptJpeg(uri) };
    } finally {
      // `uri` is the picker's temporary copy, which still has the photo's location.
      await deletePath(uri);
    }
  },

  convertDroppedImage: null,
};
