import { formatDate, formatTimeRange, getShiftTotalPence, type IsoDate, type Shift } from '@locumfolio/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useRecords, useToday } from '../../../store';
import { Button, CardSegment, CheckboxRow, IconButton, List, RowGroup, SectionHeader, useIsCompact } from '../../../ui';
import { arrangeRowText, joinDetails } from '../invoiceText';
import { RowWithButton } from '../RowWithButton';
import { MissingDetailsNotice } from './MissingDetailsNotice';
import { PensionableSwitch } from './PensionableSwitch';
import type { ShiftSelection } from './useShiftSelection';

interface Props {
  selection: ShiftSelection;
  header: ReactNode;
  /** Gives each row an edit button. */
  onCorrect?: (shift: Shift) => void;
}

function describeShift(shift: Shift, today: IsoDate): string {
  if (shift.cancelled) return joinDetails(formatTimeRange(shift), 'cancellation fee');
  const details = joinDetails(
    formatTimeRange(shift),
    shift.mileagePence > 0 && 'mileage',
    shift.extras.length > 0 && 'extras',
  );
  return shift.date > today ? `${details}\nNot worked yet` : details;
}

/** The body of a `Page` with `scroll={false}`: what goes on one invoice. */
export function ShiftChecklist({ selection, header, onCorrect }: Props) {
  const today = useToday();
  const isPensionEnabled = useRecords(data => data.profile.pensionEnabled);
  const { practice, shifts, content, request, setSelected } = selection;
  const isNarrow = useIsCompact() && onCorrect !== undefined;
  const selectedIds = new Set(request.shiftIds);
  const isAllSelected = selectedIds.size === shifts.length;
  return (
    <List
      header={
        <>
          {header}
          <MissingDetailsNotice practices={[practice]} />
          {isPensionEnabled && (
            <RowGroup>
              <PensionableSwitch content={content} value={request.pensionable} onChange={selection.setPensionable} />
            </RowGroup>
          )}
          <SectionHeader
            title="Shifts"
            trailing={
              shifts.length > 1 && (
                <Button
                  label={isAllSelected ? 'Deselect all' : 'Select all'}
                  variant="text"
                  size="small"
                  onPress={() => setSelected(shifts, !isAllSelected)}
                />
              )
            }
          />
        </>
      }
      data={shifts}
      keyExtractor={shift => shift.id}
      renderItem={({ item: shift, index }) => {
        const isThisYear = shift.date.slice(0, 4) === today.slice(0, 4);
        const title = formatDate(shift.date, isThisYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear');
        return (
          <CardSegment isFirst={index === 0} isLast={index === shifts.length - 1}>
            <RowWithButton
              button={
                onCorrect && (
                  <IconButton
                    icon={Pencil}
                    label={`Correct ${title}, ${shift.start}`}
                    onPress={() => onCorrect(shift)}
                  />
                )
              }
            >
              <CheckboxRow
                title={title}
                {...arrangeRowText(describeShift(shift, today), getShiftTotalPence(shift), isNarrow)}
                isChecked={selectedIds.has(shift.id)}
                onChange={isChecked => setSelected([shift], isChecked)}
              />
            </RowWithButton>
          </CardSegment>
        );
      }}
    />
  );
}
