import { getMonth, type IsoDate, type IsoMonth } from '../core/dates';
import { groupByKey } from '../core/groupByKey';

export interface DatedRecord {
  id: string;
  date: IsoDate;
}

type Collection<Item> = ReadonlyMap<string, Item>;
type MonthIndex<Item> = ReadonlyMap<IsoMonth, readonly Item[]>;

/** An index refers to records only, so it never keeps an earlier collection alive. */
const indexByCollection = new WeakMap<Collection<DatedRecord>, MonthIndex<DatedRecord>>();

function groupByMonth<Item extends DatedRecord>(records: Iterable<Item>): MonthIndex<Item> {
  return groupByKey(records, record => getMonth(record.date));
}

/**
 * Neither the months nor their records are in any particular order. A month's array keeps its identity until one
 * of its records changes, so a value that is cached per array survives edits to other months.
 */
export function groupRecordsByMonth<Item extends DatedRecord>(collection: Collection<Item>): MonthIndex<Item> {
  const index = indexByCollection.get(collection) ?? groupByMonth(collection.values());
  indexByCollection.set(collection, index);
  // The cache serves every collection, so it does not retain the item type.
  return index as MonthIndex<Item>;
}

/** Indexes `next` from the index of `previous`, if it has one. The two must differ only in `changedRecords`. */
export function deriveMonthIndex(
  previous: Collection<DatedRecord>,
  next: Collection<DatedRecord>,
  changedRecords: readonly DatedRecord[],
): void {
  const previousIndex = indexByCollection.get(previous);
  if (!previousIndex) return;
  const changedIds = new Set(changedRecords.map(record => record.id));
  const removedByMonth = groupByMonth([...changedIds].flatMap(id => previous.get(id) ?? []));
  const addedByMonth = groupByMonth([...changedIds].flatMap(id => next.get(id) ?? []));

  const nextIndex = new Map(previousIndex);
  for (const month of new Set([...removedByMonth.keys(), ...addedByMonth.keys()])) {
    const unchangedRecords = (previousIndex.get(month) ?? []).filter(record => !changedIds.has(record.id));
    const records = unchangedRecords.concat(addedByMonth.get(month) ?? []);
    if (records.length > 0) nextIndex.set(month, records);
    else nextIndex.delete(month);
  }
  indexByCollection.set(next, nextIndex);
}
