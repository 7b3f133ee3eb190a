import type { EmailDraft, FileContent, ShareOutcome, SharingService } from '@locumfolio/mobile/src/services/types';
import { createMailtoUrl } from './createMailtoUrl';
import { isTouchDevice } from './isTouchDevice';

/** The browser gives no signal when a download has read its object URL. */
const OBJECT_URL_LIFETIME_MS = 60_000;

function createFile({ name, mimeType, bytes }: FileContent): File {
  return new File([new Uint8Array(bytes)], name, { type: mimeType });
}

function clickLink(attributes: { href: string; download?: string }): void {
  Object.assign(document.createElement('a'), attributes).click();
}

function downloadFile(file: File): void {
  const objectUrl = URL.createObjectURL(file);
  clickLink({ href: objectUrl, download: file.name });
  setTimeout(() => URL.revokeObjectURL(objectUrl), OBJECT_URL_LIFETIME_MS);
}

/**
 * Resolves with null when Web Share is not usable. It cannot fill in the recipient, so on a desktop,
 * where attaching a download is easy, a `mailto:` link serves better.
 */
async function shareWithWebShare(draft: EmailDraft): Promise<ShareOutcome | null> {
  const shareData = { title: draft.subject, text: draft.body, files: draft.attachments.map(createFile) };
  const isUsable = shareData.files.length > 0 && isTouchDevice() && navigator.canShare?.(shareData);
  if (!isUsable) return null;
  try {
    await navigator.share(shareData);
    return 'shared';
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError' ? 'cancelled' : null;
  }
}

export const sharing: SharingService = {
  shareFiles(files) {
    files.map(createFile).forEach(downloadFile);
    return Promise.resolve('shared');
  },

  async composeEmail(draft) {
    const webShareOutcome = await shareWithWebShare(draft);
    if (webShareOutcome) return webShareOutcome;
    draft.attachments.map(createFile).forEach(downloadFile);
    clickLink({ href: createMailtoUrl(draft) });
    return draft.attachments.length > 0 ? 'attachmentsDownloaded' : 'shared';
  },

  createFileWriter(name, mimeType) {
    // Blobs live outside the JavaScript heap, and the browser can page them to disk.
    const chunks: Blob[] = [];
    return Promise.resolve({
      appendBytes(bytes) {
        chunks.push(new Blob([new Uint8Array(bytes)]));
        return Promise.resolve();
      },
      shareFile() {
        downloadFile(new File(chunks, name, { type: mimeType }));
        return Promise.resolve('shared');
      },
    });
  },

  // Downloads belong to the user, and the browser keeps no other copy.
  clearCache: () => Promise.resolve(),
};
