import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../IconButton';

/** Opens and closes a tab's `SearchField` on phones. The wide layout always shows the field instead. */
export function SearchToggle({ isOpen, onPress }: { isOpen: boolean; onPress: () => void }) {
  return <IconButton icon={isOpen ? X : Search} label={isOpen ? 'Close search' : 'Search'} onPress={onPress} />;
}
