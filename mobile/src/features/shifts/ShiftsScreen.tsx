import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useRecords } from '../../store';
import { Button, EmptyState, TabPage } from '../../ui';
import { DiaryPage } from './DiaryPage';

function NoShiftsPage() {
  const navigation = useAppNavigation();
  return (
    <TabPage title="Shifts">
      <EmptyState
        icon={CalendarDays}
        title="No shifts yet"
        message="Add a shift and its pay and mileage are worked out for you, or bring in the ones already in your calendar."
      >
        <Button label="Add shift" icon={Plus} onPress={() => navigation.navigate('ShiftEditor')} />
        <Button
          label="Import from calendar"
          variant="secondary"
          onPress={() => navigation.navigate('CalendarImport')}
        />
      </EmptyState>
    </TabPage>
  );
}

export function ShiftsScreen({ route }: ScreenProps<'Shifts'>) {
  const hasShifts = useRecords(data => data.shifts.size > 0);
  return hasShifts ? <DiaryPage params={route.params} /> : <NoShiftsPage />;
}
