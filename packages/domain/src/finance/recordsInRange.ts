import { getMonth, isDateInRange, type DateRange } from '../core/dates';
import { groupRecordsByMonth, type DatedRecord } from '../records/monthIndex';

/** Returns the records dated in `range`, in no particular order, without visiting those of other months. */
export function listRecordsInRange<Item extends DatedRecord>(
  collection: ReadonlyMap<string, Item>,
  range: DateRange,
): Item[] {
  const startMonth = getMonth(range.start);
  const endMonth = getMonth(range.end);
  const recordsInRange: Item[] = [];
  groupRecordsByMonth(collection).forEach((records, month) => {
    if (month < startMonth || month > endMonth) return;
    for (const record of records) {
      if (isDateInRange(record.date, range)) recordsInRange.push(record);
    }
  });
  return recordsInRange;
}
