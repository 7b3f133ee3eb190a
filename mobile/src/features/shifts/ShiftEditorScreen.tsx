import {
  convertShiftToFormValues,
  createShiftFormValues,
  dateInput,
  duplicateShiftFormValues,
  isShiftEditable,
  listActivePractices,
  type IsoDate,
} from '@locumfolio/domain';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation';
import { useAccountData, useGetAccountData, useRecords, useToday } from '../../store';
import { NotFoundPage, useLastDefined } from '../../ui';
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
  const shift = useLastDefined(data.shifts.get(shiftId));
  const lastEditableShift = useLastDefined(shift && isShiftEditable(shift) ? shift : undefined);
  if (!shift) return <NotFoundPage recordName="Shift" />;
  if (!lastEditableShift) return <ShiftDetails shift={shift} />;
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
