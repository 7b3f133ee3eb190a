import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Share from 'lucide-react-native/icons/share';
import { useAppNavigation } from '../../navigation';
import { useServices } from '../../services/ServicesContext';
import { useRecords } from '../../store';
import { MenuButton, useFeedback } from '../../ui';

export function DiaryMenu() {
  const navigation = useAppNavigation();
  const { sharing } = useServices();
  const { showToast } = useFeedback();
  const shifts = useRecords(data => data.shifts);
  const practices = useRecords(data => data.practices);

  async function exportDiary() {
    try {
      const { createDiaryFile } = await import('./createDiaryFile');
      await sharing.shareFiles([createDiaryFile({ shifts, practices })]);
    } catch {
      showToast({ message: 'Couldn’t export your diary. Try again.', tone: 'danger' });
    }
  }

  return (
    <MenuButton
      title="Diary"
      items={[
        {
          label: 'Import from calendar',
          description: 'Turn events into draft shifts',
          icon: CalendarArrowDown,
          onPress: () => navigation.navigate('CalendarImport'),
        },
        {
          label: 'Export diary',
          description: 'An .ics file for any calendar, without your pay',
          icon: Share,
          onPress: exportDiary,
        },
      ]}
    />
  );
}
