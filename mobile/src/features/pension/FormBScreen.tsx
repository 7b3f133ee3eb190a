import { findFormB, type IsoMonth } from '@locumfolio/domain';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useAccountData } from '../../store';
import { Button, EmptyState, Page, useLastDefined } from '../../ui';
import { OpenFormB } from './OpenFormB';
import { SubmittedFormB } from './SubmittedFormB';

function MonthFormB({ month }: { month: IsoMonth }) {
  const navigation = useAppNavigation();
  const formB = findFormB(useAccountData(), month);
  const isOpen = formB?.status === 'open';
  const lastOpenFormB = useLastDefined(isOpen ? formB : undefined);
  const [isDirty, setIsDirty] = useState(false);

  if (lastOpenFormB && (isOpen || isDirty)) {
    return <OpenFormB formB={lastOpenFormB} isOutdated={!isOpen} onDirtyChange={setIsDirty} />;
  }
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
  return <SubmittedFormB formB={formB} />;
}

export function FormBScreen({ route: { params } }: ScreenProps<'FormB'>) {
  return <MonthFormB key={params.month} month={params.month} />;
}
