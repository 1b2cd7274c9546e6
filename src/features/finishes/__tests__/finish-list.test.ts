import { getLocalDate } from '@features/history/domain';

import { FINISHES, listFinishes } from '../domain';

function getDailyFinishId(date: Date) {
  return listFinishes(null, getLocalDate(date))[0]!.id;
}

it('lists every finish once without a filter', () => {
  expect(new Set(listFinishes(null, '2027-01-09'))).toEqual(new Set(FINISHES));
});

it('orders the finishes after the daily one from the most recent fight', () => {
  const years = listFinishes('boxing', '2027-01-09')
    .slice(1)
    .map(({ year }) => year);

  expect(years).toEqual([...years].sort().reverse());
});

it('keeps the same daily finish until local midnight', () => {
  expect(getDailyFinishId(new Date(2027, 0, 9, 23, 59))).toBe(
    getDailyFinishId(new Date(2027, 0, 9, 0, 0)),
  );
});

it('features every finish before it repeats one', () => {
  const dailyIds = FINISHES.map((_, dayOffset) =>
    getDailyFinishId(new Date(2027, 0, 1 + dayOffset)),
  );

  expect(new Set(dailyIds).size).toBe(FINISHES.length);
});
