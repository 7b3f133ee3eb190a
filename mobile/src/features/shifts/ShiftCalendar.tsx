import { formatDate, getMonth, getMonthRange, type IsoDate, type IsoMonth, type Shift } from '@locumfolio/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useToday } from '../../store';
import { Button, Card, RowGroup, ScrollContent, SectionHeader, Text } from '../../ui';
import { MonthCalendar } from './MonthCalendar';
import { ShiftRow } from './ShiftRow';
import { useOpenShift } from './useOpenShift';

interface Props {
  shifts: readonly Shift[];
  isFiltered: boolean;
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
  onAddShift: (date: IsoDate) => void;
}

/** The month grid, and below it the selected day's shifts. */
export function ShiftCalendar({ shifts, isFiltered, selectedDate, onSelectDate, onAddShift }: Props) {
  const today = useToday();
  const openShift = useOpenShift();
  const dayShifts = shifts.filter(shift => shift.date === selectedDate);

  function selectMonth(month: IsoMonth) {
    const firstShift = shifts.find(shift => getMonth(shift.date) === month);
    onSelectDate(month === getMonth(today) ? today : (firstShift?.date ?? getMonthRange(month).start));
  }

  return (
    <ScrollContent>
      <MonthCalendar
        month={getMonth(selectedDate)}
        onMonthChange={selectMonth}
        shifts={shifts}
        selectedDates={[selectedDate]}
        onPressDate={onSelectDate}
      />
      <SectionHeader title={formatDate(selectedDate, 'longWeekdayDayMonth')} />
      {dayShifts.length > 0 ? (
        <RowGroup>
          {dayShifts.map(shift => (
            <ShiftRow key={shift.id} shift={shift} onPress={openShift} />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <Text color="textSecondary">{isFiltered ? 'No matching shifts on this day.' : 'No shifts on this day.'}</Text>
        </Card>
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label={`Add shift on ${formatDate(selectedDate, 'dayMonth')}`}
        onPress={() => onAddShift(selectedDate)}
      />
    </ScrollContent>
  );
}
