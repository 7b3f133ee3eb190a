import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useRecords } from '../../store';
import { NotFoundPage, Page } from '../../ui';
import { PracticeDetail } from './PracticeDetail';
import { PracticeMenu } from './PracticeMenu';

export function PracticeDetailScreen({ route }: ScreenProps<'PracticeDetail'>) {
  const navigation = useAppNavigation();
  const practice = useRecords(data => data.practices.get(route.params.practiceId));
  if (!practice) return <NotFoundPage recordName="Practice" />;
  return (
    <Page
      title="Practice"
      scroll={false}
      action={<PracticeMenu practice={practice} onDeleted={() => navigation.goBack()} />}
    >
      <PracticeDetail practice={practice} />
    </Page>
  );
}
