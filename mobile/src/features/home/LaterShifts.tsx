import { listShiftsFromDate, type Shift } from '@locumfolio/domain';
import { useRecords } from '../../store';
import { RowGroup } from '../../ui';
import { ShiftRow } from '../shifts/ShiftRow';
import { useOpenShift } from '../shifts/useOpenShift';

const ROW_COUNT = 4;

export function LaterShifts({ nextShift }: { nextShift: Shift }) {
  const openShift = useOpenShift();
  const allShifts = useRecords(data => data.shifts);
  const shifts = listShiftsFromDate(allShifts, nextShift.date);
  const laterShifts = shifts
    .slice(shifts.indexOf(nextShift) + 1)
    .filter(shift => !shift.cancelled)
    .slice(0, ROW_COUNT);
  if (laterShifts.length === 0) return null;
  return (
    <RowGroup>
      {laterShifts.map(shift => (
        <ShiftRow key={shift.id} shift={shift} onPress={openShift} />
      ))}
    </RowGroup>
  );
}
