import {
  formatCount,
  formatDuration,
  formatPence,
  formatTimeRange,
  getWorkedMinutes,
  type MonthSummary,
  type Shift,
  type ShiftExtra,
  type ShiftStatus,
} from '@locumfolio/domain';
import type { Tone } from '@locumfolio/theme';

export const SHIFT_STATUS_PILLS: Record<ShiftStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  logged: { label: 'Logged', tone: 'primary' },
  invoiced: { label: 'Invoiced', tone: 'info' },
  paid: { label: 'Paid', tone: 'success' },
};

export const EXTRA_KIND_LABELS: Record<ShiftExtra['kind'], string> = { fee: 'Fee', expense: 'Reimbursed expense' };

/** Once a cancellation fee is invoiced, the pill follows the invoice. */
export function getShiftPill(shift: Shift): { label: string; tone: Tone } {
  return shift.cancelled && shift.status === 'logged'
    ? { label: 'Cancelled', tone: 'danger' }
    : SHIFT_STATUS_PILLS[shift.status];
}

/** Formats as `09:00–13:30 · 4 h`. */
export function formatShiftSummary(shift: Shift): string {
  const times = formatTimeRange(shift);
  if (shift.cancelled) return `${times} · ${shift.cancellationFeePence > 0 ? 'Fee only' : 'No fee'}`;
  return `${times} · ${shift.rateType === 'session' ? 'Session' : formatDuration(getWorkedMinutes(shift))}`;
}

/** Formats as `15 shifts · 2 drafts · £6,482.00`. */
export function formatMonthSummary({ shiftCount, draftCount, earnedPence }: MonthSummary): string {
  if (shiftCount === 0 && earnedPence === 0) return draftCount > 0 ? formatCount(draftCount, 'draft') : 'No shifts';
  const drafts = draftCount > 0 ? ` · ${formatCount(draftCount, 'draft')}` : '';
  return `${formatCount(shiftCount, 'shift')}${drafts} · ${formatPence(earnedPence)}`;
}
