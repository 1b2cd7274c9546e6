import { buildCombination } from '@tests/factories';

import { orderForLibrary } from '../domain';

it('lists the athlete’s combinations, then the disciplines in rotation', () => {
  const combinations = [
    buildCombination({ id: 'boxing-1', source: 'bundled' }),
    buildCombination({ id: 'boxing-2', source: 'bundled' }),
    buildCombination({ id: 'karate-1', source: 'bundled', discipline: 'karate' }),
    buildCombination({ id: 'user' }),
  ];

  expect(orderForLibrary(combinations).map(({ id }) => id)).toEqual([
    'user',
    'boxing-1',
    'karate-1',
    'boxing-2',
  ]);
});
