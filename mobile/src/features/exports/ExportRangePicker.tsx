import { formatTaxYear, getTaxYear, moveRangeBound, type DateRange, type ExportPreset } from '@locumfolio/domain';
import { useToday } from '../../store';
import { Chip, ChipRow, DateRow, RowGroup, Stack } from '../../ui';

/** A preset stays a preset, so that All time grows with records that sync while the screen is open. */
export type RangeSelection = ExportPreset | DateRange;

interface Props {
  selection: RangeSelection;
  range: DateRange;
  onChange: (selection: RangeSelection) => void;
}

export function ExportRangePicker({ selection, range, onChange }: Props) {
  const taxYear = getTaxYear(useToday());
  const presets: { preset: ExportPreset; label: string }[] = [
    { preset: 'thisTaxYear', label: `Tax year ${formatTaxYear(taxYear)}` },
    { preset: 'lastTaxYear', label: `Tax year ${formatTaxYear(taxYear - 1)}` },
    { preset: 'thisMonth', label: 'This month' },
    { preset: 'lastMonth', label: 'Last month' },
    { preset: 'allTime', label: 'All time' },
  ];
  return (
    <Stack gap="sm">
      <ChipRow wrap>
        {presets.map(({ preset, label }) => (
          <Chip key={preset} label={label} isSelected={preset === selection} onPress={() => onChange(preset)} />
        ))}
      </ChipRow>
      <RowGroup>
        <DateRow label="From" value={range.start} onChange={date => onChange(moveRangeBound(range, 'start', date))} />
        <DateRow label="To" value={range.end} onChange={date => onChange(moveRangeBound(range, 'end', date))} />
      </RowGroup>
    </Stack>
  );
}
