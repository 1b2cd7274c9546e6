import { type Strike, type StrikeCode, STRIKES } from '@features/strikes/domain';
import compact from 'lodash/compact';

import { normalizeSearchText } from './search-text';

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six'];
const SIDE_PREFIX = /^(lead|rear) /;

interface VocabularyEntry {
  code: StrikeCode;
  names: string[];
  nameKeys: Set<string>;
}

/** Drops spaces and a plural ending, so that `push kicks` and `pushkick` have the same key. */
function getNameKey(name: string): string {
  return name.replace(/([^s ])s$/, '$1').replaceAll(' ', '');
}

function createVocabularyEntry(strike: Strike): VocabularyEntry {
  const { code, label, aliases, japaneseName, side, movement, number } = strike;
  const names = compact([label, code, japaneseName, ...aliases]).map(normalizeSearchText);
  const sidelessNames = names.map((name) => name.replace(SIDE_PREFIX, ''));
  const completeNames = compact([
    ...sidelessNames,
    ...sidelessNames.map((name) => side !== 'none' && `${side} ${name}`),
    movement,
    number && String(number),
    number && NUMBER_WORDS[number - 1],
  ]);
  return { code, names, nameKeys: new Set(completeNames.map(getNameKey)) };
}

const VOCABULARY = STRIKES.map(createVocabularyEntry);

/** Returns the strikes that the normalized `phrase` names. `teep` names the lead and rear teep. */
export function findStrikesByName(phrase: string): StrikeCode[] {
  const nameKey = getNameKey(phrase);
  return VOCABULARY.filter(({ nameKeys }) => nameKeys.has(nameKey)).map(({ code }) => code);
}

/** Returns the strikes with a name that contains the normalized `phrase` from a word's start. */
export function findStrikesByPartialName(phrase: string): StrikeCode[] {
  return VOCABULARY.filter(({ names }) =>
    names.some((name) => ` ${name}`.includes(` ${phrase}`)),
  ).map(({ code }) => code);
}
