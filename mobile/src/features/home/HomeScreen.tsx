import { formatDate, type WallTime } from '@locumfolio/domain';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useAppNavigation } from '../../navigation';
import { useAccountState, useToday } from '../../store';
import { Button, Columns, IconButton, SectionHeader, Stack, TabPage, useIsWide } from '../../ui';
import { MonthTotals } from './MonthTotals';
import { NextShift } from './NextShift';
import { ToDoList } from './ToDoList';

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
      eyebrow={formatDate(today, 'longWeekdayDayMonth')}
      title={greeting}
      actions={
        !isWide && <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
      }
    >
      <MonthTotals />
      <Columns from="wide">
        <Stack>
          {isWide && <SectionHeader title="Coming up" />}
          <NextShift />
          <Button label="Add shift" icon={Plus} onPress={() => navigation.navigate('ShiftEditor')} />
        </Stack>
        <ToDoList />
      </Columns>
    </TabPage>
  );
}
