import { groupBy } from 'es-toolkit';
import { getMonth, isDateInRange, type DateRange, type IsoDate, type IsoMonth } from '../core/dates';
import { memoizeByReference } from '../core/memoizeByReference';

interface DatedRecord {
  date: IsoDate;
}

const groupRecordsByMonth = memoizeByReference(
  (collection: ReadonlyMap<string, DatedRecord>): [IsoMonth, DatedRecord[]][] =>
    Object.entries(groupBy([...collection.values()], record => getMonth(record.date))),
);

/** Returns the records dated in `range`, in no particular order, without visiting those of other months. */
export function listRecordsInRange<Item extends DatedRecord>(
  collection: ReadonlyMap<string, Item>,
  range: DateRange,
): Item[] {
  const startMonth = getMonth(range.start);
  const endMonth = getMonth(range.end);
  // The cache serves every collection, so it does not retain the item type.
  const monthGroups = groupRecordsByMonth(collection) as [IsoMonth, Item[]][];
  const recordsInRange: Item[] = [];
  for (const [month, records] of monthGroups) {
    if (month < startMonth || month > endMonth) continue;
    for (const record of records) {
      if (isDateInRange(record.date, range)) recordsInRange.push(record);
    }
  }
  return recordsInRange;
}
