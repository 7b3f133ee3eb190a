import { formatCount } from '@locumfolio/domain';
import { useState } from 'react';
import { useAccountData, useAccountState } from '../../store';
import { Button, Page, SectionHeader, Text, useFeedback } from '../../ui';
import { ConflictCard } from './ConflictCard';
import { FlaggedRecords } from './FlaggedRecords';
import { SyncStatusCard } from './SyncStatusCard';
import { useDismissConflicts } from './useDismissConflicts';

const CONFLICT_PAGE_SIZE = 20;

export function SyncScreen() {
  const data = useAccountData();
  const conflicts = useAccountState(state => state.conflicts);
  const dismissConflicts = useDismissConflicts();
  const { requestConfirmation } = useFeedback();
  const [visibleCount, setVisibleCount] = useState(CONFLICT_PAGE_SIZE);

  async function handleDismissAll() {
    const isConfirmed = await requestConfirmation({
      title: `Dismiss ${formatCount(conflicts.length, 'change')}?`,
      message: 'Your records stay as they are, and you won’t be able to restore the other versions.',
      confirmLabel: 'Dismiss all',
      isDestructive: true,
    });
    if (isConfirmed) await dismissConflicts(conflicts.map(conflict => conflict.id));
  }

  return (
    <Page title="Sync">
      <SyncStatusCard />
      <FlaggedRecords />
      {conflicts.length > 0 ? (
        <SectionHeader
          title="To review"
          trailing={
            conflicts.length > 1 && (
              <Button label="Dismiss all" variant="text" size="small" onPress={handleDismissAll} />
            )
          }
        />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          Nothing to review. If two devices change the same thing, you’ll find the other version here.
        </Text>
      )}
      {conflicts.slice(0, visibleCount).map(conflict => (
        <ConflictCard key={conflict.id} data={data} conflict={conflict} />
      ))}
      {conflicts.length > visibleCount && (
        <Button
          label="Show more"
          variant="neutral"
          onPress={() => setVisibleCount(visibleCount + CONFLICT_PAGE_SIZE)}
        />
      )}
    </Page>
  );
}
