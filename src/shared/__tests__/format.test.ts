import { formatCount, formatDuration, formatList } from '../format';

it.each([
  [0, '0:00'],
  [490, '8:10'],
  [3599, '59:59'],
  [6190, '1:43:10'],
])('formats %i seconds as %s', (totalSec, expected) => {
  expect(formatDuration(totalSec)).toBe(expected);
});

it.each([
  [0, '0 rounds'],
  [1, '1 round'],
  [2, '2 rounds'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'round')).toBe(expected);
});

it.each([
  [[1], '1'],
  [[1, 2], '1 and 2'],
  [[1, 2, 3], '1, 2 and 3'],
])('formats the list %j as %s', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
