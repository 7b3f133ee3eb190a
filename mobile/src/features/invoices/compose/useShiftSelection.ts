import {
  createInvoiceContent,
  listInvoiceableShifts,
  type AccountData,
  type Practice,
  type Shift,
} from '@locumfolio/domain';
import { useState } from 'react';

interface Defaults {
  isSelected: (shift: Shift) => boolean;
  isPensionable: boolean;
}

/**
 * Tracks which of a practice's invoiceable shifts are checked. Only the user's departures from `defaults` are
 * state, so the selection follows edits and syncs that arrive while the form is open.
 */
export function useShiftSelection(data: AccountData, practice: Practice, defaults: Defaults) {
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const [pensionableChoice, setPensionable] = useState<boolean | null>(null);

  const shifts = listInvoiceableShifts(data.shifts).filter(shift => shift.practiceId === practice.id);
  const selectedShifts = shifts.filter(shift => choices[shift.id] ?? defaults.isSelected(shift));
  const pensionable = pensionableChoice ?? defaults.isPensionable;
  const content = createInvoiceContent(data.profile, { practice, shifts: selectedShifts, pensionable });

  return {
    practice,
    shifts,
    content,
    request: { shiftIds: content.shiftIds, pensionable },
    isDirty: Object.keys(choices).length > 0 || pensionableChoice !== null,
    setPensionable,
    setSelected: (changedShifts: readonly Shift[], isSelected: boolean) =>
      setChoices(current => ({ ...current, ...Object.fromEntries(changedShifts.map(({ id }) => [id, isSelected])) })),
  };
}

export type ShiftSelection = ReturnType<typeof useShiftSelection>;
