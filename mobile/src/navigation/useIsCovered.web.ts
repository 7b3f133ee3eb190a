import { useIsFocused } from '@react-navigation/native';
import { useIsWide } from '../ui';

/** True while another screen fills the window. In a wide window, a stacked screen leaves the one beneath in view. */
export function useIsCovered(): boolean {
  const isFocused = useIsFocused();
  return !useIsWide() && !isFocused;
}
