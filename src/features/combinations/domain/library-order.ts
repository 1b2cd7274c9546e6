import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import zip from 'lodash/zip';

import type { Combination } from './combination';

/**
 * Puts the athlete's combinations first, then interleaves the disciplines of the others. Repeats
 * of a sequence that several disciplines share go last, so that adjacent rows differ.
 */
export function orderForLibrary(combinations: readonly Combination[]): Combination[] {
  const [userCombinations, bundledCombinations] = partition(combinations, { source: 'user' });
  const combinationsByDiscipline = Object.values(groupBy(bundledCombinations, 'discipline'));
  const interleavedCombinations = compact(zip(...combinationsByDiscipline).flat());
  const firstOccurrences = uniqBy(interleavedCombinations, ({ strikes }) => strikes.join());
  return union(userCombinations, firstOccurrences, interleavedCombinations);
}
