import { formatCount, formatPence, sumSpentPence } from '@locumfolio/domain';
import { SKIP_REASON_LABELS } from '@locumfolio/formats';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Copy from 'lucide-react-native/icons/copy';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { useRecords } from '../../store';
import {
  Button,
  Card,
  CardSegment,
  IconTile,
  List,
  ListRow,
  Notice,
  Page,
  Row,
  RowGroup,
  SectionHeader,
  Stack,
  Text,
} from '../../ui';
import { CreditMatches } from '../invoices/CreditMatches';
import { ProgressIndicator } from './ProgressIndicator';
import type { StatementReview } from './statementFile';
import type { ImportProgress, ImportResult } from './useStatementImport';

interface Props {
  fileName: string;
  review: StatementReview;
  result: ImportResult;
  progress: ImportProgress | null;
  onUndo: () => Promise<void>;
}

function RowCounts({ review, result }: Pick<Props, 'review' | 'result'>) {
  const counts = [
    { count: result.duplicateCount, icon: Copy, name: 'duplicate', subtitle: 'Already imported, so left out' },
    { count: result.uncheckedCount, icon: SquareMinus, name: 'unselected row', subtitle: 'You left these out' },
    { count: review.credits.length, icon: ArrowDownLeft, name: 'credit', subtitle: 'Money in is never an expense' },
    {
      count: review.skippedRows.length,
      icon: SkipForward,
      name: 'skipped row',
      subtitle: 'Listed below, with the reason',
    },
  ].filter(({ count }) => count > 0);
  if (counts.length === 0) return null;
  return (
    <RowGroup>
      {counts.map(({ count, icon, name, subtitle }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tone="neutral" />}
          title={formatCount(count, name)}
          subtitle={subtitle}
        />
      ))}
    </RowGroup>
  );
}

export function ResultStep({ fileName, review, result, progress, onUndo }: Props) {
  const navigation = useAppNavigation();
  const expenses = useRecords(data => data.expenses);
  const { importedIds, unsavedCount } = result;
  const { skippedRows } = review;
  const importedPence = useMemo(
    () => sumSpentPence(importedIds.flatMap(id => expenses.get(id) ?? [])),
    [importedIds, expenses],
  );

  const header = (
    <>
      <Card variant="inverse" aria-live="polite">
        <Stack gap="none">
          <Text variant="heading" role="heading" color="textInverse">
            {`${formatCount(importedIds.length, 'expense')} imported`}
          </Text>
          <Text color="textInverseSecondary">{`${formatPence(importedPence)} from ${fileName}`}</Text>
        </Stack>
      </Card>
      {unsavedCount > 0 && (
        <Notice
          tone="danger"
          title={`${formatCount(unsavedCount, 'expense')} not saved`}
          message="The import stopped early. Import the file again to add the rest; nothing will be added twice."
        />
      )}
      <RowCounts review={review} result={result} />
      <CreditMatches credits={review.credits} />
      {skippedRows.length > 0 && <SectionHeader title="Skipped rows" />}
    </>
  );

  return (
    <Page
      title="Import result"
      leading="close"
      scroll={false}
      footer={
        <>
          <ProgressIndicator progress={progress} />
          <Row>
            {importedIds.length > 0 && (
              <Button label="Undo import" variant="secondary" onPress={onUndo} style={styles.button} />
            )}
            <Button label="Done" onPress={() => navigation.goBack()} style={styles.button} />
          </Row>
        </>
      }
    >
      <List
        header={header}
        data={skippedRows}
        keyExtractor={row => String(row.rowNumber)}
        renderItem={({ item: row, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === skippedRows.length - 1}>
            <ListRow title={SKIP_REASON_LABELS[row.reason]} subtitle={`Row ${row.rowNumber}: ${row.text}`} />
          </CardSegment>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
