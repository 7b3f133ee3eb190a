import { RECEIPT_MAX_SIDE_PIXELS } from '@locumfolio/mobile/src/services/receiptImage';
import type { ImagePicker } from '@locumfolio/mobile/src/services/types';
import { lightPalette } from '@locumfolio/theme';
import { isTouchDevice } from './isTouchDevice';
import { openFileDialog } from './openFileDialog';

const JPEG_QUALITY = 0.8;

/** Decoding applies the EXIF orientation, and encoding from a canvas writes none of the original metadata. */
async function convertToReceiptJpeg(image: Blob): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, RECEIPT_MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(scaleLength(bitmap.width), scaleLength(bitmap.height));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas provided no 2d context');

  // JPEG has no alpha channel, so transparent pixels would turn black.
  context.fillStyle = lightPalette.paper;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const imagePicker: ImagePicker = {
  // Desktop browsers ignore the `capture` attribute.
  isCameraAvailable: () => Promise.resolve(isTouchDevice()),

  async pickImage(source) {
    const accept = 'image/*';
    const file = await openFileDialog(source === 'camera' ? { accept, capture: 'environment' } : { accept });
    return file ? { status: 'picked', jpegBytes: await convertToReceiptJpeg(file) } : { status: 'cancelled' };
  },

  convertDroppedImage: convertToReceiptJpeg,
};
