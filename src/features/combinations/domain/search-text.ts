const DIACRITICS_AND_APOSTROPHES = /[\u0300-\u036f]|['’‘`]/g;
const WORD_SEPARATORS = /[\s.,;:!?/+&_"“”()<>→·•−\u2010-\u2015-]+/g;

/** Returns lowercase words separated by single spaces, without accents or punctuation. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS_AND_APOSTROPHES, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}
