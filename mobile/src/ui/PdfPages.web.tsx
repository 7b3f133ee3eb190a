import { shadows, spacing } from '@locumfolio/theme';
import { useEffect, useRef } from 'react';
import { PAGE_GAP, type PdfPagesProps } from './pdfPagesProps';

/** Small print is illegible when drawn at one pixel per point, so it is drawn larger and scaled down. */
const MIN_PIXEL_RATIO = 2;
const CONTAINER_STYLE = { display: 'grid', gap: PAGE_GAP };
const CANVAS_STYLE = { width: '100%', borderRadius: `${spacing.sm}px`, boxShadow: shadows.raised };

/** Draws every page of a PDF, one below another. After a resize, the old pages stay until the new ones are ready. */
export function PdfPages({ bytes, width, onLoad, onError }: PdfPagesProps) {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const controller = new AbortController();
    async function showPages() {
      const { drawPdfPages } = await import('./drawPdfPages.web');
      const pixelWidth = width * Math.max(window.devicePixelRatio, MIN_PIXEL_RATIO);
      const canvases = await drawPdfPages(bytes, pixelWidth, controller.signal);
      for (const canvas of canvases) Object.assign(canvas.style, CANVAS_STYLE);
      containerRef.current?.replaceChildren(...canvases);
      onLoad(canvases.length);
    }
    showPages().catch(() => {
      if (!controller.signal.aborted) onError();
    });
    return () => controller.abort();
  }, [bytes, width, onLoad, onError]);

  return <div ref={containerRef} style={CONTAINER_STYLE} />;
}
