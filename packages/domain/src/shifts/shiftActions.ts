import { acceptChanges, rejectAction, type Action, type ActionResult } from '../actions/action';
import type { AccountData } from '../records/accountData';
import type { Shift } from '../records/shift';
import { isAffectedByClockChange } from './clockChange';

export const SHIFT_MISSING_MESSAGE = 'This shift has been deleted.';
export const SHIFT_READ_ONLY_MESSAGE = 'This shift is on an invoice. Void the invoice to change it.';

export function isShiftReadOnly(shift: Shift): boolean {
  return shift.status === 'invoiced' || shift.status === 'paid';
}

/** A cancelled shift is reinstated before it is edited. */
export function isShiftEditable(shift: Shift): boolean {
  return !isShiftReadOnly(shift) && !shift.cancelled;
}

/** Also true for a cancelled shift whose fee can still change. */
export function canCancelShift(shift: Shift): boolean {
  return shift.status === 'logged';
}

function changeEditableShift<Value>(
  data: AccountData,
  shiftId: string,
  changeShift: (shift: Shift) => ActionResult<Value>,
): ActionResult<Value> {
  const shift = data.shifts.get(shiftId);
  if (!shift) return rejectAction(SHIFT_MISSING_MESSAGE);
  return isShiftReadOnly(shift) ? rejectAction(SHIFT_READ_ONLY_MESSAGE) : changeShift(shift);
}

/** The value is the shift as it was, for `undoDeleteShift`. */
export const deleteShift: Action<{ shiftId: string }, Shift> = (data, { shiftId }) =>
  changeEditableShift(data, shiftId, shift => acceptChanges({ shifts: [{ ...shift, deleted: true }] }, shift));

export const undoDeleteShift: Action<{ shift: Shift }> = (data, { shift }) => {
  if (data.shifts.has(shift.id)) return acceptChanges({});
  if (!data.practices.has(shift.practiceId)) return rejectAction('This shift’s practice has been deleted.');
  return { ...acceptChanges({ shifts: [shift] }), isRestoration: true };
};

/** Also changes the fee of a shift that is already cancelled. */
export const cancelShift: Action<{ shiftId: string; feePence: number }> = (data, { shiftId, feePence }) =>
  changeEditableShift(data, shiftId, shift =>
    canCancelShift(shift)
      ? acceptChanges({ shifts: [{ ...shift, cancelled: true, cancellationFeePence: feePence }] })
      : rejectAction('Confirm this draft before cancelling it, or delete it.'),
  );

export const reinstateShift: Action<{ shiftId: string }> = (data, { shiftId }) =>
  changeEditableShift(data, shiftId, shift =>
    acceptChanges({ shifts: [{ ...shift, cancelled: false, cancellationFeePence: 0 }] }),
  );

export type DraftRequirement = 'rate' | 'clockChangeBilling';

/** Returns what the user must supply in the editor before `draft` can be confirmed, or null. */
export function findDraftRequirement(draft: Shift): DraftRequirement | null {
  if (draft.ratePence === 0) return 'rate';
  return isAffectedByClockChange(draft) ? 'clockChangeBilling' : null;
}

/** Logs all of the drafts among `shiftIds`, or none. The value is the number logged. */
export const confirmDraftShifts: Action<{ shiftIds: readonly string[] }, number> = (data, { shiftIds }) => {
  const drafts = shiftIds.flatMap(shiftId => data.shifts.get(shiftId) ?? []).filter(shift => shift.status === 'draft');
  if (drafts.some(findDraftRequirement)) {
    return rejectAction('One of these drafts needs more details. Open it to finish it.');
  }
  return acceptChanges({ shifts: drafts.map(draft => ({ ...draft, status: 'logged' })) }, drafts.length);
};
