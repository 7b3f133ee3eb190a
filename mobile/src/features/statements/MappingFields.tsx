import { markQuestionAnswered, type ColumnMapping, type StatementTable } from '@locumfolio/formats';
import { useMemo, useState } from 'react';
import { Button, RowGroup, SelectRow } from '../../ui';
import { listColumnOptions } from './columnOptions';

const DATE_ORDER_OPTIONS = [
  { value: 'dayFirst', label: 'Day first', description: '31/01/2027' },
  { value: 'monthFirst', label: 'Month first', description: '01/31/2027' },
  { value: 'yearFirst', label: 'Year first', description: '27/01/31' },
] as const;

const SIGN_OPTIONS = [
  { value: 'negative', label: 'Negative', description: '−12.50, as on most current accounts' },
  { value: 'positive', label: 'Positive', description: '12.50, as on most credit cards' },
] as const;

const FURTHER_COLUMNS = [
  { field: 'moneyInColumn', label: 'Money in', hint: 'If it has its own column' },
  { field: 'directionColumn', label: 'In or out', hint: 'Says Debit or Credit' },
  { field: 'balanceColumn', label: 'Balance', hint: 'For amounts with no sign' },
  { field: 'feeColumn', label: 'Fee', hint: 'Added to money out' },
  { field: 'statusColumn', label: 'Status', hint: 'Pending rows are skipped' },
  { field: 'currencyColumn', label: 'Currency', hint: 'Only pounds are imported' },
  { field: 'payerColumn', label: 'Payer', hint: 'Names who paid you' },
  { field: 'referenceColumn', label: 'Reference', hint: 'May hold an invoice number' },
] as const;

interface Props {
  table: StatementTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function MappingFields({ table, mapping, onChange }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const options = useMemo(() => listColumnOptions(table), [table]);
  const optionalOptions = [{ value: null, label: 'None' }, ...options];
  const visibleColumns = FURTHER_COLUMNS.filter(({ field }) => isExpanded || mapping[field] !== null);
  const hasSignedAmounts = mapping.moneyInColumn === null && mapping.directionColumn === null;

  return (
    <>
      <RowGroup>
        <SelectRow
          label="Date"
          options={options}
          value={mapping.dateColumn}
          onChange={dateColumn => onChange({ ...mapping, dateColumn })}
        />
        <SelectRow
          label="Date order"
          options={DATE_ORDER_OPTIONS}
          value={mapping.dateOrder}
          onChange={dateOrder => onChange(markQuestionAnswered({ ...mapping, dateOrder }, 'dateOrder'))}
        />
        <SelectRow<number | null>
          label="Description"
          options={optionalOptions}
          value={mapping.descriptionColumn}
          onChange={descriptionColumn => onChange({ ...mapping, descriptionColumn })}
        />
        <SelectRow
          label={mapping.moneyInColumn === null ? 'Amount' : 'Money out'}
          options={options}
          value={mapping.amountColumn}
          onChange={amountColumn => onChange(markQuestionAnswered({ ...mapping, amountColumn }, 'amountColumn'))}
        />
        {hasSignedAmounts && (
          <SelectRow
            label="Spending is"
            options={SIGN_OPTIONS}
            value={mapping.spendingSign}
            onChange={spendingSign => onChange(markQuestionAnswered({ ...mapping, spendingSign }, 'direction'))}
          />
        )}
        {visibleColumns.map(({ field, label, hint }) => (
          <SelectRow<number | null>
            key={field}
            label={label}
            hint={hint}
            options={optionalOptions}
            value={mapping[field]}
            onChange={column => onChange({ ...mapping, [field]: column })}
          />
        ))}
      </RowGroup>
      {!isExpanded && <Button label="More columns" variant="text" size="small" onPress={() => setIsExpanded(true)} />}
    </>
  );
}
