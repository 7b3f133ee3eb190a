/** Adds thousands separators to `decimal`, which has at most three decimal places. `toLocaleString` is far slower. */
export function groupDigits(decimal: string): string {
  return decimal.replace(/\B(?=(\d{3})+\b)/g, ',');
}

/** Formats as `1,200` or `1,200.125`, with at most three decimal places. */
export function formatNumber(value: number): string {
  return groupDigits(String(Number(value.toFixed(3))));
}

/** Formats as `1 shift` or `1,200 shifts`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns the words of `query` in lower case. */
export function listSearchWords(query: string): string[] {
  return query.toLowerCase().split(/\s+/).filter(Boolean);
}

/** Returns a case-insensitive predicate that is true for text containing every word of `query`. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = listSearchWords(query);
  return text => {
    const lowerCaseText = text.toLowerCase();
    return words.every(word => lowerCaseText.includes(word));
  };
}

/** Comparator for ISO dates, times and ids. Several times faster than `localeCompare`. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
