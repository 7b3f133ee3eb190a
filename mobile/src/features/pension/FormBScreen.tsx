import { findFormB } from '@locumfolio/domain';
import FileText from 'lucide-react-native/icons/file-text';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useAccountData } from '../../store';
import { Button, EmptyState, Page } from '../../ui';
import { OpenFormB } from './OpenFormB';
import { SubmittedFormB } from './SubmittedFormB';

export function FormBScreen({ route }: ScreenProps<'FormB'>) {
  const navigation = useAppNavigation();
  const formB = findFormB(useAccountData(), route.params.month);

  if (!formB) {
    return (
      <Page title="Form B">
        <EmptyState
          icon={FileText}
          tone="neutral"
          title="Nothing to submit"
          message="No pensioned invoice was settled in this month."
        >
          <Button label="See all months" variant="secondary" onPress={() => navigation.popTo('Pension')} />
        </EmptyState>
      </Page>
    );
  }
  // The key resets the editable reference when the membership number changes.
  return formB.status === 'open' ? (
    <OpenFormB key={formB.paymentReference} formB={formB} />
  ) : (
    <SubmittedFormB formB={formB} />
  );
}
