import {
  formatCount,
  formatPence,
  listExpensesInRange,
  MAX_DATE,
  MIN_DATE,
  searchExpenses,
  sumSpentPence,
  type DateRange,
} from '@locumfolio/domain';
import Receipt from 'lucide-react-native/icons/receipt-pound-sterling';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useRecords } from '../../store';
import { CardSegment, EmptyState, List, Text } from '../../ui';
import { ExpenseRow } from '../expenses/ExpenseRow';

const ALL_DATES = { start: MIN_DATE, end: MAX_DATE };

interface Props {
  range: DateRange;
  /** A search covers every date, not only `range`. */
  query: string;
  header: ReactNode;
  isHeaderOnly?: boolean;
}

export function ExpenseList({ range, query, header, isHeaderOnly }: Props) {
  const expenses = useRecords(data => data.expenses);
  const deferredQuery = useDeferredValue(query.trim());
  const listedRange = deferredQuery ? ALL_DATES : range;
  const expensesInRange = useMemo(() => listExpensesInRange(expenses, listedRange), [expenses, listedRange]);
  const rows = useMemo(() => searchExpenses(expensesInRange, deferredQuery), [expensesInRange, deferredQuery]);

  const emptyState = deferredQuery ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No matching expenses"
      message="Try a name, a category or an amount."
    />
  ) : (
    <EmptyState
      icon={Receipt}
      title={expenses.size === 0 ? 'No expenses yet' : 'No expenses in this period'}
      message="Add indemnity, fees, travel and kit as you go, or import them from your bank."
    />
  );

  return (
    <List
      header={
        <>
          {header}
          {deferredQuery !== '' && rows.length > 0 && (
            <Text variant="caption" color="textSecondary" aria-live="polite">
              {`${formatCount(rows.length, 'match', 'matches')} across all dates · ${formatPence(sumSpentPence(rows))}`}
            </Text>
          )}
        </>
      }
      data={isHeaderOnly ? [] : rows}
      keyExtractor={expense => expense.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <ExpenseRow expense={item} />
        </CardSegment>
      )}
      emptyState={isHeaderOnly ? null : emptyState}
    />
  );
}
