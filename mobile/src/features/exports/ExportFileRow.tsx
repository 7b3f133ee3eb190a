import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import { ActivityIndicator } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import type { FileContent } from '../../services/types';
import { Icon, IconTile, ListRow, useFeedback, usePalette, usePendingAction } from '../../ui';

interface Props {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  createFile: () => FileContent | Promise<FileContent>;
}

export function ExportFileRow({ icon, title, subtitle, createFile }: Props) {
  const { sharing } = useServices();
  const { showToast } = useFeedback();
  const palette = usePalette();

  const [exportFile, isExporting] = usePendingAction(async () => {
    try {
      const outcome = await sharing.shareFiles([await createFile()]);
      if (outcome === 'shared') showToast({ message: `${title} exported` });
    } catch (error) {
      console.error(`Export of ${title} failed`, error);
      showToast({
        message: 'Couldn’t create the file. Check that your device has space, then try again.',
        tone: 'danger',
      });
    }
  });

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={subtitle}
      trailing={
        isExporting ? (
          <ActivityIndicator color={palette.primary} aria-hidden />
        ) : (
          <Icon icon={Download} color="primary" />
        )
      }
      onPress={exportFile}
    />
  );
}
