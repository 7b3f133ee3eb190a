/** The longest side to which both image pickers resize a receipt. */
export const RECEIPT_MAX_SIDE_PIXELS = 1600;
