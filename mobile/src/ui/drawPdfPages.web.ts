// The legacy build also runs in browsers older than the latest release.
import { getDocument, GlobalWorkerOptions, PDFWorker, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;
const worker = new PDFWorker();

async function drawPage(page: PDFPageProxy, pixelWidth: number): Promise<HTMLCanvasElement> {
  const scale = pixelWidth / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

/** Returns one canvas per page, and rejects once `signal` aborts. Importing this module loads pdf.js. */
export async function drawPdfPages(
  bytes: Uint8Array,
  pixelWidth: number,
  signal: AbortSignal,
): Promise<HTMLCanvasElement[]> {
  signal.throwIfAborted();
  // pdf.js transfers `data` to its worker, which would empty the caller's array.
  const loadingTask = getDocument({ data: bytes.slice(), worker, isEvalSupported: false, useWasm: false });
  try {
    const pdfDocument = await loadingTask.promise;
    const canvases: HTMLCanvasElement[] = [];
    for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber += 1) {
      canvases.push(await drawPage(await pdfDocument.getPage(pageNumber), pixelWidth));
      signal.throwIfAborted();
    }
    return canvases;
  } finally {
    void loadingTask.destroy();
  }
}
