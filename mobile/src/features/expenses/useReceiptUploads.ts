export function useReceiptUploads(): void {}
