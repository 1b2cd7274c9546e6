const DURATION_PATTERNS = [
  /^(\d*):([0-5]\d)$/,
  /^(?:(\d+)m(?:in(?:ute)?s?)?)?(?:(\d+)(?:s(?:ec(?:ond)?s?)?)?)?$/,
];

/** NFKC turns the full-width digits and colon of East Asian keyboards into ASCII. */
function normalizeInput(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim();
}

/** Returns `NaN` unless `text` is a whole number. */
export function parseRoundCount(text: string): number {
  return Number(/^(\d+)\s*(?:rounds?)?$/.exec(normalizeInput(text))?.[1]);
}

/** Parses `90`, `1:30`, `90 s` or `1 min 30`. Returns `NaN` for any other form. */
export function parseDurationSec(text: string): number {
  // A space between two digits stays, so that `1 30` is rejected instead of read as 130.
  const input = normalizeInput(text).replace(/\s*([a-z:]+)\s*/g, '$1');
  const match = DURATION_PATTERNS.map((pattern) => pattern.exec(input)).find(Boolean);
  if (!input || !match) return NaN;

  const [, minutes = 0, seconds = 0] = match;
  return Number(minutes) * 60 + Number(seconds);
}

/** Parses `1.5`, `1,5` or `1.5×`, with at most two decimals. Returns `NaN` for any other form. */
export function parseTempo(text: string): number {
  const input = normalizeInput(text).replace(',', '.');
  return Number(/^(\d+\.?|\d*\.\d{1,2})\s*[x×]?$/.exec(input)?.[1]);
}
