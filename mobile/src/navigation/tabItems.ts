import type { LucideIcon } from 'lucide-react-native';
import Hospital from 'lucide-react-native/icons/hospital';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import type { TabParams } from './routes';

export const TAB_ITEMS: readonly { name: keyof TabParams; icon: LucideIcon }[] = [
  { name: 'Home', icon: House },
  { name: 'Shifts', icon: CalendarDays },
  { name: 'Practices', icon: Hospital },
  { name: 'Invoices', icon: FileText },
  { name: 'Finance', icon: ChartColumn },
];

export interface TabBarProps {
  selectedName: string | undefined;
  onSelect: (name: keyof TabParams) => void;
}
