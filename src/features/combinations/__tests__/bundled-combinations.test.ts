import { DISCIPLINES, FOCUSES, LEVELS } from '@core/training';
import { listDisciplineStrikes } from '@features/strikes/domain';
import { nameSchema } from '@shared/name-schema';
import difference from 'lodash/difference';
import filter from 'lodash/filter';
import intersection from 'lodash/intersection';
import kebabCase from 'lodash/kebabCase';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { BUNDLED_COMBINATIONS, type Combination } from '../domain';

const MAX_COACHING_NOTE_LENGTH = 90;

function listDuplicates(getKey: (combination: Combination) => string | null) {
  return difference(BUNDLED_COMBINATIONS, uniqBy(BUNDLED_COMBINATIONS, getKey));
}

function listInvalidCombinations(isValid: (combination: Combination) => boolean) {
  return BUNDLED_COMBINATIONS.filter((combination) => !isValid(combination));
}

describe('bundled combinations', () => {
  it('number at least 320', () => {
    expect(BUNDLED_COMBINATIONS.length).toBeGreaterThanOrEqual(320);
  });

  it.each(['id', 'name', 'coachingNote'] as const)('each have a unique %s', (field) => {
    expect(listDuplicates((combination) => combination[field])).toEqual([]);
  });

  it('repeat no strike sequence within a discipline', () => {
    expect(listDuplicates(({ discipline, strikes }) => [discipline, strikes].join())).toEqual([]);
  });

  it('have a slug id that starts with their discipline', () => {
    const isValid = ({ id, discipline }: Combination) =>
      id === kebabCase(id) && id.startsWith(`${kebabCase(discipline)}-`);

    expect(listInvalidCombinations(isValid)).toEqual([]);
  });

  it('have a valid name', () => {
    expect(listInvalidCombinations(({ name }) => nameSchema.safeParse(name).success)).toEqual([]);
  });

  it('have a short coaching note', () => {
    const isValid = ({ coachingNote }: Combination) =>
      Boolean(coachingNote && coachingNote.length <= MAX_COACHING_NOTE_LENGTH);

    expect(listInvalidCombinations(isValid)).toEqual([]);
  });

  it('have a known level', () => {
    expect(listInvalidCombinations(({ level }) => LEVELS.includes(level))).toEqual([]);
  });

  it('have one or more distinct, known focus tags', () => {
    const isValid = ({ focusTags }: Combination) =>
      focusTags.length > 0 && intersection(focusTags, FOCUSES).length === focusTags.length;

    expect(listInvalidCombinations(isValid)).toEqual([]);
  });

  it('have 2 to 8 strikes', () => {
    expect(
      listInvalidCombinations(({ strikes }) => strikes.length >= 2 && strikes.length <= 8),
    ).toEqual([]);
  });
});

describe.each(DISCIPLINES)('bundled %s combinations', (discipline) => {
  const combinations = filter(BUNDLED_COMBINATIONS, { discipline });

  it('number at least 60', () => {
    expect(combinations.length).toBeGreaterThanOrEqual(60);
  });

  it('use every strike of the discipline, and no other', () => {
    const usedCodes = new Set(combinations.flatMap(({ strikes }) => strikes));

    expect(usedCodes).toEqual(new Set(listDisciplineStrikes(discipline).map(({ code }) => code)));
  });

  it('are ordered by level', () => {
    const levels = combinations.map(({ level }) => level);

    expect(levels).toEqual(sortBy(levels, (level) => LEVELS.indexOf(level)));
  });

  it.each(LEVELS)('include at least four of each focus at level %s', (level) => {
    const sparseFocuses = FOCUSES.filter(
      (focus) => filter(combinations, { level, focusTags: [focus] }).length < 4,
    );

    expect(sparseFocuses).toEqual([]);
  });
});
