import {
  formatCount,
  formatPence,
  groupWorkByPractice,
  isShiftReadyToInvoice,
  listInvoiceableShifts,
  sumEarnedPence,
  type PracticeWork,
} from '@locumfolio/domain';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation';
import { useRecords, useToday } from '../../store';
import { ListRow, Page, PracticeAvatar, RowGroup, SectionHeader, useIsCompact } from '../../ui';
import { NewInvoiceForm } from './compose/NewInvoiceForm';
import { NothingToInvoice } from './compose/NothingToInvoice';
import { joinDetails } from './invoiceText';

function PracticeWorkRow({ work: { practice, shifts }, onPress }: { work: PracticeWork; onPress: () => void }) {
  const today = useToday();
  const isCompact = useIsCompact();
  const readyShifts = shifts.filter(shift => isShiftReadyToInvoice(shift, today));
  const otherCount = shifts.length - readyShifts.length;
  return (
    <ListRow
      leading={!isCompact && <PracticeAvatar name={practice.name} colorIndex={practice.colorIndex} />}
      title={practice.name}
      subtitle={joinDetails(
        `${formatCount(readyShifts.length, 'shift')} ready`,
        otherCount > 0 && `${otherCount} to come`,
      )}
      value={formatPence(sumEarnedPence(readyShifts))}
      onPress={onPress}
    />
  );
}

export function NewInvoiceScreen({ route }: ScreenProps<'NewInvoice'>) {
  const practices = useRecords(data => data.practices);
  const groups = groupWorkByPractice(
    practices,
    useRecords(data => listInvoiceableShifts(data.shifts)),
  );
  const [practiceId, setPracticeId] = useState(() => {
    const requestedGroup = groups.find(group => group.practice.id === route.params?.practiceId);
    return (requestedGroup ?? (groups.length === 1 ? groups[0] : undefined))?.practice.id;
  });

  const practice = practiceId === undefined ? undefined : practices.get(practiceId);
  if (practice) {
    const hasOtherPractices = groups.some(group => group.practice !== practice);
    return (
      <NewInvoiceForm
        practice={practice}
        onChangePractice={hasOtherPractices ? () => setPracticeId(undefined) : undefined}
      />
    );
  }
  return (
    <Page title="New invoice" leading="close">
      {groups.length === 0 ? (
        <NothingToInvoice />
      ) : (
        <>
          <SectionHeader title="Which practice?" />
          <RowGroup>
            {groups.map(work => (
              <PracticeWorkRow key={work.practice.id} work={work} onPress={() => setPracticeId(work.practice.id)} />
            ))}
          </RowGroup>
        </>
      )}
    </Page>
  );
}
