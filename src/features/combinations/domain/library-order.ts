import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import zip from 'lodash/zip';

import type { Combination } from './combination';

/** Puts the athlete's combinations first, then interleaves the disciplines of the others. */
export function orderForLibrary(combinations: readonly Combination[]): Combination[] {
  const [userCombinations, bundledCombinations] = partition(combinations, { source: 'user' });
  const combinationsByDiscipline = Object.values(groupBy(bundledCombinations, 'discipline'));
  return [...userCombinations, ...compact(zip(...combinationsByDiscipline).flat())];
}
