import { getMonth, getMonthRange, isDateInRange, type DateRange } from '../core/dates';
import { groupRecordsByMonth, type DatedRecord } from '../records/monthIndex';

/** Returns the records dated in `range`, in no particular order, without visiting those of other months. */
export function listRecordsInRange<Item extends DatedRecord>(
  collection: ReadonlyMap<string, Item>,
  range: DateRange,
): Item[] {
  const startMonth = getMonth(range.start);
  const endMonth = getMonth(range.end);
  const monthLists: (readonly Item[])[] = [];
  groupRecordsByMonth(collection).forEach((records, month) => {
    if (month < startMonth || month > endMonth) return;
    const { start, end } = getMonthRange(month);
    const isWholeMonth = start >= range.start && end <= range.end;
    monthLists.push(isWholeMonth ? records : records.filter(record => isDateInRange(record.date, range)));
  });
  return new Array<Item>().concat(...monthLists);
}
