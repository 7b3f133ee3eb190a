import { canReissueInvoice, type AccountData } from '@locumfolio/domain';
import { canRestoreConflict, restoreConflict, type Conflict } from '@locumfolio/sync';
import { StyleSheet } from 'react-native';
import { useAppNavigation, useRecordNavigation } from '../../navigation';
import { useDispatch, useToday } from '../../store';
import { Button, Card, Notice, Row, Stack, Text, useFeedback } from '../../ui';
import { describeConflict } from './describeConflict';
import { useDismissConflicts } from './useDismissConflicts';
import { ValueDifferences } from './ValueDifferences';

export function ConflictCard({ data, conflict }: { data: AccountData; conflict: Conflict }) {
  const navigation = useAppNavigation();
  const { openInvoice, openPractice } = useRecordNavigation();
  const { showToast } = useFeedback();
  const dispatch = useDispatch();
  const dismissConflicts = useDismissConflicts();
  const today = useToday();
  const { title, subtitle, message, differences = [], task } = describeConflict(data, conflict);
  const invoice = 'invoiceId' in conflict ? data.invoices.get(conflict.invoiceId) : undefined;
  const isRestorable = canRestoreConflict(data, conflict, today);

  async function handleRestore() {
    if (!(await dispatch(restoreConflict, conflict)).ok) return;
    showToast({ message: 'Restored' });
    await dismissConflicts([conflict.id]);
  }

  function renderButton(label: string, variant: 'secondary' | 'neutral', onPress: () => unknown) {
    return (
      <Button
        label={label}
        accessibilityLabel={`${label}: ${title}`}
        variant={variant}
        size="small"
        onPress={onPress}
        style={styles.button}
      />
    );
  }

  function getRestoreLabel() {
    if (conflict.reason !== 'editOverwritten') return 'Count it too';
    return conflict.losing.record.deleted ? 'Delete it' : 'Restore';
  }

  return (
    <Card>
      <Stack gap="none">
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Text>{message}</Text>
      {differences.length > 0 && <ValueDifferences differences={differences} />}
      {task ? <Notice tone="warning" message={`${task}.`} /> : null}
      <Row gap="sm" wrap>
        {invoice &&
          conflict.reason === 'invoiceVoided' &&
          canReissueInvoice(data.shifts, invoice) &&
          renderButton('Reissue the other shifts', 'secondary', () =>
            navigation.navigate('ReissueInvoice', { invoiceId: invoice.id }),
          )}
        {invoice && renderButton('Open invoice', 'secondary', () => openInvoice(invoice.id))}
        {conflict.reason === 'practiceRevived' &&
          renderButton('Open practice', 'secondary', () => openPractice(conflict.practiceId))}
        {isRestorable && renderButton(getRestoreLabel(), 'secondary', handleRestore)}
        {renderButton(task ? 'Done' : 'Dismiss', 'neutral', () => dismissConflicts([conflict.id]))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
