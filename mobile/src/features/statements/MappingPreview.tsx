import { formatDate, formatPence } from '@locumfolio/domain';
import type { StatementRows } from '@locumfolio/formats';
import { ListRow, Notice, RowGroup, StatusPill } from '../../ui';

const DEBIT_COUNT = 3;
const CREDIT_COUNT = 1;

/** Shows both directions, so that a reversed sign is plain to see. */
export function MappingPreview({ rows: { debits, credits } }: { rows: StatementRows }) {
  const items = [
    ...debits.slice(0, DEBIT_COUNT).map(transaction => ({ ...transaction, isDebit: true })),
    ...credits.slice(0, CREDIT_COUNT).map(transaction => ({ ...transaction, isDebit: false })),
  ];
  if (items.length === 0) {
    return <Notice message="We found no completed transactions in pounds. Continue to see the reason for each row." />;
  }
  return (
    <RowGroup>
      {items.map(({ date, amountPence, description, isDebit }, index) => (
        <ListRow
          key={index}
          title={description || 'No description'}
          subtitle={formatDate(date, 'longDayMonthYear')}
          value={formatPence(amountPence)}
          badge={<StatusPill label={isDebit ? 'Money out' : 'Money in'} tone={isDebit ? 'warning' : 'success'} />}
        />
      ))}
    </RowGroup>
  );
}
