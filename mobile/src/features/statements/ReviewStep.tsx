import {
  formatCount,
  formatPence,
  searchExpenses,
  sumSpentPence,
  type ImportCandidate,
  type ImportRow,
} from '@locumfolio/domain';
import { isUnreadableReason } from '@locumfolio/formats';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useDiscardGuard } from '../../navigation';
import {
  Button,
  CardSegment,
  CheckboxRow,
  EmptyState,
  List,
  Notice,
  Page,
  Row,
  SearchField,
  Stack,
  useFeedback,
} from '../../ui';
import { CategorySheet, type CategoryRequest } from './CategorySheet';
import { DebitRow } from './DebitRow';
import { ProgressIndicator } from './ProgressIndicator';
import type { StatementReview } from './statementFile';
import { useDebitSelection } from './useDebitSelection';
import type { ImportProgress } from './useStatementImport';

interface Props {
  review: StatementReview;
  progress: ImportProgress | null;
  onBack: () => void;
  onImport: (rows: ImportRow[]) => Promise<void>;
}

function ReviewNotices({ review: { duplicateCount, skippedRows } }: { review: StatementReview }) {
  const unreadableCount = useMemo(
    () => skippedRows.filter(row => isUnreadableReason(row.reason)).length,
    [skippedRows],
  );
  return (
    <>
      {duplicateCount > 0 && (
        <Notice message={`We left out ${formatCount(duplicateCount, 'row')} that you’ve already imported.`} />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={`We couldn’t read ${formatCount(unreadableCount, 'row')}. The next step shows which and why.`}
        />
      )}
    </>
  );
}

export function ReviewStep({ review, progress, onBack, onImport }: Props) {
  const { candidates } = review;
  const { requestConfirmation } = useFeedback();
  const selection = useDebitSelection(candidates);
  const { checkedRows } = selection;
  const [query, setQuery] = useState('');
  const [categoryRequest, setCategoryRequest] = useState<CategoryRequest | null>(null);
  const deferredQuery = useDeferredValue(query);
  const rows = useMemo(() => searchExpenses(candidates, deferredQuery), [candidates, deferredQuery]);
  const checkedPence = useMemo(() => sumSpentPence(checkedRows), [checkedRows]);
  const checkedVisibleRows = rows === candidates ? checkedRows : rows.filter(selection.isChecked);
  useDiscardGuard(selection.isEdited || progress !== null);

  async function handleBack() {
    if (progress) return;
    const confirmation = {
      title: 'Go back to the columns?',
      message: 'Your selection and categories will be reset.',
      confirmLabel: 'Go back',
    };
    if (!selection.isEdited || (await requestConfirmation(confirmation))) onBack();
  }

  function requestRowCategory(debit: ImportCandidate) {
    setCategoryRequest({
      title: 'Category',
      rows: [debit],
      merchantRows: debit.merchantKey ? candidates.filter(row => row.merchantKey === debit.merchantKey) : [],
      current: selection.getClassification(debit),
    });
  }

  const header = (
    <>
      <ReviewNotices review={review} />
      <SearchField label="Search the statement" value={query} onChange={setQuery} />
      {rows.length > 0 && (
        <Row gap="none">
          <Stack fill>
            <CheckboxRow
              title={rows === candidates ? 'Select all' : 'Select all matches'}
              isChecked={checkedVisibleRows.length === rows.length}
              onChange={isChecked => selection.setChecked(rows, isChecked)}
            />
          </Stack>
          <Button
            label="Set category"
            variant="text"
            size="small"
            disabled={checkedVisibleRows.length === 0}
            onPress={() =>
              setCategoryRequest({
                title: `Category for ${formatCount(checkedVisibleRows.length, 'row')}`,
                rows: checkedVisibleRows,
              })
            }
          />
        </Row>
      )}
    </>
  );

  const importLabel = `Import ${formatCount(checkedRows.length, 'expense')} · ${formatPence(checkedPence)}`;
  return (
    <Page
      title="Choose expenses"
      scroll={false}
      onBack={handleBack}
      footer={
        <>
          <ProgressIndicator progress={progress} />
          <Button
            label={checkedRows.length > 0 ? importLabel : 'Continue without expenses'}
            onPress={() => onImport(selection.listImportRows())}
          />
        </>
      }
    >
      <List
        header={header}
        data={rows}
        keyExtractor={debit => debit.importHash}
        renderItem={({ item: debit, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <DebitRow
              debit={debit}
              classification={selection.getClassification(debit)}
              isChecked={selection.isChecked(debit)}
              onCheckedChange={isChecked => selection.setChecked([debit], isChecked)}
              onChooseCategory={() => requestRowCategory(debit)}
            />
          </CardSegment>
        )}
        emptyState={
          <EmptyState icon={SearchX} tone="neutral" title="No matching rows" message="Try a name or an amount." />
        }
      />
      {categoryRequest && (
        <CategorySheet
          {...categoryRequest}
          onChoose={selection.setClassification}
          onClose={() => setCategoryRequest(null)}
        />
      )}
    </Page>
  );
}
