import { formatCount } from './text';

it.each([
  [0, '0 miles'],
  [1, '1 mile'],
  [999, '999 miles'],
  [1200, '1,200 miles'],
  [1_234_567, '1,234,567 miles'],
  [12_345.6789, '12,345.679 miles'],
  [0.1 + 0.2, '0.3 miles'],
])('formats the count %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'mile')).toBe(expectedText);
});
