import {
  convertShiftToFormValues,
  createShiftFormValues,
  dateInput,
  duplicateShiftFormValues,
  isShiftReadOnly,
  listActivePractices,
  type IsoDate,
} from '@locumfolio/domain';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation';
import { useAccountData, useGetAccountData, useRecords, useToday } from '../../store';
import { NotFoundPage } from '../../ui';
import { PracticeStep } from './editor/PracticeStep';
import { ShiftForm } from './editor/ShiftForm';
import { ShiftDetails } from './ShiftDetails';

function NewShift({ date, initialPracticeId }: { date: IsoDate; initialPracticeId?: string }) {
  const getData = useGetAccountData();
  const [practice, setPractice] = useState(() => {
    const { practices } = getData();
    const activePractices = listActivePractices(practices);
    return practices.get(initialPracticeId ?? '') ?? (activePractices.length === 1 ? activePractices[0] : undefined);
  });
  if (!practice) return <PracticeStep onSelect={setPractice} />;
  return <ShiftForm defaultValues={createShiftFormValues(getData(), date, practice)} />;
}

function SavedShift({ shiftId }: { shiftId: string }) {
  const data = useAccountData();
  // A deleted shift stays on screen while the page closes, and a deletion elsewhere does not discard the form.
  const [openedShift] = useState(data.shifts.get(shiftId));
  const shift = data.shifts.get(shiftId) ?? openedShift;
  if (!shift) return <NotFoundPage recordName="Shift" />;
  if (isShiftReadOnly(shift) || shift.cancelled) return <ShiftDetails shift={shift} />;
  return <ShiftForm shift={shift} defaultValues={convertShiftToFormValues(data, shift)} />;
}

export function ShiftEditorScreen({ route: { params } }: ScreenProps<'ShiftEditor'>) {
  const getData = useGetAccountData();
  const today = useToday();
  const date = dateInput.safeParse(params?.date).data ?? today;
  const original = useRecords(data => data.shifts.get(params?.duplicateOfId ?? ''));
  if (params?.shiftId) return <SavedShift key={params.shiftId} shiftId={params.shiftId} />;
  if (original) return <ShiftForm defaultValues={duplicateShiftFormValues(getData(), original, date)} />;
  return <NewShift date={date} initialPracticeId={params?.practiceId} />;
}
