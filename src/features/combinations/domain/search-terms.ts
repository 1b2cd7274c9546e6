import type { Stance } from '@features/settings/domain';
import { SIDE_NAMES_BY_STANCE, type StrikeCode } from '@features/strikes/domain';
import compact from 'lodash/compact';

import { normalizeSearchText } from './search-text';
import { findStrikesByName, findStrikesByPartialName } from './strike-vocabulary';

/** These end a term: `check, hook` is two strikes, and `check hook` is one. */
const TERM_SEPARATORS = /[,;+>→]|\b(?:and|then)\b/i;
const PUNCH_NUMBERS = /^[1-6]+$/;
const MAX_STRIKE_NAME_WORD_COUNT = 5;

export interface SearchTerm {
  text: string;
  strikeCodes: ReadonlySet<StrikeCode>;
  /** A complete strike name matches only strikes. Other text also matches a combination's name. */
  isStrikeName: boolean;
}

/** Expands `123` to `1 2 3`, and translates left and right to lead and rear. */
function splitWords(text: string, stance: Stance): string[] {
  const sideNames = SIDE_NAMES_BY_STANCE[stance];
  const normalizedText = normalizeSearchText(text)
    .replace('kick box', 'kickbox')
    .replace('muaythai', 'muay thai');
  return compact(normalizedText.split(' ')).flatMap((word) => {
    if (word === sideNames.lead) return 'lead';
    if (word === sideNames.rear) return 'rear';
    return PUNCH_NUMBERS.test(word) ? [...word] : word;
  });
}

function createTerm(words: readonly string[]): SearchTerm {
  const text = words.join(' ');
  const namedCodes = findStrikesByName(text);
  const isStrikeName = namedCodes.length > 0;
  const strikeCodes = new Set(isStrikeName ? namedCodes : findStrikesByPartialName(text));
  return { text, strikeCodes, isStrikeName };
}

/** Groups words into terms, each the longest run of words that matches a strike. */
function groupWords(words: readonly string[]): SearchTerm[] {
  const terms = [];
  const remainingWords = [...words];
  while (remainingWords.length > 0) {
    const termWords = remainingWords.slice(0, MAX_STRIKE_NAME_WORD_COUNT);
    while (termWords.length > 1 && createTerm(termWords).strikeCodes.size === 0) termWords.pop();
    terms.push(createTerm(remainingWords.splice(0, termWords.length)));
  }
  return terms;
}

export function parseSearchTerms(query: string, stance: Stance): SearchTerm[] {
  return query.split(TERM_SEPARATORS).flatMap((text) => groupWords(splitWords(text, stance)));
}
