import type { ReceiptDropZoneProps } from './receiptDropZoneProps';

/** Phones have no drag and drop. */
export function ReceiptDropZone({ children }: ReceiptDropZoneProps) {
  return children;
}
