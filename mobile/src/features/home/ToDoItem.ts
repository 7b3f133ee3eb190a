import type { Tone } from '@locumfolio/theme';
import type { LucideIcon } from 'lucide-react-native';

export interface ToDoItem {
  key: string;
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
  /** Opens the screen on which the user deals with the item. */
  onPress: () => void;
}
