import type { Discipline, Movement } from '@core/training';
import type { Stance } from '@features/settings/domain';

import { type Combination, getMovements } from './combination';
import { parseSearchTerms, type SearchTerm } from './search-terms';
import { normalizeSearchText } from './search-text';

export interface SearchCriteria {
  query: string;
  /** `null` selects all disciplines. */
  discipline: Discipline | null;
  /** A result contains every one of these. */
  movements: Movement[];
  isUserOnly: boolean;
}

export const EMPTY_SEARCH_CRITERIA: SearchCriteria = {
  query: '',
  discipline: null,
  movements: [],
  isUserOnly: false,
};

interface SearchEntry {
  combination: Combination;
  normalizedName: string;
  /** The discipline, level and focus tags. Each word follows a space. */
  keywords: string;
  movements: Movement[];
}

/** How closely the terms fit the strikes: all of them, an unbroken run, or a run with gaps. */
type MatchQuality = 'exact' | 'contiguous' | 'sparse';

function formatKeywords({ discipline, level, focusTags }: Combination): string {
  // The last two words let "boxing combos" match.
  const words = [discipline, level, ...focusTags, 'combinations', 'combos'];
  return ` ${words.join(' ').replace('_', ' ')}`;
}

/** Precomputes the values that do not depend on the query. */
export function createSearchIndex(combinations: readonly Combination[]): SearchEntry[] {
  return combinations.map((combination) => ({
    combination,
    normalizedName: normalizeSearchText(combination.name),
    keywords: formatKeywords(combination),
    movements: getMovements(combination.strikes),
  }));
}

function matchesFilters(entry: SearchEntry, criteria: SearchCriteria): boolean {
  return (
    (criteria.discipline === null || entry.combination.discipline === criteria.discipline) &&
    (!criteria.isUserOnly || entry.combination.source === 'user') &&
    criteria.movements.every((movement) => entry.movements.includes(movement))
  );
}

/** Every term must match, and the terms that match strikes must match them in order. */
function matchTerms(entry: SearchEntry, terms: readonly SearchTerm[]): MatchQuality | null {
  const { combination, normalizedName, keywords } = entry;
  const { strikes } = combination;
  const strikeTerms = terms.filter(
    ({ text, isStrikeName }) =>
      isStrikeName || !(normalizedName.includes(text) || keywords.includes(` ${text}`)),
  );
  let matchedTermCount = 0;
  for (const code of strikes) {
    if (strikeTerms[matchedTermCount]?.strikeCodes.has(code)) matchedTermCount++;
  }
  if (matchedTermCount < strikeTerms.length) return null;
  if (matchedTermCount === strikes.length) return 'exact';

  const isContiguous = strikes.some((_code, startIndex) =>
    strikeTerms.every((term, offset) => term.strikeCodes.has(strikes[startIndex + offset] ?? '')),
  );
  return isContiguous ? 'contiguous' : 'sparse';
}

/**
 * Matches the whole query against a name. Names use strike aliases as ordinary words: "Full Turn"
 * has no pivot. One strike name alone never matches a name, so no result lacks that strike.
 */
function createNameMatcher(
  phrase: string,
  terms: readonly SearchTerm[],
): (name: string) => boolean {
  if (terms.every((term) => term.isStrikeName))
    return (name) => terms.length > 1 && name === phrase;
  return (name) => ` ${name}`.includes(` ${phrase}`);
}

/** Returns the closest matches first, and equal matches in the order of the index. */
export function searchCombinations(
  index: readonly SearchEntry[],
  criteria: SearchCriteria,
  stance: Stance,
): Combination[] {
  const terms = parseSearchTerms(criteria.query, stance);
  const matchesName = createNameMatcher(normalizeSearchText(criteria.query), terms);
  const results: Record<MatchQuality, Combination[]> = { exact: [], contiguous: [], sparse: [] };

  for (const entry of index) {
    if (!matchesFilters(entry, criteria)) continue;
    const quality = matchesName(entry.normalizedName) ? 'exact' : matchTerms(entry, terms);
    if (quality) results[quality].push(entry.combination);
  }
  return results.exact.concat(results.contiguous, results.sparse);
}
