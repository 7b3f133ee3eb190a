import { memoizeByReference } from '../core/memoizeByReference';
import { formatPence } from '../core/money';
import { createSearchMatcher, formatCount } from '../core/text';
import type { AccountData } from '../records/accountData';
import type { Practice } from '../records/practice';

type PracticeCollection = AccountData['practices'];

/** Includes archived practices. */
export const listPracticesByName = memoizeByReference((practices: PracticeCollection): readonly Practice[] =>
  [...practices.values()].sort((left, right) => left.name.localeCompare(right.name, 'en-GB')),
);

export const listActivePractices = memoizeByReference((practices: PracticeCollection): readonly Practice[] =>
  listPracticesByName(practices).filter(practice => !practice.archived),
);

/** Matches `query` against the name, the address and the practice code. */
export function searchPractices(practices: readonly Practice[], query: string): Practice[] {
  const isMatch = createSearchMatcher(query);
  return practices.filter(practice => isMatch(`${practice.name} ${practice.address} ${practice.practiceCode}`));
}

/** Formats as `£100.00 an hour · 10 miles`. */
export function formatPracticeSummary({ hourlyRatePence, sessionRatePence, oneWayMiles }: Practice): string {
  let rate = 'No rate set';
  if (hourlyRatePence !== null) rate = `${formatPence(hourlyRatePence)} an hour`;
  else if (sessionRatePence !== null) rate = `${formatPence(sessionRatePence)} a session`;
  return oneWayMiles > 0 ? `${rate} · ${formatCount(oneWayMiles, 'mile')}` : rate;
}

/** Joins the lines of `address` with commas. */
export function formatAddressLine(address: string): string {
  return address.replace(/[\s,]*[\r\n][\s,]*/g, ', ');
}
