import { sizes, spacing } from '@locumfolio/theme';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { Icon, Text, Touchable } from '../../ui';
import { useSyncStatusDescription } from './useSyncStatusDescription';

export function SidebarSyncStatus() {
  const navigation = useAppNavigation();
  const { icon, tone, label } = useSyncStatusDescription();
  const color = tone === 'warning' || tone === 'danger' ? 'chartSpent' : 'textInverseSecondary';
  return (
    <Touchable aria-label={`Sync: ${label}`} onPress={() => navigation.navigate('Sync')} style={styles.item}>
      <Icon icon={icon} color={color} />
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
