const MIN_AXIS_PENCE = 10_000;
/** Half of each multiple is a round number too, for the middle gridline. */
const ROUND_MULTIPLES = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];

/** Returns the smallest round amount that is at least `largestPence`. */
export function getAxisMaximumPence(largestPence: number): number {
  const targetPence = Math.max(largestPence, MIN_AXIS_PENCE);
  const magnitude = 10 ** Math.floor(Math.log10(targetPence));
  return (
    ROUND_MULTIPLES.map(multiple => Math.round(multiple * magnitude)).find(pence => pence >= targetPence) ?? targetPence
  );
}

/** Formats as `£500`, `£1.5k` or `£2m`. */
export function formatAxisAmount(pence: number): string {
  const pounds = pence / 100;
  if (pounds >= 1_000_000) return `£${pounds / 1_000_000}m`;
  return pounds >= 1000 ? `£${pounds / 1000}k` : `£${pounds}`;
}
