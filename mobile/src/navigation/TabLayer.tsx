import type { ReactNode } from 'react';

/** On phones, `freezeOnBlur` already keeps a hidden tab from rendering. */
export function TabLayer({ children }: { children: ReactNode }) {
  return children;
}
