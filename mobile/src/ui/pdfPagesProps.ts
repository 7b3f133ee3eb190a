import { spacing } from '@locumfolio/theme';

/** Width divided by height. */
export const A4_ASPECT_RATIO = 595 / 842;
export const PAGE_GAP = spacing.md;

export interface PdfPagesProps {
  bytes: Uint8Array;
  width: number;
  /** Both callbacks must keep their identity while `bytes` is unchanged. */
  onLoad: (pageCount: number) => void;
  onError: () => void;
}
