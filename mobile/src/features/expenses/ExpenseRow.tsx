import {
  EXPENSE_CATEGORY_LABELS,
  formatPence,
  formatShortDate,
  getExpenseTitle,
  type Expense,
} from '@locumfolio/domain';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useAppNavigation } from '../../navigation';
import { useIsFlagged, useToday } from '../../store';
import { ListRow, StatusPill } from '../../ui';
import { CategoryTile } from './CategoryTile';

export const ExpenseRow = memo(function ExpenseRow({ expense }: { expense: Expense }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const isFlagged = useIsFlagged(expense.id);
  const details = compact([
    formatShortDate(expense.date, today),
    EXPENSE_CATEGORY_LABELS[expense.category],
    expense.receiptPath && 'Receipt',
    expense.source === 'statement' && 'Imported',
  ]);
  return (
    <ListRow
      leading={<CategoryTile category={expense.category} />}
      title={getExpenseTitle(expense)}
      subtitle={details.join(' · ')}
      value={formatPence(expense.amountPence)}
      badge={isFlagged && <StatusPill label="Not synced" tone="warning" />}
      onPress={() => navigation.navigate('ExpenseEditor', { expenseId: expense.id })}
    />
  );
});
