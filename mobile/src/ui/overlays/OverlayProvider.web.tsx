import type { ReactNode } from 'react';

/** The browser's sheets are DOM portals, which need no host. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  return children;
}
