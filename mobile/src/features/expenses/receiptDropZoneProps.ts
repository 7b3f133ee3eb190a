import type { ReactNode } from 'react';

export interface ReceiptDropZoneProps {
  onDrop: (file: Blob) => void;
  children: ReactNode;
}
