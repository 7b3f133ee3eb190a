import { getMonth, listShiftsInMonth, type IsoDate } from '@locumfolio/domain';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useRecords } from '../../../store';
import { MonthCalendar } from '../MonthCalendar';

interface Props {
  /** Always shown as selected. */
  shiftDate: IsoDate;
  dates: IsoDate[];
  onChange: (dates: IsoDate[]) => void;
}

/** Picks repeat dates on the diary's own calendar, so that days already booked are visible. */
export function RepeatDatePicker({ shiftDate, dates, onChange }: Props) {
  const [month, setMonth] = useState(getMonth(shiftDate));
  const shifts = useRecords(data => listShiftsInMonth(data.shifts, month));
  return (
    <MonthCalendar
      isMultiSelect
      month={month}
      onMonthChange={setMonth}
      shifts={shifts}
      selectedDates={[shiftDate, ...dates]}
      onPressDate={date => date !== shiftDate && onChange(xor(dates, [date]))}
    />
  );
}
