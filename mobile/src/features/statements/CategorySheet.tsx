import {
  EXPENSE_CATEGORIES,
  formatClassification,
  formatNumber,
  TRAVEL_TYPES,
  type ExpenseClassification,
  type ImportCandidate,
} from '@locumfolio/domain';
import { useState } from 'react';
import { OptionSheet, RowGroup, SwitchRow } from '../../ui';
import { CategoryTile } from '../expenses/CategoryTile';

const CLASSIFICATIONS = EXPENSE_CATEGORIES.flatMap((category): ExpenseClassification[] =>
  category === 'travel' ? TRAVEL_TYPES.map(travelType => ({ category, travelType })) : [{ category, travelType: null }],
);

const OPTIONS = CLASSIFICATIONS.map((classification, index) => ({
  value: index,
  label: formatClassification(classification),
  leading: <CategoryTile category={classification.category} />,
}));

export interface CategoryRequest {
  title: string;
  rows: readonly ImportCandidate[];
  /** The rows that share the merchant of a single row, itself included. */
  merchantRows?: readonly ImportCandidate[];
  current?: ExpenseClassification;
}

interface Props extends CategoryRequest {
  onChoose: (rows: readonly ImportCandidate[], classification: ExpenseClassification) => void;
  onClose: () => void;
}

export function CategorySheet({ title, rows, merchantRows = [], current, onChoose, onClose }: Props) {
  const hasOtherRows = merchantRows.length > 1;
  const [appliesToMerchant, setAppliesToMerchant] = useState(hasOtherRows);

  function handleChange(index: number) {
    const classification = CLASSIFICATIONS[index];
    if (classification) onChoose(appliesToMerchant ? merchantRows : rows, classification);
  }

  return (
    <OptionSheet
      title={title}
      options={OPTIONS}
      value={current && OPTIONS.findIndex(option => option.label === formatClassification(current))}
      onChange={handleChange}
      onClose={onClose}
      header={
        hasOtherRows && (
          <RowGroup>
            <SwitchRow
              label={`Use for all ${formatNumber(merchantRows.length)} from this merchant`}
              value={appliesToMerchant}
              onChange={setAppliesToMerchant}
            />
          </RowGroup>
        )
      }
    />
  );
}
