import { formatDate, type WallTime } from '@locumfolio/domain';
import Settings from 'lucide-react-native/icons/settings';
import { useAppNavigation } from '../../navigation';
import { useAccountState, useToday } from '../../store';
import { Columns, IconButton, TabPage, useIsWide } from '../../ui';
import { MonthTotals } from './MonthTotals';
import { ToDoList } from './ToDoList';
import { UpcomingShifts } from './UpcomingShifts';

function getGreeting(time: WallTime): string {
  if (time < '12:00') return 'Good morning';
  return time < '18:00' ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen() {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const greeting = useAccountState(state => getGreeting(state.time));
  const today = useToday();
  return (
    <TabPage
      overline={formatDate(today, 'longWeekdayDayMonth')}
      title={greeting}
      actions={
        !isWide && <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
      }
    >
      <MonthTotals />
      <Columns from="wide">
        <UpcomingShifts />
        <ToDoList />
      </Columns>
    </TabPage>
  );
}
