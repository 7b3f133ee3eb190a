import type { CSSProperties, ReactNode } from 'react';
import { createPortal } from 'react-dom';

// react-native-web puts modals at z-index 9999.
const LAYER_STYLE: CSSProperties = {
  position: 'fixed',
  insetInline: 0,
  bottom: 0,
  zIndex: 10_000,
  pointerEvents: 'none',
};

/** Covers the bottom of the window, above every sheet, without blocking clicks. */
export function TopLayer({ children }: { children: ReactNode }) {
  return createPortal(<div style={LAYER_STYLE}>{children}</div>, document.body);
}
