import { getMonth, isDateInRange, type DateRange, type IsoDate, type IsoMonth } from '../core/dates';
import { groupByKey } from '../core/groupByKey';
import { memoizeByReference } from '../core/memoizeByReference';

interface DatedRecord {
  date: IsoDate;
}

const getMonthIndex = memoizeByReference((collection: ReadonlyMap<string, DatedRecord>) =>
  groupByKey(collection.values(), record => getMonth(record.date)),
);

/** Neither the months nor their records are in any particular order. */
export function groupRecordsByMonth<Item extends DatedRecord>(
  collection: ReadonlyMap<string, Item>,
): ReadonlyMap<IsoMonth, readonly Item[]> {
  // The cache serves every collection, so it does not retain the item type.
  return getMonthIndex(collection) as Map<IsoMonth, Item[]>;
}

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
