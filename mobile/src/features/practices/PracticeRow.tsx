import { formatPence, formatPracticeSummary, getPracticeBalance, type Practice } from '@locumfolio/domain';
import { useRecordNavigation } from '../../navigation';
import { useIsFlagged, useRecords, useToday } from '../../store';
import { ListRow, PracticeAvatar, StatusPill, useIsCompact } from '../../ui';

export function PracticeRow({ practice, isSelected }: { practice: Practice; isSelected: boolean }) {
  const { openPractice } = useRecordNavigation();
  const invoices = useRecords(data => data.invoices);
  const isFlagged = useIsFlagged(practice.id);
  const isCompact = useIsCompact();
  const { owedPence, overdueCount } = getPracticeBalance(invoices, practice.id, useToday());

  function renderBadge() {
    if (isFlagged) return <StatusPill label="Not synced" tone="warning" />;
    if (overdueCount > 0) return <StatusPill label="Overdue" tone="danger" />;
    return owedPence > 0 && <StatusPill label="Owed" tone="info" />;
  }

  return (
    <ListRow
      title={practice.name}
      subtitle={formatPracticeSummary(practice)}
      leading={!isCompact && <PracticeAvatar name={practice.name} colorIndex={practice.colorIndex} />}
      value={owedPence > 0 ? formatPence(owedPence) : undefined}
      badge={renderBadge()}
      isSelected={isSelected}
      onPress={() => openPractice(practice.id)}
    />
  );
}
