import type { PdfService } from '@locumfolio/mobile/src/services/types';

export const pdf: PdfService = {
  async createPdf(html) {
    const { renderPdf } = await import('./renderPdf');
    return renderPdf(html);
  },
};
