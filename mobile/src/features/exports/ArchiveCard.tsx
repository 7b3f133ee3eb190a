import {
  formatCount,
  formatDate,
  formatPence,
  getExpenseTitle,
  type DateRange,
  type Expense,
} from '@locumfolio/domain';
import { MISSING_RECEIPTS_PATH } from '@locumfolio/formats';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { Button, Card, Notice, ProgressBar, Row, Stack, Text } from '../../ui';
import { useArchiveExport } from './useArchiveExport';

const LISTED_RECEIPT_LIMIT = 5;

function MissingReceiptsNotice({ expenses }: { expenses: readonly Expense[] }) {
  const lines = expenses
    .slice(0, LISTED_RECEIPT_LIMIT)
    .map(expense => `• ${formatDate(expense.date)}, ${getExpenseTitle(expense)}, ${formatPence(expense.amountPence)}`);
  const advice = `${MISSING_RECEIPTS_PATH} in the ZIP has the full list. Export again when you’re online, or from the device that you added them on.`;
  return (
    <Notice
      tone="warning"
      title={`${formatCount(expenses.length, 'receipt')} couldn’t be included`}
      message={[...lines, advice].join('\n')}
    />
  );
}

export function ArchiveCard({ range }: { range: DateRange }) {
  const { state, startExport, cancelExport } = useArchiveExport();
  return (
    <>
      <Card variant="inverse">
        <Stack gap="xs">
          <Text variant="overline" color="textInverseSecondary">
            For your accountant
          </Text>
          <Text variant="heading" color="textInverse" role="heading">
            Everything in one ZIP
          </Text>
          <Text variant="caption" color="textInverseSecondary">
            The summary, spreadsheets, invoice PDFs and receipts for these dates, with each tax year’s figures, mileage
            log and any pension summary.
          </Text>
        </Stack>
        <Button
          label="Export ZIP"
          variant="accent"
          icon={FolderArchive}
          isLoading={state.stage === 'writing'}
          onPress={() => startExport(range)}
        />
      </Card>
      {state.stage === 'writing' && (
        <Card>
          <Row>
            <Stack fill gap="none">
              <Text variant="bodyStrong">
                {state.completedCount} of {formatCount(state.fileCount, 'file')} added
              </Text>
              <Text variant="caption" color="textSecondary">
                Keep this screen open.
              </Text>
            </Stack>
            <Button
              label="Cancel"
              accessibilityLabel="Cancel export"
              variant="neutral"
              size="small"
              onPress={cancelExport}
            />
          </Row>
          <ProgressBar label="Export progress" fraction={state.completedCount / state.fileCount} />
        </Card>
      )}
      {state.stage === 'failed' && (
        <Notice
          tone="danger"
          title="Couldn’t create the ZIP"
          message="Your records are safe. Check that your device has space, or choose fewer dates, then try again."
        />
      )}
      {state.stage === 'incomplete' && <MissingReceiptsNotice expenses={state.expensesMissingReceipts} />}
    </>
  );
}
