import {
  calculateEarnings,
  calculateFinanceTotals,
  formatDate,
  formatPeriod,
  getPeriodRange,
  stepPeriod,
  type Period,
} from '@locumfolio/domain';
import { useMemo } from 'react';
import { useRecords, useToday } from '../../store';
import { PeriodStepper, SegmentedControl, Stack } from '../../ui';
import { KeptCard } from './KeptCard';

const KIND_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'taxYear', label: 'Tax year' },
] as const;

export function PeriodSummary({ period, onChange }: { period: Period; onChange: (period: Period) => void }) {
  const today = useToday();
  const shifts = useRecords(data => data.shifts);
  const expenses = useRecords(data => data.expenses);
  const range = useMemo(() => getPeriodRange(period), [period]);
  const totals = useMemo(() => calculateFinanceTotals({ shifts, expenses }, range), [shifts, expenses, range]);
  const { unworkedPence } = useMemo(() => calculateEarnings(shifts, range, today), [shifts, range, today]);
  const isMonth = period.kind === 'month';

  return (
    <Stack gap="xs">
      <SegmentedControl
        label="Period"
        options={KIND_OPTIONS}
        value={period.kind}
        onChange={kind => onChange({ ...period, kind })}
      />
      <PeriodStepper
        title={formatPeriod(period)}
        subtitle={isMonth ? undefined : `${formatDate(range.start)} to ${formatDate(range.end)}`}
        unit={isMonth ? 'month' : 'tax year'}
        onStep={offset => onChange(stepPeriod(period, offset, today))}
      />
      <KeptCard totals={totals} unworkedPence={unworkedPence} />
    </Stack>
  );
}
