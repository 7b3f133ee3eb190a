import { formatCount } from '@locumfolio/domain';
import { keepImportsAsManual, listRefusedImports, RECORD_KINDS, type KindedRecord } from '@locumfolio/sync';
import { useAppNavigation, useRecordNavigation } from '../../navigation';
import { useAccountData, useAccountState, useDispatch } from '../../store';
import { Button, ListRow, Notice, RowGroup, SectionHeader, StatusPill, Text, useFeedback } from '../../ui';
import { describeRecord, findCurrentRecord } from './describeRecord';

const MAX_ROW_COUNT = 20;

function useOpenRecord(): (kindedRecord: KindedRecord) => void {
  const navigation = useAppNavigation();
  const { openInvoice, openPractice } = useRecordNavigation();
  return ({ kind, record: { id } }) => {
    const openers = {
      profile: () => navigation.navigate('ProfileEditor'),
      prefs: () => navigation.navigate('NotificationSettings'),
      practices: () => openPractice(id),
      shifts: () => navigation.navigate('ShiftEditor', { shiftId: id }),
      invoices: () => openInvoice(id),
      expenses: () => navigation.navigate('ExpenseEditor', { expenseId: id }),
      pensionSubmissions: () => navigation.navigate('FormB', { month: id }),
    };
    openers[kind]();
  };
}

function RefusedImportNotice({ expenseCount }: { expenseCount: number }) {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const flaggedIds = useAccountState(state => state.flaggedIds);

  async function handleKeep() {
    const result = await dispatch(keepImportsAsManual, { flaggedIds });
    if (result.ok) showToast({ message: `${formatCount(expenseCount, 'expense')} kept` });
  }

  return (
    <Notice
      tone="warning"
      title={`${formatCount(expenseCount, 'imported expense')} didn’t sync`}
      message="Importing a statement needs Pro, which had ended by the time this device reconnected."
    >
      <Button label="Keep as manual expenses" size="small" onPress={handleKeep} />
      <Button
        label="See Pro"
        size="small"
        variant="text"
        onPress={() => navigation.navigate('Paywall', { limit: 'statementImport' })}
      />
    </Notice>
  );
}

/** The records that the server refused. Renders nothing when there are none. */
export function FlaggedRecords() {
  const data = useAccountData();
  const flaggedIds = useAccountState(state => state.flaggedIds);
  const openRecord = useOpenRecord();
  if (flaggedIds.size === 0) return null;

  const refusedImportCount = listRefusedImports(data, flaggedIds).length;
  const records = [...flaggedIds]
    .slice(0, MAX_ROW_COUNT)
    .flatMap(id => RECORD_KINDS.flatMap(kind => findCurrentRecord(data, kind, id) ?? []));
  const unlistedCount = flaggedIds.size - records.length;
  return (
    <>
      <SectionHeader title="Not synced" />
      {refusedImportCount > 0 && <RefusedImportNotice expenseCount={refusedImportCount} />}
      {refusedImportCount < flaggedIds.size && (
        <Notice
          tone="warning"
          message="Your account didn’t accept these changes, so they’re only on this device. Open one and save it again, or choose Sync now to retry."
        />
      )}
      {records.length > 0 && (
        <RowGroup>
          {records.map(kindedRecord => (
            <ListRow
              key={kindedRecord.record.id}
              {...describeRecord(data, kindedRecord)}
              badge={<StatusPill label="Not synced" tone="warning" />}
              onPress={() => openRecord(kindedRecord)}
            />
          ))}
        </RowGroup>
      )}
      {unlistedCount > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {formatCount(unlistedCount, 'change')} not listed here
        </Text>
      )}
    </>
  );
}
