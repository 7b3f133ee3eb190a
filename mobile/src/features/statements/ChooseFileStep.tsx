import { hasPro } from '@locumfolio/domain';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import { useAppNavigation } from '../../navigation';
import { useRecords } from '../../store';
import { Button, EmptyState, IconTile, ListRow, Page, RowGroup, Stack } from '../../ui';

const GUIDANCE = [
  {
    icon: Download,
    title: 'Download a CSV statement',
    subtitle: 'Look for Export or Download in your bank’s app or website.',
  },
  {
    icon: ListChecks,
    title: 'Select your work expenses',
    subtitle: 'We leave out any you’ve already imported, and spot invoice payments.',
  },
  {
    icon: Lock,
    title: 'The file stays on this device',
    subtitle: 'Only the rows that you select or confirm are saved.',
  },
];

interface Props {
  failureCause: string | undefined;
  onChooseFile: () => Promise<void>;
}

export function ChooseFileStep({ failureCause, onChooseFile }: Props) {
  const navigation = useAppNavigation();
  const isPro = useRecords(hasPro);
  const footer = isPro ? (
    <Button label={failureCause ? 'Choose another file' : 'Choose file'} onPress={onChooseFile} />
  ) : (
    <Button label="See Pro" onPress={() => navigation.navigate('Paywall', { limit: 'statementImport' })} />
  );

  return (
    <Page title="Import statement" leading="close" footer={footer}>
      {failureCause ? (
        <Stack role="alert">
          <EmptyState
            icon={FileWarning}
            tone="danger"
            title="Couldn’t read this file"
            message={`${failureCause} Nothing was imported.`}
          />
        </Stack>
      ) : (
        <EmptyState
          icon={FileSpreadsheet}
          title={isPro ? 'Expenses from your bank' : 'Statement import is part of Pro'}
          message="Turn a current account or credit card statement into expenses, with nothing to type."
        />
      )}
      <RowGroup>
        {GUIDANCE.map(({ icon, title, subtitle }) => (
          <ListRow key={title} leading={<IconTile icon={icon} tone="neutral" />} title={title} subtitle={subtitle} />
        ))}
      </RowGroup>
    </Page>
  );
}
