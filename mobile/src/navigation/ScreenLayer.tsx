import type { ReactNode } from 'react';

/** The native stack already keeps focus and touches out of covered screens. */
export function ScreenLayer({ children }: { children: ReactNode; isDismissible?: boolean }) {
  return children;
}
