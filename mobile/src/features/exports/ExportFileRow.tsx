import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import { ActivityIndicator } from 'react-native';
import { Icon, IconTile, ListRow, usePalette, usePendingAction } from '../../ui';

interface Props {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  onExport: () => Promise<void>;
}

export function ExportFileRow({ icon, title, subtitle, onExport }: Props) {
  const { primary } = usePalette();
  const [exportFile, isExporting] = usePendingAction(onExport);
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={subtitle}
      trailing={
        isExporting ? <ActivityIndicator color={primary} aria-hidden /> : <Icon icon={Download} color="primary" />
      }
      onPress={exportFile}
    />
  );
}
