import type { SkipReason } from './types';

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  outsideTable: 'Outside the table of transactions',
  extraCells: 'A comma splits the amount in two',
  noDate: 'No date that we can read',
  balance: 'A balance or total',
  pending: 'Still pending',
  reverted: 'Reverted or declined',
  foreignCurrency: 'Not in pounds',
  noAmount: 'No amount that we can read',
  zeroAmount: 'The amount is £0.00',
  unknownDirection: 'Unclear whether money came in or went out',
};

const UNREADABLE_REASONS: readonly SkipReason[] = ['extraCells', 'noDate', 'noAmount', 'unknownDirection'];

/** True when the row may be a real transaction, as opposed to one that was understood and rightly left out. */
export function isUnreadableReason(reason: SkipReason): boolean {
  return UNREADABLE_REASONS.includes(reason);
}
