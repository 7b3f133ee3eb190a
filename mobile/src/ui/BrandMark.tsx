import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { usePalette } from './theme';

export function BrandMark({ size = 36 }: { size?: number }) {
  const backgroundColor = usePalette().chartEarned;
  return (
    <View style={[styles.mark, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon icon={CalendarCheck} color="onAccent" size={size * 0.56} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
});
