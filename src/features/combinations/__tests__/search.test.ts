import type { Stance } from '@features/settings/domain';
import { STRIKES } from '@features/strikes/domain';
import { buildCombination } from '@tests/factories';
import range from 'lodash/range';

import {
  BUNDLED_COMBINATIONS,
  type Combination,
  createSearchIndex,
  EMPTY_SEARCH_CRITERIA,
  searchCombinations,
  type SearchCriteria,
} from '../domain';

const COMBINATIONS = [
  buildCombination({ name: 'Detour', strikes: ['jab', 'cross', 'roll', 'lead_hook'] }),
  buildCombination({ name: 'Extended', strikes: ['jab', 'cross', 'lead_hook', 'cross'] }),
  buildCombination({ name: 'Classic', strikes: ['jab', 'cross', 'lead_hook'] }),
  buildCombination({ name: 'Mirror', strikes: ['lead_hook', 'cross', 'jab'] }),
  buildCombination({ name: 'Stop and Score', strikes: ['teep', 'cross'], discipline: 'muay_thai' }),
  buildCombination({
    name: 'Full Turn',
    strikes: ['rear_teep', 'lead_knee'],
    discipline: 'kickboxing',
  }),
  buildCombination({
    name: 'Teep Killer',
    strikes: ['check', 'rear_hook'],
    discipline: 'muay_thai',
  }),
  buildCombination({ name: 'Matador', strikes: ['feint', 'check_hook'] }),
];

interface SearchOptions extends Partial<SearchCriteria> {
  combinations?: Combination[];
  stance?: Stance;
}

function searchNames(
  query: string,
  { combinations = COMBINATIONS, stance = 'orthodox', ...filters }: SearchOptions = {},
) {
  const criteria = { ...EMPTY_SEARCH_CRITERIA, ...filters, query };
  return searchCombinations(createSearchIndex(combinations), criteria, stance).map(
    ({ name }) => name,
  );
}

describe('by strike', () => {
  it.each(['teep', 'TEEP', '  teep ', 'teeps', '“teep”', 'push kick', 'push-kick', 'pushkick'])(
    'lists only combinations with a teep for %j',
    (query) => {
      expect(searchNames(query)).toEqual(['Stop and Score', 'Full Turn']);
    },
  );

  it.each([
    '1-2-3',
    '1 2 3',
    '123',
    '1,2,3',
    '1–2—3',
    '１２３',
    '1-2-3-',
    'one two three',
    'jab, cross, lead hook',
    'jab cross hook',
    'Jab > Cross > Lead hook',
    'jab, cross and left hook',
    '1 2 lead hook',
  ])('lists the closest matches of the sequence first for %j', (query) => {
    expect(searchNames(query)).toEqual(['Classic', 'Extended', 'Detour']);
  });

  it('requires a repeated strike to occur twice', () => {
    expect(searchNames('2-2')).toEqual(['Extended']);
  });

  it.each([
    ['check hook', 'Matador'],
    ['check, hook', 'Teep Killer'],
  ])('ends a strike name at a comma in %j', (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it('reads left as the rear side for a southpaw', () => {
    expect(searchNames('left hook', { stance: 'southpaw' })).toEqual(['Teep Killer']);
  });

  it('finds every strike by its label, aliases and Japanese name', () => {
    const failedQueries = STRIKES.flatMap(({ code, label, aliases, japaneseName = label }) => {
      const combinations = [buildCombination({ name: '#', strikes: [code, code] })];
      return [label, japaneseName, ...aliases].filter(
        (query) => searchNames(query, { combinations }).length === 0,
      );
    });

    expect(failedQueries).toEqual([]);
  });
});

describe('by name', () => {
  it.each([
    ['Ali’s Shuffle', "ali's"],
    ["Ali's Shuffle", 'ali’s'],
    ['The "Big" One', '“big”'],
    ['100% Power', '%'],
    ['Fire 🔥', '🔥'],
    ['Coup Fouetté', 'fouette'],
    ['Двойка', 'ДВОЙ'],
    ['必殺の連打', '連打'],
    ['หมัดหนัก', 'หนัก'],
    ['Round 12', 'round 12'],
    ['Left Behind', 'left behind'],
    ['Bag [A*]', '[a*'],
  ])('finds %j with %j', (name, query) => {
    const combinations = [
      ...COMBINATIONS,
      buildCombination({ name, strikes: ['slip', 'overhand'] }),
    ];

    expect(searchNames(query, { combinations })).toEqual([name]);
  });

  it('finds a name that contains the alias of another strike', () => {
    expect(searchNames('full turn')).toEqual(['Full Turn']);
  });

  it('combines a word of the name with a strike', () => {
    expect(searchNames('score teep')).toEqual(['Stop and Score']);
  });

  it('finds every bundled combination by its name', () => {
    const failedQueries = BUNDLED_COMBINATIONS.filter(
      (combination) => searchNames(combination.name, { combinations: [combination] }).length === 0,
    ).map(({ name }) => name);

    expect(failedQueries).toEqual([]);
  });
});

describe('by discipline, level or focus', () => {
  const combinations = [
    buildCombination({ name: 'A', discipline: 'boxing', level: 'advanced' }),
    buildCombination({ name: 'B', discipline: 'kickboxing', focusTags: ['conditioning'] }),
    buildCombination({ name: 'C', discipline: 'muay_thai' }),
    buildCombination({ name: 'D', discipline: 'muay_thai', strikes: ['jab', 'teep'] }),
  ];

  it.each([
    ['boxing', ['A']],
    ['boxing combos', ['A']],
    ['kickboxing', ['B']],
    ['kick-boxing', ['B']],
    ['Muay Thai', ['C', 'D']],
    ['muaythai', ['C', 'D']],
    ['muay thai teep', ['D']],
    ['advanced', ['A']],
    ['beginner conditioning', ['B']],
  ])('lists the matches of %j', (query, expectedNames) => {
    expect(searchNames(query, { combinations })).toEqual(expectedNames);
  });
});

it.each([
  ['jab, cross, lead hook', 'Classic'],
  ['push kick cross', 'Stop and Score'],
  ['stop and score', 'Stop and Score'],
])('keeps the result at every keystroke of %j', (query, expectedName) => {
  const prefixes = range(1, query.length + 1).map((length) => query.slice(0, length));

  expect(prefixes.filter((prefix) => !searchNames(prefix).includes(expectedName))).toEqual([]);
});

it.each(['', '   ', ' , '])('lists everything in its original order for %j', (query) => {
  expect(searchNames(query)).toEqual(COMBINATIONS.map(({ name }) => name));
});

it('lists nothing when one term has no match', () => {
  expect(searchNames('jab zebra')).toEqual([]);
});

describe('filters', () => {
  it('narrows a query to one discipline', () => {
    expect(searchNames('teep', { discipline: 'muay_thai' })).toEqual(['Stop and Score']);
  });

  it('requires every selected movement', () => {
    expect(searchNames('', { movements: ['kick', 'knee'] })).toEqual(['Full Turn']);
  });

  it('keeps only the athlete’s combinations', () => {
    const combinations = [...BUNDLED_COMBINATIONS, buildCombination({ name: 'My Own' })];

    expect(searchNames('', { combinations, isUserOnly: true })).toEqual(['My Own']);
  });
});
