import { PAGE_MARGIN_POINTS } from '@locumfolio/formats';
import { lightPalette } from '@locumfolio/theme';
import { Mutex, withTimeout } from 'es-toolkit';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfService } from '../services/types';
import { consumeFile } from './files';

const A4_POINTS = { width: 595, height: 842 };
/** On iOS the library never settles its promise if the web view fails to load. */
const RENDER_TIMEOUT_MS = 30_000;

// The library has one web view. A second call is refused on Android, and on iOS it replaces the first.
const webViewMutex = new Mutex();

export const pdf: PdfService = {
  async createPdf(html) {
    await webViewMutex.acquire();
    try {
      // Only iOS reads `padding`, and only Android reads the document's `@page` margin.
      const pageOptions = { ...A4_POINTS, padding: PAGE_MARGIN_POINTS, bgColor: lightPalette.paper };
      const { filePath } = await withTimeout(
        () => generatePDF({ html, ...pageOptions, shouldPrintBackgrounds: true }),
        RENDER_TIMEOUT_MS,
      );
      return await consumeFile(filePath);
    } finally {
      webViewMutex.release();
    }
  },
};
