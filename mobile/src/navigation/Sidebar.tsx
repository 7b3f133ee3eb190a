import { radii, sizes, spacing } from '@locumfolio/theme';
import type { LucideIcon } from 'lucide-react-native';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SidebarSyncStatus } from '../features/sync/SidebarSyncStatus';
import { BrandMark, createStyles, Icon, Row, Stack, Text, Touchable } from '../ui';
import { TAB_ITEMS, type TabBarProps } from './tabItems';
import { useAppNavigation } from './useAppNavigation';

interface ItemProps {
  label: string;
  icon: LucideIcon;
  /** Undefined for an item that is not a tab. */
  isSelected?: boolean;
  onPress: () => void;
}

function SidebarItem({ label, icon, isSelected, onPress }: ItemProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textInverseSecondary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
      <Icon icon={icon} color={color} />
      <Text variant={isSelected ? 'bodyStrong' : 'body'} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Sidebar({ selectedName, onSelect }: TabBarProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <View role="navigation" style={[styles.sidebar, { paddingBottom }]}>
      <Row style={styles.brand}>
        <BrandMark />
        <Text variant="heading" color="textInverse" allowFontScaling={false}>
          Locumfolio
        </Text>
      </Row>
      <Stack fill gap="xs" role="tablist" aria-orientation="vertical">
        {TAB_ITEMS.map(({ name, icon }) => (
          <SidebarItem
            key={name}
            label={name}
            icon={icon}
            isSelected={name === selectedName}
            onPress={() => onSelect(name)}
          />
        ))}
      </Stack>
      <SidebarItem label="Settings" icon={Settings} onPress={() => navigation.navigate('Settings')} />
      <SidebarSyncStatus />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  sidebar: { width: sizes.sidebarWidth, paddingHorizontal: spacing.md, backgroundColor: palette.sidebar },
  brand: { paddingHorizontal: spacing.md, paddingTop: spacing.xl + spacing.xs, paddingBottom: spacing.xl },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  selectedItem: { backgroundColor: palette.sidebarSelected },
}));
